import { revokeReviewLinkRoute } from '@creator/contracts/reviewApi';
import type { ReviewLink } from '../../domain/reviewLink.ts';
import type { AppState } from '../../store/storeSchema.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import type { RequestOutcome } from '../request-queue/createRequestQueue.ts';
import type { AttemptOf } from '../request-queue/RequestHandlers.ts';
import { applyServerReviewLink } from './applyServerReviewLink.ts';

export function selectIsRevocationQueued({ queuedRequests }: AppState, reviewLinkId: string): boolean {
  return [...queuedRequests.values()].some(
    ({ payload }) => payload.type === 'revokeReviewLink' && payload.reviewLinkId === reviewLinkId,
  );
}

/** The request is sent once the link's own account is signed in and online. */
export function revokeReviewLink({ store, requestQueue }: AppRuntime, { id, userId, revokedAt }: ReviewLink): void {
  if (revokedAt !== null || selectIsRevocationQueued(store.getState(), id)) return;
  requestQueue.enqueueRequest(id, { type: 'revokeReviewLink', reviewLinkId: id }, userId);
}

export async function sendLinkRevocation(
  runtime: AppRuntime,
  { payload: { reviewLinkId }, signal }: AttemptOf<'revokeReviewLink'>,
): Promise<RequestOutcome> {
  const result = await runtime.api.sendRequest(revokeReviewLinkRoute, { params: { reviewLinkId }, signal });
  // Every failure is retried, because a deleted idea has no screen on which the user could retry it.
  if (result.status !== 'succeeded') return { status: 'unreachable' };
  if (result.data.reviewLink) applyServerReviewLink(runtime, result.data.reviewLink);
  return result;
}
