import { toneSchema, type Tone } from '@creator/contracts/scripts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { radii, spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import { useIsCompactHeight } from '../../design-system/useIsCompactHeight.ts';
import { RadioOption } from './RadioOption.tsx';
import { TONE_STYLES } from './toneStyles.ts';

const OPTION_HEIGHT = 66;

export function TonePicker({
  selectedTone,
  onSelect,
}: {
  selectedTone: Tone;
  onSelect: (tone: Tone) => void;
}): ReactNode {
  const minHeight = useIsCompactHeight() ? undefined : OPTION_HEIGHT;
  return (
    <View style={styles.picker}>
      <Text role="heading" variant="headline">
        Tone
      </Text>
      <Row role="radiogroup" align="stretch" style={styles.grid}>
        {toneSchema.options.map((tone) => {
          const { label, description, icon } = TONE_STYLES[tone];
          const isSelected = tone === selectedTone;
          const color = isSelected ? 'textInverse' : 'textPrimary';
          return (
            <RadioOption
              key={tone}
              aria-label={label}
              accessibilityHint={description}
              isSelected={isSelected}
              onPress={() => onSelect(tone)}
              style={[styles.option, { minHeight }]}
            >
              <Icon icon={icon} size={22} color={color} />
              <View style={commonStyles.fill}>
                <Text
                  variant="calloutStrong"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
                >
                  {label}
                </Text>
                <Text
                  variant="footnote"
                  color={isSelected ? 'textInverse' : 'textSecondary'}
                  maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
                >
                  {description}
                </Text>
              </View>
            </RadioOption>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  grid: { flexWrap: 'wrap' },
  option: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
  },
});
