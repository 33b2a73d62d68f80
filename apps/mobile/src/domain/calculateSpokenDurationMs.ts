import { countSpokenWords, DEFAULT_WORDS_PER_MINUTE, type BeatText } from '@creator/contracts/scripts';

/** The running time of `beats` at the default speaking rate. */
export function calculateSpokenDurationMs(beats: readonly Pick<BeatText, 'spokenText'>[]): number {
  return (countSpokenWords(beats) * 60_000) / DEFAULT_WORDS_PER_MINUTE;
}
