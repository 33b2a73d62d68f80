import { deleteDisconnectedAccounts } from '../linked-accounts/disconnectedAccountsService.ts';
import { deleteAccountMetrics } from '../metrics/metricsService.ts';
import { erasePlatformData, listPendingAccountPosts } from './postsRepository.ts';
import { failPost, type PublishingDependencies } from './postTransitions.ts';

/** Deletes everything that a platform's API supplied about the accounts that are past their retention period. */
export function purgeDisconnectedAccounts({ database, jobQueue, clock }: PublishingDependencies): Promise<void> {
  const now = clock.getCurrentTime();
  return deleteDisconnectedAccounts(database, now, async (transaction, linkedAccountId) => {
    // Without the remote account id, linking again can no longer restore the account that these are pinned to.
    for (const post of await listPendingAccountPosts(transaction, linkedAccountId)) {
      await failPost({ transaction, jobQueue, now }, post, 'relinkRequired');
    }
    await deleteAccountMetrics(transaction, linkedAccountId);
    await erasePlatformData(transaction, linkedAccountId);
  });
}
