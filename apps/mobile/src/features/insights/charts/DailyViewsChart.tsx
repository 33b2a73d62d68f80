import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { applyOpacity } from '../../../design-system/colors.ts';
import { radii, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { useServices } from '../../../device/useServices.ts';
import { formatCount } from '../../../domain/formatCount.ts';
import { formatCompactCount } from '../../../domain/formatViewCount.ts';
import { formatViewCount } from '../../../domain/formatViewCount.ts';
import type { DailyViewCount } from '../../../domain/insights/calculateViewTrend.ts';
import { AxisLabel } from './AxisLabel.tsx';
import { ChartScrubArea } from './ChartScrubArea.tsx';
import { ChartTooltip, TOOLTIP_HEIGHT } from './ChartTooltip.tsx';

const PLOT_HEIGHT = 128;
const PLOT_TOP = TOOLTIP_HEIGHT + 6;
const AXIS_WIDTH = 38;
const MIN_BAR_HEIGHT = 2;
/** The share of a day's column that its bar fills. */
const BAR_WIDTH_RATIO = 0.7;
const GRID_LINE_RATIOS = [1, 0.5, 0];
/** From a magnitude of 10, each gives an even maximum, so the middle grid line is a whole number too. */
const AXIS_MULTIPLIERS = [1, 1.2, 1.6, 2, 2.4, 3, 4, 5, 6, 8, 10];

function calculateAxisMaximum(maxViewCount: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(10, maxViewCount)));
  return magnitude * (AXIS_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= maxViewCount) ?? 10);
}

function formatDay(date: string | undefined): string {
  return dayjs(date).format('MMM D');
}

function Grid({ width, axisMaximum }: { width: number; axisMaximum: number }): ReactNode {
  const { colors } = useTheme();
  return GRID_LINE_RATIOS.map((ratio) => (
    <Row key={ratio} gap={0} style={[styles.gridLine, { top: PLOT_TOP + PLOT_HEIGHT * (1 - ratio) }]}>
      <Svg width={width} height={1}>
        <Line x2={width} y1={0.5} y2={0.5} stroke={colors.separator} strokeDasharray={ratio > 0 ? '3 4' : undefined} />
      </Svg>
      <AxisLabel align="right" style={styles.gridLabel}>
        {formatCompactCount(axisMaximum * ratio)}
      </AxisLabel>
    </Row>
  ));
}

/** One bar for each of `days`, which end with today. The best day is selected at first. */
export function DailyViewsChart({ days }: { days: readonly DailyViewCount[] }): ReactNode {
  const { colors } = useTheme();
  const { playHaptic } = useServices();
  const [scrubbedIndex, setScrubbedIndex] = useState<number | null>(null);
  const maxViewCount = Math.max(...days.map(({ viewCount }) => viewCount));
  const axisMaximum = calculateAxisMaximum(maxViewCount);
  const selectedIndex = scrubbedIndex ?? days.findLastIndex(({ viewCount }) => viewCount === maxViewCount);
  const selectedViewCount = days[selectedIndex]?.viewCount ?? 0;
  const selectedDayText = selectedIndex === days.length - 1 ? 'Today so far' : formatDay(days[selectedIndex]?.date);

  function selectDay(index: number): void {
    const dayIndex = Math.min(days.length - 1, Math.max(0, index));
    if (dayIndex === selectedIndex) return;
    playHaptic('selection');
    setScrubbedIndex(dayIndex);
  }

  const renderChart = (width: number): ReactNode => (
    <>
      <Grid width={width} axisMaximum={axisMaximum} />
      <Row gap={0} align="flex-end" justify="space-between" style={styles.plot}>
        {days.map(({ date, viewCount }, index) => (
          <View
            key={date}
            style={{
              width: (width / days.length) * BAR_WIDTH_RATIO,
              height: Math.max(MIN_BAR_HEIGHT, (viewCount / axisMaximum) * PLOT_HEIGHT),
              borderRadius: radii.tag,
              backgroundColor: index === selectedIndex ? colors.accent : applyOpacity(colors.textTertiary, 0.75),
            }}
          />
        ))}
      </Row>
      <Row justify="space-between" style={styles.dayLabels}>
        <AxisLabel>{formatDay(days[0]?.date)}</AxisLabel>
        <AxisLabel>{formatDay(days[Math.floor(days.length / 2)]?.date)}</AxisLabel>
        <AxisLabel>Today</AxisLabel>
      </Row>
      <ChartTooltip
        label={formatViewCount(selectedViewCount)}
        detail={selectedDayText}
        centerX={((selectedIndex + 0.5) * width) / days.length}
        top={0}
        chartWidth={width}
      />
    </>
  );

  return (
    <ChartScrubArea
      accessibilityLabel="Views by day"
      valueText={`${selectedDayText}: ${formatCount(selectedViewCount, 'view')}`}
      onScrub={(positionRatio) => selectDay(Math.floor(positionRatio * days.length))}
      onStep={(direction) => selectDay(selectedIndex + direction)}
      renderChart={renderChart}
      style={styles.chart}
    />
  );
}

const styles = StyleSheet.create({
  chart: { marginRight: AXIS_WIDTH },
  plot: { height: PLOT_HEIGHT, marginTop: PLOT_TOP },
  gridLine: { position: 'absolute', left: 0, right: -AXIS_WIDTH, height: spacing.xl, marginTop: -spacing.xl / 2 },
  gridLabel: { width: AXIS_WIDTH },
  dayLabels: { marginTop: spacing.sm },
});
