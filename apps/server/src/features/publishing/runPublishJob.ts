import { PlatformError } from '../../adapters/platforms/PlatformError.ts';
import { UserDeletedError } from '../../database/runUserTransaction.ts';
import { applyAttemptOutcome, type AttemptOutcome } from './applyAttemptOutcome.ts';
import { findPost, revisePost, updatePost, type PostRow } from './postsRepository.ts';
import { failPost, runTransition, type PublishingDependencies, type TransitionContext } from './postTransitions.ts';
import { isPastDeadline } from './publishDeadlines.ts';
import type { PublishJobData } from './publishQueue.ts';
import { AttemptAbortedError, sendPostToPlatform } from './sendPostToPlatform.ts';

type PublishJob = PublishJobData & { jobId: string };

/** Runs one attempt. No transaction is open while the adapter works, and running a job twice is safe. */
export async function runPublishJob(dependencies: PublishingDependencies, job: PublishJob): Promise<void> {
  try {
    const claimedPost = await runTransition(dependencies, job.userId, (context) => claimPost(context, job));
    if (!claimedPost) return;
    const outcome = await runAttempt(dependencies, claimedPost);
    await runTransition(dependencies, job.userId, (context) => recordOutcome(context, claimedPost, outcome));
  } catch (error) {
    if (!(error instanceof UserDeletedError)) throw error;
  }
}

/** Starts a new attempt, which supersedes any that is still running. Returns null when there is nothing to do. */
async function claimPost(context: TransitionContext, { postId, jobId }: PublishJob): Promise<PostRow | null> {
  const { transaction, now } = context;
  const post = await findPost(transaction, postId);
  if (post?.jobId !== jobId) return null;

  const isFirstAttempt = post.state === 'scheduled';
  // A request that may have published is reconciled however late it is.
  if (!post.publishRequestedAt && isPastDeadline(isFirstAttempt ? 'start' : 'completion', post, now)) {
    await failPost(context, post, 'missed');
    return null;
  }
  const attemptNumber = post.attemptNumber + 1;
  return isFirstAttempt
    ? revisePost(transaction, postId, { attemptNumber, state: 'publishing' })
    : updatePost(transaction, postId, { attemptNumber });
}

async function runAttempt(dependencies: PublishingDependencies, post: PostRow): Promise<AttemptOutcome> {
  const { logger, errorReporter } = dependencies;
  try {
    return await sendPostToPlatform(dependencies, post);
  } catch (error) {
    if (error instanceof AttemptAbortedError || error instanceof UserDeletedError) return { status: 'aborted' };
    if (error instanceof PlatformError) {
      logger.warn({ postId: post.id, kind: error.kind }, `Platform request failed: ${error.message}`);
      return { status: 'requestFailed', error };
    }
    logger.error({ err: error, postId: post.id }, 'Publish attempt failed');
    errorReporter.reportError(error);
    return { status: 'requestFailed', error: new PlatformError('transient', 'Unexpected error', { cause: error }) };
  }
}

async function recordOutcome(context: TransitionContext, claimedPost: PostRow, outcome: AttemptOutcome): Promise<void> {
  const post = await findPost(context.transaction, claimedPost.id);
  if (!post || post.state === 'published') return;
  // That the post went out is true whichever attempt learned it. Any other outcome of a superseded attempt is stale.
  if (post.attemptNumber === claimedPost.attemptNumber || outcome.status === 'published') {
    await applyAttemptOutcome(context, post, outcome);
  }
}
