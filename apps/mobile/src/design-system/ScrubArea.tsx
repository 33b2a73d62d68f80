import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { getAdjustableProps } from './getAdjustableProps.ts';
import { MIN_TOUCH_SIZE } from './layout.ts';
import { useActionRunner } from './useActionRunner.ts';

const ACTIVATION_DISTANCE = 8;

type ScrubAreaProps = {
  accessibilityLabel: string;
  valueText: string;
  /** `ratio` runs from 0 at the left edge to 1 at the right edge. */
  onScrub: (ratio: number) => void;
  /** VoiceOver's swipe up or down. */
  onStep: (direction: 1 | -1) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Makes a horizontal scale follow a tap or a drag. A pushed screen that shows one needs `edgeSwipeBackOptions`. */
export function ScrubArea({
  accessibilityLabel,
  valueText,
  onScrub,
  onStep,
  style,
  children,
}: ScrubAreaProps): ReactNode {
  const runAction = useActionRunner();
  const [width, setWidth] = useState(1);
  const scrubToTouch = ({ x }: { x: number }): void => runAction(() => onScrub(clamp(x / width, 0, 1)));
  const gesture = useCompetingGestures(
    usePanGesture({
      testID: accessibilityLabel,
      runOnJS: true,
      activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      onUpdate: scrubToTouch,
    }),
    useTapGesture({ runOnJS: true, onActivate: scrubToTouch }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-label={accessibilityLabel}
        aria-valuetext={valueText}
        {...getAdjustableProps((direction) => runAction(() => onStep(direction)))}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.area, style]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE } });
