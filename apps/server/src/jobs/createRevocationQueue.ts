import type { PgBoss } from 'pg-boss';

/** Creates a queue for revoking tokens at an outside service. It retries for about two days. */
export function createRevocationQueue(jobQueue: PgBoss, queueName: string): Promise<void> {
  return jobQueue.createQueue(queueName, {
    notify: true,
    retryLimit: 12,
    retryDelay: 60,
    retryBackoff: true,
    retryDelayMax: 12 * 3600,
    // A job's data holds encrypted tokens.
    deleteAfterSeconds: 60,
  });
}
