import { hash, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { MAX_STORED_BYTES_PER_USER, MAX_UPLOAD_BYTES } from '@creator/contracts/limits';
import { prepareUploadRoute } from '@creator/contracts/mediaApi';
import { describe, expect, it, jest } from '@jest/globals';
import { HOUR_MS, padVideo, SAMPLE_VIDEO, setUpPublishingServer } from '../../../test/setUpPublishingServer.ts';
import { waitUntil } from '../../../test/waitUntil.ts';
import { openVideo } from './mediaService.ts';

const testServer = await setUpPublishingServer();
const { callRoute, createUser, deleteUser, dependencies, clock, reportedErrors } = testServer;
const { createCreator, prepareUpload, putVideo, listMediaFileNames } = testServer;

const SAMPLE_AUDIO = await fs.readFile(new URL('../../../../../dev/preview/public/samples/memo.m4a', import.meta.url));

async function prepareUserUpload(video) {
  const user = await createUser({ tier: 'pro' });
  return { user, ...(await prepareUpload(user, video)) };
}

const hasPartialFile = async () => (await listMediaFileNames()).some((fileName) => fileName.endsWith('.partial'));

/** Resolves once the server is writing the first 1,000 bytes. */
async function startSlowUpload(uploadUrl) {
  const body = new PassThrough();
  body.write(SAMPLE_VIDEO.subarray(0, 1000));
  const response = putVideo(uploadUrl, body);
  await waitUntil(hasPartialFile);
  return { body, response };
}

describe('preparing an upload', () => {
  it('returns the same id for the same file', async () => {
    const { user, mediaId } = await prepareUserUpload();
    expect(await prepareUpload(user)).toMatchObject({ status: 'awaitingUpload', mediaId });
  });

  it('reports a finished upload as stored', async () => {
    const creator = await createCreator();
    expect(await prepareUpload(creator)).toEqual({ status: 'stored', mediaId: creator.mediaId });
  });

  it("does not reuse another user's copy of the file", async () => {
    await createCreator();
    expect((await prepareUserUpload()).status).toBe('awaitingUpload');
  });

  it("refuses the one of many concurrent uploads that exceeds the user's storage", async () => {
    const user = await createUser({ tier: 'pro' });
    const responses = await Promise.all(
      Array.from({ length: MAX_STORED_BYTES_PER_USER / MAX_UPLOAD_BYTES + 1 }, () =>
        callRoute(prepareUploadRoute, {
          user,
          body: { byteCount: MAX_UPLOAD_BYTES, sha256: hash('sha256', randomUUID()) },
        }),
      ),
    );
    expect(responses.filter(({ statusCode }) => statusCode !== 200)).toMatchObject([
      { body: { code: 'limitExceeded' } },
    ]);
  });
});

describe('uploading', () => {
  it.each([
    ['a shorter body', SAMPLE_VIDEO.subarray(0, -1), 'size'],
    ['a longer body', padVideo(20_000_000), 'size'],
    ['other bytes', Buffer.alloc(SAMPLE_VIDEO.length), 'checksum'],
  ])('refuses %s and keeps no file', async (_description, body, expectedCause) => {
    const { uploadUrl } = await prepareUserUpload();
    const fileNames = await listMediaFileNames();
    expect(await putVideo(uploadUrl, body)).toMatchObject({
      statusCode: 400,
      body: { message: expect.stringContaining(expectedCause) },
    });
    expect(await listMediaFileNames()).toEqual(fileNames);
  });

  it.each([
    ['text', Buffer.from('This is not a video.')],
    ['an MP4 file without a video track', SAMPLE_AUDIO],
    ['an MP4 file that ends inside its header', SAMPLE_VIDEO.subarray(0, 200)],
    ['an MP4 file that ends inside its frames', SAMPLE_VIDEO.subarray(0, Math.floor(SAMPLE_VIDEO.length / 2))],
  ])('refuses %s', async (_description, file) => {
    const { uploadUrl } = await prepareUserUpload(file);
    expect((await putVideo(uploadUrl, file)).body.userMessage).toBe('This video file can’t be read. Export it again.');
  });

  it('reports a disk error as a fault of the server, and not of the video', async () => {
    const { uploadUrl } = await prepareUserUpload();
    const systemError = Object.assign(new Error('EIO: i/o error, read'), { syscall: 'read' });
    jest.spyOn(dependencies.mediaStorage, 'readBytes').mockRejectedValue(systemError);
    expect((await putVideo(uploadUrl)).statusCode).toBe(500);
  });

  it('accepts the same upload twice at once', async () => {
    const { uploadUrl } = await prepareUserUpload();
    const responses = await Promise.all([putVideo(uploadUrl), putVideo(uploadUrl)]);
    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200]);
  });

  it('accepts a repeat of a finished upload', async () => {
    const { uploadUrl } = await prepareUserUpload();
    await putVideo(uploadUrl);
    expect((await putVideo(uploadUrl)).statusCode).toBe(200);
  });

  it('refuses an expired URL', async () => {
    const { uploadUrl } = await prepareUserUpload();
    clock.advanceTime(25 * HOUR_MS);
    expect((await putVideo(uploadUrl)).statusCode).toBe(404);
  });

  it("refuses the signature of another video's URL", async () => {
    const { mediaId, uploadUrl } = await prepareUserUpload();
    const { mediaId: otherMediaId } = await prepareUserUpload();
    expect((await putVideo(uploadUrl.replace(mediaId, otherMediaId))).statusCode).toBe(404);
  });

  it('discards an interrupted upload without reporting an error', async () => {
    const { body, response } = await startSlowUpload((await prepareUserUpload()).uploadUrl);
    body.destroy(new Error('Connection lost'));
    await expect(response).rejects.toThrow();
    await waitUntil(async () => !(await hasPartialFile()));
    expect(reportedErrors).toEqual([]);
  });

  it('keeps no file when the user is deleted during the upload', async () => {
    const { user, uploadUrl } = await prepareUserUpload();
    const fileNames = await listMediaFileNames();
    const { body, response } = await startSlowUpload(uploadUrl);
    await deleteUser(user);
    body.end(SAMPLE_VIDEO.subarray(1000));
    expect((await response).statusCode).toBe(404);
    expect(await listMediaFileNames()).toEqual(fileNames);
  });
});

describe('downloading', () => {
  const createDownloadUrl = async () => (await openVideo(dependencies, (await createCreator()).mediaId)).downloadUrl;

  it.each([
    ['', 200, SAMPLE_VIDEO],
    ['bytes=10-19', 206, SAMPLE_VIDEO.subarray(10, 20)],
    ['bytes=1000-', 206, SAMPLE_VIDEO.subarray(1000)],
    ['bytes=-5', 206, SAMPLE_VIDEO.subarray(-5)],
    ['bytes=0-1,5-6', 200, SAMPLE_VIDEO],
    ['bytes=999999999-', 416, Buffer.alloc(0)],
  ])('answers the range %j with status %i', async (range, expectedStatus, expectedBytes) => {
    const response = await fetch(await createDownloadUrl(), { headers: { Range: range } });
    expect(response.status).toBe(expectedStatus);
    expect(hash('sha256', await response.bytes())).toBe(hash('sha256', expectedBytes));
  });

  it('refuses an upload URL', async () => {
    const { uploadUrl } = await prepareUserUpload();
    await putVideo(uploadUrl);
    expect((await fetch(uploadUrl)).status).toBe(404);
  });
});
