import dayjs from 'dayjs';
import { runUserTransactionUnlessDeleted } from '../../database/runTransaction.ts';
import {
  deleteLinkedAccount,
  listDisconnectedAccounts,
  type DisconnectionCutoffs,
} from '../linked-accounts/linkedAccountsRepository.ts';
import { deleteAccountMetrics } from '../metrics/metricsRepository.ts';
import { erasePlatformData, listPendingAccountPosts } from './postsRepository.ts';
import { failPost, type PublishingDependencies, type TransitionContext } from './postTransitions.ts';

/** YouTube allows seven days after the user unlinks, and 30 after the user revokes access at Google. */
const UNLINKED_RETENTION_DAYS = 6;
const REVOKED_RETENTION_DAYS = 29;

function calculateCutoffs(now: Date): DisconnectionCutoffs {
  return {
    unlinkedBefore: dayjs(now).subtract(UNLINKED_RETENTION_DAYS, 'day').toDate(),
    lastAuthorizedBefore: dayjs(now).subtract(REVOKED_RETENTION_DAYS, 'day').toDate(),
  };
}

async function purgeAccount(context: TransitionContext, linkedAccountId: string): Promise<void> {
  const { transaction } = context;
  // Without the remote account id, linking again can no longer restore the account that these are pinned to.
  for (const post of await listPendingAccountPosts(transaction, linkedAccountId)) {
    await failPost(context, post, 'relinkRequired');
  }
  await deleteAccountMetrics(transaction, linkedAccountId);
  await erasePlatformData(transaction, linkedAccountId);
  await deleteLinkedAccount(transaction, linkedAccountId);
}

/** Deletes everything that a platform's API supplied about the accounts that are past their retention period. */
export async function purgeDisconnectedAccounts({ database, jobQueue, clock }: PublishingDependencies): Promise<void> {
  const now = clock.getCurrentTime();
  const cutoffs = calculateCutoffs(now);
  const userIds = new Set((await listDisconnectedAccounts(database, cutoffs)).map((account) => account.userId));
  for (const userId of userIds) {
    await runUserTransactionUnlessDeleted(database, userId, async (transaction) => {
      // Listed again under the user's lock, which linking also takes.
      for (const account of await listDisconnectedAccounts(transaction, cutoffs, userId)) {
        await purgeAccount({ transaction, jobQueue, now }, account.id);
      }
    });
  }
}
