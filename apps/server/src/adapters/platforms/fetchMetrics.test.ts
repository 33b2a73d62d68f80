import { describe, expect, it } from '@jest/globals';
import { PLATFORMS, setUpPlatformServer } from '../../../test/setUpPlatformServer.ts';
import { DAY_MS } from '../../../test/setUpPublishingServer.ts';
import { updatePost } from '../../features/publishing/postsRepository.ts';

const testServer = await setUpPlatformServer();
const { schedulePlatformPost, runAllAttempts, getRemotePostId, fetchMetrics } = testServer;
const { configureAccount, linkAccount, platforms, database, clock } = testServer;

const NO_METRICS = { viewCount: null, averageWatchMs: null, retentionCurve: null };
const QUARTILES = [1, 0.7, 0.55, 0.4, 0.25].map((viewerRatio, index) => ({ positionRatio: index / 4, viewerRatio }));
const ALL_METRICS = { viewCount: 12_400, averageWatchMs: 9000, retentionCurve: QUARTILES };

async function publishWithMetrics(platform, metrics = {}) {
  const post = await schedulePlatformPost(platform);
  await runAllAttempts(post);
  platforms.setMetrics(await getRemotePostId(post), metrics);
  return post;
}

it.each([
  ['tiktok', { ...NO_METRICS, viewCount: 12_400 }],
  ['instagram', { ...ALL_METRICS, retentionCurve: null }],
  ['youtube', ALL_METRICS],
  ['x', { ...ALL_METRICS, averageWatchMs: null }],
])('returns only what %s reports', async (platform, expectedMetrics) => {
  expect(await fetchMetrics(await publishWithMetrics(platform, ALL_METRICS))).toMatchObject(expectedMetrics);
});

describe.each(PLATFORMS)('%s', (platform) => {
  it('returns null for a missing metric', async () => {
    expect(await fetchMetrics(await publishWithMetrics(platform, NO_METRICS))).toMatchObject(NO_METRICS);
  });

  it('returns zero views and no watch data for a new post', async () => {
    expect(await fetchMetrics(await publishWithMetrics(platform))).toMatchObject({ ...NO_METRICS, viewCount: 0 });
  });

  it('returns no metrics for a post that no longer exists', async () => {
    const post = await publishWithMetrics(platform, ALL_METRICS);
    await updatePost(database, post.id, { remotePostId: '404' });
    expect(await fetchMetrics(post)).toMatchObject(NO_METRICS);
  });

  it('returns more views as the clock advances', async () => {
    const post = await publishWithMetrics(platform);
    clock.advanceTime(DAY_MS);
    const { viewCount: firstViewCount } = await fetchMetrics(post);
    clock.advanceTime(DAY_MS);
    expect((await fetchMetrics(post)).viewCount).toBeGreaterThan(firstViewCount);
  });

  it.each([
    ['lostRequest', 'transient'],
    ['lostResponse', 'transient'],
    ['errorAfterEffect', 'transient'],
    ['serverError', 'transient'],
    ['rateLimit', 'transient'],
    ['revokedAccess', 'relinkRequired'],
  ])('rejects after %s with a %s error', async (kind, expectedKind) => {
    const post = await publishWithMetrics(platform);
    platforms.setFaults([{ kind, step: 'metrics' }]);
    await expect(fetchMetrics(post)).rejects.toMatchObject({ kind: expectedKind });
  });

  it('refreshes a refused token', async () => {
    const post = await publishWithMetrics(platform, ALL_METRICS);
    clock.advanceTime(2 * DAY_MS);
    platforms.setFaults([{ kind: 'expiredToken', step: 'metrics' }]);
    expect((await fetchMetrics(post)).viewCount).toBe(12_400);
  });
});

it.each([
  ['tiktok', 'video.list', null],
  ['instagram', 'instagram_business_manage_insights', null],
  ['youtube', 'https://www.googleapis.com/auth/yt-analytics.readonly', 12_400],
])('needs no relink on %s without the scope %s', async (platform, declinedScope, expectedViewCount) => {
  const post = await publishWithMetrics(platform, ALL_METRICS);
  configureAccount(post.creator, { declinedScope });
  await linkAccount(post.creator, post.creator);
  expect(await fetchMetrics(post)).toMatchObject({ ...NO_METRICS, viewCount: expectedViewCount });
});

it.each([
  [1, undefined],
  [3, 100],
])("after %i days, YouTube's retention curve has the length %s", async (dayCount, expectedPointCount) => {
  const post = await publishWithMetrics('youtube');
  clock.advanceTime(dayCount * DAY_MS);
  expect((await fetchMetrics(post)).retentionCurve?.length).toBe(expectedPointCount);
});

it.each([
  ['with', 29, QUARTILES],
  ['without', 31, null],
])("returns X's views %s quartiles after %i days", async (_description, dayCount, expectedCurve) => {
  const post = await publishWithMetrics('x', ALL_METRICS);
  clock.advanceTime(dayCount * DAY_MS);
  expect(await fetchMetrics(post)).toMatchObject({ viewCount: 12_400, retentionCurve: expectedCurve });
});
