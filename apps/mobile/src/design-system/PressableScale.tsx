import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import type { HapticKind } from '../device/system/SystemServices.ts';
import { useServices } from '../device/useServices.ts';
import { useActionRunner, type Action } from './useActionRunner.ts';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: 100 };

export type PressableScaleProps = Omit<PressableProps, 'onPress' | 'style' | 'children'> & {
  onPress: Action;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every pressable control. It shrinks while pressed, or fades with Reduce Motion. */
export function PressableScale({
  onPress,
  onPressIn,
  onPressOut,
  haptic,
  style,
  ...pressableProps
}: PressableScaleProps): ReactNode {
  const { playHaptic } = useServices();
  const runAction = useActionRunner();
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: 1 - 0.3 * pressProgress.get() }
      : { transform: [{ scale: 1 - 0.03 * pressProgress.get() }] },
  );

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      style={[style, pressedStyle]}
      onPressIn={(event) => {
        pressProgress.set(withTiming(1, PRESS_TIMING));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withTiming(0, PRESS_TIMING));
        onPressOut?.(event);
      }}
      onPress={() => {
        if (haptic) playHaptic(haptic);
        runAction(onPress);
      }}
    />
  );
}
