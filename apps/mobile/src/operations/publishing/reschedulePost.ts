import { getPostText, type Post } from '../../domain/post.ts';
import type { AppState } from '../../store/storeSchema.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { removePostRequests, selectPendingRequest } from './postRequests.ts';
import { requirePostChange } from './requirePostChange.ts';

export function selectCanReschedule(state: AppState, post: Post): boolean {
  return post.state === 'scheduled' && !selectPendingRequest(state, post.id);
}

/** Opens the sheet in which the user picks one new time for scheduled posts that one user confirmed. */
export async function startReschedule(runtime: AppRuntime, posts: readonly Post[]): Promise<void> {
  const [firstPost] = posts;
  if (firstPost && (await requirePostChange(runtime, firstPost)))
    runtime.navigation.navigate('ReschedulePost', { postIds: posts.map(({ id }) => id) });
}

/** Confirms a scheduled post again with only its time changed. Returns whether the change was queued. */
export function reschedulePost(runtime: AppRuntime, postId: string, scheduledAt: string): boolean {
  const state = runtime.store.getState();
  const post = state.posts.get(postId);
  if (!post || !selectCanReschedule(state, post)) return false;
  const { brandId, linkedAccountId, mediaId, options } = post;
  if (!linkedAccountId || !mediaId || !options) return false;

  removePostRequests(runtime, postId);
  runtime.requestQueue.enqueueRequest(postId, {
    type: 'confirmPost',
    postId,
    expectedRevision: post.revision,
    video: { mediaId },
    confirmation: { ...getPostText(post), brandId, linkedAccountId, options, scheduledAt },
  });
  return true;
}
