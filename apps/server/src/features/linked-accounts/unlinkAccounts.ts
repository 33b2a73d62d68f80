import type { Database } from '../../database/Database.ts';
import type { LinkedAccountsDependencies } from './accountTokensService.ts';
import { listUserAccounts, lockAccount, markAccountUnlinked, type AccountRow } from './linkedAccountsRepository.ts';
import { enqueuePlatformRevocation } from './platformRevocationJobs.ts';

/** Erases the tokens of the user's matching accounts, and queues their revocation. `transaction` holds the user's lock. */
export async function unlinkAccounts(
  dependencies: LinkedAccountsDependencies,
  transaction: Database,
  userId: string,
  shouldUnlink: (account: AccountRow) => boolean = () => true,
): Promise<void> {
  for (const { id: accountId } of (await listUserAccounts(transaction, { userId })).filter(shouldUnlink)) {
    // A refresh in progress replaces the tokens, so they are read again under the account's lock.
    const account = await lockAccount(transaction, accountId);
    if (account) await enqueuePlatformRevocation(dependencies, transaction, account);
    await markAccountUnlinked(transaction, accountId, dependencies.clock.getCurrentTime());
  }
}
