import { createCheckpoint } from '@creator/video-editing';
import memoizeOne from 'memoize-one';
import type { Vocabulary } from './encodeWords.ts';
import { createLinearLayer, createLstmLayer, type LinearLayer, type LstmLayer } from './layers.ts';
import type { MultiplyMatrixByVector, Vector } from './vectors.ts';
import weights from './weights.json' with { type: 'json' };

/** The layers of dev/memo-model/model.py. */
export type MemoModel = {
  vocabulary: Vocabulary;
  /** The spelling of each token that nearly always has a capital, such as "TikTok". */
  namesByToken: ReadonlyMap<string, string>;
  multiplyMatrixByVector: MultiplyMatrixByVector;
  getEmbedding: (vocabularyIndex: number) => Vector;
  encoderLstms: { forward: LstmLayer; backward: LstmLayer }[];
  tagLayer: LinearLayer;
  wordLayer: LinearLayer;
  candidateLayer: LinearLayer;
  /** The decoder's first input for a short label, a plain description and a near-quotation. */
  styleVectors: Vector[];
  decoderLstm: LstmLayer;
  attentionLayer: LinearLayer;
  hiddenLayer: LinearLayer;
  queryLayer: LinearLayer;
  bonusLayer: LinearLayer;
  ratingLayer: LinearLayer;
};

/** One byte per value, in which 128 is zero. */
type QuantizedMatrix = { rowCount: number; scale: number; base64: string };

const LSTM_GATE_COUNT = 4;

function decodeValues(base64: string, scale: number): Float32Array {
  const bytes = atob(base64);
  const values = new Float32Array(bytes.length);
  for (let index = 0; index < bytes.length; index++) values[index] = (bytes.charCodeAt(index) - 128) * scale;
  return values;
}

function getEmbedding(vocabularyIndex: number): Vector {
  const { rowCount, scale, base64 } = weights.embeddings;
  const rowLength = base64.length / rowCount;
  return decodeValues(base64.slice(vocabularyIndex * rowLength, (vocabularyIndex + 1) * rowLength), scale);
}

function decodeRows({ rowCount, scale, base64 }: QuantizedMatrix): Vector[] {
  const values = decodeValues(base64, scale);
  const columnCount = values.length / rowCount;
  return Array.from({ length: rowCount }, (_row, index) =>
    values.slice(index * columnCount, (index + 1) * columnCount),
  );
}

export const loadMemoModel = memoizeOne(async (multiplyMatrixByVector: MultiplyMatrixByVector): Promise<MemoModel> => {
  const checkpoint = createCheckpoint({});
  async function loadLinearLayer({ scale, base64 }: QuantizedMatrix): Promise<LinearLayer> {
    await checkpoint(0);
    return createLinearLayer(decodeValues(base64, scale), multiplyMatrixByVector);
  }
  async function loadLstmLayer(matrix: QuantizedMatrix): Promise<LstmLayer> {
    return createLstmLayer(await loadLinearLayer(matrix), matrix.rowCount / LSTM_GATE_COUNT);
  }

  const encoderLstms: MemoModel['encoderLstms'] = [];
  for (const { forward, backward } of weights.encoderLstms)
    encoderLstms.push({ forward: await loadLstmLayer(forward), backward: await loadLstmLayer(backward) });
  return {
    vocabulary: new Map(weights.tokens.split(' ').map((token, index) => [token, index])),
    namesByToken: new Map(weights.names.split(' ').map((name) => [name.toLowerCase(), name])),
    multiplyMatrixByVector,
    getEmbedding,
    encoderLstms,
    tagLayer: await loadLinearLayer(weights.tagLayer),
    wordLayer: await loadLinearLayer(weights.wordLayer),
    candidateLayer: await loadLinearLayer(weights.candidateLayer),
    styleVectors: decodeRows(weights.styleVectors),
    decoderLstm: await loadLstmLayer(weights.decoderLstm),
    attentionLayer: await loadLinearLayer(weights.attentionLayer),
    hiddenLayer: await loadLinearLayer(weights.hiddenLayer),
    queryLayer: await loadLinearLayer(weights.queryLayer),
    bonusLayer: await loadLinearLayer(weights.bonusLayer),
    ratingLayer: await loadLinearLayer(weights.ratingLayer),
  };
});
