import type { Beat } from './script.ts';

const UNCOMMON_WORD_PATTERN = /[\p{Lu}\d]|.{8}/u;

/** Names, numbers and long words, which a recognizer most often misses unless it is told to expect them. */
export function listUncommonWords(beats: readonly Pick<Beat, 'spokenText'>[]): string[] {
  const words = beats.flatMap(({ spokenText }) => spokenText.match(/[\p{L}\p{M}\d'’-]+/gu) ?? []);
  return [...new Set(words.filter((word) => UNCOMMON_WORD_PATTERN.test(word)))];
}
