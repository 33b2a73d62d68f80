import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { radii } from '../../../design-system/layout.ts';
import { useTheme } from '../../../design-system/theme.tsx';
import { isDetailedCurve, type DropOff } from '../../../domain/insights/findDropOffs.ts';
import type { RetentionCurve } from '../../../domain/postMetrics.ts';
import { getBeatColumnStyle, type VideoAxis } from './BeatAxis.tsx';

/** The space above the curve's highest point. */
const TOP_PADDING = 20;
/** The drawing extends this far past the plot, for the markers at its edges. */
const OVERFLOW = 8;

export type RetentionPoint = RetentionCurve[number];

/** Returns a function that gives a point's distance from the top of the plot. Replays can lift a curve above 100%. */
export function createVerticalScale(curve: RetentionCurve, height: number): (point: RetentionPoint) => number {
  const maxViewerRatio = Math.max(1, ...curve.map(({ viewerRatio }) => viewerRatio));
  return ({ viewerRatio }) => height - (viewerRatio / maxViewerRatio) * (height - TOP_PADDING);
}

export function listDropOffPoints(curve: RetentionCurve, dropOff: DropOff | null): RetentionCurve {
  if (!dropOff) return [];
  return curve.filter(({ positionRatio }) => positionRatio >= dropOff.startRatio && positionRatio <= dropOff.endRatio);
}

function BeatColumns({ durationMs, beatSpans }: VideoAxis): ReactNode {
  const { colors } = useTheme();
  const fillStyle = { backgroundColor: colors.surface, borderRadius: radii.tag };
  if (durationMs === null || beatSpans.length === 0) return <View style={[StyleSheet.absoluteFill, fillStyle]} />;
  return beatSpans.map((beatSpan) => (
    <View key={beatSpan.startMs} style={[getBeatColumnStyle(beatSpan, durationMs), fillStyle]} />
  ));
}

type RetentionPlotProps = {
  curve: RetentionCurve;
  videoAxis: VideoAxis;
  dropOff: DropOff | null;
  selectedPoint?: RetentionPoint;
  width: number;
  height: number;
};

/** A curve of a few points is drawn as markers joined by dashes, because nothing between them was measured. */
export function RetentionPlot({
  curve,
  videoAxis,
  dropOff,
  selectedPoint,
  width,
  height,
}: RetentionPlotProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const calculateY = createVerticalScale(curve, height);
  const isDetailed = isDetailedCurve(curve);
  const dropOffPoints = listDropOffPoints(curve, dropOff);
  const dropOffEnds = [dropOffPoints[0], dropOffPoints.at(-1)];
  const markedPoints = curve.filter((point) => !isDetailed || point === selectedPoint || dropOffEnds.includes(point));

  const buildLinePath = (points: RetentionCurve): string =>
    `M${points.map((point) => `${point.positionRatio * width} ${calculateY(point)}`).join('L')}`;
  const buildAreaPath = (points: RetentionCurve): string =>
    `${buildLinePath(points)}V${height}H${(points[0]?.positionRatio ?? 0) * width}Z`;
  const lineProps = {
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    strokeDasharray: isDetailed ? undefined : '1 7',
  } as const;
  const drawingSize = { width: width + 2 * OVERFLOW, height: height + OVERFLOW };

  return (
    <View style={[styles.plot, { height }]}>
      <BeatColumns {...videoAxis} />
      <Svg
        {...drawingSize}
        viewBox={`${-OVERFLOW} 0 ${drawingSize.width} ${drawingSize.height}`}
        style={styles.drawing}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.textPrimary} stopOpacity={0.16} />
            <Stop offset="1" stopColor={colors.textPrimary} stopOpacity={0.01} />
          </LinearGradient>
        </Defs>
        <Path d={buildAreaPath(curve)} fill={`url(#${gradientId})`} />
        {dropOff && <Path d={buildAreaPath(dropOffPoints)} fill={colors.accent} fillOpacity={0.3} />}
        <Path {...lineProps} d={buildLinePath(curve)} stroke={colors.textPrimary} strokeWidth={2.5} />
        {dropOff && isDetailed && (
          <Path {...lineProps} d={buildLinePath(dropOffPoints)} stroke={colors.accent} strokeWidth={4} />
        )}
        {markedPoints.map((point) => (
          <Circle
            key={point.positionRatio}
            cx={point.positionRatio * width}
            cy={calculateY(point)}
            r={6}
            fill={dropOffEnds.includes(point) ? colors.accent : colors.textPrimary}
            stroke={colors.background}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { pointerEvents: 'none' },
  drawing: { position: 'absolute', left: -OVERFLOW },
});
