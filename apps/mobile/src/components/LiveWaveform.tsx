import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DottedLine } from '../design-system/DottedLine.tsx';
import { radii } from '../design-system/layout.ts';
import { useTheme } from '../design-system/theme.tsx';

const LEVELS_PER_BAR = 2;
const BAR_WIDTH = 4;
const BAR_STRIDE = 7;
/** The share of the bars, from the left edge, that fades out. */
const FADE_RATIO = 0.3;
const SCROLL_TIMING = { duration: 80, easing: Easing.linear };

type LiveWaveformProps = {
  /** Every level so far, from 0 to 1. */
  levels: readonly number[];
  isActive: boolean;
  style: StyleProp<ViewStyle>;
};

/** The newest levels of a recording, which scroll left from the playhead on the UI thread. */
export function LiveWaveform({ levels, isActive, style }: LiveWaveformProps): ReactNode {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const recordedWidth = (levels.length / LEVELS_PER_BAR) * BAR_STRIDE;
  const scrollOffset = useSharedValue(recordedWidth);
  useEffect(() => {
    scrollOffset.set(recordedWidth === 0 ? 0 : withTiming(recordedWidth, SCROLL_TIMING));
  }, [scrollOffset, recordedWidth]);
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollOffset.get() }] }));

  const barCount = Math.ceil(levels.length / LEVELS_PER_BAR);
  const maxVisibleCount = Math.ceil(width / BAR_STRIDE) + 2;
  const bars = Array.from({ length: Math.min(barCount, maxVisibleCount) }, (_, age) => {
    const index = barCount - 1 - age;
    const level = Math.max(...levels.slice(index * LEVELS_PER_BAR, (index + 1) * LEVELS_PER_BAR));
    return { index, level, opacity: Math.min(1, (maxVisibleCount - age) / (maxVisibleCount * FADE_RATIO)) };
  });

  return (
    <View aria-hidden style={[styles.container, style]}>
      <View style={styles.recorded} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <Animated.View style={[styles.bars, scrollStyle]}>
          <View style={[styles.emptyTrack, { width }]}>
            <DottedLine />
          </View>
          {bars.map(({ index, level, opacity }) => (
            <View
              key={index}
              style={[
                styles.bar,
                {
                  left: index * BAR_STRIDE,
                  height: Math.max(BAR_WIDTH, level * height),
                  opacity,
                  backgroundColor: isActive ? colors.accent : colors.textTertiary,
                },
              ]}
            />
          ))}
        </Animated.View>
      </View>
      <View style={[styles.playhead, { backgroundColor: colors.textPrimary }]}>
        <View style={[styles.playheadKnob, { backgroundColor: colors.textPrimary }]} />
      </View>
      <DottedLine />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  recorded: { flex: 3, overflow: 'hidden' },
  bars: { flex: 1, left: '100%', justifyContent: 'center' },
  emptyTrack: { position: 'absolute', top: 0, bottom: 0, right: '100%', paddingRight: BAR_WIDTH },
  bar: { position: 'absolute', width: BAR_WIDTH, borderRadius: radii.full },
  playhead: { width: 2, alignItems: 'center', borderRadius: radii.full },
  playheadKnob: { width: 10, height: 10, marginTop: -5, borderRadius: radii.full },
});
