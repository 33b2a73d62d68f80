import { NOTIFICATION_QUEUE_NAME } from '../src/features/notifications/notificationQueue.ts';

/** The data of the user's notification jobs. */
export async function listQueuedNotifications({ jobQueue }, { userId }) {
  const jobs = await jobQueue.findJobs(NOTIFICATION_QUEUE_NAME, { data: { userId } });
  return jobs.map((job) => job.data);
}
