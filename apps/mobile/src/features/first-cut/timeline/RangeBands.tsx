import type { ClipRange, TimeRange } from '@creator/video-editing';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { applyOpacity } from '../../../design-system/colors.ts';
import { radii } from '../../../design-system/layout.ts';
import { useTheme } from '../../../design-system/theme.tsx';
import { REMOVAL_STYLES } from '../editor/removalStyles.ts';

type RangeBandsProps = { ranges: ClipRange[]; visibleRange: TimeRange };

/** Tints each removed range over the full height of the parent. A restored range keeps only a faint marker. */
export function RangeBands({ ranges, visibleRange }: RangeBandsProps): ReactNode {
  const { colors } = useTheme();
  const convertToPercentage = (durationMs: number): DimensionValue =>
    `${(100 * durationMs) / (visibleRange.endMs - visibleRange.startMs)}%`;
  return ranges
    .filter(({ startMs, endMs }) => startMs < visibleRange.endMs && endMs > visibleRange.startMs)
    .map(({ startMs, endMs, reason, isRestored }) => {
      const color = colors[REMOVAL_STYLES[reason].color];
      const bounds = {
        left: convertToPercentage(startMs - visibleRange.startMs),
        width: convertToPercentage(endMs - startMs),
      };
      return (
        <View
          key={startMs}
          style={[styles.band, bounds, { backgroundColor: applyOpacity(color, isRestored ? 0 : 0.24) }]}
        >
          <View style={[styles.marker, { backgroundColor: applyOpacity(color, isRestored ? 0.35 : 1) }]} />
        </View>
      );
    });
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'flex-end', pointerEvents: 'none' },
  marker: { height: 4, borderRadius: radii.full },
});
