import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { useTheme } from '../../design-system/theme.tsx';

/** The accent light behind the record button, shown while the microphone is on. */
export function RecordingGlow({ isVisible }: { isVisible: boolean }): ReactNode {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0) }));
  return (
    <Animated.View style={[commonStyles.fill, fadeStyle]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id="recording-glow" gradientUnits="userSpaceOnUse" cx={50} cy={180} r={85}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.26} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={200} fill="url(#recording-glow)" />
      </Svg>
    </Animated.View>
  );
}
