import { calculateOutputDurationMs, mapSourceToOutput } from '@creator/video-editing';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';
import { formatDuration } from '../../../domain/formatDuration.ts';
import { useCutEditor } from '../editor/useCutEditor.ts';
import { PlayButton } from './PlayButton.tsx';
import type { CutPlayback } from './useCutPlayback.ts';

const COUNTDOWN_STEP_COUNT = 15;
const COUNTDOWN_STEP_MS = 40;

/** Runs from 0 to 1 when the editor opens. It starts at 1 with Reduce Motion, and when it mounts after a seek. */
function useCountdownProgress(playback: CutPlayback): number {
  const isMotionReduced = useReducedMotion();
  const hasSeeked = playback.store.getState().seekCount > 0;
  const [stepIndex, setStepIndex] = useState(isMotionReduced || hasSeeked ? COUNTDOWN_STEP_COUNT : 0);
  useEffect(() => {
    if (stepIndex === COUNTDOWN_STEP_COUNT) return;
    const timer = setTimeout(() => setStepIndex(stepIndex + 1), COUNTDOWN_STEP_MS);
    return () => clearTimeout(timer);
  }, [stepIndex]);
  return stepIndex / COUNTDOWN_STEP_COUNT;
}

/** The length before and after the cut, the elapsed time and the play button. */
export function DurationSummary({ playback, isOriginal }: { playback: CutPlayback; isOriginal: boolean }): ReactNode {
  const { timeline, originalSegments } = useCutEditor();
  const originalMs = calculateOutputDurationMs(originalSegments);
  const cutMs = calculateOutputDurationMs(timeline.segments);
  const [originalText, cutText] = [formatDuration(originalMs), formatDuration(cutMs)];
  const isShortened = cutText !== originalText;
  const displayedMs = originalMs + (cutMs - originalMs) * useCountdownProgress(playback);
  const elapsedText = useStore(playback.store, ({ position }) =>
    formatDuration(mapSourceToOutput(isOriginal ? originalSegments : timeline.segments, position)),
  );

  return (
    <Row gap={spacing.md}>
      <Text
        variant="largeTitle"
        aria-label={isShortened ? `Cut from ${originalText} to ${cutText}` : `Length ${cutText}`}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={commonStyles.fill}
      >
        {isShortened && (
          <Text variant="largeTitle" color="textTertiary">
            {originalText}
            <Text variant="title2" color="textTertiary">
              &nbsp; to &nbsp;
            </Text>
          </Text>
        )}
        {formatDuration(displayedMs)}
      </Text>
      <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} style={styles.time}>
        {elapsedText}
      </Text>
      <PlayButton playback={playback} />
    </Row>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });
