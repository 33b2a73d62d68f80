import { createCaptureDraft } from '../../domain/captureDraft.ts';
import { getIdeaDirectory } from '../../domain/filePath.ts';
import type { AppRuntime } from '../AppRuntime.ts';

/** Stores the text as it is typed. A draft with neither text nor a memo is deleted. */
export function setDraftText({ store, services }: AppRuntime, text: string, postSlotId: string | null): void {
  const draft = store.getState().captureDraft ?? createCaptureDraft(services.generateUuid(), postSlotId);
  store.saveValue('captureDraft', text === '' && draft.memo === null ? null : { ...draft, text });
}

export function discardDraft({ store, services }: AppRuntime): void {
  const { captureDraft, ideas } = store.getState();
  if (!captureDraft) return;
  store.saveValue('captureDraft', null);
  // After a save that stopped halfway, the idea already owns the memo.
  if (!ideas.has(captureDraft.ideaId)) services.files.deletePath(getIdeaDirectory(captureDraft.ideaId));
}
