import { useCallback, useEffect } from 'react';
import { useFrameCallback, type FrameInfo, type SharedValue } from 'react-native-reanimated';

type ConstantSpeedOptions = { isActive: boolean; wordCount: number; wordsPerMinute: number };

/** Advances `wordPosition` on the UI thread, from wherever it is, until it reaches `wordCount`. */
export function useConstantSpeed(
  wordPosition: SharedValue<number>,
  { isActive, wordCount, wordsPerMinute }: ConstantSpeedOptions,
): void {
  // A new callback would be registered again and lose one frame's time, so its identity is kept.
  const advancePosition = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const spokenWordCount = ((timeSincePreviousFrame ?? 0) * wordsPerMinute) / 60_000;
      wordPosition.set(Math.min(wordCount, wordPosition.get() + spokenWordCount));
    },
    [wordPosition, wordCount, wordsPerMinute],
  );
  const frameCallback = useFrameCallback(advancePosition, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
}
