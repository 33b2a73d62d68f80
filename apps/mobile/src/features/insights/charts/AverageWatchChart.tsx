import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity } from '../../../design-system/colors.ts';
import { radii, spacing } from '../../../design-system/layout.ts';
import { useTheme } from '../../../design-system/theme.tsx';
import type { BeatSpan } from '../../../domain/insights/buildSpeechTimeline.ts';
import { formatPercentage } from '../formatPercentage.ts';
import { BeatAxis } from './BeatAxis.tsx';
import { ChartTooltip, TOOLTIP_HEIGHT } from './ChartTooltip.tsx';

type AverageWatchChartProps = { averageWatchMs: number; durationMs: number; beatSpans: readonly BeatSpan[] };

/** How far along the beats the average viewer gets. Replays can make the average longer than the video. */
export function AverageWatchChart({ averageWatchMs, durationMs, beatSpans }: AverageWatchChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const positionRatio = Math.min(1, averageWatchMs / durationMs);
  const label = `${formatPercentage(averageWatchMs / durationMs)} watched`;
  return (
    <View accessible aria-label={`${label} on average`} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View style={[styles.track, { backgroundColor: colors.surface }]}>
        <View
          style={[
            styles.fill,
            {
              width: `${positionRatio * 100}%`,
              borderRightColor: colors.accent,
              backgroundColor: applyOpacity(colors.accent, 0.3),
            },
          ]}
        />
      </View>
      <BeatAxis durationMs={durationMs} beatSpans={beatSpans} selectedRatio={positionRatio} />
      <ChartTooltip label={label} centerX={positionRatio * width} top={0} chartWidth={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 72, marginTop: TOOLTIP_HEIGHT + spacing.sm, borderRadius: radii.tag, overflow: 'hidden' },
  fill: { height: '100%', borderRightWidth: 3 },
});
