import type { SourcePosition } from '@creator/video-editing';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../design-system/layout.ts';
import { useTheme } from '../../../design-system/theme.tsx';
import { useCutEditor } from '../editor/useCutEditor.ts';
import type { CutPlayback } from '../preview/useCutPlayback.ts';
import { ClipWaveform } from './ClipWaveform.tsx';
import { Filmstrip } from './Filmstrip.tsx';
import { RangeBands } from './RangeBands.tsx';
import { findNearestEntryIndex, listRangeEntries } from './rangeSelection.ts';
import { Scrubber } from './Scrubber.tsx';

const WAVEFORM_HEIGHT = 46;
/** In points. A filler's range is only a few points wide. */
const RANGE_HIT_SLOP = 6;
/** Without it, the ranges of a long take would leave nowhere to seek. */
const MAX_HIT_SLOP_MS = 600;

type TimelineTrackProps = { playback: CutPlayback; onSelectEntry: (entryIndex: number) => void };

/** A tap on a range selects it, and a tap elsewhere seeks. */
export function TimelineTrack({ playback, onSelectEntry }: TimelineTrackProps): ReactNode {
  const { colors } = useTheme();
  const { cut } = useCutEditor();

  function selectOrSeek(position: SourcePosition, msPerPoint: number): void {
    const hitSlopMs = Math.min(MAX_HIT_SLOP_MS, RANGE_HIT_SLOP * msPerPoint);
    const entryIndex = findNearestEntryIndex(listRangeEntries(cut.clips), position, hitSlopMs);
    if (entryIndex === null) playback.seekTo(position);
    else onSelectEntry(entryIndex);
  }

  return (
    <Scrubber
      playback={playback}
      hasKnob
      onTap={selectOrSeek}
      trackStyle={[styles.track, { backgroundColor: colors.surface }]}
      renderClip={(clip) => (
        <>
          <Filmstrip clip={clip} />
          <RangeBands ranges={clip.removedRanges} visibleRange={clip.sourceRange} />
          <View style={styles.waveform}>
            <ClipWaveform clip={clip} visibleRange={clip.sourceRange} height={WAVEFORM_HEIGHT} />
          </View>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.tag, overflow: 'hidden' },
  waveform: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
