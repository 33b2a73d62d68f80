import { PUNCTUATION_MARKS, type Word } from '../english/splitIntoWords.ts';

/** Maps a token to its rank by frequency. Index 0 stands for every unknown token. */
export type Vocabulary = ReadonlyMap<string, number>;

/** The network's input for one word. Changing `features` requires retraining. */
export type EncodedWord = { vocabularyIndex: number; features: number[] };

/** A repetition within this many words suggests a restart, and one beyond it suggests the topic. */
const RESTART_DISTANCE = 7;
/** The vocabulary index at which a word's rarity is 0.5. */
const MEDIUM_RARITY_INDEX = 400;
const LONG_MEMO_WORD_COUNT = 150;
const STEM_LENGTH = 5;
const SUFFIXES = ['s', "'s", 'ing', 'ed', 'ly'];
/** The most frequent words are nearly all function words. */
const FUNCTION_WORD_COUNT = 120;

export function isFunctionWord(token: string, vocabulary: Vocabulary): boolean {
  return (vocabulary.get(token) ?? Infinity) < FUNCTION_WORD_COUNT;
}

export function getVocabularyIndex(token: string, vocabulary: Vocabulary): number {
  return vocabulary.get(token) ?? vocabulary.get(token.replace(/'?s$/, '')) ?? 0;
}

export function removeSuffix(token: string): string {
  return token.replace(/(?<=...)(?:'s|ing|ed|es|e|s)$/, '');
}

export function getStem(token: string): string {
  return removeSuffix(token).slice(0, STEM_LENGTH);
}

/** For each word, how often its stem occurs beyond `RESTART_DISTANCE` before it. */
function countEarlierStems(stems: readonly string[]): number[] {
  const stemCounts = new Map<string, number>();
  return stems.map((stem, index) => {
    const distantStem = stems[index - RESTART_DISTANCE - 1];
    if (distantStem !== undefined) stemCounts.set(distantStem, (stemCounts.get(distantStem) ?? 0) + 1);
    return stemCounts.get(stem) ?? 0;
  });
}

function listRestartFlags(tokens: readonly string[], index: number): boolean[] {
  const [token = '', ...nextTokens] = tokens.slice(index, index + 1 + RESTART_DISTANCE);
  const repetitionIndex = nextTokens.indexOf(token);
  return [
    repetitionIndex === 0,
    repetitionIndex > 0,
    repetitionIndex > 0 && nextTokens[repetitionIndex + 1] === nextTokens[0],
    tokens.slice(Math.max(0, index - RESTART_DISTANCE), index).includes(token),
  ];
}

export function encodeWords(words: readonly Word[], vocabulary: Vocabulary): EncodedWord[] {
  const tokens = words.map(({ token }) => token);
  const stems = tokens.map(getStem);
  const earlierCounts = countEarlierStems(stems);
  const laterCounts = countEarlierStems([...stems].reverse()).reverse();
  const marksPerFiveWords = (5 * words.filter(({ mark }) => mark !== '').length) / words.length;

  return words.map(({ token, mark }, index) => {
    const vocabularyIndex = getVocabularyIndex(token, vocabulary);
    const rarity = vocabularyIndex === 0 ? 1 : vocabularyIndex / (vocabularyIndex + MEDIUM_RARITY_INDEX);
    const features = [
      ...PUNCTUATION_MARKS.slice(1).map((otherMark) => Number(mark === otherMark)),
      ...listRestartFlags(tokens, index).map(Number),
      ...SUFFIXES.map((suffix) => Number(token.endsWith(suffix))),
      rarity,
      rarity * Math.log1p(earlierCounts[index] ?? 0),
      rarity * Math.log1p(laterCounts[index] ?? 0),
      index / words.length,
      Math.min(1, words.length / LONG_MEMO_WORD_COUNT),
      Math.min(1, marksPerFiveWords),
    ];
    return { vocabularyIndex, features };
  });
}
