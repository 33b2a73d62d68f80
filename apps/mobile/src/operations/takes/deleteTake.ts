import { listAnalysisPaths, type Cut } from '../../domain/cut.ts';
import type { FilePath } from '../../domain/filePath.ts';
import type { Idea } from '../../domain/idea.ts';
import { listReshoots, listScriptTakes, type Reshoot, type Take } from '../../domain/take.ts';
import { selectActiveReviewLinks, selectPendingPosts } from '../account/serverRecords.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { restoreOriginalBeat } from '../first-cut/beatReshoots.ts';
import { clearUndoHistory } from '../first-cut/editCut.ts';
import { findCutOfTake } from '../first-cut/findCut.ts';
import { selectEditableDrafts } from '../publishing/postDrafts.ts';
import { deletePost } from '../publishing/postRequests.ts';
import { revokeIdeaReviewLinks } from '../review/revokeIdeaReviewLinks.ts';

/** `hasPendingPost`: a confirmed post that is not published yet depends on a cut of the take. */
export type DeleteTakeResult = 'deleted' | 'cancelled' | 'hasPendingPost';

type Media = { takes: Take[]; cuts: Cut[] };

function listMediaPaths({ takes, cuts }: Media): FilePath[] {
  return [
    ...[...takes, ...cuts.flatMap((cut) => cut.exports)].flatMap((video) => [video.videoPath, video.thumbnailPath]),
    ...takes.map(({ transcript }) => transcript?.wordsPath ?? null),
    ...cuts.flatMap(listAnalysisPaths),
  ].filter((path) => path !== null);
}

/** Deletes the records, and then those of their files that no other record references. */
function deleteMedia({ store, services }: AppRuntime, ideaId: string, { takes, cuts }: Media): void {
  const deletedIds = new Set([...takes, ...cuts].map(({ id }) => id));
  const previousIdea = store.getState().ideas.get(ideaId);
  if (!previousIdea) return;
  store.updateRecord('ideas', ideaId, (draft) => {
    draft.takes = draft.takes.filter(({ id }) => !deletedIds.has(id));
    draft.cuts = draft.cuts.filter(({ id }) => !deletedIds.has(id));
    for (const cut of draft.cuts) cut.takeAnalyses = cut.takeAnalyses.filter(({ takeId }) => !deletedIds.has(takeId));
    const script = draft.scripts.find(
      ({ selectedTakeId }) => selectedTakeId !== null && deletedIds.has(selectedTakeId),
    );
    if (script) script.selectedTakeId = listScriptTakes(draft.takes, script.id).at(-1)?.id ?? null;
  });

  const referencedPaths = new Set([...store.getState().ideas.values()].flatMap(listMediaPaths));
  for (const path of listMediaPaths(previousIdea)) {
    if (!referencedPaths.has(path)) services.files.deletePath(path);
  }
}

function describeCutDeletion({ store, services }: AppRuntime, cut: Cut): string {
  const state = store.getState();
  const hasDrafts = selectEditableDrafts(state, cut.id).length > 0;
  const hasActiveLink = selectActiveReviewLinks(state, services.clock.getCurrentTime()).some(
    ({ cutId }) => cutId === cut.id,
  );
  return [
    `Your edits${hasDrafts ? ' and draft posts' : ''} go with it.`,
    ...(hasActiveLink ? ['Its review link stops working.'] : []),
    'Videos that you saved to Photos or posted stay.',
  ].join(' ');
}

/** Deletes a take with its reshoots. When a cut uses it, it asks first, and deletes the cut with its drafts and links. */
export async function deleteTake(runtime: AppRuntime, idea: Idea, take: Take): Promise<DeleteTakeResult> {
  const { store, services } = runtime;
  const cut = findCutOfTake(idea, take.id);
  if (cut) {
    if (selectPendingPosts(store.getState()).some(({ source }) => source?.cutId === cut.id)) return 'hasPendingPost';
    const isConfirmed = await services.dialogs.confirmAction({
      title: `Delete Take ${take.takeNumber} and its First Cut?`,
      message: describeCutDeletion(runtime, cut),
      confirmLabel: 'Delete both',
      isDestructive: true,
    });
    if (!isConfirmed) return 'cancelled';
    revokeIdeaReviewLinks(runtime, idea.id, cut.id);
    for (const { id } of selectEditableDrafts(store.getState(), cut.id)) deletePost(runtime, id);
  }

  deleteMedia(runtime, idea.id, { takes: [take, ...listReshoots(idea.takes, take.id)], cuts: cut ? [cut] : [] });
  return 'deleted';
}

/** Deletes a reshoot. When a cut uses it, it asks first, and returns that beat to the original take. */
export async function deleteReshoot(runtime: AppRuntime, idea: Idea, reshoot: Reshoot): Promise<void> {
  const { reshootTarget } = reshoot;
  const cut = findCutOfTake(idea, reshootTarget.originalTakeId);
  if (cut?.clips.some(({ takeId }) => takeId === reshoot.id)) {
    const isConfirmed = await runtime.services.dialogs.confirmAction({
      title: `Delete Reshoot ${reshoot.takeNumber}?`,
      message: `Your First Cut uses it. Beat ${reshootTarget.beatIndex + 1} goes back to the original take.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await restoreOriginalBeat(runtime, { ideaId: idea.id, cutId: cut.id }, reshootTarget);
  }
  // An earlier edit can reference the reshoot.
  if (cut) clearUndoHistory(cut.id);
  deleteMedia(runtime, idea.id, { takes: [reshoot], cuts: [] });
}
