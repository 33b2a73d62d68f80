import { formatCount } from '../../domain/formatCount.ts';
import type { Post } from '../../domain/post.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { cancelPost, requestPostCancellation } from './cancelPost.ts';
import { requirePostOwner } from './postRequests.ts';

/** Asks once about scheduled posts that one user confirmed. Resolves to whether their cancellations were queued. */
export async function requestGroupCancellation(runtime: AppRuntime, posts: readonly Post[]): Promise<boolean> {
  const [firstPost] = posts;
  if (!firstPost) return false;
  if (posts.length === 1) return requestPostCancellation(runtime, firstPost);
  if (!(await requirePostOwner(runtime, firstPost))) return false;
  const isConfirmed = await runtime.services.dialogs.confirmAction({
    title: `Cancel ${formatCount(posts.length, 'post')}?`,
    message: runtime.store.getState().isOnline
      ? 'They won’t go out unless you confirm them again.'
      : 'You’re offline. They stay scheduled, and can still go out, until this iPhone reconnects.',
    confirmLabel: 'Cancel posts',
    cancelLabel: 'Keep them',
    isDestructive: true,
  });
  if (isConfirmed) for (const post of posts) cancelPost(runtime, post);
  return isConfirmed;
}
