import { describe, expect, it } from '@jest/globals';
import { MINUTE_MS, padVideo, setUpPublishingServer } from '../../../../test/setUpPublishingServer.ts';
import { CHUNK_BYTE_COUNT } from './publishToYouTube.ts';

const { createCreator, schedulePost, retryPost, runNextAttempt, runAllAttempts, listReceivedPosts, platforms } =
  await setUpPublishingServer();

const THREE_CHUNK_VIDEO = padVideo(2 * CHUNK_BYTE_COUNT + 1000);

const scheduleVideo = async (video) => schedulePost({ creator: await createCreator({ video }) });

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

describe('rejection', () => {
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
