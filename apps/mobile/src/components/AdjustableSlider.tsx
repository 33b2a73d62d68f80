import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { Slider } from '../design-system/Slider.tsx';
import { useActionRunner } from '../design-system/useActionRunner.ts';

/** The most VoiceOver swipes from one end of the range to the other. */
const MAX_ADJUSTMENT_COUNT = 30;

/**
 * A `Slider` that VoiceOver can adjust. The native slider's accessibility element is its React Native wrapper view,
 * which neither has the adjustable trait nor forwards increments.
 */
export function AdjustableSlider({ style, ...sliderProps }: ComponentProps<typeof Slider>): ReactNode {
  const { accessibilityLabel, valueText, value, minimumValue, maximumValue, step = 1 } = sliderProps;
  const runAction = useActionRunner();

  function adjustValue(direction: 1 | -1): void {
    const stepCount = Math.ceil((maximumValue - minimumValue) / step / MAX_ADJUSTMENT_COUNT);
    const newValue = clamp(value + direction * stepCount * step, minimumValue, maximumValue);
    runAction(() => sliderProps.onValueChange(newValue));
    runAction(() => sliderProps.onSlidingComplete?.(newValue));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={accessibilityLabel}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => adjustValue(nativeEvent.actionName === 'increment' ? 1 : -1)}
      style={style}
    >
      <View aria-hidden>
        <Slider {...sliderProps} />
      </View>
    </View>
  );
}
