import type { PgBoss } from 'pg-boss';
import { runUserTransactionUnlessDeleted } from '../../database/runUserTransaction.ts';
import { startQueueWorker } from '../../jobs/startQueueWorker.ts';
import { findPost, listDuePosts, updatePost } from './postsRepository.ts';
import { enqueueAttempt, type PublishingDependencies } from './postTransitions.ts';
import { PUBLISH_QUEUE_NAME, type PublishJobData } from './publishQueue.ts';
import { runPublishJob } from './runPublishJob.ts';

export const PUBLISH_WORKER_OPTIONS = {
  // Below the size of the connection pool, because attempts that wait for one token refresh each hold a connection.
  concurrency: 8,
  pollingIntervalSeconds: 1,
};

/** Replacing a job that only waits for a free worker would move its post to the end of the queue. */
async function isJobRunningOrReady(jobQueue: PgBoss, jobId: string): Promise<boolean> {
  const [job] = await jobQueue.findJobs(PUBLISH_QUEUE_NAME, { id: jobId });
  // `startAfter` is in system time, which the queue uses in place of the injected clock.
  return job !== undefined && ['created', 'retry', 'active'].includes(job.state) && job.startAfter <= new Date();
}

/** Gives a new job to every due post that no worker will handle. The `posts` table is the source of truth. */
export async function sweepDuePosts({ database, jobQueue, clock }: PublishingDependencies): Promise<void> {
  for (const { id, userId, jobId, attemptNumber } of await listDuePosts(database, clock.getCurrentTime())) {
    if (jobId && (await isJobRunningOrReady(jobQueue, jobId))) continue;
    await runUserTransactionUnlessDeleted(database, userId, async (transaction) => {
      const post = await findPost(transaction, id);
      if (post?.jobId !== jobId || post.attemptNumber !== attemptNumber) return;
      const now = clock.getCurrentTime();
      await updatePost(transaction, id, await enqueueAttempt({ transaction, jobQueue, now }, post, now));
    });
  }
}

export function startPublishingJobs(dependencies: PublishingDependencies): Promise<void> {
  return startQueueWorker<PublishJobData>(dependencies, {
    ...PUBLISH_WORKER_OPTIONS,
    queueName: PUBLISH_QUEUE_NAME,
    runJob: ({ id: jobId, data }) => runPublishJob(dependencies, { ...data, jobId }),
  });
}
