import type { Checkpoint } from '@creator/video-editing';
import { isFunctionWord } from '../model/encodeWords.ts';
import type { MemoModel } from '../model/loadMemoModel.ts';
import { mapInChunks } from '../model/mapInChunks.ts';
import { runEncoder } from '../model/runEncoder.ts';
import { applySoftmax, type Vector } from '../model/vectors.ts';
import type { PunctuationMark, Word } from './splitIntoWords.ts';

export type TaggedWord = Word & {
  /** In the transcript. */
  index: number;
  /** The encoder's, from which the title is decoded. */
  state: Vector;
  isFunctionWord: boolean;
  /** That the word is a hesitation, a false start, a lead-in, or talk about the memo. */
  fillerProbability: number;
  /** That the word is part of an off-topic remark. */
  asideProbability: number;
  /** Of each mark that could follow the word in correctly punctuated text. */
  markProbabilities: Record<PunctuationMark, number>;
};

export async function tagWords(
  model: MemoModel,
  words: readonly Word[],
  checkpoint: Checkpoint,
): Promise<TaggedWord[]> {
  const states = await runEncoder(model, words, checkpoint);
  return mapInChunks(words, checkpoint, (word, index) => {
    const state = states[index] ?? new Float32Array();
    const logits = model.tagLayer(state);
    const [, fillerProbability = 0, asideProbability = 0] = applySoftmax(logits.subarray(0, 3));
    const [none = 0, comma = 0, period = 0, questionMark = 0] = applySoftmax(logits.subarray(3, 7));
    return {
      ...word,
      index,
      state,
      isFunctionWord: isFunctionWord(word.token, model.vocabulary),
      fillerProbability,
      asideProbability,
      markProbabilities: { '': none, ',': comma, '.': period, '?': questionMark },
    };
  });
}
