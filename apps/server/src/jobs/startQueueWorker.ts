import type { JobWithMetadata } from 'pg-boss';
import type { JobDependencies } from '../dependencies.ts';

type QueueWorker<JobData> = {
  queueName: string;
  /** How many jobs this process runs at once. */
  concurrency: number;
  /** Bounds how late an idle worker starts a job that it was not notified of, such as one that is delivered again. */
  pollingIntervalSeconds: number;
  runJob: (job: JobWithMetadata<JobData>) => Promise<void>;
};

/** Runs the queue's jobs. An error from `runJob` is reported, and the queue's retry policy applies to that job. */
export async function startQueueWorker<JobData extends object>(
  { jobQueue, logger, errorReporter }: JobDependencies,
  { queueName, concurrency, pollingIntervalSeconds, runJob }: QueueWorker<JobData>,
): Promise<void> {
  const options = {
    localConcurrency: concurrency,
    includeMetadata: true,
    burstWhenBatchFull: true,
    pollingIntervalSeconds,
    notifyPollingIntervalSeconds: pollingIntervalSeconds,
  } as const;

  await jobQueue.work(queueName, options, async (jobs: JobWithMetadata<JobData>[]) => {
    for (const job of jobs) {
      try {
        await runJob(job);
      } catch (error) {
        logger.error({ err: error, queueName, jobId: job.id }, 'Job failed');
        errorReporter.reportError(error);
        throw error;
      }
    }
  });
}
