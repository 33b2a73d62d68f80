import { fromKysely, type PgBoss } from 'pg-boss';
import type { Database } from '../../database/Database.ts';
import type { JobDependencies } from '../../jobs/startPeriodicJob.ts';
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

export async function startAppleRevocationJobs({
  jobQueue,
  secretCipher,
  appleIdentityClient,
  errorReporter,
}: AuthDependencies & JobDependencies): Promise<void> {
  await jobQueue.work<RevocationJobData>(QUEUE_NAME, async (jobs) => {
    for (const { data } of jobs) {
      await appleIdentityClient
        .revokeRefreshToken(await secretCipher.decryptSecret(data.encryptedRefreshToken))
        .catch((error: unknown) => {
          errorReporter.reportError(error);
          throw error;
        });
    }
  });
}
