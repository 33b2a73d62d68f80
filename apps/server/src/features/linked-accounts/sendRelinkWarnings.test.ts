import { expect, it } from '@jest/globals';
import { listQueuedNotifications } from '../../../test/listQueuedNotifications.ts';
import { DAY_MS, setUpPublishingServer } from '../../../test/setUpPublishingServer.ts';
import { updateAccount } from './linkedAccountsRepository.ts';
import { sendRelinkWarnings } from './sendRelinkWarnings.ts';

const { schedulePost, cancelPost, linkAccount, dependencies, database } = await setUpPublishingServer();

const expireLink = ({ linkedAccountId }) => updateAccount(database, linkedAccountId, { status: 'expired' });

async function schedulePostWithExpiredLink() {
  const post = await schedulePost({ delayMs: 10 * DAY_MS });
  await expireLink(post);
  return post;
}

async function sendAndListWarnings({ creator }) {
  await sendRelinkWarnings(dependencies);
  return listQueuedNotifications(dependencies, creator);
}

it('names the expired link of a scheduled post', async () => {
  const post = await schedulePostWithExpiredLink();
  expect(await sendAndListWarnings(post)).toMatchObject([
    {
      title: 'YouTube needs relinking',
      body: `Link ${post.handle} again, or a post that you scheduled won’t go out.`,
      data: { type: 'relinkRequired', linkedAccountId: post.linkedAccountId },
      shouldFallBackToEmail: true,
    },
  ]);
});

it('warns once when several runs overlap', async () => {
  const post = await schedulePostWithExpiredLink();
  await Promise.all([sendRelinkWarnings(dependencies), sendRelinkWarnings(dependencies)]);
  expect(await sendAndListWarnings(post)).toHaveLength(1);
});

it('warns again when a relinked account expires again', async () => {
  const post = await schedulePostWithExpiredLink();
  await sendRelinkWarnings(dependencies);
  await linkAccount(post.creator, post.creator);
  await expireLink(post);
  expect(await sendAndListWarnings(post)).toHaveLength(2);
});

it('does not warn without a scheduled post', async () => {
  const post = await schedulePostWithExpiredLink();
  await cancelPost(post);
  expect(await sendAndListWarnings(post)).toEqual([]);
});

it.each([
  [1, 2, 5],
  [0, 2, 1],
  [0, 20, 30],
])('sends %d for a link that ends on day %d and a post on day %d', async (expectedCount, expiryDay, postDay) => {
  const post = await schedulePost({ delayMs: postDay * DAY_MS });
  await updateAccount(database, post.linkedAccountId, { expiresAt: new Date(Date.now() + expiryDay * DAY_MS) });
  expect(await sendAndListWarnings(post)).toHaveLength(expectedCount);
});

it('warns about a link without a refresh token, which ends with its access token', async () => {
  const post = await schedulePost({ delayMs: DAY_MS });
  await updateAccount(database, post.linkedAccountId, { encryptedRefreshToken: null });
  expect(await sendAndListWarnings(post)).toHaveLength(1);
});
