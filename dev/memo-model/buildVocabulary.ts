import { splitAfter } from '../../apps/mobile/src/domain/summary/english/splitAfter.ts';
import { isSentenceEnd, type Word } from '../../apps/mobile/src/domain/summary/english/splitIntoWords.ts';
import { trimPunctuation } from '../../apps/mobile/src/domain/summary/model/terms.ts';

const GLOVE_SIZE = 100;
/** The vocabulary has this many of GloVe's most frequent words, besides the corpus's own. */
const GLOVE_WORD_COUNT = 12_000;
/** A token with fewer occurrences is known to the model only by its GloVe vector. */
const MIN_FREQUENT_COUNT = 20;
const MIN_NAME_COUNT = 3;
const MIN_NAME_SHARE = 0.9;

export type Glove = { words: string[]; vectors: Record<string, number[]> };
export type TrainingVocabulary = {
  /** By descending frequency. */
  tokens: string[];
  gloveVectors: number[][];
  frequentTokenCount: number;
  /** The spelling of each token that nearly always has a capital, such as "TikTok". */
  names: string[];
};

function countValues(values: string[]): [value: string, count: number][] {
  return [...Map.groupBy(values, (value) => value)]
    .map(([value, occurrences]): [string, number] => [value, occurrences.length])
    .sort((left, right) => right[1] - left[1]);
}

function listNames(words: Word[]): string[] {
  const innerWords = splitAfter(words, isSentenceEnd).flatMap((sentence) => sentence.slice(1));
  return [...Map.groupBy(innerWords, ({ token }) => token)].flatMap(([token, occurrences]) => {
    const [spelling = '', count = 0] = countValues(occurrences.map(({ text }) => trimPunctuation(text)))[0] ?? [];
    const isName = spelling !== token && spelling.toLowerCase() === token;
    return isName && count >= MIN_NAME_COUNT && count >= MIN_NAME_SHARE * occurrences.length ? spelling : [];
  });
}

export function buildVocabulary(corpusWords: Word[], glove: Glove): TrainingVocabulary {
  const vectors = new Map(Object.entries(glove.vectors));
  const getVector = (token: string): number[] | undefined => vectors.get(token.replace(/'s$/, ''));
  const tokenCounts = countValues(corpusWords.map(({ token }) => token));
  const frequentTokens = tokenCounts.filter(([, count]) => count >= MIN_FREQUENT_COUNT).map(([token]) => token);
  const tokens = [
    ...new Set([
      '<unknown>',
      ...frequentTokens,
      ...tokenCounts.map(([token]) => token).filter(getVector),
      ...glove.words.filter((word) => /^[a-z]+$/.test(word)).slice(0, GLOVE_WORD_COUNT),
    ]),
  ];
  return {
    tokens,
    gloveVectors: tokens.map((token) => getVector(token)?.slice(0, GLOVE_SIZE) ?? Array<number>(GLOVE_SIZE).fill(0)),
    frequentTokenCount: frequentTokens.length,
    names: listNames(corpusWords),
  };
}
