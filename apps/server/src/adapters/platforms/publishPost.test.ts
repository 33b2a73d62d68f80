import { describe, expect, it } from '@jest/globals';
import { calculateChecksum, PLATFORMS, setUpPlatformServer } from '../../../test/setUpPlatformServer.ts';
import { MINUTE_MS, padVideo, SAMPLE_VIDEO } from '../../../test/setUpPublishingServer.ts';
import { CHUNK_BYTE_COUNT as TIKTOK_CHUNK_BYTE_COUNT } from './tiktok/chunkedUpload.ts';
import { SEGMENT_BYTE_COUNT } from './x/mediaUpload.ts';
import { CHUNK_BYTE_COUNT as YOUTUBE_CHUNK_BYTE_COUNT } from './youtube/publishToYouTube.ts';

const testServer = await setUpPlatformServer();
const { schedulePlatformPost, runUntilFault, runAllAttempts, suspendBeforeSending, killAfterPublishing } = testServer;
const { getPost, getRemotePostId, retryPost, findJob, listReceivedPosts, listReceivedChecksums } = testServer;
const { platforms, clock, logLines } = testServer;

const CHUNK_BYTE_COUNTS = { tiktok: TIKTOK_CHUNK_BYTE_COUNT, youtube: YOUTUBE_CHUNK_BYTE_COUNT, x: SEGMENT_BYTE_COUNT };
const COMMON_STEPS = ['start', 'upload', 'publish', 'status'];
const STEPS_BY_PLATFORM = {
  tiktok: ['identity', ...COMMON_STEPS],
  instagram: ['identity', ...COMMON_STEPS],
  youtube: COMMON_STEPS,
  x: COMMON_STEPS,
};
const RECOVERABLE_FAULT_KINDS = [
  'lostRequest',
  'lostResponse',
  'errorAfterEffect',
  'serverError',
  'rateLimit',
  'expiredToken',
];

/** The `upload` step exists only for a video of several chunks. */
function selectVideo(platform, step) {
  const chunkByteCount = CHUNK_BYTE_COUNTS[platform];
  return step === 'upload' && chunkByteCount ? padVideo(2 * chunkByteCount + 1000) : SAMPLE_VIDEO;
}

describe.each(PLATFORMS)('%s', (platform) => {
  it("stores the platform's id exactly", async () => {
    const post = await schedulePlatformPost(platform);
    await runAllAttempts(post);
    expect(await getRemotePostId(post)).toBe(listReceivedPosts(post)[0].remotePostId);
  });

  it('sends a caption with emoji and reserved characters unchanged', async () => {
    const post = await schedulePlatformPost(platform, { caption: 'Knees out 🏋️ & 100% + "más" 深蹲' });
    await runAllAttempts(post);
    expect(listReceivedPosts(post)[0].caption).toBe('Knees out 🏋️ & 100% + "más" 深蹲\n\n#squat');
  });

  describe.each(STEPS_BY_PLATFORM[platform])('with a fault in the %s step', (step) => {
    it.each(RECOVERABLE_FAULT_KINDS)('publishes one intact video after %s', async (kind) => {
      const video = selectVideo(platform, step);
      const post = await runUntilFault(platform, { kind, step }, { video });
      expect((await runAllAttempts(post)).state).toBe('published');
      expect(listReceivedChecksums(post)).toEqual([calculateChecksum(video)]);
    });
  });

  it('learns the id of a post whose response was lost', async () => {
    const post = await runUntilFault(platform, { kind: 'lostResponse' });
    await runAllAttempts(post);
    expect(await getRemotePostId(post)).toBe(listReceivedPosts(post)[0].remotePostId);
  });

  it('publishes once when the worker is killed after the platform has accepted the post', async () => {
    const post = await schedulePlatformPost(platform);
    await killAfterPublishing(post);
    expect((await runAllAttempts(post)).state).toBe('published');
    expect(listReceivedPosts(post)).toHaveLength(1);
  });

  it('publishes once when a suspended worker sends after its successor has finished', async () => {
    const post = await schedulePlatformPost(platform);
    const resumeAttempt = await suspendBeforeSending(post);
    await runAllAttempts(post);
    await resumeAttempt();
    expect((await getPost(post)).state).toBe('published');
    expect(listReceivedPosts(post)).toHaveLength(1);
  });

  it.each(['start', 'publish'])("fails with the platform's message after a rejection in the %s step", async (step) => {
    const post = await runUntilFault(platform, { kind: 'rejection', step, message: 'Uploads are disabled.' });
    expect((await getPost(post)).failure).toEqual({
      failureKind: 'rejected',
      platformMessage: 'Uploads are disabled.',
    });
  });

  it('publishes once when the user retries a rejected post', async () => {
    const post = await runUntilFault(platform, { kind: 'rejection' });
    await retryPost(post);
    expect((await runAllAttempts(post)).state).toBe('published');
    expect(listReceivedPosts(post)).toHaveLength(1);
  });

  it('waits for ten minutes of processing in a delayed job', async () => {
    const post = await runUntilFault(platform, { kind: 'slowProcessing', processingMs: 10 * MINUTE_MS });
    expect((await getPost(post)).state).toBe('publishing');
    expect((await findJob(post)).nextAttemptAt - Date.parse(post.scheduledAt)).toBeGreaterThanOrEqual(1000);
  });

  it('reports the post as published about a minute after processing ends, at the latest', async () => {
    const post = await runUntilFault(platform, { kind: 'slowProcessing', processingMs: 10 * MINUTE_MS });
    expect((await runAllAttempts(post)).state).toBe('published');
    const elapsedMinutes = (clock.getCurrentTime() - Date.parse(post.scheduledAt)) / MINUTE_MS;
    expect([10, 11]).toContain(Math.floor(elapsedMinutes));
  });

  it("does not log the platform's message, which can quote the caption", async () => {
    await runUntilFault(platform, { kind: 'rejection', step: 'start', message: 'Private words' });
    expect(logLines.join()).not.toContain('Private words');
  });

  it('publishes once after consecutive faults in the request that publishes', async () => {
    const post = await schedulePlatformPost(platform);
    platforms.setFaults(
      ['serverError', 'expiredToken', 'lostRequest', 'rateLimit', 'lostResponse'].map((kind) => ({ kind })),
    );
    expect((await runAllAttempts(post)).state).toBe('published');
    expect(listReceivedPosts(post)).toHaveLength(1);
  });
});

