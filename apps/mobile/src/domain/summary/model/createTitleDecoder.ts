import type { Checkpoint } from '@creator/video-editing';
import type { LstmState } from './layers.ts';
import { CANDIDATE_FORMS, type TitleCandidate } from './listTitleCandidates.ts';
import type { MemoModel } from './loadMemoModel.ts';
import { mapInChunks } from './mapInChunks.ts';
import { addVectors, applySoftmax, concatenateVectors, type Vector } from './vectors.ts';

const MAX_SKIPPED_WORD_COUNT = 3;
const MIN_CANDIDATE_PROBABILITY = 0.0001;

/** The start of a title, and the model's prediction of its next word. */
export type TitlePrefix = {
  words: TitleCandidate[];
  /** Higher for `words` that a creator is more likely to accept as the whole title. */
  rating: number;
  /** Omits the terms that are too improbable to matter. */
  nextTermProbabilities: Map<string, number>;
  /** `term` must be in `nextTermProbabilities`. */
  appendTerm: (term: string) => TitlePrefix;
};

type WeightedCandidate = { candidate: TitleCandidate & { vector: Vector }; weight: number };
type DecoderState = {
  words: TitleCandidate[];
  rating: number;
  /** The candidates that the last term may have been copied from. Their weights sum to 1. */
  sources: WeightedCandidate[];
  /** The last term's vector, or at first the style's. */
  input: Vector;
  /** What the last step attended to in the memo. */
  context: Vector;
  lstmState?: LstmState;
};

function sumWeights(candidates: readonly WeightedCandidate[]): number {
  return candidates.reduce((sum, { weight }) => sum + weight, 0);
}

/** By word index, the logit bonus for continuing to copy from the memo, directly or after skipping some words. */
function calculateCopyBonuses(sources: WeightedCandidate[], nextBonus: number, skipBonus: number): Map<number, number> {
  const bonuses = new Map<number, number>();
  for (const { candidate, weight } of sources) {
    if (candidate.form === 'generic') continue;
    for (let skippedCount = 0; skippedCount <= MAX_SKIPPED_WORD_COUNT; skippedCount++) {
      const wordIndex = candidate.wordIndex + 1 + skippedCount;
      bonuses.set(wordIndex, (bonuses.get(wordIndex) ?? 0) + weight * (skippedCount === 0 ? nextBonus : skipBonus));
    }
  }
  return bonuses;
}

/** Resolves to the empty title of each style. `wordStates` are the encoder's. */
export async function createTitleDecoder(
  model: MemoModel,
  wordStates: readonly Vector[],
  titleCandidates: readonly TitleCandidate[],
  checkpoint: Checkpoint,
): Promise<TitlePrefix[]> {
  const { multiplyMatrixByVector } = model;
  const wordVectors = await mapInChunks(wordStates, checkpoint, (state) => model.wordLayer(state));
  const candidates = await mapInChunks(titleCandidates, checkpoint, (candidate) => {
    const formFlags = CANDIDATE_FORMS.map((form) => Number(form === candidate.form));
    const termVector = model.candidateLayer(model.getEmbedding(candidate.vocabularyIndex), formFlags);
    const wordVector = wordVectors[candidate.wordIndex];
    return { ...candidate, vector: wordVector ? addVectors(termVector, wordVector) : termVector };
  });
  const wordColumns = await mapInChunks([...(wordVectors[0]?.keys() ?? [])], checkpoint, (index) =>
    wordVectors.map((vector) => vector[index] ?? 0),
  );
  const wordMatrix = concatenateVectors(wordVectors);
  const transposedWordMatrix = concatenateVectors(wordColumns);
  const candidateMatrix = concatenateVectors(candidates.map(({ vector }) => vector));

  function predictCandidates(hidden: Vector, { words, sources }: DecoderState): Map<string, WeightedCandidate[]> {
    const [nextBonus = 0, skipBonus = 0, repeatBonus = 0] = model.bonusLayer(hidden);
    const copyBonuses = calculateCopyBonuses(sources, nextBonus, skipBonus);
    const usedTerms = new Set(words.map(({ term }) => term));
    const bonuses = candidates.map(
      ({ term, wordIndex }) => (copyBonuses.get(wordIndex) ?? 0) + (usedTerms.has(term) ? repeatBonus : 0),
    );
    const similarities = multiplyMatrixByVector(candidateMatrix, model.queryLayer(hidden));
    const probabilities = applySoftmax(addVectors(similarities, new Float32Array(bonuses)));

    const candidatesByTerm = new Map<string, WeightedCandidate[]>();
    candidates.forEach((candidate, index) => {
      const weight = probabilities[index] ?? 0;
      if (weight < MIN_CANDIDATE_PROBABILITY) return;
      candidatesByTerm.set(candidate.term, [...(candidatesByTerm.get(candidate.term) ?? []), { candidate, weight }]);
    });
    return candidatesByTerm;
  }

  function runStep(state: DecoderState): TitlePrefix {
    const lstmState = model.decoderLstm(concatenateVectors([state.input, state.context]), state.lstmState);
    const attention = applySoftmax(multiplyMatrixByVector(wordMatrix, model.attentionLayer(lstmState.output)));
    const context = multiplyMatrixByVector(transposedWordMatrix, attention);
    const hidden = model.hiddenLayer(lstmState.output, context).map(Math.tanh);
    const candidatesByTerm = predictCandidates(hidden, state);
    const rating = state.rating + (model.ratingLayer(hidden)[0] ?? 0);

    function appendTerm(term: string): TitlePrefix {
      const matches = candidatesByTerm.get(term) ?? [];
      const sources = matches.map(({ candidate, weight }) => ({ candidate, weight: weight / sumWeights(matches) }));
      const { candidate: word } = sources.reduce((best, source) => (source.weight > best.weight ? source : best));
      const input = sources
        .map(({ candidate, weight }): Vector => candidate.vector.map((value) => weight * value))
        .reduce(addVectors);
      return runStep({ words: [...state.words, word], rating, sources, input, context, lstmState });
    }
    const nextTermProbabilities = new Map([...candidatesByTerm].map(([term, matches]) => [term, sumWeights(matches)]));
    return { words: state.words, rating, nextTermProbabilities, appendTerm };
  }

  const context = new Float32Array(wordColumns.map((column) => Math.max(...column)));
  return model.styleVectors.map((input) => runStep({ words: [], rating: 0, sources: [], input, context }));
}
