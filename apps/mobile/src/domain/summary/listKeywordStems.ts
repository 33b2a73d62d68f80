import type { LanguageRules } from './LanguageRules.ts';
import { listWords } from './patterns.ts';

/** Words count as the same when this many leading letters are, which joins "stretch" and "stretcher". */
const STEM_LENGTH = 5;
const MIN_KEYWORD_LENGTH = 3;
const INFLECTION_PATTERN = /(?<=...)(?:'s|ing|ed|es|e|s)$/;

/** The distinct stems of the words that say what `text` is about. */
export function listKeywordStems(text: string, { stopWords, genericWords, numberWords }: LanguageRules): string[] {
  const keywords = listWords(text).filter(
    (word) =>
      word.length >= MIN_KEYWORD_LENGTH && ![stopWords, genericWords, numberWords].some((words) => words.has(word)),
  );
  return [...new Set(keywords.map((word) => word.replace(INFLECTION_PATTERN, '').slice(0, STEM_LENGTH)))];
}
