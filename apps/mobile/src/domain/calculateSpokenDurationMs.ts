import { countSpokenWords, DEFAULT_WORDS_PER_MINUTE, type BeatText } from '@creator/contracts/scripts';

/** The running time of `beats`. */
export function calculateSpokenDurationMs(
  beats: readonly Pick<BeatText, 'spokenText'>[],
  wordsPerMinute = DEFAULT_WORDS_PER_MINUTE,
): number {
  return (countSpokenWords(beats) * 60_000) / wordsPerMinute;
}
