import { randomUUID } from 'node:crypto';
import { describe, expect, it } from '@jest/globals';
import { sql } from 'kysely';
import { setUpTestServer } from '../../test/setUpTestServer.ts';
import { NOTIFICATION_QUEUE_NAME } from '../features/notifications/notificationQueue.ts';
import { PUBLISH_QUEUE_NAME } from '../features/publishing/publishQueue.ts';
import { deleteUserJobs, sendUserJob } from './userJobs.ts';

const { database, jobQueue } = (await setUpTestServer()).dependencies;

describe.each([PUBLISH_QUEUE_NAME, NOTIFICATION_QUEUE_NAME])('%s', (queueName) => {
  const countJobs = async (userId) => (await jobQueue.findJobs(queueName, { data: { userId } })).length;

  async function sendTwoJobs() {
    const userId = randomUUID();
    await sendUserJob({ transaction: database, jobQueue }, queueName, { userId });
    await sendUserJob({ transaction: database, jobQueue }, queueName, { userId });
    return userId;
  }

  it("deletes one user's queued jobs, and keeps another's", async () => {
    const userIds = [await sendTwoJobs(), await sendTwoJobs()];
    await deleteUserJobs(jobQueue, userIds[0]);
    expect(await Promise.all(userIds.map(countJobs))).toEqual([0, 2]);
  });

  it('deletes a job within two minutes after it has finished', async () => {
    const userId = await sendTwoJobs();
    const jobs = await jobQueue.fetch(queueName, { batchSize: 10 });
    await jobQueue.complete(
      queueName,
      jobs.map(({ id }) => id),
    );
    // The queue reads PostgreSQL's clock.
    await sql`
      update pgboss.job set completed_on = now() - interval '2 minutes' where state = 'completed';
      update pgboss.queue set maintain_on = now() - interval '61 seconds';
    `.execute(database);
    await jobQueue.supervise(queueName);
    expect(await countJobs(userId)).toBe(0);
  });
});
