import { countWords, DEFAULT_WORDS_PER_MINUTE } from '@creator/contracts/scripts';
import type { TimedWord } from '@creator/video-editing';
import type { Idea } from './idea.ts';
import { WORDS_PER_MINUTE_RANGE } from './teleprompterSettings.ts';

const MIN_WORD_COUNT = 20;
/** The most time that a word and the breath after it count for. The rest is a pause, which First Cut removes. */
const MAX_WORD_INTERVAL_MS = 1000;
const RECENT_TAKE_COUNT = 9;

/** Without a measured take, `wordsPerMinute` is the default. */
export type SpeakingRate = { wordsPerMinute: number; isMeasured: boolean };

/** Returns null for too few words to measure. */
export function measureWordsPerMinute(words: readonly TimedWord[]): number | null {
  const wordCount = countWords(words.map(({ text }) => text).join(' '));
  const durationMs = words
    .map(({ startMs, endMs }, index) => (words[index + 1]?.startMs ?? endMs) - startMs)
    .reduce((sum, intervalMs) => sum + Math.min(MAX_WORD_INTERVAL_MS, intervalMs), 0);
  return wordCount >= MIN_WORD_COUNT && durationMs > 0 ? Math.round((wordCount * 60_000) / durationMs) : null;
}

/** The median rate of the recent takes of the idea's brand, as a speed that the teleprompter offers. */
export function calculateSpeakingRate(ideas: ReadonlyMap<string, Idea>, ideaId: string): SpeakingRate {
  const brandId = ideas.get(ideaId)?.brandId;
  const rates = [...ideas.values()]
    .flatMap((idea) => (idea.brandId === brandId ? idea.takes : []))
    .sort((left, right) => (left.createdAt < right.createdAt ? -1 : 1))
    .flatMap(({ transcript }) => transcript?.wordsPerMinute ?? [])
    .slice(-RECENT_TAKE_COUNT)
    .sort((left, right) => left - right);
  const medianRate = rates[Math.floor(rates.length / 2)];
  if (medianRate === undefined) return { wordsPerMinute: DEFAULT_WORDS_PER_MINUTE, isMeasured: false };
  const { minimumValue, maximumValue, step } = WORDS_PER_MINUTE_RANGE;
  const roundedRate = Math.round(medianRate / step) * step;
  return { wordsPerMinute: Math.min(maximumValue, Math.max(minimumValue, roundedRate)), isMeasured: true };
}
