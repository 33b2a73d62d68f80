import { runUserTransaction } from '../../database/runUserTransaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import { deleteUserJobs } from '../../jobs/userJobs.ts';
import {
  findUserIdByAppleId,
  revokeUserSessions,
  updateUserEmail,
  type AuthDependencies,
} from '../auth/authService.ts';
import type { LinkedAccountsDependencies } from '../linked-accounts/accountTokensService.ts';
import { unlinkAccounts } from '../linked-accounts/unlinkAccounts.ts';
import { runFileCleanup, scheduleUserFileCleanups } from '../media/fileCleanupsService.ts';
import type { MediaDependencies } from '../media/mediaService.ts';
import { deleteUser } from './accountRepository.ts';
import { enqueueAppleRevocation } from './appleRevocationJobs.ts';

export type AccountDependencies = AuthDependencies & LinkedAccountsDependencies & MediaDependencies;

/** The rows go first, in one transaction, which stops every upload, link and post that is in progress. */
export async function deleteAccount(dependencies: AccountDependencies, userId: string): Promise<void> {
  const { database, jobQueue, clock, logger, errorReporter } = dependencies;
  const fileCleanups = await runUserTransaction(database, userId, async (transaction) => {
    await unlinkAccounts(dependencies, transaction, userId);
    const cleanups = await scheduleUserFileCleanups(transaction, userId, clock.getCurrentTime());
    const encryptedRefreshToken = await deleteUser(transaction, userId);
    await enqueueAppleRevocation({ transaction, jobQueue }, { encryptedRefreshToken });
    return cleanups;
  });
  for (const cleanup of fileCleanups) await runFileCleanup(dependencies, cleanup);
  // The account is gone whatever happens here, and a job that is left does nothing.
  await deleteUserJobs(jobQueue, userId).catch((error: unknown) => {
    logger.error({ err: error }, "Deleting the account's jobs failed");
    errorReporter.reportError(error);
  });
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
