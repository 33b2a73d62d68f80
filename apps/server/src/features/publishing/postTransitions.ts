import { randomUUID } from 'node:crypto';
import type { PostFailure } from '@creator/contracts/postsApi';
import dayjs from 'dayjs';
import { runUserTransaction } from '../../database/runUserTransaction.ts';
import type { JobDependencies } from '../../dependencies.ts';
import { sendUserJob, type EnqueueContext } from '../../jobs/userJobs.ts';
import type { LinkedAccountsDependencies } from '../linked-accounts/accountTokensService.ts';
import { releaseVideo, type MediaDependencies } from '../media/mediaService.ts';
import { calculateMetricsDueAt } from '../metrics/calculateMetricsDueAt.ts';
import { enqueueNotification } from '../notifications/notificationsService.ts';
import { buildResultNotification } from './buildResultNotification.ts';
import { revisePost, type PostChanges, type PostRow } from './postsRepository.ts';
import { PUBLISH_QUEUE_NAME, type PublishJobData } from './publishQueue.ts';

export const FAILED_VIDEO_RETENTION_DAYS = 7;

/** The columns of a post for which nothing exists on the platform. */
export const INITIAL_PROGRESS = { checkpoint: null, publishRequestedAt: null, isResendAllowed: false };

export type PublishingDependencies = JobDependencies & LinkedAccountsDependencies & MediaDependencies;

/** `transaction` holds the lock of the post's user. */
export type TransitionContext = EnqueueContext & { now: Date };

/** Every change of a post's state runs in here, so of two racing changes, the second sees the result of the first. */
export function runTransition<Result>(
  { database, jobQueue, clock }: PublishingDependencies,
  userId: string,
  applyTransition: (context: TransitionContext) => Promise<Result>,
): Promise<Result> {
  return runUserTransaction(database, userId, (transaction) =>
    applyTransition({ transaction, jobQueue, now: clock.getCurrentTime() }),
  );
}

/** Whether a request that publishes was begun, and neither the platform nor the user has said that it failed. */
export function mayBePublished(post: PostRow): boolean {
  return post.publishRequestedAt !== null && !post.isResendAllowed;
}

/** Sends a job inside the transaction. Storing the returned columns makes it the post's only valid job. */
export async function enqueueAttempt(
  { transaction, jobQueue, now }: TransitionContext,
  post: PostRow,
  nextAttemptAt: Date,
): Promise<{ jobId: string; nextAttemptAt: Date }> {
  const jobId = randomUUID();
  const jobData: PublishJobData = { userId: post.userId, postId: post.id };
  const delaySeconds = Math.max(0, dayjs(nextAttemptAt).diff(now) / 1000);
  await sendUserJob({ transaction, jobQueue }, PUBLISH_QUEUE_NAME, jobData, { id: jobId, startAfter: delaySeconds });
  return { jobId, nextAttemptAt };
}

export async function moveToScheduled(context: TransitionContext, post: PostRow, scheduledAt: Date): Promise<PostRow> {
  const job = await enqueueAttempt(context, post, scheduledAt);
  return revisePost(context.transaction, post.id, {
    ...job,
    state: 'scheduled',
    scheduledAt,
    failure: null,
    errorCount: 0,
  });
}

/** Also invalidates the post's job and any running attempt. */
function stopPost({ transaction }: TransitionContext, post: PostRow, changes: PostChanges): Promise<PostRow> {
  const attemptNumber = post.attemptNumber + 1;
  return revisePost(transaction, post.id, { ...changes, jobId: null, nextAttemptAt: null, attemptNumber });
}

export async function moveToCancelled(context: TransitionContext, post: PostRow): Promise<PostRow> {
  await releaseVideo(context.transaction, post.id, context.now);
  return stopPost(context, post, { ...INITIAL_PROGRESS, state: 'cancelled', failure: null });
}

type PostResult =
  | { state: 'published'; remotePostId: string | null; permalink: string | null }
  | { state: 'failed'; failure: PostFailure };

/** The only function that makes a post `published` or `failed`. */
export async function storeResult(context: TransitionContext, post: PostRow, result: PostResult): Promise<PostRow> {
  const { transaction, now } = context;
  if (result.state === 'failed') {
    await releaseVideo(transaction, post.id, dayjs(now).add(FAILED_VIDEO_RETENTION_DAYS, 'day').toDate());
    return stopPost(context, post, result);
  }
  await releaseVideo(transaction, post.id, now);
  // A result can be learned long after the post went out.
  const publishedAt = post.publishRequestedAt ?? now;
  const metricsDueAt = result.remotePostId ? calculateMetricsDueAt(publishedAt, now) : null;
  return stopPost(context, post, { ...result, failure: null, publishedAt, metricsDueAt });
}

/** Stores the result and queues its notification. That is sent by another job, whose failure cannot affect the post. */
export async function finishPost(context: TransitionContext, post: PostRow, result: PostResult): Promise<PostRow> {
  const finishedPost = await storeResult(context, post, result);
  await enqueueNotification(context, post.userId, buildResultNotification(finishedPost));
  return finishedPost;
}

/** The failure of a post that may have been published is always `unconfirmed`, whatever its cause. */
export function failPost(
  context: TransitionContext,
  post: PostRow,
  cause: PostFailure['failureKind'],
  message: string | null = null,
): Promise<PostRow> {
  const failureKind = mayBePublished(post) ? 'unconfirmed' : cause;
  // PostgreSQL refuses NUL characters and lone surrogates, which would leave the post in `publishing`.
  const platformMessage = message?.toWellFormed().replaceAll('\0', '') ?? null;
  return finishPost(context, post, { state: 'failed', failure: { failureKind, platformMessage } });
}
