import { parseHashtags } from '@creator/contracts/platformRules';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity } from '../../design-system/colors.ts';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { calculateHitSlop, radii, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { TextField } from '../../design-system/TextField.tsx';
import { useTheme } from '../../design-system/theme.tsx';

const CHIP_HEIGHT = 36;
const TRAILING_SEPARATOR_PATTERN = /[\s,]$/;

type HashtagEditorProps = { hashtags: string[]; onChange: (hashtags: string[]) => void };

/** The text being typed is already saved, as the hashtags after the first `chipCount`. */
type HashtagInput = { text: string; chipCount: number };

export function HashtagEditor({ hashtags, onChange }: HashtagEditorProps): ReactNode {
  const { colors } = useTheme();
  const [input, setInput] = useState<HashtagInput | null>(null);
  const chipHashtags = hashtags.slice(0, input?.chipCount);
  const chipStyle = [styles.chip, { backgroundColor: applyOpacity(colors.textPrimary, 0.08) }];

  function saveInput(text: string): void {
    const newHashtags = parseHashtags([...chipHashtags, text].join(' '));
    onChange(newHashtags);
    const isComplete = TRAILING_SEPARATOR_PATTERN.test(text);
    setInput(isComplete ? { text: '', chipCount: newHashtags.length } : { text, chipCount: chipHashtags.length });
  }

  function removeHashtag(removedHashtag: string): void {
    setInput(null);
    onChange(hashtags.filter((hashtag) => hashtag !== removedHashtag));
  }

  return (
    <Row style={styles.chips}>
      {chipHashtags.map((hashtag) => (
        <PressableScale
          key={hashtag}
          aria-label={`Remove #${hashtag}`}
          haptic="selection"
          hitSlop={calculateHitSlop(CHIP_HEIGHT)}
          onPress={() => removeHashtag(hashtag)}
          style={chipStyle}
        >
          <Text variant="callout" numberOfLines={1} style={commonStyles.shrink}>{`#${hashtag}`}</Text>
          <Icon icon={X} size={12} color="textTertiary" strokeWidth={2.5} />
        </PressableScale>
      ))}
      {input ? (
        <TextField
          accessibilityLabel="New hashtag"
          placeholder="#hashtag"
          variant="callout"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          hitSlop={calculateHitSlop(CHIP_HEIGHT)}
          returnKeyType="done"
          value={input.text}
          onChangeText={saveInput}
          onBlur={() => setInput(null)}
          style={[chipStyle, styles.input]}
        />
      ) : (
        <PressableScale
          aria-label="Add a hashtag"
          hitSlop={calculateHitSlop(CHIP_HEIGHT)}
          onPress={() => setInput({ text: '', chipCount: hashtags.length })}
          style={chipStyle}
        >
          <Icon icon={Plus} size={16} />
          {hashtags.length === 0 && <Text variant="callout">Hashtag</Text>}
        </PressableScale>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'wrap', columnGap: 6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 10,
    borderRadius: radii.full,
  },
  input: { flexGrow: 1, width: 110 },
});
