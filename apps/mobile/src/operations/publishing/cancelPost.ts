import { PLATFORM_FEED_NAMES, PLATFORM_NAMES } from '@creator/contracts/platforms';
import { cancelPostRoute } from '@creator/contracts/postsApi';
import { isUnconfirmed, type Post } from '../../domain/post.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import type { RequestOutcome } from '../request-queue/createRequestQueue.ts';
import type { AttemptOf } from '../request-queue/RequestHandlers.ts';
import { applyCancellation, applyServerPost } from './applyServerPost.ts';
import { removePostRequests, requirePostOwner, retryUnlessRefused, selectPendingRequest } from './postRequests.ts';

const UNCONFIRMED_POST_FAILURE: RequestOutcome = {
  status: 'failed',
  error: {
    code: 'conflict',
    message: 'The post became unconfirmed before its cancellation arrived',
    userMessage: 'It may have gone out before your cancellation reached us. Check the account.',
  },
};

/**
 * Drops the post's unsent requests with their upload, and queues its cancellation. That is sent even for
 * a post that seems unsent, because a confirmation can reach the server without its reply, or late.
 */
export function cancelPost(runtime: AppRuntime, post: Post): void {
  if (selectPendingRequest(runtime.store.getState(), post.id)?.payload.type === 'cancelPost') return;
  removePostRequests(runtime, post.id);
  const payload = {
    type: 'cancelPost',
    postId: post.id,
    ...(isUnconfirmed(post) && { wasUnconfirmed: true }),
  } as const;
  runtime.requestQueue.enqueueRequest(post.id, payload, post.userId ?? undefined);
}

function describeCancellation(post: Post, isOnline: boolean): string {
  const { state, platform } = post;
  if (isUnconfirmed(post)) return `It may already be on ${PLATFORM_NAMES[platform]}. Cancelling doesn’t take it down.`;
  if (state === 'publishing') return 'It’s already on its way. We’ll stop it if we still can, and show you the result.';
  if (state === 'scheduled' && !isOnline)
    return 'You’re offline. It stays scheduled, and can still go out, until this iPhone reconnects.';
  return 'It won’t go out unless you confirm it again.';
}

/** Asks the user first. Resolves to whether the cancellation was queued. */
export async function requestPostCancellation(runtime: AppRuntime, post: Post): Promise<boolean> {
  if (!(await requirePostOwner(runtime, post))) return false;
  const isConfirmed = await runtime.services.dialogs.confirmAction({
    title: `Cancel this ${PLATFORM_FEED_NAMES[post.platform]} post?`,
    message: describeCancellation(post, runtime.store.getState().isOnline),
    confirmLabel: 'Cancel post',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  if (isConfirmed) cancelPost(runtime, post);
  return isConfirmed;
}

/** When publishing won the race, the request fails, which the outbox shows until the user dismisses it. */
export async function sendCancellation(
  runtime: AppRuntime,
  { payload: { postId, wasUnconfirmed = false }, signal }: AttemptOf<'cancelPost'>,
): Promise<RequestOutcome> {
  const body = { isUnconfirmedAcknowledged: wasUnconfirmed };
  const result = await runtime.api.sendRequest(cancelPostRoute, { params: { postId }, body, signal });
  if (result.status !== 'succeeded') return retryUnlessRefused(result);
  const { post } = result.data;
  if (!post || post.state === 'cancelled') {
    applyCancellation(runtime, postId);
    return { status: 'succeeded' };
  }
  applyServerPost(runtime, post);
  if (post.failure?.failureKind === 'unconfirmed') return UNCONFIRMED_POST_FAILURE;
  const platformName = PLATFORM_NAMES[post.platform];
  return {
    status: 'failed',
    error: {
      code: 'conflict',
      message: `post.state was already "${post.state}"`,
      userMessage: `It was already on its way to ${platformName}. To take it down, delete it in ${platformName}.`,
    },
  };
}
