import { randomBytes, randomUUID } from 'node:crypto';
import { deleteSessionRoute } from '@creator/contracts/authApi';
import { setPushTokenRoute } from '@creator/contracts/notificationsApi';
import { describe, expect, it, jest } from '@jest/globals';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { updateUserEmail } from '../auth/authRepository.ts';
import { deliverNotification } from './deliverNotification.ts';

const { callRoute, createUser, dependencies, database, clock, reportedErrors } = await setUpTestServer();
const UNAVAILABLE = { status: 'unavailable', reason: 'ServiceUnavailable' };
const REFUSED = { status: 'refused', reason: 'BadDeviceToken' };

const setPushToken = (user, pushToken) => callRoute(setPushTokenRoute, { user, body: { pushToken } });

async function createUserWithPushToken(options) {
  const user = { ...(await createUser(options)), pushToken: randomBytes(32).toString('hex') };
  await setPushToken(user, user.pushToken);
  return user;
}

/** Resolves to the tokens that were pushed to, and the emails that were sent. */
async function notifyUser({ userId }, { pushResult = { status: 'sent' }, retryCount = 0, ...fields } = {}) {
  const sendPush = jest.fn(async () => pushResult);
  const sendEmail = jest.fn();
  const data = { userId, title: 'Failed', body: 'Retry it.', data: {}, shouldFallBackToEmail: true, ...fields };
  await deliverNotification(
    { ...dependencies, notifier: { sendPush }, mailer: { sendEmail } },
    { id: randomUUID(), data, retryCount },
  );
  return {
    pushTokens: sendPush.mock.calls.map(([push]) => push.pushToken).sort(),
    emails: sendEmail.mock.calls.flat(),
  };
}

describe('push tokens', () => {
  it("include one for each of the user's sessions", async () => {
    const user = await createUserWithPushToken();
    const otherSession = await createUserWithPushToken({ appleUserId: user.appleUserId });
    expect((await notifyUser(user)).pushTokens).toEqual([user.pushToken, otherSession.pushToken].sort());
  });

  it("include only a session's latest", async () => {
    const user = await createUserWithPushToken();
    await setPushToken(user, 'ab'.repeat(32));
    expect((await notifyUser(user)).pushTokens).toEqual(['ab'.repeat(32)]);
  });

  it.each([
    ['signing out', (user) => callRoute(deleteSessionRoute, { user })],
    ['setting null', (user) => setPushToken(user, null)],
    ["the session's expiry", () => clock.advanceTime(91 * 24 * 3_600_000)],
    ['APNs reports it as unregistered', (user) => notifyUser(user, { pushResult: { status: 'unregistered' } })],
    ['another user registers it', async (user) => setPushToken(await createUser(), user.pushToken.toUpperCase())],
  ])('exclude a token after %s', async (_description, removeToken) => {
    const user = await createUserWithPushToken();
    await removeToken(user);
    expect((await notifyUser(user)).pushTokens).toEqual([]);
  });

  it('keep a token that APNs refused, because a wrong setting refuses every token', async () => {
    const user = await createUserWithPushToken();
    await notifyUser(user, { pushResult: REFUSED });
    expect((await notifyUser(user)).pushTokens).toEqual([user.pushToken]);
  });

  it('must be hexadecimal', async () => {
    expect((await setPushToken(await createUser(), 'ExponentPushToken[abcdef0123456789]')).statusCode).toBe(400);
  });
});

describe('an email', () => {
  it('goes to the address of a user without a push token', async () => {
    const user = await createUser();
    expect((await notifyUser(user)).emails).toEqual([
      {
        recipientAddress: `${user.appleUserId}@privaterelay.example`,
        subject: 'Failed',
        text: expect.stringMatching(/^Retry it\.\n\nOpen Creator Content Pipeline/),
      },
    ]);
  });

  it.each([
    ['the token is unregistered', { pushResult: { status: 'unregistered' } }],
    ['the push is refused', { pushResult: REFUSED }],
    ['APNs is still unavailable in the retry', { pushResult: UNAVAILABLE, retryCount: 1 }],
  ])('is sent when %s', async (_description, options) => {
    expect((await notifyUser(await createUserWithPushToken(), options)).emails).toHaveLength(1);
  });

  it('is not sent when a push is accepted', async () => {
    expect((await notifyUser(await createUserWithPushToken())).emails).toEqual([]);
  });

  it('is not sent without shouldFallBackToEmail', async () => {
    expect((await notifyUser(await createUser(), { shouldFallBackToEmail: false })).emails).toEqual([]);
  });

  it('is not sent to a user without an address', async () => {
    const user = await createUser();
    await updateUserEmail(database, user.userId, null);
    expect((await notifyUser(user)).emails).toEqual([]);
  });
});

it('rejects for a retry when APNs is unavailable', async () => {
  const user = await createUserWithPushToken();
  await expect(notifyUser(user, { pushResult: UNAVAILABLE })).rejects.toThrow('APNs is unavailable');
});

it('reports the reason for a refused push', async () => {
  await notifyUser(await createUserWithPushToken(), { pushResult: REFUSED });
  expect(reportedErrors).toMatchObject([{ message: 'APNs refused a push: BadDeviceToken' }]);
});
