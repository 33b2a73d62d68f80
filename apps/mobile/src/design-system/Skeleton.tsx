import { useEffect, type ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { radii } from './layout.ts';
import { useTheme } from './theme.tsx';

type SkeletonProps = { width?: DimensionValue; height: number; borderRadius?: number };

/** A pulsing block in the position of content that is loading. */
export function Skeleton({ width = '100%', height, borderRadius = radii.thumbnail }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[{ width, height, borderRadius, backgroundColor: colors.separator }, pulseStyle]} />;
}
