import type { Post } from '../../domain/post.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { requireTier } from '../billing/requireTier.ts';
import { confirmPost } from './confirmPost.ts';
import { requirePostOwner } from './postRequests.ts';

/** Opens the sheet in which the user picks a new time for a scheduled post. */
export async function startReschedule(runtime: AppRuntime, post: Post): Promise<void> {
  if ((await requirePostOwner(runtime, post)) && (await requireTier(runtime, 'pro', 'publishing')))
    runtime.navigation.navigate('ReschedulePost', { postId: post.id });
}

/** Confirms a scheduled post again with only its time changed. Returns whether the change was queued. */
export function reschedulePost(runtime: AppRuntime, postId: string, scheduledAt: string): boolean {
  const { posts, account } = runtime.store.getState();
  const post = posts.get(postId);
  const linkedAccount = account?.linkedAccounts.find(({ id }) => id === post?.linkedAccountId);
  if (post?.state !== 'scheduled' || !post.options || !linkedAccount) return false;
  return confirmPost(runtime, postId, { text: post, options: post.options, linkedAccount, scheduledAt });
}
