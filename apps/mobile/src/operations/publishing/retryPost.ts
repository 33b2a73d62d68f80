import { markPostPublishedRoute, retryPostRoute } from '@creator/contracts/postsApi';
import type { Post } from '../../domain/post.ts';
import { hasMissedSendDeadline } from '../../domain/postTime.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import type { RequestOutcome } from '../request-queue/createRequestQueue.ts';
import type { AttemptOf } from '../request-queue/RequestHandlers.ts';
import { applyServerPost } from './applyServerPost.ts';
import { removePostRequests, requirePostOwner, retryUnlessRefused, selectPendingRequest } from './postRequests.ts';

type ResolutionType = 'retryPost' | 'markPostPublished';

const RESOLUTION_ROUTES = { retryPost: retryPostRoute, markPostPublished: markPostPublishedRoute };

/** The request names the revision that the user saw, so their answer never applies to a later failure. */
async function resolveFailure(runtime: AppRuntime, post: Post, type: ResolutionType): Promise<void> {
  if (!(await requirePostOwner(runtime, post)) || selectPendingRequest(runtime.store.getState(), post.id)) return;
  removePostRequests(runtime, post.id);
  runtime.requestQueue.enqueueRequest(post.id, { type, postId: post.id, expectedRevision: post.revision });
}

/** Publishes a post that failed on the server now. For an `unconfirmed` post, it answers that nothing went out. */
export function retryPost(runtime: AppRuntime, post: Post): Promise<void> {
  return resolveFailure(runtime, post, 'retryPost');
}

/** Answers that an `unconfirmed` post did go out. */
export function markPostPublished(runtime: AppRuntime, post: Post): Promise<void> {
  return resolveFailure(runtime, post, 'markPostPublished');
}

export async function sendFailureResolution(
  runtime: AppRuntime,
  { payload: { type, postId, expectedRevision }, createdAt, signal }: AttemptOf<ResolutionType>,
): Promise<RequestOutcome> {
  // Dropping a late retry leaves the post failed, which asks the user again.
  if (type === 'retryPost' && hasMissedSendDeadline(createdAt, runtime.services.clock.getCurrentTime()))
    return { status: 'succeeded' };
  const input = { params: { postId }, body: { expectedRevision }, signal };
  const result = await runtime.api.sendRequest(RESOLUTION_ROUTES[type], input);
  if (result.status !== 'succeeded') return retryUnlessRefused(result);
  applyServerPost(runtime, result.data);
  return { status: 'succeeded' };
}
