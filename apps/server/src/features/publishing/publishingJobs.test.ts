import { randomBytes } from 'node:crypto';
import { setPushTokenRoute } from '@creator/contracts/notificationsApi';
import { describe, expect, it, jest } from '@jest/globals';
import { HOUR_MS, setUpPublishingServer } from '../../../test/setUpPublishingServer.ts';
import { waitUntil } from '../../../test/waitUntil.ts';
import { sweepDuePosts } from './publishingJobs.ts';
import { PUBLISH_QUEUE_NAME } from './publishQueue.ts';

const testServer = await setUpPublishingServer({ shouldStartWorkers: true });
const { callRoute, dependencies, outsideServices, platforms, clock, reportedErrors } = testServer;
const { createCreator, schedulePost, getPost, cancelPost, findJob, listReceivedPosts } = testServer;

async function waitForResult(post) {
  await waitUntil(async () => !(await findJob(post)));
  return getPost(post);
}

async function schedulePostWithoutJob() {
  const post = await schedulePost({ delayMs: HOUR_MS });
  await dependencies.jobQueue.deleteJob(PUBLISH_QUEUE_NAME, (await findJob(post)).jobId);
  return post;
}

it('publishes a post that is due now', async () => {
  expect((await waitForResult(await schedulePost())).state).toBe('published');
});

it('publishes a scheduled post no earlier than its time', async () => {
  const post = await schedulePost({ delayMs: 2000 });
  await waitForResult(post);
  expect(Date.parse(listReceivedPosts(post)[0].receivedAt)).toBeGreaterThanOrEqual(Date.parse(post.scheduledAt));
});

it('continues in a delayed job after a lost response', async () => {
  platforms.setFaults([{ kind: 'lostResponse' }]);
  const post = await schedulePost();
  expect((await waitForResult(post)).state).toBe('published');
  expect(listReceivedPosts(post)).toHaveLength(1);
});

it('publishes exactly the posts whose racing cancellation lost', async () => {
  const creator = await createCreator();
  const results = await Promise.all(
    Array.from({ length: 20 }, async (_, index) => {
      const post = await schedulePost({ creator, title: `Video ${index}` });
      await waitUntil(async () => (await getPost(post)).state !== 'scheduled');
      const isCancelled = (await cancelPost(post)).state === 'cancelled';
      return { ...(await waitForResult(post)), expectedState: isCancelled ? 'cancelled' : 'published' };
    }),
  );
  const listTitles = (posts) => posts.map(({ title }) => title).sort();
  expect(results.map(({ state }) => state)).toEqual(results.map(({ expectedState }) => expectedState));
  expect(listTitles(listReceivedPosts({ creator }))).toEqual(
    listTitles(results.filter(({ state }) => state === 'published')),
  );
});

it('publishes a due post whose job is missing, in the sweep', async () => {
  const post = await schedulePostWithoutJob();
  clock.advanceTime(HOUR_MS);
  await sweepDuePosts(dependencies);
  expect((await waitForResult(post)).state).toBe('published');
});

it('fails a post as missed when the sweep finds it over six hours late', async () => {
  const post = await schedulePostWithoutJob();
  clock.advanceTime(7.1 * HOUR_MS);
  await sweepDuePosts(dependencies);
  expect((await waitForResult(post)).failure.failureKind).toBe('missed');
});

it('keeps the job of a post that is not due, in the sweep', async () => {
  const post = await schedulePost({ delayMs: HOUR_MS });
  const job = await findJob(post);
  await sweepDuePosts(dependencies);
  expect(await findJob(post)).toEqual(job);
});

describe('the notification of a result', () => {
  async function schedulePostWithPushToken() {
    const creator = await createCreator();
    const pushToken = randomBytes(32).toString('hex');
    await callRoute(setPushTokenRoute, { user: creator, body: { pushToken } });
    return { ...(await schedulePost({ creator })), pushToken };
  }

  it("reaches the user's phone", async () => {
    const post = await schedulePostWithPushToken();
    const listPushes = async () =>
      (await fetch(`${outsideServices.url}/notifications/pushes/${post.pushToken}`)).json();
    await waitUntil(async () => (await listPushes()).length > 0);
    expect(await listPushes()).toMatchObject([{ data: { type: 'postResult', postId: post.id } }]);
  });

  it('leaves the post published once when it throws', async () => {
    const error = new TypeError('Unexpected');
    jest.spyOn(dependencies.notifier, 'sendPush').mockRejectedValue(error);
    const post = await schedulePostWithPushToken();
    await waitUntil(() => reportedErrors.includes(error));
    expect((await waitForResult(post)).state).toBe('published');
    expect(listReceivedPosts(post)).toHaveLength(1);
  });
});
