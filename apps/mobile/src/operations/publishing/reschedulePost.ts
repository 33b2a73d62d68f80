import { getPostText, type Post } from '../../domain/post.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { requireTier } from '../billing/requireTier.ts';
import { removePostRequests, requirePostOwner, selectPendingRequest } from './postRequests.ts';

/** Opens the sheet in which the user picks a new time for a scheduled post. */
export async function startReschedule(runtime: AppRuntime, post: Post): Promise<void> {
  if ((await requirePostOwner(runtime, post)) && (await requireTier(runtime, 'pro', 'publishing')))
    runtime.navigation.navigate('ReschedulePost', { postId: post.id });
}

/** Confirms a scheduled post again with only its time changed. Returns whether the change was queued. */
export function reschedulePost(runtime: AppRuntime, postId: string, scheduledAt: string): boolean {
  const state = runtime.store.getState();
  const post = state.posts.get(postId);
  if (post?.state !== 'scheduled' || selectPendingRequest(state, postId)) return false;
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
