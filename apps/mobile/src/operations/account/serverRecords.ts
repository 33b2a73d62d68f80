import type { LinkedAccount } from '@creator/contracts/linkedAccountsApi';
import { cancelPostRoute } from '@creator/contracts/postsApi';
import { revokeReviewLinkRoute } from '@creator/contracts/reviewApi';
import { getReviewLinkStatus } from '@creator/contracts/reviewRules';
import type { Post } from '../../domain/post.ts';
import type { ReviewLink } from '../../domain/reviewLink.ts';
import type { AppState } from '../../store/storeSchema.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { applyCancellation, applyServerPost } from '../publishing/applyServerPost.ts';
import { removePostRequests } from '../publishing/postRequests.ts';
import { selectIsEditableDraft } from '../publishing/selectPostStatus.ts';
import { sendUnlinkRequest } from '../publishing/unlinkAccount.ts';
import { applyServerReviewLink } from '../review/applyServerReviewLink.ts';
import { requireSession } from './requireSession.ts';
import { sendWithSession, type SessionResult } from './sendWithSession.ts';

/** What would keep running on the server after its records were deleted from this phone. */
export type ServerRecords = {
  posts: Post[];
  reviewLinks: Pick<ReviewLink, 'id' | 'userId'>[];
  linkedAccounts: LinkedAccount[];
};

export type DeletionOutcome = SessionResult<unknown>['status'];

/** The posts that are confirmed but not published. */
export function selectPendingPosts(state: AppState): Post[] {
  return [...state.posts.values()].filter((post) => post.state !== 'published' && !selectIsEditableDraft(state, post));
}

export function selectActiveReviewLinks({ reviewLinks }: AppState, now: Date): ReviewLink[] {
  return [...reviewLinks.values()].filter((reviewLink) => getReviewLinkStatus(reviewLink, now) === 'active');
}

async function cancelServerPost(runtime: AppRuntime, postId: string): Promise<DeletionOutcome> {
  const result = await sendWithSession(runtime, () =>
    runtime.api.sendRequest(cancelPostRoute, { params: { postId }, body: { isUnconfirmedAcknowledged: true } }),
  );
  if (result.status !== 'succeeded') return result.status;
  removePostRequests(runtime, postId);
  if (result.data.post) applyServerPost(runtime, result.data.post);
  else applyCancellation(runtime, postId);
  return 'succeeded';
}

async function revokeServerLink(runtime: AppRuntime, reviewLinkId: string): Promise<DeletionOutcome> {
  const result = await sendWithSession(runtime, () =>
    runtime.api.sendRequest(revokeReviewLinkRoute, { params: { reviewLinkId } }),
  );
  if (result.status === 'succeeded' && result.data.reviewLink) applyServerReviewLink(runtime, result.data.reviewLink);
  return result.status;
}

/**
 * Cancels, revokes and unlinks `records`, and stops at the first failure. It bypasses the request queue, because
 * the caller deletes the screens that would show a cancellation as unsent.
 */
export async function cancelServerRecords(
  runtime: AppRuntime,
  { posts, reviewLinks, linkedAccounts }: ServerRecords,
): Promise<DeletionOutcome> {
  const { store, services } = runtime;
  if (posts.length + reviewLinks.length + linkedAccounts.length === 0) return 'succeeded';
  if (!store.getState().isOnline) return 'unreachable';
  if (!(await requireSession(runtime))) return 'cancelled';

  const isOwnRecord = ({ userId }: { userId: string | null }): boolean => userId === store.getState().account?.userId;
  const canContinue =
    [...posts, ...reviewLinks].every(isOwnRecord) ||
    (await services.dialogs.confirmAction({
      title: 'Some of it can’t be cancelled',
      message: 'Posts and review links from another Apple Account stay active. Sign in with that account to stop them.',
      confirmLabel: 'Delete anyway',
      isDestructive: true,
    }));
  if (!canContinue) return 'cancelled';

  const steps = [
    { records: posts.filter(isOwnRecord), cancelRecord: cancelServerPost },
    { records: reviewLinks.filter(isOwnRecord), cancelRecord: revokeServerLink },
    { records: linkedAccounts, cancelRecord: sendUnlinkRequest },
  ];
  for (const { records, cancelRecord } of steps) {
    for (const { id } of records) {
      const outcome = await cancelRecord(runtime, id);
      if (outcome !== 'succeeded') return outcome;
    }
  }
  return 'succeeded';
}
