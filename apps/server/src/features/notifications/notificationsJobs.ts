import { startQueueWorker } from '../../jobs/startQueueWorker.ts';
import { deliverNotification, type NotificationsDependencies } from './deliverNotification.ts';
import { NOTIFICATION_QUEUE_NAME, type NotificationJobData } from './notificationQueue.ts';

export function startNotificationsJobs(dependencies: NotificationsDependencies): Promise<void> {
  return startQueueWorker<NotificationJobData>(dependencies, {
    queueName: NOTIFICATION_QUEUE_NAME,
    concurrency: 2,
    pollingIntervalSeconds: 10,
    runJob: (job) => deliverNotification(dependencies, job),
  });
}
