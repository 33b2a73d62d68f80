import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { POST_STATUS_STYLES } from '../../../components/postStatusStyles.ts';
import { applyOpacity } from '../../../design-system/colors.ts';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Icon } from '../../../design-system/Icon.tsx';
import { radii } from '../../../design-system/layout.ts';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import type { DeliveryPhase } from './selectDeliveryPhase.ts';

const MAX_DIAMETER = 304;
const MAX_WINDOW_HEIGHT_RATIO = 0.36;
const RING_WIDTH_RATIO = 0.08;
const PERCENTAGE_FONT_RATIO = 0.18;
const EXPAND_TIMING = { duration: 400 };
const FADE_TIMING = { duration: 150, reduceMotion: ReduceMotion.Never };

type DeliveryDiscProps = {
  phase: DeliveryPhase;
  /** Shown instead of the phase's icon: the upload percentage, or the streak. */
  numeralText: string | null;
};

/** The record dot in its halo. It expands into the accent colour when the posts are published. */
export function DeliveryDisc({ phase, numeralText }: DeliveryDiscProps): ReactNode {
  const { colors } = useTheme();
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO);
  const isMotionReduced = useReducedMotion();
  const isPublished = phase === 'published';
  const expansion = useSharedValue(0);
  useEffect(() => {
    expansion.set(withTiming(isPublished ? 1 : 0, isMotionReduced ? FADE_TIMING : EXPAND_TIMING));
  }, [expansion, isPublished, isMotionReduced]);
  const dotStyle = useAnimatedStyle(() =>
    isMotionReduced ? { opacity: expansion.get() } : { transform: [{ scale: expansion.get() }] },
  );

  const { icon, color } = POST_STATUS_STYLES[phase];
  const haloColor = applyOpacity(colors[isPublished ? 'accent' : color], 0.1);
  const ringStyle = [styles.circle, { padding: diameter * RING_WIDTH_RATIO, backgroundColor: haloColor }];
  const streakFontRatio = (numeralText ?? '').length > 2 ? 0.3 : 0.42;
  const fontSize = diameter * (isPublished ? streakFontRatio : PERCENTAGE_FONT_RATIO);
  return (
    <View aria-hidden style={{ width: diameter, height: diameter }}>
      <View style={ringStyle}>
        <View style={ringStyle}>
          <View style={[styles.circle, commonStyles.centered, { backgroundColor: colors.surface }]}>
            <Animated.View
              style={[StyleSheet.absoluteFill, styles.circle, { backgroundColor: colors.accent }, dotStyle]}
            />
            <View>
              {numeralText === null ? (
                <Icon
                  icon={icon}
                  size={diameter * 0.26}
                  color={isPublished ? 'textOnFill' : color}
                  strokeWidth={1.75}
                />
              ) : (
                <Text
                  variant="numeral"
                  color={isPublished ? 'textOnFill' : 'textPrimary'}
                  allowFontScaling={false}
                  style={{ fontSize, lineHeight: fontSize * 1.2 }}
                >
                  {numeralText}
                </Text>
              )}
            </View>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ circle: { flex: 1, borderRadius: radii.full } });
