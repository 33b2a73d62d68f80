import { setTimeout as sleep } from 'node:timers/promises';
import { listChangedMetricsRoute } from '@creator/contracts/metricsApi';
import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { DAY_MS, HOUR_MS, setUpPublishingServer } from '../../../test/setUpPublishingServer.ts';
import { PlatformError } from '../../adapters/platforms/PlatformError.ts';
import { runTransition } from '../publishing/postTransitions.ts';
import { fetchDueMetrics } from './metricsJobs.ts';
import { CHANGED_METRICS_PAGE_SIZE } from './metricsRepository.ts';
import { storeMetrics } from './metricsService.ts';

const testServer = await setUpPublishingServer();
const { callRoute, createUser, deleteUser, dependencies, database, clock, reportedErrors } = testServer;
const { createCreator, schedulePost, getPost, runAllAttempts } = testServer;

const RETENTION_CURVE = [{ positionRatio: 0.5, viewerRatio: 0.7 }];
const buildMetrics = (fields) => ({ viewCount: null, averageWatchMs: null, retentionCurve: null, ...fields });

let fetchMetrics;

beforeEach(async () => {
  // The job covers every user, so the posts of earlier tests must not be due.
  await database.updateTable('posts').set({ metricsDueAt: null }).execute();
  clock.setCurrentTime(new Date(new Date().setUTCHours(25, 0, 0, 0)));
  fetchMetrics = jest.spyOn(dependencies.platformClients.youtube, 'fetchMetrics');
});

async function publishPost(options) {
  const post = await schedulePost(options);
  return { ...post, ...(await runAllAttempts(post)) };
}

function runNextFetch(fields, delayMs = 6 * HOUR_MS) {
  fetchMetrics.mockResolvedValue(buildMetrics(fields));
  clock.advanceTime(delayMs);
  return fetchDueMetrics(dependencies);
}

const getPage = async (user, cursor) => (await callRoute(listChangedMetricsRoute, { user, query: { cursor } })).body;
const listMetrics = async ({ creator }) => (await getPage(creator)).postMetrics;
const listViewCounts = async (post) => (await listMetrics(post))[0].viewSnapshots.map(({ viewCount }) => viewCount);

describe('fetching', () => {
  it('stores what the platform reports', async () => {
    const post = await publishPost();
    await runNextFetch({ viewCount: 120, averageWatchMs: 9000, retentionCurve: RETENTION_CURVE });
    expect(await listMetrics(post)).toMatchObject([
      { postId: post.id, viewSnapshots: [{ viewCount: 120 }], averageWatchMs: 9000, retentionCurve: RETENTION_CURVE },
    ]);
  });

  it('waits six hours after publishing', async () => {
    await publishPost();
    await runNextFetch({}, 5.9 * HOUR_MS);
    expect(fetchMetrics).not.toHaveBeenCalled();
  });

  it('reads a post once when two runs overlap', async () => {
    await publishPost();
    await Promise.all([runNextFetch({}), fetchDueMetrics(dependencies)]);
    expect(fetchMetrics).toHaveBeenCalledTimes(1);
  });

  it('ends with the last fetch before day 90', async () => {
    await publishPost();
    await runNextFetch({}, 86 * DAY_MS);
    await runNextFetch({}, 7 * DAY_MS);
    expect(fetchMetrics).toHaveBeenCalledTimes(1);
  });

  it('keeps the last snapshot of each UTC day', async () => {
    const post = await publishPost();
    // At 07:00, 13:00, 19:00 and 01:00.
    for (const viewCount of [10, 20, 30, 40]) await runNextFetch({ viewCount });
    expect(await listViewCounts(post)).toEqual([30, 40]);
  });

  it.each([
    [0, [0]],
    [null, []],
  ])('stores the viewCount %j as the snapshots %j', async (viewCount, expectedViewCounts) => {
    const post = await publishPost();
    await runNextFetch({ viewCount, averageWatchMs: 9000 });
    expect(await listViewCounts(post)).toEqual(expectedViewCounts);
  });

  it('stores nothing when every metric is null', async () => {
    const post = await publishPost();
    await runNextFetch({});
    expect(await listMetrics(post)).toEqual([]);
  });

  it('keeps watch data that the platform no longer reports', async () => {
    const post = await publishPost();
    await runNextFetch({ averageWatchMs: 9000, retentionCurve: RETENTION_CURVE });
    await runNextFetch({ viewCount: 10 });
    expect(await listMetrics(post)).toMatchObject([{ averageWatchMs: 9000, retentionCurve: RETENTION_CURVE }]);
  });

  it('gives the app a late permalink as a new revision', async () => {
    const post = await publishPost();
    const permalink = 'https://example.com/video/7';
    await runNextFetch({ permalink });
    await runNextFetch({ permalink });
    expect(await getPost(post)).toMatchObject({ permalink, revision: post.revision + 1 });
  });

  it('uses a late remotePostId in the next fetch', async () => {
    await publishPost();
    await runNextFetch({ remotePostId: '7451234567890123457' });
    await runNextFetch({});
    expect(fetchMetrics.mock.lastCall[1].remotePostId).toBe('7451234567890123457');
  });
});

