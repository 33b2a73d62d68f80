import type { ServerPost } from '@creator/contracts/postsApi';
import { createPostDraft, getPostText } from '../../domain/post.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { deletePost } from './postRequests.ts';

/** The server can refuse a cancelled id permanently, so the text moves to a draft with a new id. */
export function applyCancellation(runtime: AppRuntime, postId: string): void {
  const { store, services } = runtime;
  const { posts, ideas } = store.getState();
  const post = posts.get(postId);
  if (!post) return;
  const isIdeaDeleted = post.source !== null && !ideas.has(post.source.ideaId);
  if (!isIdeaDeleted) {
    store.saveRecord('posts', {
      ...createPostDraft({ ...post, id: services.generateUuid() }),
      ...getPostText(post),
      userId: post.userId,
      cancelledAt: services.clock.getCurrentTime().toISOString(),
    });
  }
  deletePost(runtime, postId);
}

/** Stores the server's copy of a post. Replies can arrive out of order, so an older revision is ignored. */
export function applyServerPost(runtime: AppRuntime, { state, ...serverPost }: ServerPost): void {
  const { store, services } = runtime;
  const { posts, account } = store.getState();
  const storedPost = posts.get(serverPost.id);
  if (!account || (storedPost && storedPost.revision >= serverPost.revision)) return;
  if (state === 'cancelled') {
    applyCancellation(runtime, serverPost.id);
    return;
  }
  store.saveRecord('posts', {
    createdAt: services.clock.getCurrentTime().toISOString(),
    source: null,
    metrics: null,
    ...storedPost,
    ...serverPost,
    state,
    userId: account.userId,
    cancelledAt: null,
  });
}
