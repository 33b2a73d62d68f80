import { getCreatorInfoRoute } from '@creator/contracts/linkedAccountsApi';
import { describe, expect, it } from '@jest/globals';
import { setUpPlatformServer } from '../../../../test/setUpPlatformServer.ts';
import { HOUR_MS, padVideo } from '../../../../test/setUpPublishingServer.ts';
import { CHUNK_BYTE_COUNT } from './chunkedUpload.ts';

const testServer = await setUpPlatformServer();
const { schedulePlatformPost, runUntilFault, runNextAttempt, runAllAttempts, suspendBeforeSending } = testServer;
const { callRoute, createCreator, configureAccount, linkAccount, fetchMetrics, listReceivedPosts, clock } = testServer;

const schedulePost = (fields) => schedulePlatformPost('tiktok', fields);

it('sends the confirmed options', async () => {
  const post = await schedulePost();
  await runAllAttempts(post);
  expect(listReceivedPosts(post)[0].settings).toEqual({
    privacy_level: 'PUBLIC_TO_EVERYONE',
    disable_comment: false,
    disable_duet: true,
    disable_stitch: false,
    brand_organic_toggle: true,
    brand_content_toggle: false,
    video_cover_timestamp_ms: 1500,
  });
});

it('disables comments that the account has turned off since the confirmation', async () => {
  const post = await schedulePost({ settings: { isCommentDisabled: true } });
  await runAllAttempts(post);
  expect(listReceivedPosts(post)[0].settings.disable_comment).toBe(true);
});

it.each([
  [{ isPrivate: true }, 'Your TikTok account no longer offers the audience that you chose.'],
  [{ maxDurationSeconds: 5 }, 'Your TikTok account can post videos up to 5 seconds long.'],
  [{ postingBlockCode: 'spam_risk_user_banned_from_posting' }, 'TikTok has blocked this account from posting.'],
  [{ failReason: 'spam_risk_text' }, 'TikTok flagged the caption as spam.'],
  [{ failReason: 'new_reason' }, 'TikTok rejected the video (new_reason).'],
])('explains the rejection for an account with %j', async (settings, platformMessage) => {
  const post = await schedulePost({ settings });
  expect((await runAllAttempts(post)).failure).toEqual({ failureKind: 'rejected', platformMessage });
});

it.each([{ postingBlockCode: 'spam_risk_too_many_posts' }, { failReason: 'internal' }])(
  'publishes once after %j has ended',
  async (settings) => {
    const post = await schedulePost({ settings });
    await runNextAttempt(post);
    configureAccount(post.creator, {});
    expect((await runAllAttempts(post)).state).toBe('published');
    expect(listReceivedPosts(post)).toHaveLength(1);
  },
);

describe('an expired upload URL', () => {
  it.each([
    ['lostResponse', 'upload'],
    ['lostRequest', 'publish'],
    ['lostResponse', 'publish'],
  ])('results in one post after %s in the %s step', async (kind, step) => {
    const post = await runUntilFault('tiktok', { kind, step }, { video: padVideo(2 * CHUNK_BYTE_COUNT) });
    clock.advanceTime(HOUR_MS);
    expect((await runAllAttempts(post)).state).toBe('published');
    expect(listReceivedPosts(post)).toHaveLength(1);
  });

  it("takes no suspended worker's chunk after it has been replaced", async () => {
    const post = await schedulePost();
    const resumeAttempt = await suspendBeforeSending(post);
    clock.advanceTime(HOUR_MS);
    await runAllAttempts(post);
    await resumeAttempt();
    expect(listReceivedPosts(post)).toHaveLength(1);
  });
});

describe('a post in moderation', () => {
  const settings = { listingDelayMs: 3 * HOUR_MS };

  it('is published without a link', async () => {
    expect(await runAllAttempts(await schedulePost({ settings }))).toMatchObject({
      state: 'published',
      permalink: null,
    });
  });

  it('has no metrics', async () => {
    const post = await schedulePost({ settings });
    await runAllAttempts(post);
    expect(await fetchMetrics(post)).toEqual({ viewCount: null, averageWatchMs: null, retentionCurve: null });
  });

  it('gets its exact id and its link with the first metrics afterwards', async () => {
    const post = await schedulePost({ settings });
    await runAllAttempts(post);
    clock.advanceTime(6 * HOUR_MS);
    const [{ remotePostId, username }] = listReceivedPosts(post);
    expect(await fetchMetrics(post)).toMatchObject({
      remotePostId,
      permalink: `https://www.tiktok.com/@${username}/video/${remotePostId}`,
    });
  });
});

it('publishes a private post, which never gets an id', async () => {
  const post = await schedulePost({ options: { privacyLevel: 'SELF_ONLY' } });
  expect(await runAllAttempts(post)).toMatchObject({ state: 'published', permalink: null });
});

describe('creator info', () => {
  async function getCreatorInfo(settings) {
    const creator = await createCreator({ platform: 'tiktok' });
    configureAccount(creator, settings);
    return (
      await callRoute(getCreatorInfoRoute, { user: creator, params: { linkedAccountId: creator.linkedAccountId } })
    ).body;
  }

  it("lists a private account's choices", async () => {
    expect(await getCreatorInfo({ isPrivate: true, maxDurationSeconds: 180 })).toMatchObject({
      status: 'allowed',
      privacyLevelOptions: ['MUTUAL_FOLLOW_FRIENDS', 'FOLLOWER_OF_CREATOR', 'SELF_ONLY'],
      isCommentDisabled: false,
      isDuetDisabled: true,
      isStitchDisabled: true,
      maxDurationMs: 180_000,
    });
  });

  it('reports a posting cap that arrives with status 200', async () => {
    expect(await getCreatorInfo({ postingBlockCode: 'spam_risk_too_many_posts' })).toEqual({
      status: 'blocked',
      platformMessage: 'You’ve reached TikTok’s daily posting limit. Try again later.',
    });
  });

  it('tells a capped creator why linking fails', async () => {
    const creator = await createCreator({ platform: 'tiktok' });
    configureAccount(creator, { postingBlockCode: 'spam_risk_too_many_posts' });
    expect((await linkAccount(creator, creator)).body.userMessage).toContain('daily posting limit');
  });
});
