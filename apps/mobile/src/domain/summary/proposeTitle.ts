import { countWords } from '@creator/contracts/scripts';
import { capitalizeSentence } from './capitalizeSentence.ts';
import type { LanguageRules } from './LanguageRules.ts';
import { listKeywordStems } from './listKeywordStems.ts';
import { listWords } from './patterns.ts';
import type { ScoredSentence } from './scoreSentences.ts';
import { shortenText } from './shortenText.ts';

const MAX_PROPOSED_LENGTH = 80;
const MAX_WORD_COUNT = 16;
const MIN_WORD_COUNT = 4;
const MIN_KEYWORD_COUNT = 2;
const MAX_CLAUSE_COUNT = 4;

const MARKER_WEIGHTS = { topic: 4, conclusion: 1.5, thought: 1.5, interjection: -1, continuation: 0 };
const WEIGHTS = {
  first: 1,
  claim: 1.5,
  advice: 1.5,
  pastTense: -1,
  centrality: 1,
  topicality: 1,
  laterClause: -0.5,
  background: -2.5,
  dependent: -2.5,
  vague: -2,
  tooShort: -1.5,
  perBoundaryRank: -0.5,
};

/** `boundaryRank` is 0 for complete text, and grows as the position of the cut gets worse. */
type Title = { text: string; boundaryRank: number };

function fitsTitle(text: string): boolean {
  return text.length <= MAX_PROPOSED_LENGTH && countWords(text) <= MAX_WORD_COUNT;
}

/** The whole clause when it fits, else its longest start that ends at the best kind of boundary. */
function shortenToTitle(clause: string, rules: LanguageRules): Title {
  const text = clause.replace(/[.。:]+$/, '');
  if (fitsTitle(text)) return { text, boundaryRank: 0 };
  for (const [boundaryRank, pattern] of rules.titleBoundaryPatterns.entries()) {
    const prefix = [...text.matchAll(pattern)]
      .map((match) => text.slice(0, match.index))
      .findLast(
        (candidate) =>
          fitsTitle(candidate) &&
          countWords(candidate) >= MIN_WORD_COUNT &&
          !rules.stopWords.has(listWords(candidate).at(-1) ?? ''),
      );
    if (prefix !== undefined) return { text: prefix, boundaryRank };
  }
  return { text: shortenText(text, MAX_PROPOSED_LENGTH), boundaryRank: rules.titleBoundaryPatterns.length + 1 };
}

/** The sentence from the start of each of its clauses. */
function listClauses(text: string, rules: LanguageRules): string[] {
  const startIndexes = [...text.matchAll(rules.clauseSeparatorPattern)].map((match) => match.index + match[0].length);
  return [0, ...startIndexes]
    .slice(0, MAX_CLAUSE_COUNT)
    .map((index) => text.slice(index).replace(rules.claimLeadInPattern, ''));
}

function scoreWording({ text, boundaryRank }: Title, rules: LanguageRules): number {
  let score = boundaryRank * WEIGHTS.perBoundaryRank;
  if (rules.claimPattern.test(text)) score += WEIGHTS.claim;
  if (rules.advicePattern.test(text)) score += WEIGHTS.advice;
  if (rules.pastTensePattern.test(text)) score += WEIGHTS.pastTense;
  if (rules.backgroundPattern.test(text) || rules.digressionPattern.test(text)) score += WEIGHTS.background;
  if (rules.dependentStartPattern.test(text)) score += WEIGHTS.dependent;
  if (listKeywordStems(text, rules).length < MIN_KEYWORD_COUNT) score += WEIGHTS.vague;
  if (countWords(text) < MIN_WORD_COUNT) score += WEIGHTS.tooShort;
  return score;
}

/** The keywords that occur in several sentences, which are the likeliest to name the topic. */
function listRepeatedStems(sentences: readonly ScoredSentence[], rules: LanguageRules): Set<string> {
  const stems = sentences.flatMap(({ text }) => listKeywordStems(text, rules));
  return new Set(stems.filter((stem, index) => stems.indexOf(stem) !== index));
}

/** The clause that best states the topic on its own. Empty without sentences. */
export function proposeTitle(sentences: readonly ScoredSentence[], rules: LanguageRules): string {
  const repeatedStems = listRepeatedStems(sentences, rules);
  const candidates = sentences.flatMap(({ text, marker, centrality }, sentenceIndex) => {
    const firstClauseScore = (marker ? MARKER_WEIGHTS[marker] : 0) + (sentenceIndex === 0 ? WEIGHTS.first : 0);
    return listClauses(text, rules).map((clause, clauseIndex) => {
      const title = shortenToTitle(clause, rules);
      const positionScore = clauseIndex === 0 ? firstClauseScore : WEIGHTS.laterClause;
      const namesTopic = listKeywordStems(title.text, rules).some((stem) => repeatedStems.has(stem));
      const topicScore = centrality * WEIGHTS.centrality + (namesTopic ? WEIGHTS.topicality : 0);
      return { text: title.text, score: topicScore + positionScore + scoreWording(title, rules) };
    });
  });
  return capitalizeSentence(candidates.sort((left, right) => right.score - left.score)[0]?.text ?? '');
}
