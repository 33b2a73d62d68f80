import { unlinkAccountRoute } from '@creator/contracts/linkedAccountsApi';
import { describe, expect, it } from '@jest/globals';
import { DAY_MS, HOUR_MS, setUpPublishingServer } from '../../../test/setUpPublishingServer.ts';
import { findAccount, updateAccount } from '../linked-accounts/linkedAccountsRepository.ts';
import { findMetrics } from '../metrics/metricsRepository.ts';
import { storeMetrics } from '../metrics/metricsService.ts';
import { findPost } from './postsRepository.ts';
import { runTransition } from './postTransitions.ts';
import { purgeDisconnectedAccounts } from './purgeDisconnectedAccounts.ts';

const testServer = await setUpPublishingServer();
const { callRoute, createCreator, linkAccount, listLinkedAccounts, dependencies, database, platforms, clock } =
  testServer;
const { schedulePost, getPost, retryPost, runAllAttempts } = testServer;

const unlinkAccount = (user) =>
  callRoute(unlinkAccountRoute, { user, params: { linkedAccountId: user.linkedAccountId } });
const listAccountRows = ({ userId }) =>
  database.selectFrom('linkedAccounts').selectAll().where('userId', '=', userId).execute();

/** The job runs hourly, so its last run within `dayCount` days can be an hour early. */
function purgeWithin(dayCount) {
  clock.advanceTime(dayCount * DAY_MS - HOUR_MS);
  return purgeDisconnectedAccounts(dependencies);
}

async function unlinkAndPurge(creator) {
  await unlinkAccount(creator);
  await purgeWithin(7);
}

describe('within seven days of unlinking', () => {
  it("deletes the account's row", async () => {
    const creator = await createCreator();
    await unlinkAndPurge(creator);
    expect(await listAccountRows(creator)).toEqual([]);
  });

  it('deletes an account that another handle replaced', async () => {
    const creator = await createCreator();
    await linkAccount(creator, { ...creator, username: 'otherchannel' });
    await purgeWithin(7);
    expect(await listAccountRows(creator)).toMatchObject([{ handle: '@otherchannel' }]);
  });

  it("erases the platform's data from a published post, and keeps the user's", async () => {
    const post = await schedulePost();
    await runAllAttempts(post);
    await unlinkAndPurge(post.creator);
    expect(await findPost(database, post.id)).toMatchObject({
      state: 'published',
      title: 'Three squat cues',
      handle: null,
      remotePostId: null,
      permalink: null,
      checkpoint: null,
    });
  });

  it("erases the platform's message from a failed post", async () => {
    const post = await schedulePost();
    platforms.setFaults([{ kind: 'rejection' }]);
    await runAllAttempts(post);
    await unlinkAndPurge(post.creator);
    expect((await getPost(post)).failure).toEqual({ failureKind: 'rejected', platformMessage: null });
  });

  it('deletes the metrics of that account alone', async () => {
    const posts = [await schedulePost(), await schedulePost()];
    const metrics = { viewCount: 5, averageWatchMs: 9000, retentionCurve: null };
    for (const {
      id,
      creator: { userId },
    } of posts) {
      await runTransition(dependencies, userId, (context) => storeMetrics(context, { id, userId }, metrics));
    }
    await unlinkAndPurge(posts[0].creator);
    expect(await findMetrics(database, posts[0].id)).toBeUndefined();
    expect(await findMetrics(database, posts[1].id)).toMatchObject({ averageWatchMs: 9000 });
  });

  it('fails a post that is still scheduled', async () => {
    const post = await schedulePost({ delayMs: 20 * DAY_MS });
    await unlinkAndPurge(post.creator);
    expect((await getPost(post)).failure.failureKind).toBe('relinkRequired');
  });

  it('refuses a retry with a message that names the cause', async () => {
    const post = await schedulePost({ delayMs: 20 * DAY_MS });
    await unlinkAndPurge(post.creator);
    expect((await retryPost(post)).body.userMessage).toMatch(/account was unlinked/);
  });

  it('keeps an account that was linked again', async () => {
    const creator = await createCreator();
    await unlinkAccount(creator);
    await purgeWithin(5);
    await linkAccount(creator, creator);
    await purgeWithin(7);
    expect(await listLinkedAccounts(creator)).toMatchObject([{ id: creator.linkedAccountId }]);
  });
});

it.each([
  [20, 'expired'],
  [30, undefined],
])('leaves a revoked YouTube link, after %d days, with the status %s', async (dayCount, expectedStatus) => {
  const { linkedAccountId } = await createCreator();
  await updateAccount(database, linkedAccountId, { status: 'expired' });
  await purgeWithin(dayCount);
  expect((await findAccount(database, linkedAccountId))?.status).toBe(expectedStatus);
});
