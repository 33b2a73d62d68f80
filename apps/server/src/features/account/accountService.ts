import { runUserTransaction } from '../../database/runUserTransaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { JobDependencies } from '../../jobs/startPeriodicJob.ts';
import { deleteUserJobs } from '../../jobs/userJobs.ts';
import {
  findUserIdByAppleId,
  revokeUserSessions,
  updateUserEmail,
  type AuthDependencies,
} from '../auth/authService.ts';
import type { LinkedAccountsDependencies } from '../linked-accounts/accountTokensService.ts';
import { prepareTokenRevocation } from '../linked-accounts/prepareTokenRevocation.ts';
import type { MediaDependencies } from '../media/mediaService.ts';
import { prepareFileDeletion } from '../media/prepareFileDeletion.ts';
import { deleteUser } from './accountRepository.ts';
import { enqueueAppleRevocation } from './appleRevocationJobs.ts';

export type AccountDependencies = AuthDependencies & JobDependencies & LinkedAccountsDependencies & MediaDependencies;

/** The rows go first, in one transaction, which stops every upload, link and post that is in progress. */
export async function deleteAccount(dependencies: AccountDependencies, userId: string): Promise<void> {
  const { database, jobQueue, logger, errorReporter } = dependencies;
  const { revokePlatformTokens, deleteFiles } = await runUserTransaction(database, userId, async (transaction) => {
    const cleanupSteps = {
      revokePlatformTokens: await prepareTokenRevocation(dependencies, transaction, userId),
      deleteFiles: await prepareFileDeletion(dependencies, transaction, userId),
    };
    await enqueueAppleRevocation(jobQueue, transaction, {
      encryptedRefreshToken: await deleteUser(transaction, userId),
    });
    return cleanupSteps;
  });
  // The account is gone whatever happens here. A file that is left is deleted as an orphan, and a job does nothing.
  for (const result of await Promise.allSettled([
    revokePlatformTokens(),
    deleteFiles(),
    deleteUserJobs(jobQueue, userId),
  ])) {
    if (result.status === 'fulfilled') continue;
    logger.error({ err: result.reason }, 'Cleanup after account deletion failed');
    errorReporter.reportError(result.reason);
  }
}

/** Applies one of Sign in with Apple's server-to-server notifications. */
export async function handleAppleAccountNotification(
  dependencies: AccountDependencies,
  signedPayload: string,
): Promise<void> {
  const { database, appleIdentityClient } = dependencies;
  const event = await appleIdentityClient.verifyAccountNotification(signedPayload);
  if (!event) throw new ApiError('invalidRequest', 'payload failed verification');
  const userId = await findUserIdByAppleId(database, event.appleUserId, event.issuedAt);
  if (!userId) return;

  switch (event.type) {
    case 'emailEnabled':
      return updateUserEmail(database, userId, event.email);
    case 'emailDisabled':
      return updateUserEmail(database, userId, null);
    case 'consentRevoked':
      return revokeUserSessions(database, userId);
    case 'accountDeleted':
      return deleteAccount(dependencies, userId);
    case 'unknown':
      return;
  }
}
