import { MAX_BEAT_COUNT } from '@creator/contracts/limits';
import { countWords, type BeatText } from '@creator/contracts/scripts';
import { sanitizeText } from './sanitizeText.ts';
import { splitIntoSentences } from './splitIntoSentences.ts';

/** About twelve seconds of speech. */
const MAX_BEAT_WORD_COUNT = 30;
const LIST_MARKER_PATTERN = /^(?:[-*•]|\d{1,2}[.)]) /;
/** A line break inside a sentence, as in text copied from a PDF or an email. */
const HARD_WRAP_PATTERN = /(?<=[^\n]{50}[\p{L},]) ?\n(?=\p{Ll})/gu;

function splitLongLine(line: string): string[] {
  const passages: string[] = [];
  let passage = '';
  for (const sentence of splitIntoSentences(line)) {
    if (passage !== '' && countWords(passage) + countWords(sentence) > MAX_BEAT_WORD_COUNT) {
      passages.push(passage);
      passage = '';
    }
    passage = `${passage} ${sentence}`.trim();
  }
  return [...passages, passage];
}

/** Each line becomes a beat. A long line is split between sentences, and lines are joined to fit the beat limit. */
export function splitIntoBeats(text: string): BeatText[] {
  const passages = text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(HARD_WRAP_PATTERN, ' ')
    .split('\n')
    .map((line) => sanitizeText(line).replace(LIST_MARKER_PATTERN, ''))
    .filter((line) => countWords(line) > 0)
    .flatMap(splitLongLine);
  const beatCount = Math.min(passages.length, MAX_BEAT_COUNT);
  const getStartIndex = (beatIndex: number): number => Math.floor((beatIndex * passages.length) / beatCount);
  return Array.from({ length: beatCount }, (_, index) => ({
    cueText: '',
    spokenText: passages.slice(getStartIndex(index), getStartIndex(index + 1)).join(' '),
    overlayText: '',
  }));
}
