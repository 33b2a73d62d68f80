import type { PgBoss } from 'pg-boss';
import { APPLE_REVOCATION_QUEUE_NAME } from './features/account/appleRevocationJobs.ts';
import { PLATFORM_REVOCATION_QUEUE_NAME } from './features/linked-accounts/platformRevocationJobs.ts';
import { createNotificationQueue } from './features/notifications/notificationQueue.ts';
import { createPublishQueue } from './features/publishing/publishQueue.ts';
import { createRevocationQueue } from './jobs/createRevocationQueue.ts';

/** Creates the queues that requests send jobs to, which must exist even where no worker runs. */
export async function createQueues(jobQueue: PgBoss): Promise<void> {
  await createRevocationQueue(jobQueue, APPLE_REVOCATION_QUEUE_NAME);
  await createRevocationQueue(jobQueue, PLATFORM_REVOCATION_QUEUE_NAME);
  await createNotificationQueue(jobQueue);
  await createPublishQueue(jobQueue);
}
