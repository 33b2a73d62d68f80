import { hash, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import {
  completeAccountLinkRoute,
  listLinkedAccountsRoute,
  OAUTH_APP_REDIRECT_URL,
  startAccountLinkRoute,
} from '@creator/contracts/linkedAccountsApi';
import { prepareUploadRoute } from '@creator/contracts/mediaApi';
import { cancelPostRoute, confirmPostRoute, listChangedPostsRoute, retryPostRoute } from '@creator/contracts/postsApi';
import { afterEach, jest } from '@jest/globals';
import { padVideo, SAMPLE_VIDEO } from '../../../dev/server/sampleVideo.ts';
import { runPublishJob } from '../src/features/publishing/runPublishJob.ts';
import { setUpTestServer } from './setUpTestServer.ts';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export { padVideo, SAMPLE_VIDEO };

/** `setUpTestServer`, with functions for the steps that the app takes to link, upload and confirm. */
export async function setUpPublishingServer(options) {
  const testServer = await setUpTestServer(options);
  const { callRoute, createUser, dependencies, database, outsideServices, clock } = testServer;
  const { platforms } = outsideServices;

  afterEach(() => {
    jest.restoreAllMocks();
  });

  /** Answers the platform's consent page. Resolves to the query that the app receives: `state`, and `code` or `error`. */
  async function authorizeAccount(
    user,
    { brandId = randomUUID(), platform = 'youtube', username = randomUUID(), answer = 'allow' } = {},
  ) {
    const { body } = await callRoute(startAccountLinkRoute, { user, body: { brandId, platform } });
    const response = await fetch(`${outsideServices.url}/device/authorizations`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...body, redirectUrl: OAUTH_APP_REDIRECT_URL, answer, username }),
    });
    const { finalUrl } = await response.json();
    return Object.fromEntries(new URL(finalUrl).searchParams);
  }

  async function linkAccount(user, authorizationOptions) {
    return callRoute(completeAccountLinkRoute, { user, body: await authorizeAccount(user, authorizationOptions) });
  }

  async function listLinkedAccounts(user) {
    return (await callRoute(listLinkedAccountsRoute, { user })).body.linkedAccounts;
  }

  async function prepareUpload(user, video = SAMPLE_VIDEO) {
    const body = { byteCount: video.length, sha256: hash('sha256', video) };
    return (await callRoute(prepareUploadRoute, { user, body })).body;
  }

  async function putVideo(uploadUrl, body = SAMPLE_VIDEO) {
    const response = await fetch(uploadUrl, {
      method: 'PUT',
      headers: { 'Content-Type': 'video/mp4' },
      body,
      duplex: 'half',
    });
    return { statusCode: response.status, body: await response.json() };
  }

  /** A Pro user with a linked account and a stored video. */
  async function createCreator({ platform = 'youtube', video = SAMPLE_VIDEO } = {}) {
    const user = await createUser({ tier: 'pro' });
    const link = { platform, brandId: randomUUID(), username: randomUUID() };
    const { body: linkedAccount } = await linkAccount(user, link);
    const { mediaId, uploadUrl } = await prepareUpload(user, video);
    await putVideo(uploadUrl, video);
    return { ...user, ...link, linkedAccountId: linkedAccount.id, mediaId };
  }

  /** By default, confirms a new YouTube post for the current time. */
  function sendConfirmation(creator, { postId = randomUUID(), ...fields } = {}) {
    const body = {
      expectedRevision: 0,
      brandId: creator.brandId,
      linkedAccountId: creator.linkedAccountId,
      mediaId: creator.mediaId,
      title: 'Three squat cues',
      caption: 'Try the second one.',
      hashtags: ['squat'],
      options: { platform: 'youtube', privacyStatus: 'public', isMadeForKids: false },
      scheduledAt: clock.getCurrentTime().toISOString(),
      ...fields,
    };
    return callRoute(confirmPostRoute, { user: creator, params: { postId }, body });
  }

  /** Resolves to the confirmed post with its `creator`, which is what the functions below take. */
  async function schedulePost({ creator, delayMs = 0, ...fields } = {}) {
    const owner = creator ?? (await createCreator());
    const scheduledAt = new Date(clock.getCurrentTime().getTime() + delayMs).toISOString();
    const { statusCode, body } = await sendConfirmation(owner, { scheduledAt, ...fields });
    if (statusCode !== 200) throw new Error(`The confirmation was refused: ${body.message}`);
    return { ...body, creator: owner };
  }

  async function getPost({ id, creator }) {
    const { body } = await callRoute(listChangedPostsRoute, { user: creator });
    return body.posts.find((post) => post.id === id);
  }

  async function cancelPost({ id, creator }, body) {
    return (await callRoute(cancelPostRoute, { user: creator, params: { postId: id }, body })).body.post;
  }

  async function retryPost(post) {
    const body = { expectedRevision: (await getPost(post)).revision };
    return callRoute(retryPostRoute, { user: post.creator, params: { postId: post.id }, body });
  }

  /** Resolves to undefined when the post has no job. */
  function findJob(post) {
    return database
      .selectFrom('posts')
      .select(['id as postId', 'userId', 'jobId', 'nextAttemptAt'])
      .where('id', '=', post.id)
      .where('jobId', 'is not', null)
      .executeTakeFirst();
  }

  /** Acts as the worker: advances the clock to the post's next attempt, and runs it. */
  async function runNextAttempt(post) {
    const { nextAttemptAt, ...job } = await findJob(post);
    if (nextAttemptAt > clock.getCurrentTime()) clock.setCurrentTime(nextAttemptAt);
    await runPublishJob(dependencies, job);
  }

  /** Resolves to the post in its final state. */
  async function runAllAttempts(post) {
    while (await findJob(post)) await runNextAttempt(post);
    return getPost(post);
  }

  function listReceivedPosts({ creator }) {
    return platforms.listReceivedPosts().filter(({ username }) => username === creator.username);
  }

  function deleteUser({ userId }) {
    return database.deleteFrom('users').where('id', '=', userId).execute();
  }

  function listMediaFileNames() {
    return fs.readdir(testServer.mediaDirectory);
  }

  return {
    ...testServer,
    platforms,
    authorizeAccount,
    linkAccount,
    listLinkedAccounts,
    prepareUpload,
    putVideo,
    createCreator,
    sendConfirmation,
    schedulePost,
    getPost,
    cancelPost,
    retryPost,
    findJob,
    runNextAttempt,
    runAllAttempts,
    listReceivedPosts,
    deleteUser,
    listMediaFileNames,
  };
}
