import { describe, expect, it, jest } from '@jest/globals';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  padVideo,
  SAMPLE_VIDEO,
  setUpPublishingServer,
} from '../../../test/setUpPublishingServer.ts';
import { getVideoFileName } from './mediaFileNames.ts';
import { deleteUnusedMedia, runDueFileCleanups } from './mediaJobs.ts';
import { receiveUpload } from './receiveUpload.ts';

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

describe('runDueFileCleanups', () => {
  const { mediaStorage } = dependencies;

  async function listFileNamesAfter(durationMs) {
    clock.advanceTime(durationMs);
    await runDueFileCleanups(dependencies);
    return listMediaFileNames();
  }

  /** Stops the operation at its call of `methodName`, as a killed process does. Resolves to that call's arguments. */
  function interruptBefore(methodName, startOperation) {
    return new Promise((resolve) => {
      jest.spyOn(mediaStorage, methodName).mockImplementationOnce((...callArguments) => {
        resolve(callArguments);
        return new Promise(() => undefined);
      });
      startOperation();
    });
  }

  async function interruptUpload() {
    const user = await testServer.createUser({ tier: 'pro' });
    const { mediaId, uploadUrl } = await testServer.prepareUpload(user);
    const [partialFileName, videoFileName] = await interruptBefore('renameFile', () =>
      receiveUpload(dependencies, mediaId, [SAMPLE_VIDEO]),
    );
    return { user, uploadUrl, partialFileName, videoFileName };
  }

  it('deletes the video of a process that stopped after deleting its row', async () => {
    await createCreator();
    clock.advanceTime(2 * DAY_MS);
    const [videoFileName] = await interruptBefore('deleteFile', () => deleteUnusedMedia(dependencies));
    expect(await listMediaFileNames()).toContain(videoFileName);
    expect(await listFileNamesAfter(0)).not.toContain(videoFileName);
  });

  it('keeps the partial file of an interrupted upload for one day', async () => {
    const { partialFileName } = await interruptUpload();
    expect(await listFileNamesAfter(23 * HOUR_MS)).toContain(partialFileName);
    expect(await listFileNamesAfter(2 * HOUR_MS)).not.toContain(partialFileName);
  });

  it("deletes a video that an interrupted upload renamed after its user's deletion", async () => {
    const { user, partialFileName, videoFileName } = await interruptUpload();
    await testServer.deleteUser(user);
    await mediaStorage.renameFile(partialFileName, videoFileName);
    expect(await listFileNamesAfter(25 * HOUR_MS)).not.toContain(videoFileName);
  });

  it('keeps the video when an interrupted upload has been repeated', async () => {
    const { uploadUrl, videoFileName } = await interruptUpload();
    await testServer.putVideo(uploadUrl);
    expect(await listFileNamesAfter(25 * HOUR_MS)).toContain(videoFileName);
  });
});
