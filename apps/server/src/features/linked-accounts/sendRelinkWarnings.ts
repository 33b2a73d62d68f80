import { PLATFORM_NAMES } from '@creator/contracts/platforms';
import dayjs from 'dayjs';
import { runUserTransactionUnlessDeleted } from '../../database/runUserTransaction.ts';
import type { CoreDependencies } from '../../dependencies.ts';
import type { UserNotification } from '../notifications/notificationQueue.ts';
import { enqueueNotification } from '../notifications/notificationsService.ts';
import {
  listAccountsNeedingRelinkWarning,
  markRelinkWarningSent,
  type AccountRow,
} from './linkedAccountsRepository.ts';

/** A link is renewed daily from 30 days before it expires, so one that is this close to expiring cannot be. */
const WARNING_WINDOW_DAYS = 3;

function buildRelinkWarning({ id, platform, handle }: AccountRow): UserNotification {
  return {
    title: `${PLATFORM_NAMES[platform]} needs relinking`,
    body: `Link ${handle} again, or a post that you scheduled won’t go out.`,
    data: { type: 'relinkRequired', linkedAccountId: id },
    shouldFallBackToEmail: true,
  };
}

/** Warns about each link that is about to fail a scheduled post, once until it is linked again. */
export async function sendRelinkWarnings({
  database,
  jobQueue,
  clock,
}: Pick<CoreDependencies, 'database' | 'jobQueue' | 'clock'>): Promise<void> {
  const windowEnd = dayjs(clock.getCurrentTime()).add(WARNING_WINDOW_DAYS, 'day').toDate();
  for (const account of await listAccountsNeedingRelinkWarning(database, windowEnd)) {
    await runUserTransactionUnlessDeleted(database, account.userId, async (transaction) => {
      if (!(await markRelinkWarningSent(transaction, account))) return;
      await enqueueNotification({ transaction, jobQueue }, account.userId, buildRelinkWarning(account));
    });
  }
}
