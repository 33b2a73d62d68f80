import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { useServices } from '../../../device/useServices.ts';
import { isDetailedCurve, type DropOff } from '../../../domain/insights/findDropOffs.ts';
import type { RetentionCurve } from '../../../domain/postMetrics.ts';
import { formatPercentage } from '../formatPercentage.ts';
import { formatVideoPosition } from '../formatVideoPosition.ts';
import { AxisLabel } from './AxisLabel.tsx';
import { BeatAxis, type VideoAxis } from './BeatAxis.tsx';
import { ChartScrubArea } from './ChartScrubArea.tsx';
import { ChartTooltip, TOOLTIP_HEIGHT } from './ChartTooltip.tsx';
import { createVerticalScale, listDropOffPoints, RetentionPlot, type RetentionPoint } from './RetentionPlot.tsx';

/** VoiceOver's steps and the haptic ticks divide a detailed curve into this many parts. */
const STEP_COUNT = 20;
/** The height of the rest of the screen, including the finding below the chart. */
const RESERVED_HEIGHT = 686;
const MIN_PLOT_HEIGHT = 108;

function findNearestIndex(curve: RetentionCurve, positionRatio: number): number {
  const distances = curve.map((point) => Math.abs(point.positionRatio - positionRatio));
  return distances.indexOf(Math.min(...distances));
}

/** Always above the point, where it cannot cover the decline that follows. */
function calculateTooltipTop(pointY: number): number {
  return pointY - TOOLTIP_HEIGHT - spacing.md;
}

type RetentionChartProps = { curve: RetentionCurve; videoAxis: VideoAxis; dropOff: DropOff | null };

/** The share of viewers along a video, with `dropOff` highlighted. Scrubbing snaps to the reported points. */
export function RetentionChart({ curve, videoAxis, dropOff }: RetentionChartProps): ReactNode {
  const { playHaptic } = useServices();
  const plotHeight = Math.max(MIN_PLOT_HEIGHT, useWindowDimensions().height - RESERVED_HEIGHT);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [firstPoint, lastPoint] = [curve[0], curve.at(-1)];
  if (!firstPoint || !lastPoint) return null;
  const selectedPoint = selectedIndex === null ? undefined : curve[selectedIndex];
  const [dropOffStartPoint] = listDropOffPoints(curve, dropOff);
  // A quarter can span several beats, so it highlights none.
  const dropOffCenterRatio = dropOff && isDetailedCurve(curve) ? (dropOff.startRatio + dropOff.endRatio) / 2 : null;
  const calculateY = createVerticalScale(curve, plotHeight);
  const stepSize = Math.max(1, Math.round(curve.length / STEP_COUNT));
  const describePoint = ({ viewerRatio, positionRatio }: RetentionPoint): string =>
    `${formatPercentage(viewerRatio)} watching at ${formatVideoPosition(positionRatio, videoAxis.durationMs)}`;

  function selectPoint(index: number): void {
    const pointIndex = Math.min(curve.length - 1, Math.max(0, index));
    if (selectedIndex === null || Math.floor(pointIndex / stepSize) !== Math.floor(selectedIndex / stepSize))
      playHaptic('selection');
    setSelectedIndex(pointIndex);
  }

  const renderChart = (width: number): ReactNode => (
    <>
      <RetentionPlot
        curve={curve}
        videoAxis={videoAxis}
        dropOff={dropOff}
        selectedPoint={selectedPoint}
        width={width}
        height={plotHeight}
      />
      <BeatAxis {...videoAxis} selectedRatio={selectedPoint?.positionRatio ?? dropOffCenterRatio} />
      {selectedPoint && (
        <ChartTooltip
          label={describePoint(selectedPoint)}
          centerX={selectedPoint.positionRatio * width}
          top={calculateTooltipTop(calculateY(selectedPoint))}
          chartWidth={width}
        />
      )}
      {!selectedPoint && dropOff && dropOffStartPoint && (
        <ChartTooltip
          icon={TrendingDown}
          label={`${formatPercentage(dropOff.lossRatio)} leave here`}
          centerX={dropOff.endRatio * width}
          top={calculateTooltipTop(calculateY(dropOffStartPoint))}
          chartWidth={width}
        />
      )}
    </>
  );

  return (
    <View style={styles.chart}>
      <Row justify="space-between">
        <AxisLabel>{formatPercentage(firstPoint.viewerRatio)} watching</AxisLabel>
        <AxisLabel>{formatPercentage(lastPoint.viewerRatio)} at the end</AxisLabel>
      </Row>
      <ChartScrubArea
        accessibilityLabel="Viewers still watching"
        valueText={describePoint(selectedPoint ?? firstPoint)}
        onScrub={(positionRatio) => selectPoint(findNearestIndex(curve, positionRatio))}
        onStep={(direction) => selectPoint((selectedIndex ?? 0) + direction * stepSize)}
        renderChart={renderChart}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chart: { gap: spacing.xs } });
