import SystemSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { applyOpacity } from './colors.ts';
import { getAdjustableProps } from './getAdjustableProps.ts';
import { MIN_TOUCH_SIZE } from './layout.ts';
import { useTheme } from './theme.tsx';
import { useActionRunner } from './useActionRunner.ts';

/** The most VoiceOver swipes from one end of the range to the other. */
const MAX_ADJUSTMENT_COUNT = 30;

type SliderProps = {
  accessibilityLabel: string;
  /** What VoiceOver reads instead of a percentage, such as "150 words a minute". */
  valueText?: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step?: number;
  onValueChange: (value: number) => unknown;
  /** Called when the finger lifts. */
  onSlidingComplete?: (value: number) => unknown;
  thumbSize?: number;
  style?: StyleProp<ViewStyle>;
};

/** A wrapper view serves VoiceOver, because the native slider's element neither is adjustable nor forwards increments. */
export function Slider({
  accessibilityLabel,
  valueText,
  step = 1,
  onValueChange,
  onSlidingComplete,
  thumbSize = 26,
  style,
  ...rangeProps
}: SliderProps): ReactNode {
  const { colors } = useTheme();
  const runAction = useActionRunner();

  function adjustValue(direction: 1 | -1): void {
    const { value, minimumValue, maximumValue } = rangeProps;
    const stepCount = Math.ceil((maximumValue - minimumValue) / step / MAX_ADJUSTMENT_COUNT);
    const newValue = clamp(value + direction * stepCount * step, minimumValue, maximumValue);
    runAction(() => onValueChange(newValue));
    runAction(() => onSlidingComplete?.(newValue));
  }

  return (
    <View aria-label={accessibilityLabel} aria-valuetext={valueText} {...getAdjustableProps(adjustValue)} style={style}>
      <View aria-hidden>
        <SystemSlider
          {...rangeProps}
          step={step}
          tapToSeek
          thumbSize={thumbSize}
          thumbTintColor={colors.textPrimary}
          minimumTrackTintColor={colors.textPrimary}
          maximumTrackTintColor={applyOpacity(colors.textPrimary, 0.24)}
          onValueChange={(value) => runAction(() => onValueChange(value))}
          onSlidingComplete={(value) => runAction(() => onSlidingComplete?.(value))}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
