import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { radii, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { formatDuration } from '../../../domain/formatDuration.ts';
import { findRangeAt, type BeatSpan } from '../../../domain/insights/buildSpeechTimeline.ts';
import { AxisLabel } from './AxisLabel.tsx';

const BEAT_GAP = 2;
const BEAT_HEIGHT = 28;
/** The shares of the width that a beat needs for its number, and for the word before it. */
const MIN_NUMBER_RATIO = 0.035;
const MIN_FULL_LABEL_RATIO = 0.15;

/** `durationMs` is null, and `beatSpans` is empty, when this phone does not have the video. */
export type VideoAxis = { durationMs: number | null; beatSpans: readonly BeatSpan[] };

/** Positions a view over the beat's part of a chart. */
export function getBeatColumnStyle({ startMs, endMs }: BeatSpan, durationMs: number): ViewStyle {
  return {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: `${(startMs / durationMs) * 100}%`,
    right: `${(1 - endMs / durationMs) * 100}%`,
    marginRight: endMs < durationMs ? BEAT_GAP : 0,
    borderRadius: radii.tag,
  };
}

type BeatLabelProps = { beatSpan: BeatSpan; durationMs: number; isSelected: boolean };

function BeatLabel({ beatSpan, durationMs, isSelected }: BeatLabelProps): ReactNode {
  const { colors } = useTheme();
  const widthRatio = (beatSpan.endMs - beatSpan.startMs) / durationMs;
  const backgroundColor = isSelected ? colors.textPrimary : colors.surfaceRaised;
  const beatNumber = beatSpan.beatIndex + 1;
  return (
    <View style={[commonStyles.centered, getBeatColumnStyle(beatSpan, durationMs), { backgroundColor }]}>
      {widthRatio >= MIN_NUMBER_RATIO && (
        <Text variant="footnoteStrong" color={isSelected ? 'textInverse' : 'textSecondary'} allowFontScaling={false}>
          {isSelected && widthRatio >= MIN_FULL_LABEL_RATIO ? `Beat ${beatNumber}` : beatNumber}
        </Text>
      )}
    </View>
  );
}

/** The beats and times below a chart. The beat at `selectedRatio` of the video's length is highlighted. */
export function BeatAxis({
  durationMs,
  beatSpans,
  selectedRatio,
}: VideoAxis & { selectedRatio: number | null }): ReactNode {
  const timeLabels =
    durationMs === null ? ['Start', 'Halfway', 'End'] : [0, durationMs / 2, durationMs].map(formatDuration);
  return (
    <>
      {durationMs !== null && beatSpans.length > 0 && (
        <View style={styles.beats}>
          {beatSpans.map((beatSpan) => (
            <BeatLabel
              key={beatSpan.startMs}
              beatSpan={beatSpan}
              durationMs={durationMs}
              isSelected={selectedRatio !== null && beatSpan === findRangeAt(beatSpans, selectedRatio * durationMs)}
            />
          ))}
        </View>
      )}
      <Row justify="space-between" style={styles.times}>
        {timeLabels.map((label, index) => (
          <AxisLabel key={index}>{label}</AxisLabel>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  beats: { height: BEAT_HEIGHT, marginTop: spacing.xs },
  times: { marginTop: spacing.sm },
});
