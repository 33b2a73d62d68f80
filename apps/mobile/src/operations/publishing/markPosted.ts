import type { Platform } from '@creator/contracts/platforms';
import { buildPostSource, type ExportedVideo } from '../../domain/exportedVideo.ts';
import { hasPostText, isManuallyPublished } from '../../domain/post.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { addPostDraft, selectEditableDrafts } from './postDrafts.ts';

type ManualPost = { platform: Platform; publishedAt: string; permalink: string | null };

/** Records a post that the user published themselves, and returns its id. The platform's draft becomes that post. */
export function markPosted(runtime: AppRuntime, video: ExportedVideo, manualPost: ManualPost): string {
  const { store } = runtime;
  const draft =
    selectEditableDrafts(store.getState(), video.cut.id).find(({ platform }) => platform === manualPost.platform) ??
    addPostDraft(runtime, video, manualPost.platform);
  const source = buildPostSource(video);
  store.saveRecord('posts', { ...draft, ...manualPost, source, state: 'published', userId: null, cancelledAt: null });
  return draft.id;
}

/** Undoes `markPosted`. A post with text becomes a draft again while its idea exists. */
export function unmarkPosted({ store }: AppRuntime, postId: string): void {
  const { posts, ideas } = store.getState();
  const post = posts.get(postId);
  if (!post || !isManuallyPublished(post)) return;
  if (hasPostText(post) && post.source && ideas.has(post.source.ideaId))
    store.saveRecord('posts', { ...post, state: 'draft', publishedAt: null, permalink: null });
  else store.deleteRecord('posts', postId);
}
