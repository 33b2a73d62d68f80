import type { Clip, TimeRange } from '@creator/video-editing';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../../design-system/colors.ts';
import { radii } from '../../../design-system/layout.ts';
import { useTheme } from '../../../design-system/theme.tsx';
import { resampleLevels } from '../../../domain/resampleLevels.ts';
import { getTake } from '../../../operations/first-cut/findCut.ts';
import { REMOVAL_STYLES } from '../editor/removalStyles.ts';
import { useCutEditor } from '../editor/useCutEditor.ts';

const BAR_WIDTH = 2.5;
const BAR_INTERVAL = 4.6;
/** The loudest bar fills the height unless it is below this level, so that silence stays flat. */
const MIN_PEAK_LEVEL = 0.2;

type ClipWaveformProps = {
  clip: Clip;
  /** The part of the take to show. */
  visibleRange: TimeRange;
  height: number;
  keptColor?: ColorName;
};

/** A waveform whose removed parts have the colour of their reason. */
export function ClipWaveform({ clip, visibleRange, height, keptColor = 'textPrimary' }: ClipWaveformProps): ReactNode {
  const { colors } = useTheme();
  const { idea, waveformsByTakeId } = useCutEditor();
  const [barCount, setBarCount] = useState(0);
  const { startMs, endMs } = visibleRange;
  const takeDurationMs = getTake(idea, clip.takeId).durationMs;

  const barLevels = useMemo(() => {
    const levels = waveformsByTakeId.get(clip.takeId) ?? [];
    const levelsPerMs = levels.length / takeDurationMs;
    return resampleLevels(levels.slice(Math.floor(startMs * levelsPerMs), Math.ceil(endMs * levelsPerMs)), barCount);
  }, [waveformsByTakeId, clip.takeId, takeDurationMs, startMs, endMs, barCount]);
  const peakLevel = Math.max(MIN_PEAK_LEVEL, ...barLevels);

  function getBarColor(barIndex: number): string {
    const timeMs = startMs + ((barIndex + 0.5) / barCount) * (endMs - startMs);
    const range = clip.removedRanges.find((candidate) => candidate.startMs <= timeMs && timeMs < candidate.endMs);
    return colors[range && !range.isRestored ? REMOVAL_STYLES[range.reason].color : keptColor];
  }

  return (
    <View
      aria-hidden
      onLayout={(event) => setBarCount(Math.floor(event.nativeEvent.layout.width / BAR_INTERVAL))}
      style={{ height }}
    >
      <View style={[StyleSheet.absoluteFill, styles.bars]}>
        {barLevels.map((level, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { height: Math.max(BAR_WIDTH, (level / peakLevel) * height), backgroundColor: getBarColor(index) },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around', pointerEvents: 'none' },
  bar: { width: BAR_WIDTH, borderRadius: radii.full },
});
