// Prints the input of train.py as JSON lines: the vocabulary, then one batch per line, without end.
import { readFileSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { splitIntoWords } from '../../apps/mobile/src/domain/summary/english/splitIntoWords.ts';
import { encodeWords, type Vocabulary } from '../../apps/mobile/src/domain/summary/model/encodeWords.ts';
import { buildVocabulary, type Glove } from './buildVocabulary.ts';
import { createExample, type Example } from './createExample.ts';
import { readAsides, readMemos, type LabeledMemo } from './readCorpus.ts';

/** Every batch takes about as long to train on, so that parallel processes rarely wait for each other. */
const BATCH_WORD_COUNT = 3800;
/** Decoding a title takes as long as encoding this many words. */
const TITLE_WORD_COUNT = 13;
/** The word counts within a batch differ by less than this, so little of it is padding. */
const BUCKET_WIDTH = 8;

function shuffleMemos(memos: LabeledMemo[]): LabeledMemo[] {
  return memos
    .map((memo) => ({ memo, rank: Math.random() }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ memo }) => memo);
}

function* generateBatches(memos: LabeledMemo[], vocabulary: Vocabulary): Generator<Example[]> {
  const batchesByBucket = new Map<string, Example[]>();
  for (;;) {
    for (const memo of shuffleMemos(memos)) {
      const example = createExample(memo, vocabulary);
      const wordCount = example.labels.length;
      const bucket = [Math.floor(wordCount / BUCKET_WIDTH), Math.ceil(example.titles.length / 5)].join();
      const batch = [...(batchesByBucket.get(bucket) ?? []), example];
      const isFull =
        (batch.length + 1) * (wordCount + TITLE_WORD_COUNT * Math.max(1, example.titles.length)) > BATCH_WORD_COUNT;
      batchesByBucket.set(bucket, isFull ? [] : batch);
      if (isFull) yield batch;
    }
  }
}

function* generateLines(glove: Glove): Generator<string> {
  const memos = readMemos('training');
  const corpusWords = [
    ...memos.flatMap(({ words, titles }) => [
      ...words,
      ...titles.flatMap(({ kind, text }) => (kind === 'reference' ? splitIntoWords(text) : [])),
    ]),
    ...[readAsides('start'), readAsides('middle'), readAsides('end')].flat(2),
  ];
  const trainingVocabulary = buildVocabulary(corpusWords, glove);
  const vocabulary = new Map(trainingVocabulary.tokens.map((token, index) => [token, index]));
  const featureCount = encodeWords(corpusWords.slice(0, 1), vocabulary)[0]?.features.length;

  yield `${JSON.stringify({ ...trainingVocabulary, featureCount })}\n`;
  for (const batch of generateBatches(memos, vocabulary)) yield `${JSON.stringify(batch)}\n`;
}

const [glovePath] = process.argv.slice(2);
if (glovePath === undefined) throw new Error('Usage: printBatches.ts GLOVE_JSON_PATH');
await pipeline(generateLines(JSON.parse(readFileSync(glovePath, 'utf8')) as Glove), process.stdout);
