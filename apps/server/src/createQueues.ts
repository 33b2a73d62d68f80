import type { PgBoss } from 'pg-boss';
import { createAppleRevocationQueue } from './features/account/appleRevocationJobs.ts';
import { createNotificationQueue } from './features/notifications/notificationQueue.ts';
import { createPublishQueue } from './features/publishing/publishQueue.ts';

/** Creates the queues that requests send jobs to, which must exist even where no worker runs. */
export async function createQueues(jobQueue: PgBoss): Promise<void> {
  await createAppleRevocationQueue(jobQueue);
  await createNotificationQueue(jobQueue);
  await createPublishQueue(jobQueue);
}
