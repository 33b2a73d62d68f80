import type { TitleCandidate } from '../model/listTitleCandidates.ts';
import type { MemoModel } from '../model/loadMemoModel.ts';
import { trimPunctuation } from '../model/terms.ts';
import { isSentenceEnd, type Word } from './splitIntoWords.ts';

type Dictionary = Pick<MemoModel, 'vocabulary' | 'namesByToken'>;

const ONLY_FIRST_LETTER_CAPITAL_PATTERN = /^\p{Lu}\P{Lu}*$/u;

/** The speaker's capitals stay, except for the one that starts a sentence with an ordinary word. */
function spellWord({ term, wordIndex }: TitleCandidate, memoWords: readonly Word[], dictionary: Dictionary): string {
  const text = trimPunctuation(memoWords[wordIndex]?.text ?? '');
  const previousWord = memoWords[wordIndex - 1];
  const startsSentence = previousWord === undefined || isSentenceEnd(previousWord);
  const isOrdinaryWord = ONLY_FIRST_LETTER_CAPITAL_PATTERN.test(text) && dictionary.vocabulary.has(term);
  if (text === text.toLowerCase() || (startsSentence && isOrdinaryWord))
    return dictionary.namesByToken.get(term) ?? term;
  return term.replace(/./g, (letter, index: number) => (text[index] === letter.toUpperCase() ? text[index] : letter));
}

/** A comma between two consecutive words of the memo stays. */
export function spellTitle(
  titleWords: readonly TitleCandidate[],
  memoWords: readonly Word[],
  dictionary: Dictionary,
): string {
  const title = titleWords
    .map((word, index) => {
      const hasComma =
        memoWords[word.wordIndex]?.mark === ',' && titleWords[index + 1]?.wordIndex === word.wordIndex + 1;
      return spellWord(word, memoWords, dictionary) + (hasComma ? ',' : '');
    })
    .join(' ');
  return memoWords.every(({ text }) => text === text.toUpperCase()) ? title.toUpperCase() : title;
}
