import { PLATFORM_FEED_NAMES } from '@creator/contracts/platforms';
import { formatCount } from '../../domain/formatCount.ts';
import type { Post } from '../../domain/post.ts';
import { selectPostStatus } from '../../operations/publishing/selectPostStatus.ts';
import { selectUnpublishedUserPosts } from '../../operations/publishing/selectUserPosts.ts';
import { selectUserRequests } from '../../operations/request-queue/useRequestStatus.ts';
import type { AppState } from '../../store/storeSchema.ts';

/** Each message is null when there is nothing of its kind. */
type OutboxSummary = { failureMessage: string | null; pendingMessage: string | null };

export function selectOutboxSummary(state: AppState): OutboxSummary {
  const posts = selectUnpublishedUserPosts(state);
  const failedPosts = posts.filter((post) => post.state === 'failed' && selectPostStatus(state, post) === 'failed');
  const publishingCount = posts.filter((post) => post.state === 'publishing').length;
  const scheduledCount = posts.filter((post) => post.state === 'scheduled').length;
  const requests = selectUserRequests(state);
  const queuedCount = requests.filter(({ failure }) => failure === null).length;
  const unsentCount = requests.length - queuedCount;

  const pendingParts = [
    publishingCount > 0 && `${formatCount(publishingCount, 'post')} going out`,
    scheduledCount > 0 && `${formatCount(scheduledCount, 'post')} scheduled`,
    queuedCount > 0 && `${queuedCount} queued`,
    unsentCount > 0 && `${unsentCount} didn’t send`,
  ].filter((part) => part !== false);
  return {
    failureMessage: describeFailures(failedPosts),
    pendingMessage: pendingParts.length > 0 ? pendingParts.join(' · ') : null,
  };
}

function describeFailures(failedPosts: Post[]): string | null {
  const [firstPost] = failedPosts;
  if (!firstPost) return null;
  if (failedPosts.length > 1) return `${failedPosts.length} posts need a look`;
  const feedName = PLATFORM_FEED_NAMES[firstPost.platform];
  return firstPost.failure?.failureKind === 'unconfirmed'
    ? `Check your ${feedName} post`
    : `Didn’t post to ${feedName}`;
}
