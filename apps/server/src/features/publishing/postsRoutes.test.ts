import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { listChangedPostsRoute, markPostPublishedRoute, retryPostRoute } from '@creator/contracts/postsApi';
import { describe, expect, it, jest } from '@jest/globals';
import { DAY_MS, HOUR_MS, padVideo, setUpPublishingServer } from '../../../test/setUpPublishingServer.ts';
import { revisePost } from './postsRepository.ts';
import { CHANGED_POSTS_PAGE_SIZE } from './postsRepository.ts';
import { runTransition } from './postTransitions.ts';

const testServer = await setUpPublishingServer();
const { callRoute, createUser, createCreator, prepareUpload, dependencies, platforms, clock } = testServer;
const { sendConfirmation, schedulePost, getPost, cancelPost, retryPost, listReceivedPosts } = testServer;
const { findJob, runNextAttempt, runAllAttempts } = testServer;

const confirmAgain = (post, fields) =>
  sendConfirmation(post.creator, { postId: post.id, expectedRevision: post.revision, ...fields });
const sendCommand = (route, post) =>
  callRoute(route, { user: post.creator, params: { postId: post.id }, body: { expectedRevision: post.revision } });

async function createFinishedPost(faults = []) {
  const post = await schedulePost();
  platforms.setFaults(faults);
  return { ...post, ...(await runAllAttempts(post)) };
}
const createRejectedPost = () => createFinishedPost([{ kind: 'rejection' }]);
/** The platform has the video, and refused to say so. */
const createUnconfirmedPost = () => createFinishedPost([{ kind: 'rejection', step: 'status' }]);

async function createCancelledPost() {
  const post = await schedulePost({ delayMs: HOUR_MS });
  return { ...post, ...(await cancelPost(post)) };
}

describe('confirming', () => {
  it('schedules the post for the pinned handle', async () => {
    const post = await schedulePost({ delayMs: HOUR_MS });
    expect(post).toMatchObject({
      state: 'scheduled',
      revision: 1,
      platform: 'youtube',
      handle: `@${post.creator.username}`,
    });
  });

  it('stores one post when the same confirmation arrives twice at once', async () => {
    const post = { id: randomUUID(), revision: 0, creator: await createCreator() };
    const responses = await Promise.all([confirmAgain(post), confirmAgain(post)]);
    expect(responses.map(({ body }) => body.revision)).toEqual([1, 1]);
  });

  it('stores no post when its job cannot be queued', async () => {
    const post = { id: randomUUID(), revision: 0, creator: await createCreator() };
    jest.spyOn(dependencies.jobQueue, 'send').mockRejectedValue(new Error('Queue unavailable'));
    expect((await confirmAgain(post)).statusCode).toBe(500);
    expect(await getPost(post)).toBeUndefined();
  });

  it('publishes the text of the latest confirmation', async () => {
    const post = await schedulePost({ delayMs: HOUR_MS });
    await confirmAgain(post, { title: 'A better title' });
    await runAllAttempts(post);
    expect(listReceivedPosts(post)).toMatchObject([{ title: 'A better title' }]);
  });

  it.each([
    ['published', createFinishedPost],
    ['cancelled', createCancelledPost],
  ])('ignores a replayed confirmation of a %s post', async (state, createPost) => {
    const post = await createPost();
    expect((await confirmAgain(post, { expectedRevision: 0 })).body.state).toBe(state);
    expect(await findJob(post)).toBeUndefined();
  });

  it.each([
    ['published', 'published', createFinishedPost],
    ['cancelled', 'scheduled', createCancelledPost],
    ['rejected', 'scheduled', createRejectedPost],
  ])('with the current revision of a %s post results in %s', async (_description, expectedState, createPost) => {
    expect((await confirmAgain(await createPost())).body.state).toBe(expectedState);
  });

  it('refuses an unconfirmed post until the user has answered', async () => {
    expect((await confirmAgain(await createUnconfirmedPost())).body.userMessage).toContain('Check the account first.');
  });

  it('stores a confirmation that arrives two days late as missed', async () => {
    const post = await schedulePost({ delayMs: -2 * DAY_MS });
    expect(post).toMatchObject({ state: 'failed', failure: { failureKind: 'missed' } });
  });

  it.each([
    ['Fill in or remove [your number].', { caption: 'I lifted [your number] kg' }],
    ['YouTube needs a title.', { title: null }],
    ['You can schedule up to 90 days ahead.', { scheduledAt: new Date(Date.now() + 92 * DAY_MS).toISOString() }],
    ['That X account is no longer linked.', { options: { platform: 'x' } }],
    ['That YouTube account is no longer linked.', { brandId: randomUUID() }],
  ])('refuses with the message "%s"', async (expectedMessage, fields) => {
    expect((await sendConfirmation(await createCreator(), fields)).body.userMessage).toContain(expectedMessage);
  });

  it('refuses a video that has not arrived', async () => {
    const creator = await createCreator();
    const { mediaId } = await prepareUpload(creator, padVideo(4_000_000));
    expect((await sendConfirmation(creator, { mediaId })).body.code).toBe('notFound');
  });

  it.each([
    ['mediaId', 'notFound'],
    ['linkedAccountId', 'invalidRequest'],
    ['postId', 'invalidRequest'],
  ])("refuses another user's %s", async (fieldName, expectedCode) => {
    const otherPost = await schedulePost({ delayMs: HOUR_MS });
    const fields = { ...otherPost, postId: otherPost.id };
    const brandFields = fieldName === 'linkedAccountId' && { brandId: otherPost.brandId };
    const { body } = await sendConfirmation(await createCreator(), { ...brandFields, [fieldName]: fields[fieldName] });
    expect(body.code).toBe(expectedCode);
  });
});

