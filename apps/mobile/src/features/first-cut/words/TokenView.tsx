import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode, Ref } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { applyOpacity, type ColorName } from '../../../design-system/colors.ts';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Icon } from '../../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { useActionRunner } from '../../../design-system/useActionRunner.ts';
import { formatSeconds, REMOVAL_STYLES } from '../editor/removalStyles.ts';
import type { CutPlayback } from '../preview/useCutPlayback.ts';
import type { TranscriptToken } from './buildTranscriptParagraphs.ts';
import type { ViewHandle } from './useScrollIntoView.ts';
import { useTokenActions } from './useTokenActions.ts';

type TokenViewProps = {
  ref?: Ref<ViewHandle>;
  token: TranscriptToken;
  playback: CutPlayback;
  /** The words of one range share one background, which is rounded only at its ends. */
  isJoinedToPrevious: boolean;
  isJoinedToNext: boolean;
  isSelected: boolean;
  onPress: () => void;
};

function getTokenText({ word, startMs, endMs }: TranscriptToken): string {
  if (!word) return formatSeconds(endMs - startMs);
  return word.text === '' ? '(hidden)' : word.text;
}

function describeToken(token: TranscriptToken): string {
  if (!token.entry) return getTokenText(token);
  const { reason, isRestored } = token.entry.range;
  return `${getTokenText(token)} (${REMOVAL_STYLES[reason].noun}, ${isRestored ? 'kept' : 'cut'})`;
}

/** VoiceOver offers the toolbar's actions on the token itself, because the toolbar follows the whole transcript. */
export function TokenView({
  ref,
  token,
  playback,
  isJoinedToPrevious,
  isJoinedToNext,
  isSelected,
  onPress,
}: TokenViewProps): ReactNode {
  const { colors } = useTheme();
  const runAction = useActionRunner();
  const actions = useTokenActions(token);
  const { word, entry, clipIndex, startMs, endMs } = token;
  const isSpoken = useStore(
    playback.store,
    ({ position }) => position.clipIndex === clipIndex && startMs <= position.sourceMs && position.sourceMs < endMs,
  );
  const isHighlighted = isSelected || (isSpoken && !entry);

  let tint: ColorName = word?.text === '' ? 'textTertiary' : 'textPrimary';
  if (entry) tint = entry.range.isRestored ? 'textTertiary' : REMOVAL_STYLES[entry.range.reason].color;
  const textColor = isHighlighted ? 'textInverse' : tint;

  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={describeToken(token)}
      aria-selected={isSelected}
      accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        runAction(() => actions.find(({ label }) => label === nativeEvent.actionName)?.run())
      }
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Row
        gap={spacing.xs}
        style={[
          styles.token,
          entry ? { backgroundColor: applyOpacity(colors[tint], 0.16) } : styles.word,
          entry && !isJoinedToPrevious && styles.rangeStart,
          entry && !isJoinedToNext && styles.rangeEnd,
          isHighlighted && { backgroundColor: colors[tint] },
        ]}
      >
        {!word && !entry?.range.isRestored && <Icon icon={Scissors} size={13} color={textColor} />}
        <Text
          variant={word ? 'body' : 'footnoteStrong'}
          color={textColor}
          style={[commonStyles.shrink, word && entry && styles.removedText]}
        >
          {getTokenText(token)}
        </Text>
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  token: { minHeight: 26, paddingHorizontal: 2.5 },
  // The highlight extends into the spaces beside a word, so that it moves no text.
  word: { marginHorizontal: -1.5, paddingHorizontal: 4, borderRadius: radii.tag },
  rangeStart: { marginLeft: 2.5, paddingLeft: 6, borderTopLeftRadius: radii.tag, borderBottomLeftRadius: radii.tag },
  rangeEnd: { marginRight: 2.5, paddingRight: 6, borderTopRightRadius: radii.tag, borderBottomRightRadius: radii.tag },
  removedText: { textDecorationLine: 'line-through' },
});
