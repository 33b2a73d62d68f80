import { DEFAULT_CAPTION_SETTINGS } from '../../domain/captionSettings.ts';
import type { Cut } from '../../domain/cut.ts';
import type { Idea } from '../../domain/idea.ts';
import type { Take } from '../../domain/take.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { analyzeTake, type AnalyzedTake, type ProcessingOptions } from './analyzeTake.ts';
import { applyBeatReshoot } from './beatReshoots.ts';
import { deleteUnusedAnalyses } from './deleteUnusedAnalyses.ts';
import { findCutOfTake, getTake } from './findCut.ts';
import type { MediaTaskResult } from './runMediaTask.ts';

/** Processing a take again replaces the edits of its cut, and keeps the cut's id, settings and exports. */
function saveCut({ store, services }: AppRuntime, idea: Idea, take: Take, { clip, analysis }: AnalyzedTake): Cut {
  const previousCut = findCutOfTake(idea, take.id);
  const cut: Cut = {
    id: services.generateUuid(),
    scriptId: take.scriptId,
    createdAt: services.clock.getCurrentTime().toISOString(),
    captionSettings: store.getState().brands.get(idea.brandId)?.captionSettings ?? DEFAULT_CAPTION_SETTINGS,
    isZoomEnabled: true,
    isOverlayTextEnabled: true,
    exports: [],
    ...previousCut,
    clips: [clip],
    replacedClips: [],
    captionEdits: [],
    takeAnalyses: [analysis],
  };
  store.updateRecord('ideas', idea.id, (draft) => {
    draft.cuts = [...draft.cuts.filter(({ id }) => id !== cut.id), cut];
  });
  if (previousCut) deleteUnusedAnalyses(services.files, previousCut, cut);
  return cut;
}

/** Makes the First Cut of a take. A reshoot goes into the cut of its original, which is made first if there is none. */
export async function processTake(
  runtime: AppRuntime,
  idea: Idea,
  take: Take,
  options: ProcessingOptions,
): Promise<MediaTaskResult<Cut>> {
  const { reshootTarget } = take;
  const request = { ...options, idea, take };
  if (!reshootTarget) {
    return analyzeTake(runtime, { ...request, saveResult: (result) => saveCut(runtime, idea, take, result) });
  }

  const processReshoot = (cut: Cut, onProgress: ProcessingOptions['onProgress']): Promise<MediaTaskResult<Cut>> =>
    analyzeTake(runtime, {
      ...request,
      onProgress,
      saveResult: (result) => applyBeatReshoot(runtime, { ideaId: idea.id, cutId: cut.id }, reshootTarget, result),
    });

  const cut = findCutOfTake(idea, reshootTarget.originalTakeId);
  if (cut) return processReshoot(cut, options.onProgress);
  const originalResult = await processTake(runtime, idea, getTake(idea, reshootTarget.originalTakeId), options);
  if (originalResult.status !== 'succeeded') return originalResult;
  // The original is most of the work, so the progress stays at its end instead of starting again.
  return processReshoot(originalResult.value, () => undefined);
}
