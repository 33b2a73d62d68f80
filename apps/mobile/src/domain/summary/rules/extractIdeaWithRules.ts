import { countWords } from '@creator/contracts/scripts';
import { sanitizeText } from '../../sanitizeText.ts';
import { splitIntoSentences } from '../../splitIntoSentences.ts';
import { MAX_SENTENCE_WORD_COUNT, type ExtractedIdea } from '../ExtractedIdea.ts';
import { getLanguageRules, type LanguageRules } from './getLanguageRules.ts';

const MIN_TITLE_WORD_COUNT = 4;
const MAX_TITLE_WORD_COUNT = 14;
const CLAUSE_PUNCTUATION_PATTERN = /[,;:] | [—–-] |[，、；：]/g;

function listSentences(transcript: string, rules: LanguageRules): string[] {
  return splitIntoSentences(transcript)
    .map((sentence) => sanitizeText(sentence.replace(rules.fillerPattern, '')).replace(/, (?=[.?]$)| (?=\.$)/, ''))
    .flatMap((sentence) =>
      countWords(sentence) > MAX_SENTENCE_WORD_COUNT ? sentence.split(rules.conjunctionPattern) : sentence,
    )
    .map((sentence) => sentence.replace(rules.openerPattern, ''));
}

function removeLeadIns(sentences: string[], rules: LanguageRules): string[] {
  return sentences
    .map((sentence) => sentence.replace(rules.leadInPattern, ''))
    .filter((sentence) => /[\p{L}\p{N}]/u.test(sentence));
}

/** The longest start of `sentence` that is short enough and ends with a clause, else all of it. */
function shortenToClause(sentence: string, rules: LanguageRules): string {
  const boundaries = [...sentence.matchAll(rules.conjunctionPattern), ...sentence.matchAll(CLAUSE_PUNCTUATION_PATTERN)];
  const candidates = [...boundaries.map(({ index }) => sentence.slice(0, index)), sentence];
  const fitsTitle = (text: string): boolean =>
    countWords(text) >= MIN_TITLE_WORD_COUNT && countWords(text) <= MAX_TITLE_WORD_COUNT;
  return candidates.findLast(fitsTitle) ?? sentence;
}

/** The title is the announced topic, else the first sentence that is long enough. */
export function extractIdeaWithRules(transcript: string, language: string): ExtractedIdea {
  const rules = getLanguageRules(language);
  const spokenSentences = listSentences(transcript, rules);
  const sentences = removeLeadIns(spokenSentences, rules);
  const leadInIndex = spokenSentences.findIndex((sentence) => rules.leadInPattern.test(sentence));
  const topic =
    leadInIndex === -1
      ? sentences.find((sentence) => countWords(sentence) >= MIN_TITLE_WORD_COUNT)
      : removeLeadIns(spokenSentences.slice(leadInIndex), rules)[0];
  return { title: shortenToClause(topic ?? sentences[0] ?? '', rules), sentences };
}
