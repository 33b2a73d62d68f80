import { randomUUID } from 'node:crypto';
import {
  completeAccountLinkRoute,
  getCreatorInfoRoute,
  listLinkedAccountsRoute,
  startAccountLinkRoute,
  unlinkAccountRoute,
} from '@creator/contracts/linkedAccountsApi';
import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { isAnyQueryBlocked } from '../../../test/isAnyQueryBlocked.ts';
import { runPlatformRevocationJobs } from '../../../test/runPlatformRevocationJobs.ts';
import { HOUR_MS, MINUTE_MS, setUpPublishingServer } from '../../../test/setUpPublishingServer.ts';
import { waitUntil } from '../../../test/waitUntil.ts';
import { refreshAccount } from './accountTokensService.ts';
import { getCreatorInfo, listAvailablePlatforms, startAccountLink } from './linkedAccountsService.ts';
import { PLATFORM_REVOCATION_QUEUE_NAME, startPlatformRevocationJobs } from './platformRevocationJobs.ts';

const testServer = await setUpPublishingServer();
const { callRoute, createUser, deleteUser, dependencies, database, platforms, clock, logLines } = testServer;
const { authorizeAccount, linkAccount, listLinkedAccounts, createCreator, schedulePost, runAllAttempts } = testServer;
const youTubeClient = dependencies.platformClients.youtube;

const createProUser = () => createUser({ tier: 'pro' });
const completeLink = (user, body) => callRoute(completeAccountLinkRoute, { user, body });
const unlinkAccount = (user, { linkedAccountId } = user) =>
  callRoute(unlinkAccountRoute, { user, params: { linkedAccountId } });
const listAccountRows = ({ userId }) =>
  database.selectFrom('linkedAccounts').selectAll().where('userId', '=', userId).execute();

async function createCreatorWithTokens() {
  const exchangeCode = jest.spyOn(youTubeClient, 'exchangeCode');
  const creator = await createCreator();
  const { tokens } = await exchangeCode.mock.results[0].value;
  return { ...creator, ...tokens };
}

describe('linking', () => {
  it('lists the account with its handle', async () => {
    const user = await createProUser();
    const brandId = randomUUID();
    const { body } = await linkAccount(user, { brandId, username: 'mayalifts' });
    expect(await listLinkedAccounts(user)).toEqual([
      { id: body.id, brandId, platform: 'youtube', handle: '@mayalifts', status: 'active', expiresAt: null },
    ]);
  });

  it('requires Pro', async () => {
    const body = { brandId: randomUUID(), platform: 'youtube' };
    expect((await callRoute(startAccountLinkRoute, { user: await createUser(), body })).body.code).toBe('tierRequired');
  });

  it('passes a denial on to the app', async () => {
    const query = await authorizeAccount(await createProUser(), { answer: 'deny' });
    expect(query).toEqual({ state: expect.any(String), error: 'access_denied' });
  });

  it('exchanges the code with the PKCE verifier of its authorization', async () => {
    const buildAuthorizationUrl = jest.spyOn(youTubeClient, 'buildAuthorizationUrl');
    const exchangeCode = jest.spyOn(youTubeClient, 'exchangeCode');
    await linkAccount(await createProUser());
    const [{ codeVerifier }] = buildAuthorizationUrl.mock.lastCall;
    expect(codeVerifier).toMatch(/^[\w-]{43}$/);
    expect(exchangeCode).toHaveBeenCalledWith(expect.objectContaining({ codeVerifier }));
  });

  it('accepts a state only once', async () => {
    const user = await createProUser();
    const { state, code } = await authorizeAccount(user);
    const { code: unusedCode } = await authorizeAccount(user);
    await completeLink(user, { state, code });
    expect((await completeLink(user, { state, code: unusedCode })).statusCode).toBe(400);
  });

  it('refuses an expired state', async () => {
    const user = await createProUser();
    const authorization = await authorizeAccount(user);
    clock.advanceTime(16 * MINUTE_MS);
    expect((await completeLink(user, authorization)).body.userMessage).toBe(
      'That sign-in has expired. Link the account again.',
    );
  });

  it('refuses an authorization that another user started', async () => {
    const authorization = await authorizeAccount(await createProUser());
    expect((await completeLink(await createProUser(), authorization)).statusCode).toBe(400);
  });

  it.each([
    ['has no YouTube channel', { hasNoChannel: true }],
    ['needs permission', { declinedScope: 'https://www.googleapis.com/auth/youtube.upload' }],
  ])('refuses with the message "%s"', async (expectedMessage, settings) => {
    const username = randomUUID();
    platforms.youtube.configureAccount(username, settings);
    expect((await linkAccount(await createProUser(), { username })).body.userMessage).toContain(expectedMessage);
  });

  it('reports a platform outage as unavailable', async () => {
    platforms.setFaults([{ kind: 'serverError', step: 'token' }]);
    expect((await linkAccount(await createProUser())).body.code).toBe('unavailable');
  });

  it('neither stores nor logs a plaintext token', async () => {
    const creator = await createCreatorWithTokens();
    await runAllAttempts(await schedulePost({ creator }));
    const writtenText = JSON.stringify([await listAccountRows(creator), logLines]);
    expect(writtenText).not.toContain(creator.accessToken);
    expect(writtenText).not.toContain(creator.refreshToken);
  });

  it('stores nothing when the user is deleted during the code exchange', async () => {
    const user = await createProUser();
    const { exchangeCode } = youTubeClient;
    jest.spyOn(youTubeClient, 'exchangeCode').mockImplementation(async (request) => {
      await deleteUser(user);
      return exchangeCode(request);
    });
    expect((await linkAccount(user)).statusCode).toBe(401);
    expect(await listAccountRows(user)).toEqual([]);
  });
});

