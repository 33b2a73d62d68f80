// Prints the input of train.py as JSON lines: the vocabulary, then one batch per line.
import { readFileSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { encodeWords, type Vocabulary } from '../../apps/mobile/src/domain/summary/tagger/encodeWords.ts';
import { PUNCTUATION_MARKS } from '../../apps/mobile/src/domain/summary/tagger/splitIntoWords.ts';
import { augmentMemo } from './augmentMemo.ts';
import { readAsides, readMemos, WORD_LABELS, type LabeledWord } from './readCorpus.ts';

const EPOCH_COUNT = 30;
const BATCH_SIZE = 16;
const GLOVE_SIZE = 100;
/** The vocabulary has this many of GloVe's most frequent words, besides the corpus's own. */
const GLOVE_WORD_COUNT = 12_000;
/** A token with fewer occurrences is known to the network only by its GloVe vector. */
const MIN_FREQUENT_COUNT = 10;

type Glove = { words: string[]; vectors: Record<string, number[]> };
type Example = {
  vocabularyIndexes: number[];
  features: number[][];
  labels: number[];
  marks: number[];
  /** The first and last word index of each acceptable title. */
  titles: number[][];
};

function countTokens(words: LabeledWord[]): [token: string, count: number][] {
  return [...Map.groupBy(words, ({ token }) => token)]
    .map(([token, occurrences]): [string, number] => [token, occurrences.length])
    .sort((left, right) => right[1] - left[1]);
}

function createExample(memo: LabeledWord[], vocabulary: Vocabulary): Example {
  const { inputWords, expectedWords } = augmentMemo(memo);
  const encodedWords = encodeWords(inputWords, vocabulary);
  const titleIndexes = expectedWords.map(({ titleIndex }) => titleIndex);
  return {
    vocabularyIndexes: encodedWords.map(({ vocabularyIndex }) => vocabularyIndex),
    features: encodedWords.map(({ features }) => features),
    labels: expectedWords.map(({ label }) => WORD_LABELS.indexOf(label)),
    marks: expectedWords.map(({ mark }) => PUNCTUATION_MARKS.indexOf(mark)),
    titles: [...new Set(titleIndexes)]
      .filter((titleIndex) => titleIndex !== null)
      .map((titleIndex) => [titleIndexes.indexOf(titleIndex), titleIndexes.lastIndexOf(titleIndex)]),
  };
}

/** The examples of a batch have the same length, so the network needs no padding. */
function* generateBatches(memos: LabeledWord[][], vocabulary: Vocabulary): Generator<Example[]> {
  const batchesByLength = new Map<number, Example[]>();
  for (;;) {
    const example = createExample(memos[Math.floor(Math.random() * memos.length)] ?? [], vocabulary);
    const batch = [...(batchesByLength.get(example.labels.length) ?? []), example];
    batchesByLength.set(example.labels.length, batch.length < BATCH_SIZE ? batch : []);
    if (batch.length === BATCH_SIZE) yield batch;
  }
}

function* generateLines(glove: Glove): Generator<string> {
  const vectors = new Map(Object.entries(glove.vectors));
  const memos = readMemos('training');
  const tokenCounts = countTokens([memos, readAsides('start'), readAsides('middle'), readAsides('end')].flat(2));
  const frequentTokens = tokenCounts.filter(([, count]) => count >= MIN_FREQUENT_COUNT).map(([token]) => token);
  const tokens = [
    ...new Set([
      '<unknown>',
      ...frequentTokens,
      ...tokenCounts.map(([token]) => token).filter((token) => vectors.has(token)),
      ...glove.words.filter((word) => /^[a-z]+$/.test(word)).slice(0, GLOVE_WORD_COUNT),
    ]),
  ];
  const batchCount = Math.round((EPOCH_COUNT * memos.length) / BATCH_SIZE);
  const gloveVectors = tokens.map(
    (token) => vectors.get(token)?.slice(0, GLOVE_SIZE) ?? Array<number>(GLOVE_SIZE).fill(0),
  );
  const vocabulary = new Map(tokens.map((token, index) => [token, index]));
  const featureCount = encodeWords(memos[0] ?? [], vocabulary)[0]?.features.length;

  yield `${JSON.stringify({ tokens, gloveVectors, frequentTokenCount: frequentTokens.length, featureCount, batchCount })}\n`;
  for (const batch of generateBatches(memos, vocabulary).take(batchCount)) yield `${JSON.stringify(batch)}\n`;
}

const [glovePath] = process.argv.slice(2);
if (glovePath === undefined) throw new Error('Usage: printBatches.ts GLOVE_JSON_PATH');
await pipeline(generateLines(JSON.parse(readFileSync(glovePath, 'utf8')) as Glove), process.stdout);
