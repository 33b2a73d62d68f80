import dayjs from 'dayjs';
import { isPlatformError } from '../../adapters/platforms/PlatformError.ts';
import { refreshAccount, type LinkedAccountsDependencies } from './accountTokensService.ts';
import { listAccountsToRenew, markAccountExpired } from './linkedAccountsRepository.ts';

const LINK_RENEWAL_WINDOW_DAYS = 30;
const UPCOMING_POST_WINDOW_DAYS = 2;
/** YouTube requires checking an authorization every 30 days. */
const MAX_IDLE_DAYS = 21;

/** Refreshes the links that would expire from disuse, and finds revoked ones while the user can still relink. */
export async function renewLinks(dependencies: LinkedAccountsDependencies): Promise<void> {
  const { database, clock, logger } = dependencies;
  const now = dayjs(clock.getCurrentTime());
  const accounts = await listAccountsToRenew(database, {
    now: now.toDate(),
    expiringBefore: now.add(LINK_RENEWAL_WINDOW_DAYS, 'day').toDate(),
    idleSince: now.subtract(MAX_IDLE_DAYS, 'day').toDate(),
    postingBefore: now.add(UPCOMING_POST_WINDOW_DAYS, 'day').toDate(),
  });
  for (const account of accounts) {
    try {
      await refreshAccount(dependencies, account);
    } catch (error) {
      if (isPlatformError(error, 'relinkRequired')) await markAccountExpired(database, account);
      logger.warn({ err: error, linkedAccountId: account.id }, 'Link renewal failed');
    }
  }
}
