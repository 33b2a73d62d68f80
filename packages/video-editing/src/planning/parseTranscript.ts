import { endsSentence } from '../alignment/parseScript.ts';
import { normalizeWord } from '../alignment/wordKeys.ts';
import { findGaps, sumDurationsMs } from '../speech-detection/timeRanges.ts';
import type { TimedWord, TimeRange } from '../types.ts';
import { getVocabulary, type Vocabulary } from './vocabulary.ts';

/** A phrase is what is said between two pauses, fillers or sentence ends. */
export type SpokenWord = TimedWord & { key: string; isPhraseStart: boolean };

/** `words` holds everything but the fillers. */
export type Transcript = { words: SpokenWord[]; fillerWords: TimedWord[]; vocabulary: Vocabulary };

/** Indexes into `Transcript.words`; `endIndex` is exclusive. */
export type WordSpan = { startIndex: number; endIndex: number };

const MIN_PHRASE_PAUSE_MS = 200;
export const MAX_CORRECTION_WORD_COUNT = 12;

/** "ER" and "UM" are not hesitations. */
const isAcronym = (text: string): boolean => /[A-Z]{2}/.test(text);

/** A gap in the transcript is no pause if it holds speech that the recognizer omitted. */
function isPause(gap: TimeRange, nuclei: readonly TimeRange[]): boolean {
  return sumDurationsMs(findGaps(nuclei, gap)) >= MIN_PHRASE_PAUSE_MS;
}

export function parseTranscript(
  timedWords: readonly TimedWord[],
  nuclei: readonly TimeRange[],
  locale: string,
): Transcript {
  const transcript: Transcript = { words: [], fillerWords: [], vocabulary: getVocabulary(locale) };
  let previous: TimedWord | null = null;
  for (const word of timedWords) {
    const key = normalizeWord(word.text);
    if (transcript.vocabulary.fillerPattern.test(key) && !isAcronym(word.text)) {
      transcript.fillerWords.push(word);
      previous = null;
    } else {
      const isPhraseStart =
        !previous || isPause({ startMs: previous.endMs, endMs: word.startMs }, nuclei) || endsSentence(previous.text);
      transcript.words.push({ ...word, key, isPhraseStart });
      previous = word;
    }
  }
  return transcript;
}

/** Tells whether a phrase starts at `index`, or the transcript ends there. */
export const isPhraseBoundary = ({ words }: Transcript, index: number): boolean => words[index]?.isPhraseStart ?? true;

/** Returns the last phrase boundary at or before `index`, but at least `minIndex`. */
export function findPhraseStart(transcript: Transcript, index: number, minIndex = 0): number {
  let startIndex = index;
  while (startIndex > minIndex && !isPhraseBoundary(transcript, startIndex)) startIndex--;
  return startIndex;
}

/** Returns the first phrase boundary at or after `index`, but at most `maxIndex`. */
export function findPhraseEnd(transcript: Transcript, index: number, maxIndex = Infinity): number {
  let endIndex = index;
  while (endIndex < maxIndex && !isPhraseBoundary(transcript, endIndex)) endIndex++;
  return endIndex;
}

/** Tells whether the span is a short remark such as "no wait, sorry". */
export function isCorrection({ words, vocabulary }: Transcript, { startIndex, endIndex }: WordSpan): boolean {
  if (endIndex - startIndex > MAX_CORRECTION_WORD_COUNT) return false;
  const keys = words.slice(startIndex, endIndex).map(({ key }) => key);
  return vocabulary.correctionPattern.test(keys.join(' '));
}

/** Tells whether the span after the last good word of an attempt is empty, a cut-off `nextKey` or a correction. */
export function isInterruption(transcript: Transcript, span: WordSpan, nextKey: string | undefined): boolean {
  const [firstWord, ...laterWords] = transcript.words.slice(span.startIndex, span.endIndex);
  if (!firstWord) return true;
  const isFragment = laterWords.length === 0 && nextKey?.startsWith(firstWord.key) === true;
  return isFragment || isCorrection(transcript, span);
}
