import type { Job } from 'pg-boss';
import { startPeriodicJob } from '../../jobs/startPeriodicJob.ts';
import { findPost, listDuePosts, updatePost } from './postsRepository.ts';
import { enqueueAttempt, runTransition, type PublishingDependencies } from './postTransitions.ts';
import { createPublishQueue, PUBLISH_QUEUE_NAME, type PublishJobData } from './publishQueue.ts';
import { runPublishJob } from './runPublishJob.ts';

const WORKER_OPTIONS = {
  // Below the size of the connection pool, because attempts that wait for one token refresh each hold a connection.
  localConcurrency: 8,
  burstWhenBatchFull: true,
  pollingIntervalSeconds: 0.5,
  // A delayed job sends no notification when it becomes due, so this interval bounds how late a post starts.
  notifyPollingIntervalSeconds: 1,
};

/** Gives a new job to every due post that no worker is handling. The `posts` table is the source of truth. */
export async function sweepDuePosts(dependencies: PublishingDependencies): Promise<void> {
  const { database, jobQueue, clock } = dependencies;
  for (const { id, userId, jobId, attemptNumber } of await listDuePosts(database, clock.getCurrentTime())) {
    const jobs = jobId ? await jobQueue.findJobs(PUBLISH_QUEUE_NAME, { id: jobId }) : [];
    if (jobs.some((job) => job.state === 'active')) continue;
    await runTransition(dependencies, userId, async (context) => {
      const post = await findPost(context.transaction, id);
      const isUnchanged = post?.jobId === jobId && post.attemptNumber === attemptNumber;
      if (isUnchanged) await updatePost(context.transaction, id, await enqueueAttempt(context, post, context.now));
    });
  }
}

async function handleJobs(dependencies: PublishingDependencies, jobs: Job<PublishJobData>[]): Promise<void> {
  for (const { id: jobId, data } of jobs) {
    try {
      await runPublishJob(dependencies, { ...data, jobId });
    } catch (error) {
      dependencies.logger.error({ err: error, postId: data.postId }, 'Publish job failed');
      dependencies.errorReporter.reportError(error);
      // The queue delivers a job again when its handler throws.
      throw error;
    }
  }
}

export async function startPublishingJobs(dependencies: PublishingDependencies): Promise<void> {
  const { jobQueue } = dependencies;
  await createPublishQueue(jobQueue);
  await jobQueue.work<PublishJobData>(PUBLISH_QUEUE_NAME, WORKER_OPTIONS, (jobs) => handleJobs(dependencies, jobs));
  await startPeriodicJob(dependencies, {
    queueName: 'sweep-due-posts',
    cronExpression: '* * * * *',
    runJob: () => sweepDuePosts(dependencies),
  });
}
