import type { CaptureDraft } from '../../domain/captureDraft.ts';
import { findIdeaTextProblem, sanitizeTranscript } from '../../domain/ideaText.ts';
import { summarizeTranscript } from '../../domain/summary/summarizeTranscript.ts';
import { selectProfile } from '../../store/selectors.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { getSpeechLocale } from '../getSpeechLocale.ts';
import { improveIdeaTitle } from '../ideas/improveIdeaTitle.ts';
import { attachIdeaToSlot } from '../planning/attachIdeaToSlot.ts';

/**
 * Resolves to the idea's id, or to null when the user discards or invalidates the draft while it is summarized.
 * The draft is deleted last, so a failed write loses nothing, and saving again counts the idea once.
 */
export async function saveDraftAsIdea(runtime: AppRuntime): Promise<string | null> {
  const { store, services } = runtime;
  const draft = store.getState().captureDraft;
  if (!draft || findIdeaTextProblem('transcript', draft.text) !== null) return null;
  const { ideaId, text, memo } = draft;
  const brandId = selectProfile(store.getState()).activeBrandId;
  const locale = getSpeechLocale(runtime);
  const transcript = sanitizeTranscript(text);
  const { title, summary, isTitleInferred } = await summarizeTranscript(services, transcript, locale);
  if (store.getState().captureDraft !== draft) return saveDraftAsIdea(runtime);

  const savedIdea = store.getState().ideas.get(ideaId);
  store.saveRecord('ideas', {
    id: ideaId,
    brandId,
    seriesId: null,
    createdAt: services.clock.getCurrentTime().toISOString(),
    videoHooks: [],
    scripts: [],
    takes: [],
    cuts: [],
    filmSlots: [],
    ...savedIdea,
    title,
    isTitleEdited: false,
    summary,
    isSummaryEdited: false,
    locale,
    transcript,
    memo,
  });
  if (!savedIdea) {
    store.updateValue('lifetimeCounts', (counts) => {
      counts.ideaCount += 1;
    });
  }
  finishDraftSave(runtime, draft);
  if (isTitleInferred) improveIdeaTitle(runtime, ideaId).catch(services.errorReporter.reportError);
  return ideaId;
}

/** For a draft whose idea is stored. */
export function finishDraftSave(runtime: AppRuntime, { ideaId, postSlotId }: CaptureDraft): void {
  if (postSlotId !== null) attachIdeaToSlot(runtime, postSlotId, ideaId);
  runtime.store.saveValue('captureDraft', null);
}
