import { moveRangeEdge, type Clip, type RangeEdge } from '@creator/video-editing';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../design-system/layout.ts';
import { useTheme } from '../../../design-system/theme.tsx';
import { useActionRunner } from '../../../design-system/useActionRunner.ts';
import { REMOVAL_STYLES } from '../editor/removalStyles.ts';
import { ClipWaveform } from './ClipWaveform.tsx';
import { RangeBands } from './RangeBands.tsx';
import { RangeHandle } from './RangeHandle.tsx';
import type { RangeEntry } from './rangeSelection.ts';

const WAVEFORM_HEIGHT = 64;
const MIN_CONTEXT_MS = 1200;
const RANGE_EDGES: RangeEdge[] = ['startMs', 'endMs'];

type RangeTrackProps = { entry: RangeEntry; onMoveEdge: (edge: RangeEdge, sourceMs: number) => void };

/** One range, enlarged and centred among the sound around it, with a handle on each edge. */
export function RangeTrack({ entry: { clip, range, rangeIndex }, onMoveEdge }: RangeTrackProps): ReactNode {
  const { colors } = useTheme();
  const runAction = useActionRunner();
  const [width, setWidth] = useState(0);
  const [draggedClip, setDraggedClip] = useState<Clip | null>(null);
  const displayedClip = draggedClip ?? clip;
  const displayedRange = displayedClip.removedRanges[rangeIndex] ?? range;

  const contextMs = Math.max(MIN_CONTEXT_MS, (range.endMs - range.startMs) / 2);
  const visibleRange = { startMs: range.startMs - contextMs, endMs: range.endMs + contextMs };
  const audibleRange = {
    startMs: Math.max(visibleRange.startMs, clip.sourceRange.startMs),
    endMs: Math.min(visibleRange.endMs, clip.sourceRange.endMs),
  };
  const msPerPoint = (visibleRange.endMs - visibleRange.startMs) / Math.max(1, width);
  const getOffset = (sourceMs: number): number => (sourceMs - visibleRange.startMs) / msPerPoint;

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      <RangeBands ranges={displayedClip.removedRanges} visibleRange={visibleRange} />
      <View style={{ marginLeft: getOffset(audibleRange.startMs), marginRight: width - getOffset(audibleRange.endMs) }}>
        <ClipWaveform clip={displayedClip} visibleRange={audibleRange} height={WAVEFORM_HEIGHT} />
      </View>
      {RANGE_EDGES.map((edge) => (
        <RangeHandle
          key={edge}
          edge={edge}
          offset={getOffset(displayedRange[edge])}
          color={colors[range.isRestored ? 'textTertiary' : REMOVAL_STYLES[range.reason].color]}
          onDrag={(translation) =>
            setDraggedClip(moveRangeEdge(clip, rangeIndex, edge, range[edge] + translation * msPerPoint))
          }
          onDrop={(translation) => {
            setDraggedClip(null);
            runAction(() => onMoveEdge(edge, range[edge] + translation * msPerPoint));
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { paddingVertical: spacing.xl, borderRadius: radii.tag, overflow: 'hidden' },
});
