import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PlaceholderText } from '../../components/PlaceholderText.tsx';
import { SCREEN_MARGIN, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { StepIndicator } from '../../design-system/StepIndicator.tsx';
import { Text } from '../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE, typography } from '../../design-system/typography.ts';
import type { Beat } from '../../domain/script.ts';
import { DEFAULT_TELEPROMPTER_SETTINGS } from '../../domain/teleprompterSettings.ts';
import type { Prompter } from './usePrompter.ts';

/** A cue with more characters is set smaller. */
const MAX_DISPLAY_LENGTH = 36;
const MAX_LINE_COUNT = 9;
const MIN_FONT_SIZE = 18;
/** The largest product of a cue's character count and its squared font size. That is about 200 points of lines. */
const MAX_TEXT_AREA = 100_000;

function calculateMaxFontSize(cueText: string): number {
  return Math.max(MIN_FONT_SIZE, Math.floor(Math.sqrt(MAX_TEXT_AREA / cueText.length)));
}

/** A beat that the creator wrote may have no cue. */
function getCueText({ cueText, spokenText }: Beat): string {
  return cueText.trim() === '' ? spokenText : cueText;
}

/** One beat's cue at a time. A tap shows the next one. */
export function CueNote({ prompter }: { prompter: Prompter }): ReactNode {
  const { beats, beatIndex, settings, showBeat } = prompter;
  const beat = beats[beatIndex];
  const nextBeat = beats[beatIndex + 1];
  if (!beat) return null;
  const cueText = getCueText(beat);
  const cueVariant = cueText.length > MAX_DISPLAY_LENGTH ? 'title1' : 'display';
  const scaledFontSize = (typography[cueVariant].fontSize * settings.fontSize) / DEFAULT_TELEPROMPTER_SETTINGS.fontSize;
  const fontSize = Math.min(scaledFontSize, calculateMaxFontSize(cueText));
  const hasOtherCues = beats.length > 1;

  return (
    <PressableScale
      accessible={false}
      role="none"
      disabled={!nextBeat}
      onPress={() => showBeat(beatIndex + 1)}
      style={styles.note}
    >
      {hasOtherCues && <StepIndicator stepCount={beats.length} currentIndex={beatIndex} />}
      <PlaceholderText
        role="heading"
        variant={cueVariant}
        align="center"
        allowFontScaling={false}
        numberOfLines={MAX_LINE_COUNT}
        style={[styles.spaced, { fontSize, lineHeight: fontSize * 1.1 }]}
      >
        {cueText}
      </PlaceholderText>
      {beat.overlayText !== '' && (
        <Text variant="title1" color="textSecondary" align="center" allowFontScaling={false} numberOfLines={2}>
          {beat.overlayText}
        </Text>
      )}
      {hasOtherCues && (
        <Text
          variant="callout"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          numberOfLines={1}
          style={styles.spaced}
        >
          {nextBeat ? `Next: ${getCueText(nextBeat)}` : 'Last cue'}
        </Text>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  spaced: { marginTop: spacing.sm },
});
