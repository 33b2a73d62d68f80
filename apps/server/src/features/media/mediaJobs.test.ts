import { randomUUID } from 'node:crypto';
import { describe, expect, it, jest } from '@jest/globals';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  padVideo,
  SAMPLE_VIDEO,
  setUpPublishingServer,
} from '../../../test/setUpPublishingServer.ts';
import { generatePartialFileName, getVideoFileName } from './mediaFileNames.ts';
import { deleteOrphanedFiles, deleteUnusedMedia } from './mediaJobs.ts';

const testServer = await setUpPublishingServer();
const { dependencies, platforms, clock } = testServer;
const { createCreator, schedulePost, cancelPost, retryPost, runAllAttempts, listMediaFileNames } = testServer;

describe('deleteUnusedMedia', () => {
  async function isStoredAfter(durationMs, { mediaId }) {
    clock.advanceTime(durationMs);
    await deleteUnusedMedia(dependencies);
    return (await listMediaFileNames()).includes(getVideoFileName(mediaId));
  }

  async function createFailedPost() {
    const post = await schedulePost();
    platforms.setFaults([{ kind: 'rejection' }]);
    await runAllAttempts(post);
    return post;
  }

  it.each([
    ['published', runAllAttempts],
    ['cancelled', cancelPost],
  ])('deletes the video after its last post is %s', async (_state, endPost) => {
    const post = await schedulePost();
    await endPost(post);
    expect(await isStoredAfter(11 * MINUTE_MS, post)).toBe(false);
  });

  it('keeps the video while another of its posts is scheduled', async () => {
    const post = await schedulePost();
    await schedulePost({ creator: post.creator, delayMs: 30 * DAY_MS });
    await runAllAttempts(post);
    expect(await isStoredAfter(29 * DAY_MS, post)).toBe(true);
  });

  it('keeps the video when its first post is published before the others are confirmed', async () => {
    const post = await schedulePost();
    await runAllAttempts(post);
    expect(await isStoredAfter(5 * MINUTE_MS, post)).toBe(true);
  });

  it("keeps a failed post's video for seven days", async () => {
    const post = await createFailedPost();
    expect(await isStoredAfter(6.9 * DAY_MS, post)).toBe(true);
    expect(await isStoredAfter(0.2 * DAY_MS, post)).toBe(false);
  });

  it('keeps the video of a post that is retried', async () => {
    const post = await createFailedPost();
    await retryPost(post);
    expect(await isStoredAfter(8 * DAY_MS, post)).toBe(true);
  });

  it('makes a later retry fail with an explanation', async () => {
    const post = await createFailedPost();
    clock.advanceTime(8 * DAY_MS);
    await deleteUnusedMedia(dependencies);
    expect((await retryPost(post)).body.userMessage).toContain('for 7 days');
  });

  it('deletes the earlier video of a post that is confirmed with another one', async () => {
    const { id: postId, revision: expectedRevision, creator } = await schedulePost({ delayMs: DAY_MS });
    const video = padVideo(SAMPLE_VIDEO.length + 100);
    const { mediaId, uploadUrl } = await testServer.prepareUpload(creator, video);
    await testServer.putVideo(uploadUrl, video);
    await schedulePost({ creator, postId, expectedRevision, mediaId, delayMs: DAY_MS });
    expect(await isStoredAfter(11 * MINUTE_MS, creator)).toBe(false);
    expect(await isStoredAfter(0, { mediaId })).toBe(true);
  });

  it('succeeds when an account is deleted while it runs', async () => {
    const creators = [await createCreator(), await createCreator()];
    jest
      .spyOn(dependencies.mediaStorage, 'deleteFile')
      .mockImplementation(() => Promise.all(creators.map(testServer.deleteUser)));
    clock.advanceTime(2 * DAY_MS);
    await expect(deleteUnusedMedia(dependencies)).resolves.toBeUndefined();
  });

  it('keeps a video that no post uses for one day', async () => {
    const creator = await createCreator();
    expect(await isStoredAfter(23 * HOUR_MS, creator)).toBe(true);
    expect(await isStoredAfter(2 * HOUR_MS, creator)).toBe(false);
  });
});

describe('deleteOrphanedFiles', () => {
  async function listFileNamesAfter(durationMs) {
    clock.advanceTime(durationMs);
    await deleteOrphanedFiles(dependencies);
    return listMediaFileNames();
  }

  it.each([
    ['deletes a video without a row', getVideoFileName(randomUUID()), 2 * HOUR_MS, false],
    ['deletes an abandoned partial file', generatePartialFileName(), 2 * HOUR_MS, false],
    ['keeps a partial file that was written recently', generatePartialFileName(), MINUTE_MS, true],
    ["keeps a file that is not the server's", 'notes.txt', 2 * HOUR_MS, true],
  ])('%s', async (_description, fileName, ageMs, isKept) => {
    await dependencies.mediaStorage.writeFile(fileName, [Buffer.from('content')]);
    expect((await listFileNamesAfter(ageMs)).includes(fileName)).toBe(isKept);
  });

  it('keeps a video that has a row', async () => {
    const { mediaId } = await createCreator();
    expect(await listFileNamesAfter(2 * HOUR_MS)).toContain(getVideoFileName(mediaId));
  });
});
