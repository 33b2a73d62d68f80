import { fromKysely } from 'pg-boss';
import { isPlatformError } from '../../adapters/platforms/PlatformError.ts';
import type { Database } from '../../database/Database.ts';
import type { JobDependencies } from '../../dependencies.ts';
import { startQueueWorker } from '../../jobs/startQueueWorker.ts';
import { decryptTokens, getPlatformClient, type LinkedAccountsDependencies } from './accountTokensService.ts';
import { hasActiveLink, type AccountRow } from './linkedAccountsRepository.ts';

export const PLATFORM_REVOCATION_QUEUE_NAME = 'revoke-platform-tokens';

/** It names no user or channel in plain text, so it can outlive the user while the platform is unreachable. */
export type RevocationJobData = Pick<
  AccountRow,
  'id' | 'platform' | 'encryptedAccessToken' | 'encryptedRefreshToken'
> & {
  encryptedRemoteAccountId: string;
};

export async function enqueuePlatformRevocation(
  { jobQueue, secretCipher }: LinkedAccountsDependencies,
  transaction: Database,
  { id, platform, remoteAccountId, encryptedAccessToken, encryptedRefreshToken }: AccountRow,
): Promise<void> {
  const encryptedRemoteAccountId = secretCipher.encryptSecret(remoteAccountId);
  const jobData: RevocationJobData = {
    id,
    platform,
    encryptedRemoteAccountId,
    encryptedAccessToken,
    encryptedRefreshToken,
  };
  await jobQueue.send(PLATFORM_REVOCATION_QUEUE_NAME, jobData, { db: fromKysely(transaction) });
}

/** Rejects when the job should be retried. */
export async function revokePlatformTokens(
  dependencies: LinkedAccountsDependencies,
  account: RevocationJobData,
): Promise<void> {
  const { database, secretCipher } = dependencies;
  const remoteAccountId = secretCipher.decryptSecret(account.encryptedRemoteAccountId);
  // A platform revokes the whole grant, which another brand's link or a new link to the same account shares.
  if (await hasActiveLink(database, { platform: account.platform, remoteAccountId })) return;
  try {
    await getPlatformClient(dependencies, account.platform).revokeTokens?.(decryptTokens(dependencies, account));
  } catch (error) {
    const isAlreadyRevoked = isPlatformError(error, 'relinkRequired');
    if (!isAlreadyRevoked) throw error;
  }
}

export function startPlatformRevocationJobs(dependencies: LinkedAccountsDependencies & JobDependencies): Promise<void> {
  return startQueueWorker<RevocationJobData>(dependencies, {
    queueName: PLATFORM_REVOCATION_QUEUE_NAME,
    concurrency: 1,
    pollingIntervalSeconds: 10,
    runJob: ({ data }) => revokePlatformTokens(dependencies, data),
  });
}
