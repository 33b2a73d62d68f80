import { fromKysely, type PgBoss } from 'pg-boss';
import type { Database } from '../../database/Database.ts';
import type { JobDependencies } from '../../jobs/startPeriodicJob.ts';
import { startQueueWorker } from '../../jobs/startQueueWorker.ts';
import type { AuthDependencies } from '../auth/authService.ts';

const QUEUE_NAME = 'revoke-apple-token';

/** It names no user, so it can outlive the account while Apple is unreachable. */
type RevocationJobData = { encryptedRefreshToken: string };

export function createAppleRevocationQueue(jobQueue: PgBoss): Promise<void> {
  return jobQueue.createQueue(QUEUE_NAME, {
    notify: true,
    retryLimit: 12,
    retryDelay: 60,
    retryBackoff: true,
    deleteAfterSeconds: 60,
  });
}

export async function enqueueAppleRevocation(
  jobQueue: PgBoss,
  transaction: Database,
  jobData: RevocationJobData,
): Promise<void> {
  await jobQueue.send(QUEUE_NAME, jobData, { db: fromKysely(transaction) });
}

export function startAppleRevocationJobs(dependencies: AuthDependencies & JobDependencies): Promise<void> {
  const { secretCipher, appleIdentityClient } = dependencies;
  return startQueueWorker<RevocationJobData>(dependencies, {
    queueName: QUEUE_NAME,
    concurrency: 1,
    pollingIntervalSeconds: 10,
    runJob: ({ data }) =>
      appleIdentityClient.revokeRefreshToken(secretCipher.decryptSecret(data.encryptedRefreshToken)),
  });
}
