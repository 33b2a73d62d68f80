import type { AppRuntime } from '../AppRuntime.ts';
import { cancelPost } from './cancelPost.ts';
import { deletePost } from './postRequests.ts';
import { selectIsEditableDraft } from './selectPostStatus.ts';

/**
 * Deletes the idea's drafts and cancels its confirmed posts, which stay in the outbox until the server
 * answers. Published posts are kept, for the streak and insights.
 */
export function removeIdeaPosts(runtime: AppRuntime, ideaId: string): void {
  const { store, requestQueue } = runtime;
  requestQueue.removeRequests(({ payload }) => payload.type === 'generatePostDrafts' && payload.ideaId === ideaId);
  const state = store.getState();
  for (const post of state.posts.values()) {
    if (post.source?.ideaId !== ideaId || post.state === 'published') continue;
    if (selectIsEditableDraft(state, post)) deletePost(runtime, post.id);
    else cancelPost(runtime, post);
  }
}
