import type { JobDependencies } from '../dependencies.ts';

export type PeriodicJob<Dependencies> = {
  queueName: string;
  cronExpression: string;
  runJob: (dependencies: Dependencies) => Promise<void>;
};

/** Runs `runJob` on one of the worker processes at each time that `cronExpression` matches. */
export async function startPeriodicJob<Dependencies extends JobDependencies>(
  dependencies: Dependencies,
  { queueName, cronExpression, runJob }: PeriodicJob<Dependencies>,
): Promise<void> {
  const { jobQueue, logger, errorReporter } = dependencies;
  await jobQueue.createQueue(queueName, { policy: 'stately' });
  await jobQueue.schedule(queueName, cronExpression);
  await jobQueue.work(queueName, async () => {
    try {
      await runJob(dependencies);
    } catch (error) {
      logger.error({ err: error, queueName }, 'Periodic job failed');
      errorReporter.reportError(error);
    }
  });
}
