import { expect, it, jest } from '@jest/globals';
import { DAY_MS, HOUR_MS, setUpPublishingServer } from '../../../test/setUpPublishingServer.ts';
import { PlatformError } from '../../adapters/platforms/PlatformError.ts';
import { callPlatform } from './accountTokensService.ts';
import { renewLinks } from './renewLinks.ts';

const { createCreator, linkAccount, listLinkedAccounts, schedulePost, runAllAttempts, dependencies, platforms, clock } =
  await setUpPublishingServer();
const youTubeClient = dependencies.platformClients.youtube;

const getAccessToken = ({ linkedAccountId }) =>
  callPlatform(dependencies, linkedAccountId, async (_client, { accessToken }) => accessToken);
const getAccountStatus = async (creator) => (await listLinkedAccounts(creator))[0].status;

/** Every refresh returns a new refresh token that lasts 60 days, and the first refresh has happened. */
async function createCreatorWithRotatingTokens() {
  const creator = await createCreator();
  const refreshTokens = jest.spyOn(youTubeClient, 'refreshTokens').mockImplementation(async () => ({
    accessToken: 'access',
    accessTokenLifetimeSeconds: 3600,
    refreshToken: `refresh-${refreshTokens.mock.calls.length}`,
    refreshTokenLifetimeSeconds: (60 * DAY_MS) / 1000,
  }));
  clock.advanceTime(HOUR_MS);
  await getAccessToken(creator);
  return { creator, refreshTokens };
}

it('does not refresh a valid access token', async () => {
  const refreshTokens = jest.spyOn(youTubeClient, 'refreshTokens');
  await getAccessToken(await createCreator());
  expect(refreshTokens).not.toHaveBeenCalled();
});

it('refreshes once when two posts need the refresh token at the same time', async () => {
  const creator = await createCreator();
  const posts = [await schedulePost({ creator }), await schedulePost({ creator })];
  const refreshTokens = jest.spyOn(youTubeClient, 'refreshTokens');
  clock.advanceTime(2 * HOUR_MS);
  expect(await Promise.all(posts.map(runAllAttempts))).toMatchObject([{ state: 'published' }, { state: 'published' }]);
  expect(refreshTokens).toHaveBeenCalledTimes(1);
});

it('uses the refresh token that the previous refresh returned', async () => {
  const { creator, refreshTokens } = await createCreatorWithRotatingTokens();
  clock.advanceTime(HOUR_MS);
  await getAccessToken(creator);
  expect(refreshTokens).toHaveBeenLastCalledWith('refresh-1');
});

it('marks the account expired when its refresh token is refused', async () => {
  const post = await schedulePost();
  platforms.setFaults([{ kind: 'revokedAccess', step: 'start' }]);
  await runAllAttempts(post);
  expect(await getAccountStatus(post.creator)).toBe('expired');
});

it('publishes when a refreshed access token expires too', async () => {
  const post = await schedulePost();
  platforms.setFaults([
    { kind: 'expiredToken', step: 'start' },
    { kind: 'expiredToken', step: 'status' },
  ]);
  expect((await runAllAttempts(post)).state).toBe('published');
});

it('marks the account expired when every refreshed access token is refused', async () => {
  const post = await schedulePost();
  platforms.setFaults([{ kind: 'expiredToken', step: 'start', requestCount: null }]);
  await runAllAttempts(post);
  expect(await getAccountStatus(post.creator)).toBe('expired');
});

it('publishes after an outage of the token endpoint', async () => {
  const post = await schedulePost({ delayMs: 2 * HOUR_MS });
  platforms.setFaults([{ kind: 'serverError', step: 'token', requestCount: 3 }]);
  expect((await runAllAttempts(post)).state).toBe('published');
});

it('keeps an account active that was relinked while its old tokens were being refused', async () => {
  const creator = await createCreator();
  const request = callPlatform(dependencies, creator.linkedAccountId, async () => {
    await linkAccount(creator, creator);
    throw new PlatformError('relinkRequired', 'Refused');
  });
  await expect(request).rejects.toMatchObject({ kind: 'transient' });
  expect(await getAccountStatus(creator)).toBe('active');
});

it('lists a link as expired after the lifetime of its refresh token', async () => {
  const { creator } = await createCreatorWithRotatingTokens();
  clock.advanceTime(61 * DAY_MS);
  expect(await getAccountStatus(creator)).toBe('expired');
});

it('renews an unused link before it expires', async () => {
  const { creator } = await createCreatorWithRotatingTokens();
  clock.advanceTime(31 * DAY_MS);
  await renewLinks(dependencies);
  clock.advanceTime(30 * DAY_MS);
  expect(await getAccountStatus(creator)).toBe('active');
});

it.each([
  ['two days before a post', { postDelayDays: 5, elapsedDays: 3.5 }],
  ['within 30 idle days', { postDelayDays: 80, elapsedDays: 28 }],
])('finds a revoked link %s', async (_description, { postDelayDays, elapsedDays }) => {
  const post = await schedulePost({ delayMs: postDelayDays * DAY_MS });
  platforms.setFaults([{ kind: 'revokedAccess', step: 'token', requestCount: null }]);
  clock.advanceTime(elapsedDays * DAY_MS);
  await renewLinks(dependencies);
  expect(await getAccountStatus(post.creator)).toBe('expired');
});