describe('platform availability', () => {
  const dependenciesWithoutX = { ...dependencies, platformClients: { youtube: youTubeClient, x: undefined } };

  it('is listed with the accounts', async () => {
    const { body } = await callRoute(listLinkedAccountsRoute, { user: await createUser() });
    expect(body.availablePlatforms).toContain('youtube');
  });

  it('excludes a platform without credentials', () => {
    expect(listAvailablePlatforms(dependenciesWithoutX)).toEqual(['youtube']);
  });

  it('is required to start a link', async () => {
    const link = startAccountLink(dependenciesWithoutX, randomUUID(), { brandId: randomUUID(), platform: 'x' });
    await expect(link).rejects.toMatchObject({ body: { code: 'unavailable' } });
  });
});

describe('relinking', () => {
  it('keeps the stored refresh token when the platform returns none', async () => {
    const post = await schedulePost({ delayMs: 2 * HOUR_MS });
    platforms.youtube.configureAccount(post.creator.username, { omitsRefreshToken: true });
    await linkAccount(post.creator, post.creator);
    expect((await runAllAttempts(post)).state).toBe('published');
  });

  it("replaces the brand's account with a different handle", async () => {
    const creator = await createCreator();
    await linkAccount(creator, { ...creator, username: 'otherchannel' });
    expect(await listLinkedAccounts(creator)).toMatchObject([{ handle: '@otherchannel' }]);
  });

  it('sends no scheduled post to a different handle', async () => {
    const post = await schedulePost({ delayMs: HOUR_MS });
    await linkAccount(post.creator, { ...post.creator, username: 'otherchannel' });
    expect((await runAllAttempts(post)).failure.failureKind).toBe('relinkRequired');
    expect(platforms.listReceivedPosts().map(({ username }) => username)).not.toContain('otherchannel');
  });

  it('publishes a scheduled post when its own handle is linked again', async () => {
    const post = await schedulePost({ delayMs: HOUR_MS });
    await unlinkAccount(post.creator);
    await linkAccount(post.creator, post.creator);
    expect((await runAllAttempts(post)).state).toBe('published');
  });
});

