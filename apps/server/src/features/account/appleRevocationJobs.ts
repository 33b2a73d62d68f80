import { fromKysely } from 'pg-boss';
import type { JobDependencies } from '../../dependencies.ts';
import { startQueueWorker } from '../../jobs/startQueueWorker.ts';
import type { EnqueueContext } from '../../jobs/userJobs.ts';
import type { AuthDependencies } from '../auth/authService.ts';

export const APPLE_REVOCATION_QUEUE_NAME = 'revoke-apple-token';

/** It names no user, so it can outlive the account while Apple is unreachable. */
type RevocationJobData = { encryptedRefreshToken: string };

export async function enqueueAppleRevocation(
  { transaction, jobQueue }: EnqueueContext,
  jobData: RevocationJobData,
): Promise<void> {
  await jobQueue.send(APPLE_REVOCATION_QUEUE_NAME, jobData, { db: fromKysely(transaction) });
}

export function startAppleRevocationJobs(dependencies: AuthDependencies & JobDependencies): Promise<void> {
  const { secretCipher, appleIdentityClient } = dependencies;
  return startQueueWorker<RevocationJobData>(dependencies, {
    queueName: APPLE_REVOCATION_QUEUE_NAME,
    concurrency: 1,
    pollingIntervalSeconds: 10,
    runJob: ({ data }) =>
      appleIdentityClient.revokeRefreshToken(secretCipher.decryptSecret(data.encryptedRefreshToken)),
  });
}
