import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { radii } from './layout.ts';
import { PressableScale, type PressableScaleProps } from './PressableScale.tsx';
import { useTheme } from './theme.tsx';

const SHAPE_TIMING = { duration: 200 };

type RecordButtonProps = Pick<
  PressableScaleProps,
  'onPress' | 'onLongPress' | 'onPressOut' | 'delayLongPress' | 'disabled'
> & {
  accessibilityLabel: string;
  isRecording?: boolean;
  size?: number;
};

/** The record dot. It becomes a square while recording. */
export function RecordButton({
  accessibilityLabel,
  isRecording = false,
  size = 92,
  ...pressableProps
}: RecordButtonProps): ReactNode {
  const { colors } = useTheme();
  const ringWidth = size >= 80 ? 4 : 3;
  const dotSize = isRecording ? size * 0.38 : size - 4 * ringWidth;
  const dotStyle = useAnimatedStyle(() => ({
    width: withTiming(dotSize, SHAPE_TIMING),
    height: withTiming(dotSize, SHAPE_TIMING),
    borderRadius: withTiming(dotSize / (isRecording ? 4 : 2), SHAPE_TIMING),
  }));

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      haptic="medium"
      style={[styles.ring, { width: size, height: size, borderWidth: ringWidth, borderColor: colors.textPrimary }]}
      {...pressableProps}
    >
      <Animated.View
        style={[dotStyle, { backgroundColor: pressableProps.disabled ? colors.separator : colors.accent }]}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
