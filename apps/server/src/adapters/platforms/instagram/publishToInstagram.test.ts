import { describe, expect, it, jest } from '@jest/globals';
import { createLargeId } from '../../../../../../dev/fakes/outside-services/platforms/largeIds.ts';
import { setUpPlatformServer } from '../../../../test/setUpPlatformServer.ts';
import { DAY_MS, MINUTE_MS } from '../../../../test/setUpPublishingServer.ts';
import { findAccount } from '../../../features/linked-accounts/linkedAccountsRepository.ts';

const testServer = await setUpPlatformServer();
const { schedulePlatformPost, runUntilFault, runNextAttempt, runAllAttempts, retryPost, cancelPost } = testServer;
const { createCreator, configureAccount, fetchMetrics, listReceivedPosts } = testServer;
const { dependencies, database, outsideServices, platforms, clock } = testServer;

const schedulePost = (fields) => schedulePlatformPost('instagram', fields);

it('stores a user_id above 2^53 exactly', async () => {
  const { linkedAccountId, username } = await createCreator({ platform: 'instagram' });
  expect((await findAccount(database, linkedAccountId)).remoteAccountId).toBe(createLargeId(username));
});

it('sends the cover time', async () => {
  const post = await schedulePost();
  await runAllAttempts(post);
  expect(listReceivedPosts(post)[0].settings).toEqual({ media_type: 'REELS', share_to_feed: true, thumb_offset: 1500 });
});

describe('subcode 2207051', () => {
  it('results in one published post when the Reel appears only before the user retries', async () => {
    const settings = { listingDelayMs: 10 * MINUTE_MS };
    const post = await runUntilFault('instagram', { kind: 'errorAfterEffect' }, { settings });
    expect((await runAllAttempts(post)).failure.failureKind).toBe('unconfirmed');
    clock.advanceTime(10 * MINUTE_MS);
    await retryPost(post);
    expect((await runAllAttempts(post)).state).toBe('published');
    expect(listReceivedPosts(post)).toHaveLength(1);
  });

  it('is never followed by an automatic resend', async () => {
    const post = await schedulePost({ settings: { isActionBlocked: true } });
    await runNextAttempt(post);
    configureAccount(post.creator, {});
    expect((await runAllAttempts(post)).failure).toEqual({
      failureKind: 'unconfirmed',
      platformMessage: 'Instagram has limited this activity on your account.',
    });
    expect(listReceivedPosts(post)).toEqual([]);
  });

  it("allows the user's retry when nothing was published", async () => {
    const post = await schedulePost({ settings: { isActionBlocked: true } });
    await runAllAttempts(post);
    configureAccount(post.creator, {});
    await retryPost(post);
    expect((await runAllAttempts(post)).state).toBe('published');
  });

  it('is reconciled for a Reel without a caption', async () => {
    const post = await runUntilFault('instagram', { kind: 'errorAfterEffect' }, { caption: '', hashtags: [] });
    expect((await runAllAttempts(post)).state).toBe('published');
  });
});

it('accepts a published container as proof when the Reel is not listed', async () => {
  const post = await runUntilFault('instagram', { kind: 'lostResponse' }, { settings: { listingDelayMs: DAY_MS } });
  expect(await runAllAttempts(post)).toMatchObject({ state: 'published', permalink: null });
  expect(listReceivedPosts(post)).toHaveLength(1);
});

it("does not report a post as published because of another post's identical caption", async () => {
  const otherPost = await schedulePost();
  await runAllAttempts(otherPost);
  const post = await runUntilFault('instagram', { kind: 'lostRequest' }, { creator: otherPost.creator });
  expect((await runAllAttempts(post)).failure.failureKind).toBe('unconfirmed');
});

it('gets the link with the metrics when its first request has failed', async () => {
  const post = await runUntilFault('instagram', { kind: 'serverError', step: 'status', skippedRequestCount: 1 });
  expect(await runAllAttempts(post)).toMatchObject({ state: 'published', permalink: null });
  expect((await fetchMetrics(post)).permalink).toContain('https://www.instagram.com/reel/');
});

it('replaces a container that has expired before the user retries', async () => {
  const post = await schedulePost();
  platforms.setFaults([{ kind: 'serverError' }, { kind: 'rejection', step: 'status', skippedRequestCount: 1 }]);
  await runAllAttempts(post);
  clock.advanceTime(DAY_MS);
  await retryPost(post);
  expect((await runAllAttempts(post)).state).toBe('published');
  expect(listReceivedPosts(post)).toHaveLength(1);
});

describe('at the daily limit', () => {
  async function deferPost() {
    const post = await schedulePost({ settings: { hasReachedDailyLimit: true } });
    await runNextAttempt(post);
    return post;
  }

  it('publishes once the limit allows it', async () => {
    const post = await deferPost();
    configureAccount(post.creator, {});
    expect((await runAllAttempts(post)).state).toBe('published');
  });

  it('names the limit when it lasts', async () => {
    expect((await runAllAttempts(await deferPost())).failure).toEqual({
      failureKind: 'rejected',
      platformMessage: 'You’ve reached Instagram’s daily posting limit. Try again later.',
    });
  });

  it('lets the user cancel', async () => {
    expect((await cancelPost(await deferPost())).state).toBe('cancelled');
  });
});

it("has a fake that downloads only from the server's origin", async () => {
  const client = dependencies.platformClients.instagram;
  const { publishPost } = client;
  const downloadUrl = `${outsideServices.url}/platforms/posts`;
  jest
    .spyOn(client, 'publishPost')
    .mockImplementation((attempt) => publishPost({ ...attempt, video: { ...attempt.video, downloadUrl } }));
  const post = await schedulePost();
  await runNextAttempt(post);
  expect(listReceivedPosts(post)).toEqual([]);
});
