import type { Cut } from '../../domain/cut.ts';
import type { FilePath } from '../../domain/filePath.ts';
import type { Idea } from '../../domain/idea.ts';
import type { Take } from '../../domain/take.ts';
import type { AppRuntime } from '../AppRuntime.ts';

/** `hasPendingPost`: a confirmed post that is not published yet depends on a cut of the take. */
export type DeleteTakeResult = 'deleted' | 'cancelled' | 'hasPendingPost';

function listMediaPaths({ takes, cuts }: Pick<Idea, 'takes' | 'cuts'>): FilePath[] {
  return [
    ...[...takes, ...cuts.flatMap((cut) => cut.exports)].flatMap((video) => [video.videoPath, video.thumbnailPath]),
    ...cuts.flatMap((cut) => cut.takeAnalyses).flatMap((analysis) => [analysis.wordsPath, analysis.waveformPath]),
  ].filter((path) => path !== null);
}

/** Deletes a take. When cuts use it, it asks first, and deletes them with their draft posts. */
export async function deleteTake({ store, services }: AppRuntime, idea: Idea, take: Take): Promise<DeleteTakeResult> {
  const usesTake = (cut: Cut): boolean => cut.clips.some((clip) => clip.takeId === take.id);
  const cuts = idea.cuts.filter(usesTake);
  const posts = [...store.getState().posts.values()].filter(({ source }) =>
    cuts.some(({ id }) => id === source?.cutId),
  );
  if (posts.some(({ state }) => state !== 'draft' && state !== 'published')) return 'hasPendingPost';
  const draftPosts = posts.filter(({ state }) => state === 'draft');

  if (cuts.length > 0) {
    const isConfirmed = await services.dialogs.confirmAction({
      title: `Delete Take ${take.takeNumber} and its First Cut?`,
      message: `Your edits${draftPosts.length > 0 ? ' and draft posts' : ''} go with it. Videos that you saved to Photos or posted stay.`,
      confirmLabel: 'Delete both',
      isDestructive: true,
    });
    if (!isConfirmed) return 'cancelled';
  }

  for (const post of draftPosts) store.deleteRecord('posts', post.id);
  store.updateRecord('ideas', idea.id, (draft) => {
    draft.takes = draft.takes.filter(({ id }) => id !== take.id);
    draft.cuts = draft.cuts.filter((cut) => !usesTake(cut));
    const script = draft.scripts.find(({ selectedTakeId }) => selectedTakeId === take.id);
    if (script) script.selectedTakeId = draft.takes.findLast(({ scriptId }) => scriptId === script.id)?.id ?? null;
  });

  const referencedPaths = new Set([...store.getState().ideas.values()].flatMap(listMediaPaths));
  for (const path of listMediaPaths({ takes: [take], cuts })) {
    if (!referencedPaths.has(path)) services.files.deletePath(path);
  }
  return 'deleted';
}
