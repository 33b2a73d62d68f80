import { deleteAccountRoute, exportAccountRoute } from '@creator/contracts/accountApi';
import { describe, expect, it, jest } from '@jest/globals';
import { runPlatformRevocationJobs } from '../../../test/runPlatformRevocationJobs.ts';
import { setUpPopulatedServer } from '../../../test/setUpPopulatedServer.ts';
import { waitUntil } from '../../../test/waitUntil.ts';
import { getVideoFileName } from '../media/mediaFileNames.ts';
import { runDueFileCleanups } from '../media/mediaJobs.ts';
import { appleAccountNotificationRoute } from './accountRoutes.ts';
import { startAppleRevocationJobs } from './appleRevocationJobs.ts';

const { callRoute, createUser, createPopulatedUser, readUserRows, listMediaFileNames, dependencies, outsideServices } =
  await setUpPopulatedServer();
const { signClaims, listRevokedUserIds } = outsideServices.appleIdentity;
await startAppleRevocationJobs(dependencies);

const exportAccount = (user) => callRoute(exportAccountRoute, { user });

describe('deleting an account', () => {
  async function createAndDeleteUser() {
    const user = await createPopulatedUser();
    expect((await callRoute(deleteAccountRoute, { user })).statusCode).toBe(200);
    return user;
  }

  it('leaves no row of the user in any table or job', async () => {
    expect(await readUserRows(await createAndDeleteUser())).toEqual([]);
  });

  it('leaves no file of the user', async () => {
    const fileNamesBefore = await listMediaFileNames();
    await createAndDeleteUser();
    expect(await listMediaFileNames()).toEqual(fileNamesBefore);
  });

  it('revokes the Apple token', async () => {
    const { appleUserId } = await createAndDeleteUser();
    await waitUntil(() => listRevokedUserIds().includes(appleUserId));
    expect(listRevokedUserIds().filter((id) => id === appleUserId)).toHaveLength(1);
  });

  it('revokes the platform tokens', async () => {
    await runPlatformRevocationJobs(dependencies);
    const revokeTokens = jest.spyOn(dependencies.platformClients.youtube, 'revokeTokens');
    await createAndDeleteUser();
    await runPlatformRevocationJobs(dependencies);
    expect(revokeTokens).toHaveBeenCalledTimes(1);
  });

  it('succeeds when a file cannot be deleted', async () => {
    const user = await createPopulatedUser();
    jest.spyOn(dependencies.mediaStorage, 'deleteFile').mockRejectedValue(new Error('Read-only file system'));
    expect((await callRoute(deleteAccountRoute, { user })).statusCode).toBe(200);
  });

  it('deletes a file later that could not be deleted at first', async () => {
    const user = await createPopulatedUser();
    jest.spyOn(dependencies.mediaStorage, 'deleteFile').mockRejectedValueOnce(new Error('Read-only file system'));
    await callRoute(deleteAccountRoute, { user });
    expect(await listMediaFileNames()).toContain(getVideoFileName(user.mediaId));
    await runDueFileCleanups(dependencies);
    expect(await listMediaFileNames()).not.toContain(getVideoFileName(user.mediaId));
  });
});

describe('the export', () => {
  it('has rows of every kind for a user who has used every feature', async () => {
    const { body } = await exportAccount(await createPopulatedUser());
    expect(Object.keys(body).filter((name) => body[name].length === 0)).toEqual([]);
  });

  it('names columns as the API does', async () => {
    const { body } = await exportAccount(await createPopulatedUser());
    expect(body.lifetimeCounts).toEqual([{ ideaCount: 2, firstCutCount: 1 }]);
  });

  it('has no secret', async () => {
    expect(JSON.stringify((await exportAccount(await createPopulatedUser())).body)).not.toMatch(
      /token|encrypted|checkpoint/i,
    );
  });
});

describe("Apple's account notification", () => {
  async function sendNotification(user, event, claims) {
    const payload = await signClaims({ events: JSON.stringify({ sub: user.appleUserId, ...event }), ...claims });
    return callRoute(appleAccountNotificationRoute, { body: { payload } });
  }

  it('signs the user out after consent-revoked', async () => {
    const user = await createUser();
    await sendNotification(user, { type: 'consent-revoked' });
    expect((await exportAccount(user)).statusCode).toBe(401);
  });

  it.each(['account-deleted', 'account-delete'])('deletes the account after %s', async (type) => {
    const user = await createPopulatedUser();
    await sendNotification(user, { type });
    expect(await readUserRows(user)).toEqual([]);
  });

  it.each([
    ['email-enabled', 'new@example.com'],
    ['email-disabled', null],
  ])('after %s sets the email address to %s', async (type, expectedEmail) => {
    const user = await createUser();
    await sendNotification(user, { type, email: 'new@example.com' });
    expect((await exportAccount(user)).body.users[0].email).toBe(expectedEmail);
  });

  it.each([
    ['is for another app', { aud: 'com.example.other' }],
    ['is older than the account', { iat: Math.floor(Date.now() / 1000) - 60 }],
  ])('changes nothing when it %s', async (_description, claims) => {
    const user = await createUser();
    await sendNotification(user, { type: 'account-deleted' }, claims);
    expect((await exportAccount(user)).statusCode).toBe(200);
  });
});
