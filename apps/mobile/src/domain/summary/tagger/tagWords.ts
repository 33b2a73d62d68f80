import type { Checkpoint } from '@creator/video-editing';
import { encodeWords, type Vocabulary } from './encodeWords.ts';
import { runNetwork } from './runNetwork.ts';
import { PUNCTUATION_MARKS, type PunctuationMark, type Word } from './splitIntoWords.ts';
import weights from './weights.json' with { type: 'json' };

const EMBEDDING_SIZE = 48;
const EMBEDDING_BASE64_LENGTH = (EMBEDDING_SIZE * 4) / 3;
/** The most frequent words are nearly all function words. */
const FUNCTION_WORD_COUNT = 120;

export type TaggedWord = Word & {
  isFunctionWord: boolean;
  /** That the word is a hesitation, a false start, a lead-in, or talk about the memo. */
  fillerProbability: number;
  /** That the word is part of an off-topic remark. */
  asideProbability: number;
  /** Of each mark that could follow the word in correctly punctuated text. */
  markProbabilities: Record<PunctuationMark, number>;
  titleScores: { start: number; end: number; inside: number };
};

let vocabulary: Vocabulary | undefined;

function getEmbedding(vocabularyIndex: number): number[] {
  const offset = vocabularyIndex * EMBEDDING_BASE64_LENGTH;
  const bytes = atob(weights.embeddings.slice(offset, offset + EMBEDDING_BASE64_LENGTH));
  return Array.from(bytes, (byte) => (byte.charCodeAt(0) - 128) * weights.embeddingScale);
}

function applySoftmax<Name extends string>(names: readonly Name[], logits: number[]): Record<Name, number> {
  const sum = logits.reduce((total, logit) => total + Math.exp(logit), 0);
  const entries = logits.map((logit, index) => [names[index], Math.exp(logit) / sum]);
  return Object.fromEntries(entries) as Record<Name, number>;
}

/** Runs the network that dev/memo-tagger trains. */
export async function tagWords(words: readonly Word[], checkpoint: Checkpoint): Promise<TaggedWord[]> {
  vocabulary ??= new Map(weights.tokens.split(' ').map((token, index) => [token, index]));
  const encodedWords = encodeWords(words, vocabulary);
  const inputs = encodedWords.map(({ vocabularyIndex, features }) => getEmbedding(vocabularyIndex).concat(features));
  const outputs = await runNetwork(weights, inputs, checkpoint);

  return words.map((word, index) => {
    const output = outputs[index] ?? [];
    const { filler, aside } = applySoftmax(['idea', 'filler', 'aside'], output.splice(0, 3));
    const markProbabilities = applySoftmax(PUNCTUATION_MARKS, output.splice(0, PUNCTUATION_MARKS.length));
    const [start = 0, end = 0, inside = 0] = output;
    return {
      ...word,
      isFunctionWord: (vocabulary?.get(word.token) ?? Infinity) < FUNCTION_WORD_COUNT,
      fillerProbability: filler,
      asideProbability: aside,
      markProbabilities,
      titleScores: { start, end, inside },
    };
  });
}
