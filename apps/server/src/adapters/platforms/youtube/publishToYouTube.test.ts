import { hash } from 'node:crypto';
import { describe, expect, it } from '@jest/globals';
import { MINUTE_MS, padVideo, setUpPublishingServer } from '../../../../test/setUpPublishingServer.ts';
import { CHUNK_BYTE_COUNT } from './publishToYouTube.ts';

const {
  createCreator,
  schedulePost,
  getPost,
  retryPost,
  findJob,
  runNextAttempt,
  runAllAttempts,
  listReceivedPosts,
  platforms,
  clock,
} = await setUpPublishingServer();

const THREE_CHUNK_VIDEO = padVideo(2 * CHUNK_BYTE_COUNT + 1000);

const scheduleVideo = async (video) => schedulePost({ creator: await createCreator({ video }) });
const listReceivedChecksums = (post) => listReceivedPosts(post).map(({ sha256 }) => sha256);

describe('without faults', () => {
  it('sends the confirmed text and options', async () => {
    const post = await schedulePost({
      options: { platform: 'youtube', privacyStatus: 'unlisted', isMadeForKids: true },
    });
    await runAllAttempts(post);
    expect(listReceivedPosts(post)).toMatchObject([
      {
        title: 'Three squat cues',
        caption: 'Try the second one.\n\n#squat',
        settings: { privacyStatus: 'unlisted', selfDeclaredMadeForKids: true },
      },
    ]);
  });

  it('links to the Short', async () => {
    const post = await schedulePost();
    const { permalink } = await runAllAttempts(post);
    expect(permalink).toBe(`https://www.youtube.com/shorts/${listReceivedPosts(post)[0].remotePostId}`);
  });

  it.each([CHUNK_BYTE_COUNT, CHUNK_BYTE_COUNT + 1, 2 * CHUNK_BYTE_COUNT])(
    'uploads %i bytes intact',
    async (byteCount) => {
      const video = padVideo(byteCount);
      const post = await scheduleVideo(video);
      await runAllAttempts(post);
      expect(listReceivedChecksums(post)).toEqual([hash('sha256', video)]);
    },
  );
});

describe.each(['start', 'upload', 'publish', 'status'])('with a fault in the %s step', (step) => {
  it.each(['lostRequest', 'lostResponse', 'serverError', 'rateLimit', 'expiredToken'])(
    'publishes one intact video after %s',
    async (kind) => {
      const post = await scheduleVideo(THREE_CHUNK_VIDEO);
      platforms.setFaults([{ kind, step }]);
      expect((await runAllAttempts(post)).state).toBe('published');
      expect(listReceivedChecksums(post)).toEqual([hash('sha256', THREE_CHUNK_VIDEO)]);
    },
  );
});

describe('rejection', () => {
  it.each(['start', 'upload', 'publish'])("fails with YouTube's message in the %s step", async (step) => {
    const post = await scheduleVideo(THREE_CHUNK_VIDEO);
    platforms.setFaults([{ kind: 'rejection', step, message: 'Uploads are disabled.' }]);
    expect((await runAllAttempts(post)).failure).toEqual({
      failureKind: 'rejected',
      platformMessage: 'Uploads are disabled.',
    });
  });

  it('explains a rejection during processing', async () => {
    const post = await schedulePost();
    platforms.youtube.configureAccount(post.creator.username, { rejectionReason: 'duplicate' });
    expect((await runAllAttempts(post)).failure).toEqual({
      failureKind: 'rejected',
      platformMessage: 'This video is already on your channel.',
    });
  });

  it('reports a video that YouTube made private', async () => {
    const post = await schedulePost();
    platforms.youtube.configureAccount(post.creator.username, { forcedPrivacyStatus: 'private' });
    expect((await runAllAttempts(post)).failure.platformMessage).toContain('but it is private');
  });
});

describe('ten minutes of processing', () => {
  async function startSlowPost() {
    const post = await schedulePost();
    platforms.setFaults([{ kind: 'slowProcessing', processingMs: 10 * MINUTE_MS }]);
    await runNextAttempt(post);
    return post;
  }

  it('releases the worker and waits in a delayed job', async () => {
    const post = await startSlowPost();
    expect((await getPost(post)).state).toBe('publishing');
    expect((await findJob(post)).nextAttemptAt.getTime()).toBeGreaterThanOrEqual(Date.parse(post.scheduledAt) + 2000);
  });

  it('reports the post as published about a minute after processing ends, at the latest', async () => {
    const post = await startSlowPost();
    expect((await runAllAttempts(post)).state).toBe('published');
    const elapsedMinutes = (clock.getCurrentTime() - Date.parse(post.scheduledAt)) / MINUTE_MS;
    expect([10, 11]).toContain(Math.floor(elapsedMinutes));
  });
});

describe('an expired upload session', () => {
  async function expireSessionAfter(fault) {
    const post = await scheduleVideo(THREE_CHUNK_VIDEO);
    platforms.setFaults([fault]);
    await runNextAttempt(post);
    platforms.youtube.expireUploadSessions();
    return post;
  }

  it('is replaced when the final chunk was never sent', async () => {
    const post = await expireSessionAfter({ kind: 'lostResponse', step: 'upload' });
    expect((await runAllAttempts(post)).state).toBe('published');
  });

  it("is reconciled with the channel's uploads when the final response was lost", async () => {
    const post = await expireSessionAfter({ kind: 'lostResponse' });
    expect((await runAllAttempts(post)).state).toBe('published');
    expect(listReceivedPosts(post)).toHaveLength(1);
  });

  it('leaves the post unconfirmed when the final chunk was sent and no video appears', async () => {
    const post = await expireSessionAfter({ kind: 'lostRequest' });
    expect((await runAllAttempts(post)).failure.failureKind).toBe('unconfirmed');
  });

  it('is replaced once the user answers that nothing went out', async () => {
    const post = await expireSessionAfter({ kind: 'lostRequest' });
    await runAllAttempts(post);
    await retryPost(post);
    expect((await runAllAttempts(post)).state).toBe('published');
    expect(listReceivedPosts(post)).toHaveLength(1);
  });

  it('does not take an older video with the same title for the post', async () => {
    const olderPost = await schedulePost();
    await runAllAttempts(olderPost);
    const post = await schedulePost({ creator: olderPost.creator, delayMs: 5 * MINUTE_MS });
    platforms.setFaults([{ kind: 'lostRequest' }]);
    await runNextAttempt(post);
    platforms.youtube.expireUploadSessions();
    expect((await runAllAttempts(post)).failure.failureKind).toBe('unconfirmed');
  });
});
