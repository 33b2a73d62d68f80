import { createSessionRoute, deleteSessionRoute } from '@creator/contracts/authApi';
import { getEntitlementRoute } from '@creator/contracts/billingApi';
import { describe, expect, it } from '@jest/globals';
import { decodeJwt } from 'jose';
import { createFakeAppleIdentity } from '../../../../../dev/fakes/outside-services/fakeAppleIdentity.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { revokeUserSessions } from './authRepository.ts';
import { createSessionFinder } from './sessionsService.ts';

const DAY_MS = 86_400_000;
const { callRoute, createUser, issueCredential, database, clock } = await setUpTestServer();

const createSession = (credential) => callRoute(createSessionRoute, { body: credential });
const getSessionStatusCode = async (user) => (await callRoute(getEntitlementRoute, { user })).statusCode;

describe('signing in', () => {
  it('issues a session token that authorizes requests', async () => {
    const { body: user } = await createSession(await issueCredential());
    expect(await getSessionStatusCode(user)).toBe(200);
  });

  it('returns the same user for the same Apple account', async () => {
    const user = await createUser();
    expect((await createUser({ appleUserId: user.appleUserId })).userId).toBe(user.userId);
  });

  it.each([
    ['another issuer', { iss: 'https://issuer.example' }],
    ['another audience', { aud: 'com.example.other' }],
    ['a past expiry', { exp: 1 }],
    ['a nonce that the server did not issue', { nonce: 'unknown' }],
    ['no nonce', { nonce: undefined }],
  ])('refuses an identity token with %s', async (_description, claims) => {
    expect((await createSession(await issueCredential({ claims }))).statusCode).toBe(401);
  });

  it('refuses an identity token signed with another key', async () => {
    const credential = await issueCredential();
    const { nonce } = decodeJwt(credential.identityToken);
    const { identityToken } = await createFakeAppleIdentity().issueCredential({ appleUserId: 'other', nonce });
    expect((await createSession({ ...credential, identityToken })).statusCode).toBe(401);
  });

  it('refuses an identity token that is not a JWT', async () => {
    expect((await createSession({ identityToken: 'text', authorizationCode: 'code' })).statusCode).toBe(401);
  });

  it('refuses a second use of an identity token', async () => {
    const credential = await issueCredential();
    await createSession(credential);
    const { authorizationCode } = await issueCredential();
    expect((await createSession({ ...credential, authorizationCode })).statusCode).toBe(401);
  });

  it('refuses a nonce older than ten minutes', async () => {
    const credential = await issueCredential();
    clock.advanceTime(11 * 60_000);
    expect((await createSession(credential)).statusCode).toBe(401);
  });

  it('refuses an authorization code that Apple does not accept', async () => {
    expect((await createSession({ ...(await issueCredential()), authorizationCode: 'unknown' })).statusCode).toBe(401);
  });

  it('stores the Apple refresh token encrypted', async () => {
    const { userId } = await createUser();
    const row = await database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
    expect(JSON.stringify(row)).not.toContain('apple-refresh-');
  });
});

describe('a session', () => {
  it('expires after 90 days without a request', async () => {
    const user = await createUser();
    clock.advanceTime(91 * DAY_MS);
    expect(await getSessionStatusCode(user)).toBe(401);
  });

  it('is extended by a request', async () => {
    const user = await createUser();
    clock.advanceTime(60 * DAY_MS);
    await getSessionStatusCode(user);
    clock.advanceTime(60 * DAY_MS);
    expect(await getSessionStatusCode(user)).toBe(200);
  });

  it('is revoked by signing out', async () => {
    const user = await createUser();
    await callRoute(deleteSessionRoute, { user });
    expect(await getSessionStatusCode(user)).toBe(401);
  });

  it('is refused as soon as another process has deleted it', async () => {
    const user = await createUser();
    await getSessionStatusCode(user);
    await revokeUserSessions(database, user.userId);
    expect(await getSessionStatusCode(user)).toBe(401);
  });

  it('belongs to its own token when lookups share a query', async () => {
    const users = [await createUser(), await createUser(), await createUser()];
    const callers = [users[2], { sessionToken: 'unknown' }, users[0], users[1], users[2]];
    const findSession = createSessionFinder({ database, clock });
    const sessions = await Promise.all(callers.map(({ sessionToken }) => findSession(sessionToken)));
    expect(sessions.map((session) => session?.userId)).toEqual(callers.map(({ userId }) => userId));
  });
});