describe('cancelling', () => {
  it('refuses a first confirmation that arrives after the cancellation', async () => {
    const post = { id: randomUUID(), revision: 0, creator: await createCreator() };
    expect(await cancelPost(post)).toBeNull();
    expect((await confirmAgain(post)).body.code).toBe('conflict');
  });

  it('ignores a second confirmation that arrives after its own cancellation', async () => {
    const post = await createCancelledPost();
    await cancelPost(post);
    expect((await confirmAgain(post)).body.state).toBe('cancelled');
  });

  it('loses once the request that publishes has been sent', async () => {
    const post = await schedulePost();
    platforms.setFaults([{ kind: 'lostResponse' }]);
    await runNextAttempt(post);
    expect((await cancelPost(post)).state).toBe('publishing');
  });

  it.each([undefined, { isUnconfirmedAcknowledged: false }])(
    'leaves an unconfirmed post unchanged for the body %j',
    async (body) => {
      const { creator, ...post } = await createUnconfirmedPost();
      expect(await cancelPost({ ...post, creator }, body)).toEqual(post);
    },
  );

  it('cancels an unconfirmed post that the user has acknowledged', async () => {
    const post = await createUnconfirmedPost();
    expect((await cancelPost(post, { isUnconfirmedAcknowledged: true })).state).toBe('cancelled');
  });

  it('loses to a request that is still publishing, even with an acknowledgement', async () => {
    const post = await schedulePost();
    platforms.setFaults([{ kind: 'lostResponse' }]);
    await runNextAttempt(post);
    expect((await cancelPost(post, { isUnconfirmedAcknowledged: true })).state).toBe('publishing');
  });

  it('loses while a retry waits for the video of the earlier request', async () => {
    const post = await createFinishedPost([{ kind: 'slowProcessing' }, { kind: 'rejection', step: 'status' }]);
    await retryPost(post);
    await runNextAttempt(post);
    expect((await cancelPost(post)).state).toBe('publishing');
  });

  it('leaves a published post published', async () => {
    expect((await cancelPost(await createFinishedPost())).state).toBe('published');
  });

  it("does not affect another user's post", async () => {
    const post = await schedulePost({ delayMs: HOUR_MS });
    await cancelPost({ id: post.id, creator: await createUser() });
    expect((await getPost(post)).state).toBe('scheduled');
  });

  it('works after the subscription has ended', async () => {
    const post = await schedulePost({ delayMs: 60 * DAY_MS });
    clock.advanceTime(40 * DAY_MS);
    expect((await cancelPost(post)).state).toBe('cancelled');
  });
});

