import type { Checkpoint } from '@creator/video-editing';
import type { Word } from '../english/splitIntoWords.ts';
import { encodeWords } from './encodeWords.ts';
import type { LstmLayer, LstmState } from './layers.ts';
import type { MemoModel } from './loadMemoModel.ts';
import { mapInChunks } from './mapInChunks.ts';
import { addVectors, concatenateVectors, type Vector } from './vectors.ts';

function runLstm(layer: LstmLayer, inputs: readonly Vector[], checkpoint: Checkpoint): Promise<Vector[]> {
  let state: LstmState | undefined;
  return mapInChunks(inputs, checkpoint, (input) => {
    state = layer(input, state);
    return state.output;
  });
}

/** Runs the stacked bidirectional LSTMs. Resolves to one state for each word. */
export async function runEncoder(model: MemoModel, words: readonly Word[], checkpoint: Checkpoint): Promise<Vector[]> {
  let states = await mapInChunks(encodeWords(words, model.vocabulary), checkpoint, ({ vocabularyIndex, features }) =>
    concatenateVectors([model.getEmbedding(vocabularyIndex), features]),
  );
  for (const [layerIndex, { forward, backward }] of model.encoderLstms.entries()) {
    const forwardOutputs = await runLstm(forward, states, checkpoint);
    const backwardOutputs = (await runLstm(backward, [...states].reverse(), checkpoint)).reverse();
    states = await mapInChunks(states, checkpoint, (input, index) => {
      const output = concatenateVectors([forwardOutputs[index] ?? [], backwardOutputs[index] ?? []]);
      return layerIndex === 0 ? output : addVectors(input, output);
    });
  }
  return states;
}
