import type { TitleCandidate } from '../model/listTitleCandidates.ts';
import { isSentenceEnd, type Word } from './splitIntoWords.ts';

const NEGATION_PATTERN = /^(?:not|never|no|nobody|cannot|stop|without|wish|myth|mistakes?)$|n't$/;
/** The end of a clause that denies the next one. */
const DENIAL_PATTERN = /(?:(?:n't|not) (?:think|believe|true|mean)|myth)(?: that)?$/;
/** Beyond this distance, two words of a title are from different phrases. */
const MAX_WORD_DISTANCE = 4;

/** As "Rinse pasta" does in "never rinse pasta". */
function skipsNegation(wordIndexes: readonly number[], memoWords: readonly Word[]): boolean {
  const texts = memoWords.map(({ token, mark }) => token + mark);
  const listTextsBefore = (index: number, count: number): string[] => texts.slice(Math.max(0, index - count), index);
  return wordIndexes.some((wordIndex, index) => {
    const distance = wordIndex - (wordIndexes[index - 1] ?? wordIndex);
    const skippedCount = distance > 0 && distance <= MAX_WORD_DISTANCE ? distance - 1 : 1;
    return (
      listTextsBefore(wordIndex, skippedCount).some((text) => NEGATION_PATTERN.test(text)) ||
      DENIAL_PATTERN.test(listTextsBefore(wordIndex, MAX_WORD_DISTANCE).join(' '))
    );
  });
}

function joinsSentences(wordIndexes: readonly number[], memoWords: readonly Word[]): boolean {
  return wordIndexes.some((wordIndex, index) => {
    const word = memoWords[wordIndex];
    return word !== undefined && isSentenceEnd(word) && wordIndexes[index + 1] === wordIndex + 1;
  });
}

/** Whether a title runs two of the memo's sentences together, or loses a negation. */
export function distortsMemo(titleWords: readonly TitleCandidate[], memoWords: readonly Word[]): boolean {
  const wordIndexes = titleWords.map(({ wordIndex }) => wordIndex);
  const copiedIndexes = wordIndexes.filter((wordIndex) => wordIndex >= 0);
  const isNegated = titleWords.some(({ term }) => NEGATION_PATTERN.test(term));
  return joinsSentences(wordIndexes, memoWords) || (!isNegated && skipsNegation(copiedIndexes, memoWords));
}