describe.each([
  ['a platform error', () => Promise.reject(new PlatformError('transient', 'Unavailable'))],
  ['an unexpected error', () => Promise.reject(new TypeError('Unexpected'))],
  ['a value outside the contract', async () => buildMetrics({ viewCount: -1 })],
])('%s', (_description, failFetch) => {
  it('does not stop the other posts', async () => {
    const creator = await createCreator();
    for (let index = 0; index < 5; index++) await publishPost({ creator });
    fetchMetrics.mockImplementationOnce(failFetch);
    await runNextFetch({ viewCount: 10 });
    expect(await listMetrics({ creator })).toHaveLength(4);
  });

  it('leaves the post unchanged', async () => {
    const { creator, ...post } = await publishPost();
    fetchMetrics.mockImplementationOnce(failFetch);
    await runNextFetch({});
    expect(await getPost({ ...post, creator })).toEqual(post);
  });
});

it('reports no error when the user is deleted during a fetch', async () => {
  const post = await publishPost();
  fetchMetrics.mockImplementationOnce(async () => {
    await deleteUser(post.creator);
    return buildMetrics({ viewCount: 10 });
  });
  await runNextFetch({});
  expect(reportedErrors).toEqual([]);
});

describe('listing changes', () => {
  function storeViewCount({ id, creator: { userId } }, runBeforeCommit) {
    return runTransition(dependencies, userId, async (context) => {
      await storeMetrics(context, { id, userId }, buildMetrics({ viewCount: 10 }));
      await runBeforeCommit?.();
    });
  }

  it("excludes another user's metrics", async () => {
    await storeViewCount(await schedulePost());
    expect((await getPage(await createUser())).postMetrics).toEqual([]);
  });

  it('works after the subscription has ended', async () => {
    const post = await publishPost();
    await runNextFetch({ viewCount: 10 }, 60 * DAY_MS);
    expect(await listViewCounts(post)).toEqual([10]);
  });

  it('returns a long list in pages', async () => {
    const creator = await createCreator();
    for (let index = 0; index <= CHANGED_METRICS_PAGE_SIZE; index++)
      await storeViewCount(await schedulePost({ creator }));
    const firstPage = await getPage(creator);
    const lastPage = await getPage(creator, firstPage.cursor);
    expect([firstPage, lastPage].map((page) => [page.postMetrics.length, page.hasMore])).toEqual([
      [CHANGED_METRICS_PAGE_SIZE, true],
      [1, false],
    ]);
  });

  it('does not skip a change whose transaction commits slowly', async () => {
    const { creator } = await publishPost();
    const slowPost = await schedulePost({ creator });
    let concurrentFetch;
    let firstPage;
    await storeViewCount(slowPost, async () => {
      concurrentFetch = runNextFetch({ viewCount: 20 });
      await Promise.race([concurrentFetch, sleep(500)]);
      firstPage = await getPage(creator);
    });
    await concurrentFetch;
    const { postMetrics } = await getPage(creator, firstPage.cursor);
    expect(postMetrics.map(({ postId }) => postId)).toContain(slowPost.id);
  });
});
