import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPRING_CONFIG } from '../../design-system/layout.ts';
import { useActionRunner } from '../../design-system/useActionRunner.ts';
import { useServices } from '../../device/useServices.ts';
import type { VideoHook, VideoHookDecision } from '../../domain/videoHook.ts';

export const COMMIT_DISTANCE = 110;
/** A flick commits when it would pass the commit distance within this time. */
const FLICK_PROJECTION_SECONDS = 0.12;
const ACTIVATION_DISTANCE = 8;
const EXIT_TIMING = { duration: 240 };
const EXIT_DIRECTIONS: Record<VideoHookDecision, number> = { kept: 1, skipped: -1 };

type CardSwipeOptions = {
  state: VideoHook['state'];
  isEnabled: boolean;
  /** A released card then returns, because the paywall may refuse its decision. */
  isReadOnly: boolean;
  onDecide: (decision: VideoHookDecision) => Promise<void>;
};

/**
 * Moves a card with the finger on the UI thread. The card also follows `state`, so a button sends it
 * off the screen and undo brings it back.
 */
export function useCardSwipe({ state, isEnabled, isReadOnly, onDecide }: CardSwipeOptions): {
  gesture: PanGesture;
  translateX: SharedValue<number>;
} {
  const { playHaptic } = useServices();
  const runAction = useActionRunner();
  const exitDistance = useWindowDimensions().width * 1.3;
  const restingX = state === 'new' ? 0 : EXIT_DIRECTIONS[state] * exitDistance;
  const translateX = useSharedValue(restingX);

  useEffect(() => {
    translateX.set(restingX === 0 ? withSpring(0, SPRING_CONFIG) : withTiming(restingX, EXIT_TIMING));
  }, [restingX, translateX]);

  const commitDecision = (decision: VideoHookDecision): void => {
    runAction(async () => {
      try {
        await onDecide(decision);
      } catch (error) {
        translateX.set(withSpring(0, SPRING_CONFIG));
        throw error;
      }
    });
  };

  const gesture = usePanGesture({
    testID: isEnabled ? 'video-hook-swipe' : undefined,
    enabled: isEnabled,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      const hasReachedCommitDistance =
        Math.abs(translateX.get()) < COMMIT_DISTANCE && Math.abs(translationX) >= COMMIT_DISTANCE;
      if (hasReachedCommitDistance) scheduleOnRN(playHaptic, 'selection');
      translateX.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const direction = Math.sign(translationX);
      const projectedDistance = direction * (translationX + velocityX * FLICK_PROJECTION_SECONDS);
      if (canceled || projectedDistance < COMMIT_DISTANCE) {
        translateX.set(withSpring(0, SPRING_CONFIG));
        return;
      }
      translateX.set(isReadOnly ? withSpring(0, SPRING_CONFIG) : withTiming(direction * exitDistance, EXIT_TIMING));
      scheduleOnRN(commitDecision, direction > 0 ? 'kept' : 'skipped');
    },
  });

  return { gesture, translateX };
}
