import { describe, expect, it } from '@jest/globals';
import { calculateChecksum, setUpPlatformServer } from '../../../../test/setUpPlatformServer.ts';
import { DAY_MS, SAMPLE_VIDEO } from '../../../../test/setUpPublishingServer.ts';

const { schedulePlatformPost, runUntilFault, runAllAttempts, listReceivedPosts, listReceivedChecksums } =
  await setUpPlatformServer();

it.each(['lostRequest', 'lostResponse', 'errorAfterEffect', 'serverError', 'rateLimit', 'expiredToken'])(
  'publishes one intact video after %s in finalize',
  async (kind) => {
    // The sample video is one segment, so finalize is the second request of the step.
    const post = await runUntilFault('x', { kind, step: 'upload', skippedRequestCount: 1 });
    expect((await runAllAttempts(post)).state).toBe('published');
    expect(listReceivedChecksums(post)).toEqual([calculateChecksum(SAMPLE_VIDEO)]);
  },
);

it("fails with X's message when processing fails", async () => {
  const post = await schedulePlatformPost('x', { settings: { processingErrorMessage: 'Unsupported video.' } });
  expect((await runAllAttempts(post)).failure).toEqual({
    failureKind: 'rejected',
    platformMessage: 'Unsupported video.',
  });
});

it('finds a post whose link X has rewritten', async () => {
  const post = await runUntilFault('x', { kind: 'lostResponse' }, { caption: 'See https://example.com/squats' });
  await runAllAttempts(post);
  expect(listReceivedPosts(post)).toHaveLength(1);
});

it('rejects a first request whose text the user has posted before', async () => {
  const olderPost = await schedulePlatformPost('x');
  await runAllAttempts(olderPost);
  const post = await schedulePlatformPost('x', {
    creator: olderPost.creator,
    settings: { refusesDuplicateText: true },
  });
  expect((await runAllAttempts(post)).failure.failureKind).toBe('rejected');
});

describe('a resend of a post that the timeline does not show', () => {
  const loseResponse = (settings) =>
    runUntilFault('x', { kind: 'lostResponse' }, { settings: { ...settings, listingDelayMs: DAY_MS } });

  it('has the same idempotency key', async () => {
    const post = await loseResponse({ isIdempotencyEnabled: true });
    expect((await runAllAttempts(post)).state).toBe('published');
    expect(listReceivedPosts(post)).toHaveLength(1);
  });

  it('leaves the post unconfirmed when X refuses it as a duplicate', async () => {
    const post = await loseResponse({ refusesDuplicateText: true });
    expect((await runAllAttempts(post)).failure.failureKind).toBe('unconfirmed');
  });
});
