import type { PushData } from '@creator/contracts/notificationsApi';
import type { PgBoss } from 'pg-boss';

export const NOTIFICATION_QUEUE_NAME = 'send-notification';

export type UserNotification = {
  title: string;
  body: string;
  data: PushData;
  /** Whether to send an email when no push is accepted. Only for a failed post or an account that needs relinking. */
  shouldFallBackToEmail: boolean;
};

export type NotificationJobData = UserNotification & { userId: string };

export function createNotificationQueue(jobQueue: PgBoss): Promise<void> {
  return jobQueue.createQueue(NOTIFICATION_QUEUE_NAME, {
    notify: true,
    expireInSeconds: 120,
    retryLimit: 8,
    // APNs asks for 15 minutes between a server error and the retry.
    retryDelay: 15 * 60,
    // A job's data holds user text.
    deleteAfterSeconds: 60,
  });
}
