import { fromKysely, type PgBoss, type SendOptions } from 'pg-boss';
import type { Database } from '../database/Database.ts';

/** A job that is sent with these exists only if `transaction` commits. */
export type EnqueueContext = { transaction: Database; jobQueue: PgBoss };

/** The queue must have the standard policy, where keys need not be unique. */
export async function sendUserJob(
  { transaction, jobQueue }: EnqueueContext,
  queueName: string,
  jobData: { userId: string },
  options: Pick<SendOptions, 'id' | 'startAfter'> = {},
): Promise<void> {
  // Unlike a job's data, its key is indexed.
  await jobQueue.send(queueName, jobData, { ...options, singletonKey: jobData.userId, db: fromKysely(transaction) });
}

/** Deletes the user's queued jobs. Their queues delete the others within two minutes after they finish. */
export async function deleteUserJobs(jobQueue: PgBoss, userId: string): Promise<void> {
  for (const { name: queueName } of await jobQueue.getQueues()) {
    const jobIds = (await jobQueue.findJobs(queueName, { key: userId, queued: true })).map((job) => job.id);
    if (jobIds.length > 0) await jobQueue.deleteJob(queueName, jobIds);
  }
}
