import SystemSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity } from './colors.ts';
import { MIN_TOUCH_SIZE } from './layout.ts';
import { useTheme } from './theme.tsx';
import { useActionRunner } from './useActionRunner.ts';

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
  return (
    <SystemSlider
      {...rangeProps}
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: valueText }}
      step={step}
      tapToSeek
      thumbSize={thumbSize}
      thumbTintColor={colors.textPrimary}
      minimumTrackTintColor={colors.textPrimary}
      maximumTrackTintColor={applyOpacity(colors.textPrimary, 0.24)}
      onValueChange={(value) => runAction(() => onValueChange(value))}
      onSlidingComplete={(value) => runAction(() => onSlidingComplete?.(value))}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