describe.each(Object.entries(CHUNK_BYTE_COUNTS))('%s, with chunks of %i bytes', (platform, chunkByteCount) => {
  it.each([chunkByteCount, chunkByteCount + 1, 2 * chunkByteCount - 1, 2 * chunkByteCount])(
    'uploads %i bytes intact',
    async (byteCount) => {
      const video = padVideo(byteCount);
      const post = await schedulePlatformPost(platform, { video });
      await runAllAttempts(post);
      expect(listReceivedChecksums(post)).toEqual([calculateChecksum(video)]);
    },
  );
});

// Instagram's `upload` step is its own download, which needs no token. X replaces an upload whose status is refused.
describe.each([
  ['tiktok', 'identity', 'rejected', 'relinkRequired'],
  ['tiktok', 'start', 'rejected', 'relinkRequired'],
  ['tiktok', 'upload', 'rejected', 'relinkRequired'],
  ['tiktok', 'publish', 'rejected', 'unconfirmed'],
  ['tiktok', 'status', 'unconfirmed', 'unconfirmed'],
  ['instagram', 'identity', 'rejected', 'relinkRequired'],
  ['instagram', 'start', 'rejected', 'relinkRequired'],
  ['instagram', 'upload', 'rejected', 'published'],
  ['instagram', 'status', 'rejected', 'relinkRequired'],
  ['instagram', 'publish', 'rejected', 'relinkRequired'],
  ['youtube', 'start', 'rejected', 'relinkRequired'],
  ['youtube', 'upload', 'rejected', 'relinkRequired'],
  ['youtube', 'publish', 'rejected', 'unconfirmed'],
  ['youtube', 'status', 'unconfirmed', 'unconfirmed'],
  ['x', 'start', 'rejected', 'relinkRequired'],
  ['x', 'upload', 'rejected', 'relinkRequired'],
  ['x', 'status', 'published', 'relinkRequired'],
  ['x', 'publish', 'rejected', 'relinkRequired'],
])('%s, with a permanent fault in the %s step', (platform, step, resultAfterRejection, resultAfterRevocation) => {
  it.each([
    [resultAfterRejection, 'rejection'],
    [resultAfterRevocation, 'revokedAccess'],
  ])('ends as %s after %s', async (expectedResult, kind) => {
    const post = await runUntilFault(platform, { kind, step }, { video: selectVideo(platform, step) });
    const { state, failure } = await runAllAttempts(post);
    expect(failure?.failureKind ?? state).toBe(expectedResult);
  });
});

it.each([
  ['tiktok', (username, id) => `https://www.tiktok.com/@${username}/video/${id}`],
  ['instagram', (_username, id) => `https://www.instagram.com/reel/${id}/`],
  ['youtube', (_username, id) => `https://www.youtube.com/shorts/${id}`],
  ['x', (username, id) => `https://x.com/${username}/status/${id}`],
])('links to the post on %s', async (platform, buildPermalink) => {
  const post = await schedulePlatformPost(platform);
  const { permalink } = await runAllAttempts(post);
  expect(permalink).toBe(buildPermalink(post.creator.username, listReceivedPosts(post)[0].remotePostId));
});
