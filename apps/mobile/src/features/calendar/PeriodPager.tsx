import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPRING_CONFIG } from '../../design-system/layout.ts';

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 60;
/** The share of the finger's movement that the content follows. */
const DRAG_RATIO = 0.3;

/** Steps to the next period on a swipe to the left, and to the previous one on a swipe to the right. */
export function PeriodPager({
  onStep,
  children,
}: {
  onStep: (offset: number) => void;
  children: ReactNode;
}): ReactNode {
  const translateX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      translateX.set(translationX * DRAG_RATIO);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      translateX.set(withSpring(0, SPRING_CONFIG));
      if (!canceled && Math.abs(translationX) >= COMMIT_DISTANCE) scheduleOnRN(onStep, -Math.sign(translationX));
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.page, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
