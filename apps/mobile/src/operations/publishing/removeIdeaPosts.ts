import type { AppRuntime } from '../AppRuntime.ts';
import { cancelPost } from './cancelPost.ts';
import { deletePost } from './postRequests.ts';
import { selectIsEditableDraft } from './selectPostStatus.ts';

/**
 * Deletes the ideas' drafts and cancels their confirmed posts, which stay in the outbox until the server
 * answers. Published posts are kept, for the streak and insights.
 */
export function removeIdeaPosts(runtime: AppRuntime, ideaIds: ReadonlySet<string>): void {
  const { store, requestQueue } = runtime;
  requestQueue.removeRequests(({ payload }) => payload.type === 'generatePostDrafts' && ideaIds.has(payload.ideaId));
  const state = store.getState();
  for (const post of state.posts.values()) {
    if (!post.source || !ideaIds.has(post.source.ideaId) || post.state === 'published') continue;
    if (selectIsEditableDraft(state, post)) deletePost(runtime, post.id);
    else cancelPost(runtime, post);
  }
}
