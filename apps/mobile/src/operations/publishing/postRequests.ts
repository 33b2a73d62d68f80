import type { ApiErrorCode } from '@creator/contracts/apiError';
import type { ApiFailure } from '../../api/createApiClient.ts';
import type { Post } from '../../domain/post.ts';
import type { QueuedRequest } from '../../domain/queuedRequest.ts';
import type { AppState } from '../../store/storeSchema.ts';
import { requireSession } from '../account/requireSession.ts';
import type { AppRuntime } from '../AppRuntime.ts';

/** The server changed nothing, and sending the same request again gives the same answer. */
const REFUSAL_CODES: ApiErrorCode[] = ['invalidRequest', 'tierRequired', 'notFound', 'conflict', 'limitExceeded'];

/** Keeps a refusal. Any other failure has an unknown outcome, so it becomes `unreachable`, which the queue retries. */
export function retryUnlessRefused(failure: ApiFailure): ApiFailure {
  const isRefusal = failure.status === 'failed' && REFUSAL_CODES.includes(failure.error.code);
  return isRefusal ? failure : { status: 'unreachable' };
}

function isRequestForPost({ payload }: QueuedRequest, postId: string): boolean {
  return 'postId' in payload && payload.postId === postId;
}

/** The request about the post that is waiting or being sent. A post has at most one. */
export function selectPendingRequest({ queuedRequests }: AppState, postId: string): QueuedRequest | undefined {
  return [...queuedRequests.values()].find((request) => request.failure === null && isRequestForPost(request, postId));
}

/** The ids of the posts whose pending request has `type`. */
export function selectPendingPostIds(
  { queuedRequests }: Pick<AppState, 'queuedRequests'>,
  type: 'confirmPost' | 'cancelPost',
): Set<string> {
  return new Set(
    [...queuedRequests.values()].flatMap(({ payload, failure }) =>
      failure === null && payload.type === type ? [payload.postId] : [],
    ),
  );
}

export function removePostRequests({ requestQueue }: AppRuntime, postId: string): void {
  requestQueue.removeRequests((request) => isRequestForPost(request, postId));
}

/** Deletes the post from this phone, with the failed requests that the outbox shows for it. */
export function deletePost({ store, requestQueue }: AppRuntime, postId: string): void {
  requestQueue.removeRequests((request) => request.failure !== null && isRequestForPost(request, postId));
  store.deleteRecord('posts', postId);
}

/** Shows the sign-in sheet when needed. Resolves to whether the user who confirmed the post is signed in. */
export async function requirePostOwner(runtime: AppRuntime, post: Post): Promise<boolean> {
  return (await requireSession(runtime)) && runtime.store.getState().account?.userId === post.userId;
}
