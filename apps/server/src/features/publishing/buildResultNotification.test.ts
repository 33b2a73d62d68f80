import { markPostPublishedRoute } from '@creator/contracts/postsApi';
import { expect, it } from '@jest/globals';
import { listQueuedNotifications } from '../../../test/listQueuedNotifications.ts';
import { DAY_MS, setUpPublishingServer } from '../../../test/setUpPublishingServer.ts';
import { buildResultNotification } from './buildResultNotification.ts';

const { callRoute, schedulePost, cancelPost, runAllAttempts, dependencies, platforms } = await setUpPublishingServer();

const listNotifications = ({ creator }) => listQueuedNotifications(dependencies, creator);

it('announces a published post once, without an email', async () => {
  const post = await schedulePost();
  platforms.setFaults([{ kind: 'lostResponse' }]);
  await runAllAttempts(post);
  expect(await listNotifications(post)).toMatchObject([
    {
      title: 'Posted to YouTube',
      body: `“Three squat cues” is live on ${post.handle}.`,
      data: { type: 'postResult', postId: post.id },
      shouldFallBackToEmail: false,
    },
  ]);
});

it.each([
  [{ kind: 'rejection', message: 'The video is too long.' }, /didn’t go out\. The video is too long\.$/],
  [{ kind: 'revokedAccess', step: 'start' }, /until you link @\S+ again/],
  [{ kind: 'rejection', step: 'status' }, /may be live/],
])('explains the failure after %j, with an email as the fallback', async (fault, expectedBody) => {
  const post = await schedulePost();
  platforms.setFaults([fault]);
  await runAllAttempts(post);
  expect(await listNotifications(post)).toMatchObject([
    { body: expect.stringMatching(expectedBody), shouldFallBackToEmail: true },
  ]);
});

it('reports a confirmation that arrived too late', async () => {
  const post = await schedulePost({ delayMs: -DAY_MS });
  expect(await listNotifications(post)).toMatchObject([{ title: 'Your YouTube post missed its time' }]);
});

it('does not announce a cancellation', async () => {
  const post = await schedulePost();
  await cancelPost(post);
  expect(await listNotifications(post)).toEqual([]);
});

it("does not announce the user's own answer that a post went out", async () => {
  const post = await schedulePost();
  platforms.setFaults([{ kind: 'rejection', step: 'status' }]);
  const body = { expectedRevision: (await runAllAttempts(post)).revision };
  await callRoute(markPostPublishedRoute, { user: post.creator, params: { postId: post.id }, body });
  expect(await listNotifications(post)).toMatchObject([{ title: 'Check your YouTube post' }]);
});

it.each([
  ['Leg day\r\n\r\nPart two', '“Leg day Part two”'],
  ['🏋'.repeat(61), `“${'🏋'.repeat(59)}…”`],
  [' \n', 'Your video'],
])('names a post without a title by its caption (%#)', (caption, expectedName) => {
  const post = { title: null, caption, handle: '@maya', options: { platform: 'x' }, failure: null };
  expect(buildResultNotification(post).body).toBe(`${expectedName} is live on @maya.`);
});
