import type { AlignedWord } from '@creator/video-editing';
import type { Cut, CutReference } from '../../domain/cut.ts';
import { setBeatReshoot } from '../../domain/setBeatReshoot.ts';
import type { ReshootTarget } from '../../domain/take.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import type { AnalyzedTake } from './analyzeTake.ts';
import { deleteUnusedAnalyses } from './deleteUnusedAnalyses.ts';
import { editCut } from './editCut.ts';
import { findCut, type IdeaCut } from './findCut.ts';
import { readCutAnalysis } from './readCutAnalysis.ts';

function getCut({ store }: AppRuntime, reference: CutReference): IdeaCut {
  const ideaCut = findCut(store.getState(), reference);
  if (!ideaCut) throw new RangeError(`cutId (${reference.cutId}) is not a cut of idea ${reference.ideaId}`);
  return ideaCut;
}

async function readTakeWords(
  runtime: AppRuntime,
  reference: CutReference,
  takeId: string,
): Promise<readonly AlignedWord[]> {
  const analyses = getCut(runtime, reference).cut.takeAnalyses.filter((analysis) => analysis.takeId === takeId);
  const { wordsByTakeId } = await readCutAnalysis(runtime.services.files, analyses);
  return wordsByTakeId.get(takeId) ?? [];
}

/** Puts a reshoot in place of its beat, as one undo step. */
export async function applyBeatReshoot(
  runtime: AppRuntime,
  reference: CutReference,
  target: ReshootTarget,
  { clip, analysis }: AnalyzedTake,
): Promise<Cut> {
  const originalWords = await readTakeWords(runtime, reference, target.originalTakeId);
  const { idea, cut: previousCut } = getCut(runtime, reference);
  editCut(runtime.store, reference, {
    ...setBeatReshoot(idea, previousCut, { ...target, originalWords, reshootClip: clip }),
    takeAnalyses: [...previousCut.takeAnalyses.filter(({ takeId }) => takeId !== analysis.takeId), analysis],
  });
  const { cut } = getCut(runtime, reference);
  deleteUnusedAnalyses(runtime.services.files, previousCut, cut);
  return cut;
}

/** Returns a beat to the original take, as one undo step. It fails if the user has removed all that would remain. */
export async function restoreOriginalBeat(
  runtime: AppRuntime,
  reference: CutReference,
  target: ReshootTarget,
): Promise<void> {
  const originalWords = await readTakeWords(runtime, reference, target.originalTakeId);
  const { idea, cut } = getCut(runtime, reference);
  const changes = setBeatReshoot(idea, cut, { ...target, originalWords, reshootClip: null });
  if (editCut(runtime.store, reference, changes) === 'wouldBeEmpty') {
    throw new Error(`Restoring beatIndex (${target.beatIndex}) would leave cut ${cut.id} empty`);
  }
}