describe('retrying', () => {
  it.each([
    ['a rejected post', createRejectedPost],
    ['an unconfirmed post that did go out', createUnconfirmedPost],
  ])('results in exactly one video for %s', async (_description, createPost) => {
    const post = await createPost();
    expect((await retryPost(post)).body.state).toBe('scheduled');
    expect(await runAllAttempts(post)).toMatchObject({ state: 'published', failure: null });
    expect(listReceivedPosts(post)).toHaveLength(1);
  });

  it('publishes a missed post now', async () => {
    const post = await schedulePost({ delayMs: -2 * DAY_MS });
    await retryPost(post);
    expect((await runAllAttempts(post)).state).toBe('published');
  });

  it('ignores a replayed retry', async () => {
    const post = await createFinishedPost([{ kind: 'rejection', requestCount: 2 }]);
    await sendCommand(retryPostRoute, post);
    await runAllAttempts(post);
    expect((await sendCommand(retryPostRoute, post)).body.state).toBe('failed');
  });

  it("does not find another user's post", async () => {
    const post = { ...(await createRejectedPost()), creator: await createUser() };
    expect((await sendCommand(retryPostRoute, post)).statusCode).toBe(404);
  });
});

describe('marking as published', () => {
  it('dates an unconfirmed post to when it was sent', async () => {
    const post = await createUnconfirmedPost();
    clock.advanceTime(2 * DAY_MS);
    const { body } = await sendCommand(markPostPublishedRoute, post);
    expect(body.state).toBe('published');
    expect(Date.parse(body.publishedAt) - Date.parse(post.scheduledAt)).toBeLessThan(HOUR_MS);
  });

  it('leaves a rejected post failed', async () => {
    expect((await sendCommand(markPostPublishedRoute, await createRejectedPost())).body.state).toBe('failed');
  });
});

describe('listing changes', () => {
  const listChanges = async (user, cursor) =>
    (await callRoute(listChangedPostsRoute, { user, query: { cursor } })).body;

  it('returns only the posts that changed after the cursor', async () => {
    const post = await schedulePost();
    await schedulePost({ creator: post.creator });
    const { cursor } = await listChanges(post.creator);
    await cancelPost(post);
    expect((await listChanges(post.creator, cursor)).posts).toMatchObject([{ id: post.id, state: 'cancelled' }]);
  });

  it('returns a long list in pages', async () => {
    const creator = await createCreator();
    for (let index = 0; index <= CHANGED_POSTS_PAGE_SIZE; index += 1) await schedulePost({ creator });
    const firstPage = await listChanges(creator);
    const pages = [firstPage, await listChanges(creator, firstPage.cursor)];
    expect(pages.map(({ posts, hasMore }) => [posts.length, hasMore])).toEqual([
      [CHANGED_POSTS_PAGE_SIZE, true],
      [1, false],
    ]);
  });

  it('does not skip a change whose transaction commits slowly', async () => {
    const creator = await createCreator();
    const [slowPost, otherPost] = [await schedulePost({ creator }), await schedulePost({ creator })];
    const { cursor, cancellation } = await runTransition(dependencies, creator.userId, async ({ transaction }) => {
      await revisePost(transaction, slowPost.id, {});
      const cancellation = cancelPost(otherPost);
      await Promise.race([cancellation, sleep(300)]);
      return { cancellation, cursor: (await listChanges(creator)).cursor };
    });
    await cancellation;
    expect((await listChanges(creator, cursor)).posts.map(({ id }) => id)).toEqual([slowPost.id, otherPost.id]);
  });
});
