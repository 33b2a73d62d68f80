import type { Checkpoint } from '../scheduling/createCheckpoint.ts';
import { MIN_SYLLABLE_MS, type SpeechActivity } from '../speech-detection/detectSpeech.ts';
import { intersectRanges, mergeRanges, sumDurationsMs } from '../speech-detection/timeRanges.ts';
import type { TimedWord, TimeRange } from '../types.ts';

/** A word may exceed the detected speech by this much, since its quietest sounds can lie under the noise. */
const MAX_INAUDIBLE_EDGE_MS = 250;
const MAX_SILENCE_INSIDE_WORD_MS = 250;

/** Returns the words that have text and start inside the take: in order, disjoint, and at least 1 ms long. */
export function normalizeWordTimes(words: readonly TimedWord[], durationMs: number): TimedWord[] {
  const sortedWords = words
    .filter(({ text, startMs, endMs }) => text.trim() !== '' && Number.isFinite(startMs) && Number.isFinite(endMs))
    .sort((left, right) => left.startMs - right.startMs);
  const normalizedWords: TimedWord[] = [];
  let previousEndMs = 0;
  for (const [index, word] of sortedWords.entries()) {
    const startMs = Math.max(previousEndMs, Math.round(word.startMs));
    if (startMs >= durationMs) break;
    const endMs = Math.min(word.endMs, sortedWords[index + 1]?.startMs ?? durationMs, durationMs);
    previousEndMs = Math.max(startMs + 1, Math.round(endMs));
    normalizedWords.push({ text: word.text.trim(), startMs, endMs: previousEndMs });
  }
  return normalizedWords;
}

function trimWordToSpeech(word: TimedWord, { nuclei, speechRanges }: SpeechActivity): TimedWord {
  const measureLoudMs = (range: TimeRange): number => sumDurationsMs(intersectRanges(nuclei, range));
  const sounds = mergeRanges(intersectRanges(speechRanges, word), MAX_SILENCE_INSIDE_WORD_MS);
  const spokenRange = sounds.find((sound) => measureLoudMs(sound) >= MIN_SYLLABLE_MS) ?? sounds[0];
  if (!spokenRange) return word;
  return {
    text: word.text,
    startMs: spokenRange.startMs - word.startMs > MAX_INAUDIBLE_EDGE_MS ? spokenRange.startMs : word.startMs,
    endMs: word.endMs - spokenRange.endMs > MAX_INAUDIBLE_EDGE_MS ? spokenRange.endMs : word.endMs,
  };
}

/** Some recognizers extend a word over an adjacent pause. Returns `words` without those pauses. */
export async function trimWordsToSpeech(
  words: TimedWord[],
  activity: SpeechActivity,
  checkpoint: Checkpoint,
): Promise<TimedWord[]> {
  if (!activity.isReliable) return words;
  const trimmedWords: TimedWord[] = [];
  for (const word of words) {
    await checkpoint(trimmedWords.length / words.length);
    trimmedWords.push(trimWordToSpeech(word, activity));
  }
  return trimmedWords;
}
