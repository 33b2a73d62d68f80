import type { Database } from '../../database/Database.ts';
import { runUserTransaction } from '../../database/runUserTransaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Session } from '../../http/createRouteRegistrar.ts';
import { sendUserJob, type EnqueueContext } from '../../jobs/userJobs.ts';
import { NOTIFICATION_QUEUE_NAME, type NotificationJobData, type UserNotification } from './notificationQueue.ts';
import { deleteSessionPushToken, lockSession, upsertPushToken } from './notificationsRepository.ts';

/** The notification is sent if `transaction` commits, by a job whose failure cannot affect the transaction. */
export async function enqueueNotification(
  context: EnqueueContext,
  userId: string,
  notification: UserNotification,
): Promise<void> {
  const jobData: NotificationJobData = { ...notification, userId };
  await sendUserJob(context, NOTIFICATION_QUEUE_NAME, jobData);
}

/** Takes `pushToken` from any other session, so a phone gets only the pushes of the user who signed in last. */
export function setPushToken(
  database: Database,
  { userId, sessionId }: Session,
  pushToken: string | null,
): Promise<void> {
  return runUserTransaction(database, userId, async (transaction) => {
    if (!(await lockSession(transaction, sessionId))) {
      throw new ApiError('unauthorized', `sessionId (${sessionId}) has been revoked`);
    }
    await deleteSessionPushToken(transaction, sessionId);
    if (pushToken) await upsertPushToken(transaction, { userId, sessionId, pushToken: pushToken.toLowerCase() });
  });
}
