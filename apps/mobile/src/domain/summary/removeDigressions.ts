import { countWords } from '@creator/contracts/scripts';
import type { Sentence } from './extractSentences.ts';
import type { LanguageRules } from './LanguageRules.ts';
import { listKeywordStems } from './listKeywordStems.ts';

/** A longer sentence probably has a part that belongs to the idea. */
const MAX_DIGRESSION_WORD_COUNT = 18;

/** A shorter memo is concise, and has too few keywords to show which sentences are related. */
const MIN_MEMO_WORD_COUNT = 32;

function resemblesDigression({ text, marker }: Sentence, isAtEnd: boolean, rules: LanguageRules): boolean {
  if (marker === 'topic' || rules.claimPattern.test(text) || countWords(text) > MAX_DIGRESSION_WORD_COUNT) return false;
  if (marker === 'interjection' || rules.digressionPattern.test(text)) return true;
  // Before the end, this grammar often states the problem, as in "My plants are dying".
  return isAtEnd && marker === null && rules.situationalPattern.test(text) && !rules.substancePattern.test(text);
}

function listIdeaSentences(sentences: Sentence[], rules: LanguageRules): Sentence[] {
  const lastIdeaIndex = sentences.findLastIndex((sentence) => !resemblesDigression(sentence, true, rules));
  return sentences.slice(0, lastIdeaIndex + 1).filter((sentence) => !resemblesDigression(sentence, false, rules));
}

/**
 * Losing part of the idea is worse than keeping a digression. So a sentence is removed only when it is
 * worded like one, shares no keyword with the others, and introduces nobody whom the next one refers to.
 */
export function removeDigressions(sentences: Sentence[], rules: LanguageRules): Sentence[] {
  if (countWords(sentences.map(({ text }) => text).join(' ')) < MIN_MEMO_WORD_COUNT) return sentences;
  const ideaSentences = new Set(listIdeaSentences(sentences, rules));
  const [firstIdeaSentence] = ideaSentences;
  if (!firstIdeaSentence) return sentences;
  const ideaStems = new Set([...ideaSentences].flatMap(({ text }) => listKeywordStems(text, rules)));
  const antecedentIndex = rules.personReferencePattern.test(firstIdeaSentence.text)
    ? sentences.indexOf(firstIdeaSentence) - 1
    : null;
  return sentences.filter(
    (sentence, index) =>
      ideaSentences.has(sentence) ||
      index === antecedentIndex ||
      listKeywordStems(sentence.text, rules).some((stem) => ideaStems.has(stem)),
  );
}
