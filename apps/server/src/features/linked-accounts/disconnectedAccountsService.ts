import dayjs from 'dayjs';
import type { Database } from '../../database/Database.ts';
import { runUserTransactionUnlessDeleted } from '../../database/runUserTransaction.ts';
import { deleteLinkedAccount, listDisconnectedAccounts } from './linkedAccountsRepository.ts';

/** YouTube allows seven days after the user unlinks, and 30 after the user revokes access at Google. */
const UNLINKED_RETENTION_DAYS = 6;
const REVOKED_RETENTION_DAYS = 29;

/** Deletes each account that is past its retention period, after `eraseAccountData` in the same user transaction. */
export async function deleteDisconnectedAccounts(
  database: Database,
  now: Date,
  eraseAccountData: (transaction: Database, linkedAccountId: string) => Promise<void>,
): Promise<void> {
  const cutoffs = {
    unlinkedBefore: dayjs(now).subtract(UNLINKED_RETENTION_DAYS, 'day').toDate(),
    lastAuthorizedBefore: dayjs(now).subtract(REVOKED_RETENTION_DAYS, 'day').toDate(),
  };
  const userIds = new Set((await listDisconnectedAccounts(database, cutoffs)).map((account) => account.userId));
  for (const userId of userIds) {
    await runUserTransactionUnlessDeleted(database, userId, async (transaction) => {
      // Listed again under the user's lock, which linking also takes.
      for (const account of await listDisconnectedAccounts(transaction, cutoffs, userId)) {
        await eraseAccountData(transaction, account.id);
        await deleteLinkedAccount(transaction, account.id);
      }
    });
  }
}
