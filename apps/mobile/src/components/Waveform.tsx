import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../design-system/colors.ts';
import { radii } from '../design-system/layout.ts';
import { useTheme } from '../design-system/theme.tsx';
import { resampleLevels } from '../domain/resampleLevels.ts';

const BAR_WIDTH = 3;
const BAR_GAP = 2;
/** The loudest bar fills the height unless it is below this level, so that silence stays flat. */
const MIN_PEAK_LEVEL = 0.2;

type WaveformProps = {
  /** Any number of levels from 0 to 1. They are resampled to the available width. */
  levels: readonly number[];
  height: number;
  /** From 0 to 1. Bars before it use `color`, and the others `remainingColor`. */
  progress?: number;
  color?: ColorName;
  remainingColor?: ColorName;
  style?: StyleProp<ViewStyle>;
};

/** It has no width of its own: it stretches in a column, and needs a width or `flex` in a row. */
export function Waveform({
  levels,
  height,
  progress = 1,
  color = 'textPrimary',
  remainingColor = 'separator',
  style,
}: WaveformProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const barCount = Math.floor((width + BAR_GAP) / (BAR_WIDTH + BAR_GAP));
  const barLevels = useMemo(() => resampleLevels(levels, barCount), [levels, barCount]);
  const peakLevel = Math.max(MIN_PEAK_LEVEL, ...barLevels);

  return (
    <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={[{ height }, style]}>
      <View style={[StyleSheet.absoluteFill, styles.bars]}>
        {barLevels.map((level, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: Math.max(BAR_WIDTH, (level / peakLevel) * height),
                backgroundColor: colors[index < progress * barCount ? color : remainingColor],
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'center', gap: BAR_GAP, pointerEvents: 'none' },
  bar: { width: BAR_WIDTH, borderRadius: radii.full },
});
