import { describeScheduledPosts } from '../../domain/describeScheduledPosts.ts';
import { formatCount } from '../../domain/formatCount.ts';
import type { AppState } from '../../store/storeSchema.ts';
import { selectPendingRequest } from './postRequests.ts';

/** Tells the user what will and will not publish after they sign out. Null when no post is affected. */
export function describeSignOutEffect(state: AppState, now: Date): string | null {
  const posts = [...state.posts.values()].filter((post) => post.userId === state.account?.userId);
  const getRequestType = (postId: string): string | undefined => selectPendingRequest(state, postId)?.payload.type;
  const scheduledPosts = posts.filter((post) => post.state === 'scheduled');
  const uncancelledPosts = scheduledPosts.filter(({ id }) => getRequestType(id) === 'cancelPost');
  const keptPosts = scheduledPosts.filter((post) => !uncancelledPosts.includes(post));
  const unsentCount = posts.filter(
    (post) => post.state === 'draft' && getRequestType(post.id) === 'confirmPost',
  ).length;

  const paragraphs = [
    uncancelledPosts.length > 0 &&
      describeScheduledPosts(uncancelledPosts, 'will still go out, because your cancellation hasn’t reached us', now),
    keptPosts.length > 0 && describeScheduledPosts(keptPosts, 'will still go out', now),
    unsentCount > 0 && `${formatCount(unsentCount, 'queued post')} won’t be sent until you sign in again.`,
  ].filter((paragraph) => paragraph !== false);
  return paragraphs.length > 0 ? paragraphs.join('\n\n') : null;
}
