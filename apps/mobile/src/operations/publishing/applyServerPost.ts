import type { ServerPost } from '@creator/contracts/postsApi';
import { createPostDraft, getPostText, type Post } from '../../domain/post.ts';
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
      cancelledPostId: postId,
      cancelledAt: services.clock.getCurrentTime().toISOString(),
    });
  }
  deletePost(runtime, postId);
}

/** Stores the server's copies of distinct posts. Replies can arrive out of order, so an older revision is ignored. */
export function applyServerPosts(runtime: AppRuntime, serverPosts: readonly ServerPost[]): void {
  const { store, services } = runtime;
  const { posts, account } = store.getState();
  if (!account) return;
  const newerPosts = serverPosts.filter(({ id, revision }) => revision > (posts.get(id)?.revision ?? -1));
  const localDefaults = { createdAt: services.clock.getCurrentTime().toISOString(), source: null, metrics: null };
  const updatedPosts: Post[] = [];
  for (const { state, ...serverPost } of newerPosts) {
    if (state === 'cancelled') {
      applyCancellation(runtime, serverPost.id);
    } else {
      const storedPost = posts.get(serverPost.id) ?? localDefaults;
      updatedPosts.push({ ...storedPost, ...serverPost, state, userId: account.userId, cancelledAt: null });
    }
  }
  store.saveRecords('posts', updatedPosts);
}

export function applyServerPost(runtime: AppRuntime, serverPost: ServerPost): void {
  applyServerPosts(runtime, [serverPost]);
}
