import { randomUUID } from 'node:crypto';
import { completeAccountLinkRoute, unlinkAccountRoute } from '@creator/contracts/linkedAccountsApi';
import { describe, expect, it, jest } from '@jest/globals';
import { runPlatformRevocationJobs } from '../../../test/runPlatformRevocationJobs.ts';
import { PLATFORMS, setUpPlatformServer } from '../../../test/setUpPlatformServer.ts';
import { DAY_MS, MINUTE_MS } from '../../../test/setUpPublishingServer.ts';
import { renewLinks } from '../../features/linked-accounts/renewLinks.ts';

const testServer = await setUpPlatformServer();
const { callRoute, createUser, authorizeAccount, linkAccount, configureAccount, dependencies, clock } = testServer;
const { schedulePlatformPost, runAllAttempts, listReceivedPosts, platforms } = testServer;
const { platformClients } = dependencies;

/** When an access token is due for its refresh. */
const REFRESH_DELAYS_MS = { tiktok: DAY_MS, instagram: 60 * DAY_MS - 4 * MINUTE_MS, youtube: DAY_MS, x: DAY_MS };

/** Resolves to the response of the link, with its `user` and the `tokens` that the platform issued. */
async function linkNewAccount(platform, { username = randomUUID(), settings = {} } = {}) {
  const user = await createUser({ tier: 'pro' });
  const exchangeCode = jest.spyOn(platformClients[platform], 'exchangeCode');
  configureAccount({ platform, username }, settings);
  const { body } = await linkAccount(user, { platform, username });
  const grant = await exchangeCode.mock.results[0].value.catch(() => null);
  return { user, body, tokens: grant?.tokens };
}

async function publishWithTokenFault(platform, kind) {
  const post = await schedulePlatformPost(platform, { delayMs: REFRESH_DELAYS_MS[platform] });
  platforms.setFaults([{ kind, step: 'token' }]);
  const finishedPost = await runAllAttempts(post);
  expect(platforms.listPendingFaults()).toEqual([]);
  return finishedPost;
}

describe.each(PLATFORMS)('%s', (platform) => {
  it('links an account under its handle', async () => {
    const { body } = await linkNewAccount(platform, { username: 'mayalifts' });
    expect(body).toMatchObject({ platform, handle: '@mayalifts', status: 'active' });
  });

  describe.each(['token', 'identity'])('with a fault in the %s step of linking', (step) => {
    it.each([
      ['lostRequest', 'unavailable'],
      ['lostResponse', 'unavailable'],
      ['errorAfterEffect', 'unavailable'],
      ['serverError', 'unavailable'],
      ['rateLimit', 'unavailable'],
      ['expiredToken', 'conflict'],
      ['revokedAccess', 'conflict'],
    ])('reports %s as %s', async (kind, expectedCode) => {
      platforms.setFaults([{ kind, step }]);
      expect((await linkNewAccount(platform)).body.code).toBe(expectedCode);
    });
  });

  it.each(['lostRequest', 'serverError', 'rateLimit', 'rejection'])('publishes after %s in a refresh', async (kind) => {
    expect((await publishWithTokenFault(platform, kind)).state).toBe('published');
  });

  it.each(['expiredToken', 'revokedAccess'])('requires a relink after %s in a refresh', async (kind) => {
    expect((await publishWithTokenFault(platform, kind)).failure.failureKind).toBe('relinkRequired');
  });
});

describe.each(['instagram', 'youtube'])('%s, whose refresh token is reusable', (platform) => {
  it.each(['lostResponse', 'errorAfterEffect'])('publishes after %s in a refresh', async (kind) => {
    expect((await publishWithTokenFault(platform, kind)).state).toBe('published');
  });
});

describe.each(['tiktok', 'x'])('%s, whose refresh token is single-use', (platform) => {
  it.each(['lostResponse', 'errorAfterEffect'])('requires a relink after %s in a refresh', async (kind) => {
    expect((await publishWithTokenFault(platform, kind)).failure.failureKind).toBe('relinkRequired');
  });

  it('refreshes once for two posts that need it at the same time', async () => {
    const firstPost = await schedulePlatformPost(platform, { delayMs: DAY_MS });
    const secondPost = await schedulePlatformPost(platform, { delayMs: DAY_MS, creator: firstPost.creator });
    const refreshTokens = jest.spyOn(platformClients[platform], 'refreshTokens');
    await Promise.all([firstPost, secondPost].map(runAllAttempts));
    expect(refreshTokens).toHaveBeenCalledTimes(1);
    expect(listReceivedPosts(firstPost)).toHaveLength(2);
  });

  it('refreshes again with the token from the previous refresh', async () => {
    const firstPost = await schedulePlatformPost(platform, { delayMs: DAY_MS });
    await runAllAttempts(firstPost);
    const secondPost = await schedulePlatformPost(platform, { delayMs: DAY_MS, creator: firstPost.creator });
    expect((await runAllAttempts(secondPost)).state).toBe('published');
  });
});

describe.each(['tiktok', 'youtube', 'x'])('unlinking from %s', (platform) => {
  it.each([0, 2])('revokes the refresh token after %i idle days', async (dayCount) => {
    const { user, body, tokens } = await linkNewAccount(platform);
    clock.advanceTime(dayCount * DAY_MS);
    await callRoute(unlinkAccountRoute, { user, params: { linkedAccountId: body.id } });
    await runPlatformRevocationJobs(dependencies);
    await expect(platformClients[platform].refreshTokens(tokens.refreshToken)).rejects.toMatchObject({
      kind: 'relinkRequired',
    });
  });

  it('needs no retry when the tokens are already revoked', async () => {
    const { user, body, tokens } = await linkNewAccount(platform);
    await platformClients[platform].revokeTokens(tokens);
    await callRoute(unlinkAccountRoute, { user, params: { linkedAccountId: body.id } });
    await expect(runPlatformRevocationJobs(dependencies)).resolves.toBeUndefined();
  });
});

it.each([
  ['tiktok', 'video.publish'],
  ['instagram', 'instagram_business_content_publish'],
  ['x', 'tweet.write'],
])('refuses a link to %s without the scope %s', async (platform, declinedScope) => {
  const { body } = await linkNewAccount(platform, { settings: { declinedScope } });
  expect(body.userMessage).toContain('Publishing needs permission');
});

it("refuses X's code after 30 seconds", async () => {
  const user = await createUser({ tier: 'pro' });
  const body = await authorizeAccount(user, { platform: 'x' });
  clock.advanceTime(30_000);
  expect((await callRoute(completeAccountLinkRoute, { user, body })).body.userMessage).toBe(
    'Link your X account again.',
  );
});

describe("Instagram's token", () => {
  it('is also read from the flat response', async () => {
    const { body } = await linkNewAccount('instagram', { settings: { hasFlatTokenResponse: true } });
    expect(body.status).toBe('active');
  });

  it('requires a relink after 60 days without renewal', async () => {
    const post = await schedulePlatformPost('instagram', { delayMs: 61 * DAY_MS });
    expect((await runAllAttempts(post)).failure.failureKind).toBe('relinkRequired');
  });

  it('lasts beyond 60 days when it is renewed', async () => {
    const post = await schedulePlatformPost('instagram', { delayMs: 61 * DAY_MS });
    clock.advanceTime(31 * DAY_MS);
    await renewLinks(dependencies);
    expect((await runAllAttempts(post)).state).toBe('published');
  });
});