describe('unlinking', () => {
  beforeEach(() => dependencies.jobQueue.deleteAllJobs(PLATFORM_REVOCATION_QUEUE_NAME));

  it('erases the tokens', async () => {
    const creator = await createCreator();
    await unlinkAccount(creator);
    expect(await listAccountRows(creator)).toMatchObject([{ encryptedAccessToken: null, encryptedRefreshToken: null }]);
  });

  it('revokes the tokens at the platform', async () => {
    const creator = await createCreatorWithTokens();
    await unlinkAccount(creator);
    await runPlatformRevocationJobs(dependencies);
    await expect(youTubeClient.refreshTokens(creator.refreshToken)).rejects.toMatchObject({ kind: 'relinkRequired' });
  });

  it('retries a revocation that fails', async () => {
    const { jobQueue } = dependencies;
    const creator = await createCreator();
    const revokeTokens = jest.spyOn(youTubeClient, 'revokeTokens').mockRejectedValue(new Error('Unreachable'));
    await unlinkAccount(creator);
    await startPlatformRevocationJobs(dependencies);
    await waitUntil(() => revokeTokens.mock.calls.length > 0);
    await jobQueue.offWork(PLATFORM_REVOCATION_QUEUE_NAME, { wait: true });
    const jobs = await jobQueue.findJobs(PLATFORM_REVOCATION_QUEUE_NAME, { data: { id: creator.linkedAccountId } });
    expect(jobs).toMatchObject([{ state: 'retry' }]);
  });

  it('revokes nothing when the channel has been linked again before the job runs', async () => {
    const post = await schedulePost();
    await unlinkAccount(post.creator);
    await linkAccount(post.creator, post.creator);
    await runPlatformRevocationJobs(dependencies);
    expect((await runAllAttempts(post)).state).toBe('published');
  });

  it('revokes the tokens of a refresh that is in progress while another channel replaces the account', async () => {
    const creator = await createCreator();
    const tokens = { accessToken: 'rotated-access-token', refreshToken: 'rotated-refresh-token' };
    const revokeTokens = jest.spyOn(youTubeClient, 'revokeTokens');
    let pendingLink;
    jest.spyOn(youTubeClient, 'refreshTokens').mockImplementation(async () => {
      pendingLink = linkAccount(creator, { ...creator, username: randomUUID() });
      await waitUntil(() => isAnyQueryBlocked(database));
      return { ...tokens, accessTokenLifetimeSeconds: 3600, refreshTokenLifetimeSeconds: null };
    });
    await refreshAccount(dependencies, (await listAccountRows(creator))[0]);
    await pendingLink;
    await runPlatformRevocationJobs(dependencies);
    expect(revokeTokens).toHaveBeenCalledWith(tokens);
  });

  it("keeps another brand's link to the same channel working", async () => {
    const post = await schedulePost();
    const { body: otherLink } = await linkAccount(post.creator, { username: post.creator.username });
    await unlinkAccount(post.creator, { linkedAccountId: otherLink.id });
    await runPlatformRevocationJobs(dependencies);
    expect((await runAllAttempts(post)).state).toBe('published');
  });

  it("does not affect another user's account", async () => {
    const creator = await createCreator();
    await unlinkAccount(await createUser(), creator);
    expect(await listLinkedAccounts(creator)).toHaveLength(1);
  });
});

describe('creator info', () => {
  it('comes from the platform client', async () => {
    const creator = await createCreator();
    const client = {
      getCreatorInfo: async ({ handle }) => ({ status: 'blocked', platformMessage: `${handle} is capped.` }),
    };
    const dependenciesWithClient = { ...dependencies, platformClients: { youtube: client } };
    const creatorInfo = await getCreatorInfo(dependenciesWithClient, creator.userId, creator.linkedAccountId);
    expect(creatorInfo.platformMessage).toBe(`@${creator.username} is capped.`);
  });

  it('is not found for a platform without it', async () => {
    const creator = await createCreator();
    const params = { linkedAccountId: creator.linkedAccountId };
    expect((await callRoute(getCreatorInfoRoute, { user: creator, params })).body).toEqual({
      code: 'notFound',
      message: 'platform (youtube) has no creator info',
    });
  });
});
