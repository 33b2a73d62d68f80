import { countWords } from '@creator/contracts/scripts';
import type { LanguageRules } from './LanguageRules.ts';
import { listWords } from './patterns.ts';
import type { ScoredSentence } from './scoreSentences.ts';
import { shortenText } from './shortenText.ts';

const MAX_PROPOSED_LENGTH = 64;
const MAX_WORD_COUNT = 13;
const MIN_WORD_COUNT = 4;

const WEIGHTS = { announced: 3, first: 1.5, claim: 1.5, dependent: -2.5, truncated: -2, tooShort: -1.5 };

function fitsTitle(text: string): boolean {
  return text.length <= MAX_PROPOSED_LENGTH && countWords(text) <= MAX_WORD_COUNT;
}

/** The whole sentence when it fits, else its longest start that ends at the best kind of boundary. */
function shortenToTitle(sentenceText: string, rules: LanguageRules): string {
  const text = sentenceText.replace(/[.。:]+$/, '');
  if (fitsTitle(text)) return text;
  for (const pattern of rules.titleBoundaryPatterns) {
    const title = [...text.matchAll(pattern)]
      .map((match) => text.slice(0, match.index))
      .findLast(
        (prefix) =>
          fitsTitle(prefix) &&
          countWords(prefix) >= MIN_WORD_COUNT &&
          !rules.stopWords.has(listWords(prefix).at(-1) ?? ''),
      );
    if (title !== undefined) return title;
  }
  return shortenText(text, MAX_PROPOSED_LENGTH);
}

/** The opening of the sentence that best states the topic on its own. Empty without sentences. */
export function proposeTitle(sentences: readonly ScoredSentence[], rules: LanguageRules): string {
  const candidates = sentences.map((sentence, index) => {
    const title = shortenToTitle(sentence.text, rules);
    let score = sentence.centrality;
    if (sentence.isAnnounced) score += WEIGHTS.announced;
    if (index === 0) score += WEIGHTS.first;
    if (rules.claimPattern.test(title)) score += WEIGHTS.claim;
    if (rules.dependentStartPattern.test(title)) score += WEIGHTS.dependent;
    if (title.endsWith('…')) score += WEIGHTS.truncated;
    if (countWords(title) < MIN_WORD_COUNT) score += WEIGHTS.tooShort;
    return { title, score };
  });
  return candidates.sort((left, right) => right.score - left.score)[0]?.title ?? '';
}
