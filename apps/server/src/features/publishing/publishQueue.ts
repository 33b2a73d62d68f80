import type { PgBoss } from 'pg-boss';

export const PUBLISH_QUEUE_NAME = 'publish-post';

export type PublishJobData = { userId: string; postId: string };

export function createPublishQueue(jobQueue: PgBoss): Promise<void> {
  return jobQueue.createQueue(PUBLISH_QUEUE_NAME, {
    notify: true,
    // A job whose worker stops sending heartbeats is delivered again. After `retryLimit`, the sweep replaces it.
    heartbeatSeconds: 10,
    retryLimit: 5,
    expireInSeconds: 3600,
    deleteAfterSeconds: 60,
  });
}
