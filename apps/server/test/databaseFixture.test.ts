// Never edit a dump. After a release that changes the schema, add its dump (`pg_dump --column-inserts --no-owner`) and tests.
import fs from 'node:fs/promises';
import { getEntitlementRoute } from '@creator/contracts/billingApi';
import { listChangedMetricsRoute } from '@creator/contracts/metricsApi';
import { listChangedPostsRoute } from '@creator/contracts/postsApi';
import { getReferralRoute } from '@creator/contracts/referralsApi';
import { listChangedReviewLinksRoute } from '@creator/contracts/reviewApi';
import { syncUsageRoute } from '@creator/contracts/usageApi';
import { beforeEach, expect, it } from '@jest/globals';
import { Client } from 'pg';
import { createTemporaryDatabase } from '../../../dev/server/postgres.ts';
import { getVideoFileName } from '../src/features/media/mediaFileNames.ts';
import { PERIODIC_JOBS } from '../src/periodicJobs.ts';
import { padVideo, setUpPublishingServer } from './setUpPublishingServer.ts';

const DUMP_TIME = new Date('2027-01-09T07:30:35.312Z');
const VIDEO_BYTE_COUNT = 4_000_000;
const user = { sessionToken: 'xAEPfaoJ3yTn2h8N_vycz6hY0JzvTf0WkG77Nul42WY' };
const scheduledPost = { id: '7c5c395b-ddac-4d84-9676-ab2fe8c7f3cc', creator: user };

async function restoreDump() {
  const databaseUrl = await createTemporaryDatabase();
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query(await fs.readFile(new URL('fixtures/database-0010.sql', import.meta.url), 'utf8'));
  await client.end();
  return databaseUrl;
}

// Starting the server migrates its tables and those of the job queue.
const { url, callRoute, getPost, runAllAttempts, dependencies, clock } = await setUpPublishingServer({
  createTestDatabase: restoreDump,
});

beforeEach(() => clock.setCurrentTime(DUMP_TIME));

it('keeps the session and its subscription', async () => {
  expect((await callRoute(getEntitlementRoute, { user })).body.tier).toBe('studio');
});

it('keeps the usage', async () => {
  const { body } = await callRoute(syncUsageRoute, { user, body: { ideaCount: 0, firstCutCount: 0 } });
  expect(body).toMatchObject({
    lifetimeCounts: { ideaCount: 2, firstCutCount: 1 },
    generationUsage: { generationCount: 1 },
  });
});

it('keeps the referral code', async () => {
  expect((await callRoute(getReferralRoute, { user })).body.code).toBe('DDQ4MP6');
});

it('keeps the posts', async () => {
  expect((await callRoute(listChangedPostsRoute, { user })).body.posts).toMatchObject([
    { title: 'Three squat cues', state: 'published' },
    { title: 'Warm-up myths', state: 'failed' },
    { title: 'Rest days', state: 'cancelled' },
    { title: 'Deadlift grip', state: 'scheduled' },
  ]);
});

it('keeps the metrics', async () => {
  const { body } = await callRoute(listChangedMetricsRoute, { user });
  expect(body.postMetrics).toMatchObject([{ viewSnapshots: [{ viewCount: 511 }] }]);
});

it('keeps the review link with its feedback', async () => {
  expect((await callRoute(listChangedReviewLinksRoute, { user })).body.reviewLinks).toMatchObject([
    {
      url: `${url}/r/46111f4247d133a0e033311c9f02f193`,
      decision: { status: 'approved' },
      comments: [{ text: 'Love this.' }],
    },
  ]);
});

it('publishes the scheduled post with the stored tokens, after every periodic job has run', async () => {
  const { mediaId } = await getPost(scheduledPost);
  await dependencies.mediaStorage.writeFile(getVideoFileName(mediaId), [padVideo(VIDEO_BYTE_COUNT)]);
  for (const { runJob } of PERIODIC_JOBS) await runJob(dependencies);
  expect((await runAllAttempts(scheduledPost)).state).toBe('published');
});
