import type { NotificationAdapters } from '../../adapters/notifications/createNotificationAdapters.ts';
import type { Push, PushResult } from '../../adapters/notifications/Notifier.ts';
import type { CoreDependencies, JobDependencies } from '../../dependencies.ts';
import type { NotificationJobData } from './notificationQueue.ts';
import { deletePushToken, findUserEmail, listUserPushTokens } from './notificationsRepository.ts';

const EMAIL_FOOTER =
  'Open Creator Content Pipeline on your iPhone to sort it out. We emailed you because we couldn’t send a notification to your iPhone.';

export type NotificationsDependencies = Pick<CoreDependencies, 'database' | 'clock'> &
  JobDependencies &
  NotificationAdapters;

type NotificationJob = { id: string; data: NotificationJobData; retryCount: number };

async function sendPush(
  { database, notifier, logger, errorReporter }: NotificationsDependencies,
  push: Push,
): Promise<PushResult['status']> {
  const result = await notifier.sendPush(push);
  if ('reason' in result) logger.warn(result, 'Push failed');
  if (result.status === 'unregistered') await deletePushToken(database, push.pushToken);
  if (result.status === 'refused') errorReporter.reportError(new Error(`APNs refused a push: ${result.reason}`));
  return result.status;
}

/** Ends once one phone's push, or the email, has been accepted. Rejects when the job should be retried. */
export async function deliverNotification(
  dependencies: NotificationsDependencies,
  { id: notificationId, data: jobData, retryCount }: NotificationJob,
): Promise<void> {
  const { database, clock, mailer } = dependencies;
  const { userId, title, body, data, shouldFallBackToEmail } = jobData;
  const pushTokens = await listUserPushTokens(database, userId, clock.getCurrentTime());
  const statuses = await Promise.all(
    pushTokens.map((pushToken) => sendPush(dependencies, { pushToken, notificationId, title, body, data })),
  );
  if (statuses.includes('sent')) return;

  const recipientAddress = shouldFallBackToEmail ? await findUserEmail(database, userId) : null;
  // An outage gets one retry before an email replaces the push.
  if (statuses.includes('unavailable') && (retryCount === 0 || !recipientAddress)) {
    throw new Error(`APNs is unavailable for notificationId (${notificationId})`);
  }
  if (recipientAddress)
    await mailer.sendEmail({ recipientAddress, subject: title, text: `${body}\n\n${EMAIL_FOOTER}` });
}
