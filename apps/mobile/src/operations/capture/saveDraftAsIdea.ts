import type { CaptureDraft } from '../../domain/captureDraft.ts';
import { sanitizeTranscript } from '../../domain/ideaText.ts';
import { summarizeTranscript } from '../../domain/summary/summarizeTranscript.ts';
import { selectProfile } from '../../store/selectors.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { getSpeechLocale } from '../getSpeechLocale.ts';
import { attachIdeaToSlot } from '../planning/attachIdeaToSlot.ts';

/** The draft is deleted last, so a failed write loses nothing, and saving again counts the idea once. */
export function saveDraftAsIdea(runtime: AppRuntime, draft: CaptureDraft): void {
  const { store, services } = runtime;
  const { ideaId, text, memo } = draft;
  const savedIdea = store.getState().ideas.get(ideaId);
  const locale = getSpeechLocale(runtime);
  const transcript = sanitizeTranscript(text);

  store.saveRecord('ideas', {
    id: ideaId,
    brandId: selectProfile(store.getState()).activeBrandId,
    seriesId: null,
    createdAt: services.clock.getCurrentTime().toISOString(),
    videoHooks: [],
    scripts: [],
    takes: [],
    cuts: [],
    filmSlots: [],
    ...savedIdea,
    ...summarizeTranscript(transcript, locale),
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
}

/** For a draft whose idea is stored. */
export function finishDraftSave(runtime: AppRuntime, { ideaId, postSlotId }: CaptureDraft): void {
  if (postSlotId !== null) attachIdeaToSlot(runtime, postSlotId, ideaId);
  runtime.store.saveValue('captureDraft', null);
}
