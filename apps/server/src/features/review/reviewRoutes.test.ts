import { randomUUID } from 'node:crypto';
import { expect, it } from '@jest/globals';
import { DAY_MS, HOUR_MS } from '../../../test/setUpPublishingServer.ts';
import { setUpReviewServer } from '../../../test/setUpReviewServer.ts';
import { deleteUnusedMedia } from '../media/mediaJobs.ts';
import { deleteOldReviewLinks } from './reviewJobs.ts';
import { CHANGED_LINKS_PAGE_SIZE } from './reviewRepository.ts';

const testServer = await setUpReviewServer();
const { server, clock, database, dependencies, createUser, prepareUpload, listMediaFileNames } = testServer;
const { createUploader, requestLink, createLink, listLinks, getLink, revokeLink, postComment } = testServer;

async function isVideoStoredAfter({ creator }, durationMs) {
  clock.advanceTime(durationMs);
  await deleteUnusedMedia(dependencies);
  return (await listMediaFileNames()).includes(`${creator.mediaId}.mp4`);
}

function endSubscription({ userId }) {
  return database.updateTable('subscriptions').set({ userId: null }).where('userId', '=', userId).execute();
}

it('creates a link with a 128-bit token', async () => {
  expect((await createLink()).path).toMatch(/^\/r\/[0-9a-f]{32}$/);
});

it('sets a link to expire after 30 days', async () => {
  const link = await createLink();
  expect(Date.parse(link.expiresAt) - Date.parse(link.createdAt)).toBe(30 * DAY_MS);
});

it('does not store the token as plain text', async () => {
  const link = await createLink();
  const rows = await database.selectFrom('reviewLinks').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain(link.path.slice('/r/'.length));
});

it('refuses a link below Studio', async () => {
  const { body } = await requestLink(await createUploader({ tier: 'pro' }));
  expect(body.code).toBe('tierRequired');
});

it('returns the same link for a repeated idempotency key', async () => {
  const creator = await createUploader();
  const fields = { idempotencyKey: randomUUID() };
  const [first, second] = await Promise.all([requestLink(creator, fields), requestLink(creator, fields)]);
  expect(second).toEqual({ statusCode: 200, body: first.body });
});

it('creates no link for a video that was never received', async () => {
  const user = await createUser({ tier: 'studio' });
  const { mediaId } = await prepareUpload(user);
  expect((await requestLink(user, { mediaId })).statusCode).toBe(404);
  expect((await listLinks(user)).reviewLinks).toEqual([]);
});

it('refuses another user’s video', async () => {
  const { mediaId } = await createUploader();
  expect((await requestLink(await createUser({ tier: 'studio' }), { mediaId })).statusCode).toBe(404);
});

it('lists nothing when no link changed after the cursor', async () => {
  const { creator } = await createLink();
  const { cursor } = await listLinks(creator);
  expect(await listLinks(creator, cursor)).toEqual({ reviewLinks: [], cursor, hasMore: false });
});

it('lists a link again after a comment', async () => {
  const link = await createLink();
  const { cursor } = await listLinks(link.creator);
  await postComment(link);
  expect((await listLinks(link.creator, cursor)).reviewLinks).toMatchObject([{ id: link.id, revision: 2 }]);
});

it('lists many links in pages', async () => {
  const creator = await createUploader();
  for (let index = 0; index <= CHANGED_LINKS_PAGE_SIZE; index++) await requestLink(creator);
  const firstPage = await listLinks(creator);
  expect(firstPage.hasMore).toBe(true);
  expect(await listLinks(creator, firstPage.cursor)).toMatchObject({ reviewLinks: [{}], hasMore: false });
});

it('reports no further page after exactly one full page', async () => {
  const creator = await createUploader();
  for (let index = 0; index < CHANGED_LINKS_PAGE_SIZE; index++) await requestLink(creator);
  expect((await listLinks(creator)).hasMore).toBe(false);
});

it('does not list another user’s links', async () => {
  await createLink();
  expect((await listLinks(await createUser())).reviewLinks).toEqual([]);
});

it('does not revoke another user’s link', async () => {
  const link = await createLink();
  expect(await revokeLink({ ...link, creator: await createUser() })).toBeNull();
  expect((await getLink(link)).revokedAt).toBeNull();
});

it('changes nothing on a repeated revocation', async () => {
  const link = await createLink();
  const revokedLink = await revokeLink(link);
  expect(await revokeLink(link)).toEqual(revokedLink);
});

it('keeps a link active after a downgrade', async () => {
  const link = await createLink();
  await endSubscription(link.creator);
  expect((await server.inject(link.path)).statusCode).toBe(200);
});

it('revokes a link after a downgrade', async () => {
  const link = await createLink();
  await endSubscription(link.creator);
  expect((await revokeLink(link)).revokedAt).toEqual(expect.any(String));
});

it('keeps the video while the link is active', async () => {
  expect(await isVideoStoredAfter(await createLink(), 30 * DAY_MS - HOUR_MS)).toBe(true);
});

it('deletes the video when the link expires', async () => {
  expect(await isVideoStoredAfter(await createLink(), 30 * DAY_MS)).toBe(false);
});

it('deletes the video after a revocation', async () => {
  const link = await createLink();
  await revokeLink(link);
  expect(await isVideoStoredAfter(link, HOUR_MS)).toBe(false);
});

it('keeps a revoked link’s video while another link shows it', async () => {
  const link = await createLink();
  await requestLink(link.creator);
  await revokeLink(link);
  expect(await isVideoStoredAfter(link, HOUR_MS)).toBe(true);
});

it.each([
  { dayCount: 119, expectedCommentCount: 1 },
  { dayCount: 121, expectedCommentCount: 0 },
])('holds $expectedCommentCount comments $dayCount days after sharing', async ({ dayCount, expectedCommentCount }) => {
  const link = await createLink();
  await postComment(link);
  clock.advanceTime(dayCount * DAY_MS);
  await deleteOldReviewLinks(dependencies);
  const rows = await database.selectFrom('reviewComments').select('id').where('reviewLinkId', '=', link.id).execute();
  expect(rows).toHaveLength(expectedCommentCount);
});

it('deletes a link with its creator’s account', async () => {
  const link = await createLink();
  await postComment(link);
  await testServer.deleteUser(link.creator);
  expect((await server.inject(link.path)).statusCode).toBe(404);
});
