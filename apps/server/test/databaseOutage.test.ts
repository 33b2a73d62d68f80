import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from '@jest/globals';
import { setConnectionsAllowed, terminateConnections } from '../../../dev/server/postgres.ts';
import { setUpPublishingServer } from './setUpPublishingServer.ts';
import { waitUntil } from './waitUntil.ts';

const CREATOR_COUNT = 6;
/** A job that was running is delivered again after its heartbeat timeout. */
const RECOVERY_TIMEOUT_MS = 90_000;

const { createCreator, sendConfirmation, dependencies, database, databaseUrl, platforms } = await setUpPublishingServer(
  { shouldStartWorkers: true },
);

const acknowledgedPostIds = [];
const errorCodes = [];
let isOutageOver = false;
let isListeningAgain = false;

/** Repeats a refused confirmation, as the app's request queue does. */
async function confirmPosts(creator) {
  while (!isOutageOver) {
    const postId = randomUUID();
    await waitUntil(async () => {
      const { statusCode, body } = await sendConfirmation(creator, { postId, title: postId });
      if (statusCode !== 200) errorCodes.push(body.code);
      return statusCode === 200;
    }, RECOVERY_TIMEOUT_MS);
    acknowledgedPostIds.push(postId);
  }
}

async function interruptDatabase() {
  await waitUntil(() => acknowledgedPostIds.length >= CREATOR_COUNT);
  await setConnectionsAllowed(databaseUrl, false);
  await terminateConnections(databaseUrl);
  await waitUntil(() => errorCodes.length >= 20 * CREATOR_COUNT);
  await setConnectionsAllowed(databaseUrl, true);
  isOutageOver = true;
}

async function listPostStates() {
  return (await database.selectFrom('posts').select('state').execute()).map(({ state }) => state);
}

beforeAll(async () => {
  const creators = await Promise.all(Array.from({ length: CREATOR_COUNT }, () => createCreator()));
  dependencies.jobQueue.once('listening', () => (isListeningAgain = true));
  await Promise.all([interruptDatabase(), ...creators.map(confirmPosts)]);
  await waitUntil(
    async () => (await listPostStates()).every((state) => state !== 'scheduled' && state !== 'publishing'),
    RECOVERY_TIMEOUT_MS,
  );
}, 2 * RECOVERY_TIMEOUT_MS);

it('answers `unavailable` during the outage', () => {
  expect(new Set(errorCodes)).toEqual(new Set(['unavailable']));
});

it('sends each acknowledged post to its platform exactly once', () => {
  expect(
    platforms
      .listReceivedPosts()
      .map(({ title }) => title)
      .sort(),
  ).toEqual(acknowledgedPostIds.sort());
});

it('reports each acknowledged post as published', async () => {
  expect(await listPostStates()).toEqual(acknowledgedPostIds.map(() => 'published'));
});

it('listens for new jobs again', async () => {
  await waitUntil(() => isListeningAgain);
  expect(isListeningAgain).toBe(true);
});
