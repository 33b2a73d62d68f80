import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { radii, spacing, SPRING_CONFIG } from '../../design-system/layout.ts';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import type { Action } from '../../design-system/useActionRunner.ts';
import type { VideoHook, VideoHookDecision } from '../../domain/videoHook.ts';
import { COMMIT_DISTANCE, useCardSwipe } from './useCardSwipe.ts';
import { VideoHookCard, type CardSize } from './VideoHookCard.tsx';

const MAX_ROTATION_DEGREES = 12;
/** How each card is offset from the card in front of it. */
const DEPTH_OFFSET = { x: -3, y: 3, degrees: -2.25 };
const FADE_TIMING = { duration: 150, reduceMotion: ReduceMotion.Never };
const EXIT_FADE_TIMING = { duration: 500 };

type SwipeCardProps = {
  videoHook: VideoHook;
  /** 0 is the front card. A decided card has a negative depth. */
  depth: number;
  size: CardSize;
  isReadOnly: boolean;
  onDecide: (decision: VideoHookDecision) => Promise<void>;
  onEdit: Action;
};

export function SwipeCard({ videoHook, depth, size, isReadOnly, onDecide, onEdit }: SwipeCardProps): ReactNode {
  const isFront = depth === 0;
  const { gesture, translateX } = useCardSwipe({ state: videoHook.state, isEnabled: isFront, isReadOnly, onDecide });
  const animatedDepth = useSharedValue(0);
  const opacity = useSharedValue(0);

  useEffect(() => {
    animatedDepth.set(withSpring(Math.max(0, depth), SPRING_CONFIG));
    opacity.set(depth < 0 ? withTiming(0, EXIT_FADE_TIMING) : withTiming(1, FADE_TIMING));
  }, [depth, animatedDepth, opacity]);

  const cardStyle = useAnimatedStyle(() => {
    const swipeDegrees = interpolate(
      translateX.get(),
      [-COMMIT_DISTANCE * 1.5, COMMIT_DISTANCE * 1.5],
      [-MAX_ROTATION_DEGREES, MAX_ROTATION_DEGREES],
      'clamp',
    );
    return {
      opacity: opacity.get(),
      transform: [
        { translateX: translateX.get() + animatedDepth.get() * DEPTH_OFFSET.x },
        { translateY: animatedDepth.get() * DEPTH_OFFSET.y },
        { rotate: `${swipeDegrees + animatedDepth.get() * DEPTH_OFFSET.degrees}deg` },
      ],
    };
  });
  const { fill } = VIDEO_HOOK_TYPE_STYLES[videoHook.type];

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View aria-hidden={!isFront} style={[styles.card, !isFront && styles.inert, cardStyle]}>
        <VideoHookCard videoHook={videoHook} size={size} onEdit={onEdit} />
        <DecisionBadge isKeep color={fill} translateX={translateX} />
        <DecisionBadge isKeep={false} color={fill} translateX={translateX} />
      </Animated.View>
    </GestureDetector>
  );
}

type DecisionBadgeProps = { isKeep: boolean; color: string; translateX: SharedValue<number> };

/** Fades in while the card is dragged toward its decision. */
function DecisionBadge({ isKeep, color, translateX }: DecisionBadgeProps): ReactNode {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(isKeep ? translateX.get() : -translateX.get(), [16, COMMIT_DISTANCE / 2], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.badge,
        styles.inert,
        isKeep && styles.keepBadge,
        { backgroundColor: colors.textOnFill },
        fadeStyle,
      ]}
    >
      {isKeep ? <Heart size={18} color={color} fill={color} /> : <X size={20} color={color} strokeWidth={3} />}
      <Text variant="title2" allowFontScaling={false} style={{ color }}>
        {isKeep ? 'Keep' : 'Skip'}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
  badge: {
    position: 'absolute',
    top: 15,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 40,
    paddingHorizontal: 14,
    borderRadius: radii.full,
  },
  // The card's right edge leaves the screen during a swipe to the right.
  keepBadge: { right: 88 },
});
