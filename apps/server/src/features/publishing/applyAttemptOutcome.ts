import { PLATFORM_NAMES } from '@creator/contracts/platforms';
import dayjs from 'dayjs';
import type { PublishResult } from '../../adapters/platforms/PlatformClient.ts';
import type { PlatformError } from '../../adapters/platforms/PlatformError.ts';
import { updatePost, type PostRow } from './postsRepository.ts';
import { enqueueAttempt, failPost, finishPost, INITIAL_PROGRESS, type TransitionContext } from './postTransitions.ts';
import { isPastDeadline } from './publishDeadlines.ts';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 10 * 60_000;
/** With the delays above, a platform can be down for about an hour before the post fails. */
const MAX_ERROR_COUNT = 15;

export type AttemptOutcome =
  | PublishResult
  | { status: 'requestFailed'; error: PlatformError }
  /** The attempt was superseded, or reached the completion deadline. */
  | { status: 'aborted' };

/** Moves `post` on after its current attempt. Every path either finishes the post or queues its next attempt. */
export async function applyAttemptOutcome(
  context: TransitionContext,
  post: PostRow,
  outcome: AttemptOutcome,
): Promise<PostRow> {
  switch (outcome.status) {
    case 'published':
      return finishPost(context, post, {
        state: 'published',
        remotePostId: outcome.remotePostId,
        permalink: outcome.permalink,
      });
    case 'waiting':
      return deferPost(context, post, outcome.delayMs, `${getPlatformName(post)} took too long to process the video.`);
    case 'rejected':
      return failPost(context, await clearProgress(context, post), 'rejected', outcome.platformMessage);
    case 'restartRequired':
      return retryWithBackoff(context, await clearProgress(context, post));
    case 'unconfirmed':
      return applyUnknownOutcome(context, post, outcome.platformMessage);
    case 'requestFailed':
      return applyRequestError(context, post, outcome.error);
    case 'aborted':
      return failPost(context, post, 'missed');
  }
}

function getPlatformName(post: PostRow): string {
  return PLATFORM_NAMES[post.options.platform];
}

function clearProgress({ transaction }: TransitionContext, post: PostRow): Promise<PostRow> {
  return updatePost(transaction, post.id, INITIAL_PROGRESS);
}

/** Only the user's answer allows starting again while the platform cannot say what happened. */
async function applyUnknownOutcome(
  context: TransitionContext,
  post: PostRow,
  platformMessage: string | null,
): Promise<PostRow> {
  return post.isResendAllowed
    ? deferPost(context, await clearProgress(context, post), 0, platformMessage)
    : failPost(context, post, 'unconfirmed', platformMessage);
}

function applyRequestError(context: TransitionContext, post: PostRow, error: PlatformError): Promise<PostRow> {
  switch (error.kind) {
    case 'transient':
      return retryWithBackoff(context, post, error);
    case 'accessTokenRefused':
    case 'relinkRequired':
      return failPost(context, post, 'relinkRequired');
    case 'rejected':
      // The refusal of a later request, such as a status check, says nothing about the one that publishes.
      return post.publishRequestedAt
        ? applyUnknownOutcome(context, post, error.platformMessage)
        : failPost(context, post, 'rejected', error.platformMessage);
  }
}

async function retryWithBackoff(context: TransitionContext, post: PostRow, error?: PlatformError): Promise<PostRow> {
  const failureMessage = error?.platformMessage ?? `We couldn’t get the video through to ${getPlatformName(post)}.`;
  const errorCount = post.errorCount + 1;
  if (errorCount >= MAX_ERROR_COUNT) return failPost(context, post, 'rejected', failureMessage);
  await updatePost(context.transaction, post.id, { errorCount });
  const backoffMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** post.errorCount);
  return deferPost(context, post, Math.max(backoffMs, error?.retryAfterMs ?? 0), failureMessage);
}

/** Queues the next attempt, or fails the post with `failureMessage` if that attempt would be past the deadline. */
async function deferPost(
  context: TransitionContext,
  post: PostRow,
  delayMs: number,
  failureMessage: string | null,
): Promise<PostRow> {
  const nextAttemptAt = dayjs(context.now).add(delayMs, 'millisecond').toDate();
  if (isPastDeadline('completion', post, nextAttemptAt)) return failPost(context, post, 'rejected', failureMessage);
  return updatePost(context.transaction, post.id, await enqueueAttempt(context, post, nextAttemptAt));
}
