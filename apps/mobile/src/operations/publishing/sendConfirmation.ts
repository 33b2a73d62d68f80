import type { ApiErrorBody } from '@creator/contracts/apiError';
import { confirmPostRoute, type PostFailure } from '@creator/contracts/postsApi';
import { isSamePostText, type Post } from '../../domain/post.ts';
import { hasMissedSendDeadline } from '../../domain/postTime.ts';
import type { PostConfirmation } from '../../domain/publishingRequest.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import type { RequestOutcome } from '../request-queue/createRequestQueue.ts';
import type { AttemptOf } from '../request-queue/RequestHandlers.ts';
import { applyCancellation, applyServerPost } from './applyServerPost.ts';
import { retryUnlessRefused } from './postRequests.ts';
import { syncPosts } from './syncPublishing.ts';
import { uploadVideo } from './uploadVideo.ts';

const DEADLINE_ERROR: ApiErrorBody = {
  code: 'conflict',
  message: 'The send deadline of confirmation.scheduledAt has passed',
  userMessage: 'This iPhone couldn’t reach us before the new time, so the post wasn’t changed.',
};

const OUTDATED_REVISION_ERROR: ApiErrorBody = {
  code: 'conflict',
  message: 'expectedRevision is outdated',
  userMessage: 'The post went out or changed before your edit reached us.',
};

async function uploadAndConfirm(runtime: AppRuntime, attempt: AttemptOf<'confirmPost'>): Promise<RequestOutcome> {
  const { api, services } = runtime;
  const { postId, expectedRevision, video, confirmation } = attempt.payload;
  const isLate = (): boolean => hasMissedSendDeadline(confirmation.scheduledAt, services.clock.getCurrentTime());

  if (isLate()) return { status: 'failed', error: DEADLINE_ERROR };
  const upload =
    'mediaId' in video
      ? ({ status: 'succeeded', data: video } as const)
      : await uploadVideo(runtime, video.path, attempt);
  if (upload.status !== 'succeeded') return retryUnlessRefused(upload);
  // The app can be suspended for days while the upload runs in the background.
  if (isLate()) return { status: 'failed', error: DEADLINE_ERROR };

  const body = { ...confirmation, expectedRevision, mediaId: upload.data.mediaId };
  const result = await api.sendRequest(confirmPostRoute, { params: { postId }, body, signal: attempt.signal });
  if (result.status === 'succeeded') applyServerPost(runtime, result.data);
  else if (result.status === 'failed' && result.error.code === 'conflict') applyCancellation(runtime, postId);
  else return retryUnlessRefused(result);
  return { status: 'succeeded' };
}

function matchesConfirmation(post: Post, confirmation: PostConfirmation): boolean {
  const storedOptions = new Map(Object.entries(post.options ?? {}));
  return (
    isSamePostText(post, confirmation) &&
    post.scheduledAt === confirmation.scheduledAt &&
    post.linkedAccountId === confirmation.linkedAccountId &&
    Object.entries(confirmation.options).every(([name, value]) => storedOptions.get(name) === value)
  );
}

function buildPostFailure(error: ApiErrorBody): PostFailure {
  if (error === DEADLINE_ERROR) return { failureKind: 'missed', platformMessage: null };
  const tierMessage = error.code === 'tierRequired' ? 'Publishing needs an active Pro plan.' : null;
  return { failureKind: 'rejected', platformMessage: error.userMessage ?? tierMessage };
}

/**
 * Uploads the video and sends what the user confirmed. When that is refused, a post that the server never
 * had becomes failed; a post that the server holds stays as it is, and the request fails instead.
 */
export async function sendConfirmation(
  runtime: AppRuntime,
  attempt: AttemptOf<'confirmPost'>,
): Promise<RequestOutcome> {
  const { store } = runtime;
  const { postId, expectedRevision, confirmation } = attempt.payload;
  const isRevisionCurrent = (): boolean => store.getState().posts.get(postId)?.revision === expectedRevision;

  const outcome = isRevisionCurrent() ? await uploadAndConfirm(runtime, attempt) : null;
  if (outcome?.status === 'unreachable') return outcome;
  // An earlier attempt may have arrived without its reply, so only the server knows whether the post failed.
  if (outcome?.status === 'failed' && !(await syncPosts(runtime))) return { status: 'unreachable' };
  if (outcome?.status === 'failed' && isRevisionCurrent()) {
    if (expectedRevision > 0) return outcome;
    store.updateRecord('posts', postId, (post) => {
      post.state = 'failed';
      post.failure = buildPostFailure(outcome.error);
    });
  }

  const post = store.getState().posts.get(postId);
  const isEditLost = expectedRevision > 0 && post !== undefined && !matchesConfirmation(post, confirmation);
  return isEditLost ? { status: 'failed', error: OUTDATED_REVISION_ERROR } : { status: 'succeeded' };
}
