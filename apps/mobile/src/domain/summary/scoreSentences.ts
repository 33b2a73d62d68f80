import type { Sentence } from './extractSentences.ts';
import type { LanguageRules } from './LanguageRules.ts';
import { listKeywordStems } from './listKeywordStems.ts';
import { listWords } from './patterns.ts';

/** A capitalized word that does not start the sentence. */
const NAME_PATTERN = / \p{Lu}\p{L}/u;

export type ScoredSentence = Sentence & {
  /** From 0 to 1: how many of its keywords other sentences share, relative to the sentence that shares most. */
  centrality: number;
  isClaim: boolean;
  /** Whether it has a name or a number. */
  hasFact: boolean;
};

export function scoreSentences(sentences: readonly Sentence[], rules: LanguageRules): ScoredSentence[] {
  const stemLists = sentences.map(({ text }) => listKeywordStems(text, rules));
  const stemCounts = new Map<string, number>();
  for (const stem of stemLists.flat()) stemCounts.set(stem, (stemCounts.get(stem) ?? 0) + 1);

  const overlaps = stemLists.map((stems) => {
    const sharedWeight = stems.reduce((sum, stem) => sum + Math.log2(stemCounts.get(stem) ?? 1), 0);
    return sharedWeight / Math.sqrt(stems.length + 1);
  });
  const maxOverlap = Math.max(1, ...overlaps);

  return sentences.map((sentence, index) => ({
    ...sentence,
    centrality: (overlaps[index] ?? 0) / maxOverlap,
    isClaim: rules.claimPattern.test(sentence.text),
    hasFact:
      NAME_PATTERN.test(sentence.text) ||
      listWords(sentence.text).some((word) => /\d/.test(word) || rules.numberWords.has(word)),
  }));
}
