import type { CoreDependencies } from '../dependencies.ts';

export type JobDependencies = Pick<CoreDependencies, 'jobQueue' | 'logger' | 'errorReporter'>;

type PeriodicJob = { queueName: string; cronExpression: string; runJob: () => Promise<void> };

/** Runs `runJob` on one of the worker processes at each time that `cronExpression` matches. */
export async function startPeriodicJob(
  { jobQueue, logger, errorReporter }: JobDependencies,
  { queueName, cronExpression, runJob }: PeriodicJob,
): Promise<void> {
  await jobQueue.createQueue(queueName, { policy: 'stately' });
  await jobQueue.schedule(queueName, cronExpression);
  await jobQueue.work(queueName, async () => {
    try {
      await runJob();
    } catch (error) {
      logger.error({ err: error, queueName }, 'Periodic job failed');
      errorReporter.reportError(error);
    }
  });
}
