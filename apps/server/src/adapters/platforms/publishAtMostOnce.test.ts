import { describe, expect, it, jest } from '@jest/globals';
import { setUpPlatformServer } from '../../../test/setUpPlatformServer.ts';
import { MINUTE_MS } from '../../../test/setUpPublishingServer.ts';
import { RECONCILIATION_TIMEOUT_MS } from './publishAtMostOnce.ts';

const testServer = await setUpPlatformServer();
const { schedulePlatformPost, runUntilFault, runNextAttempt, runAllAttempts, suspendBeforeSending } = testServer;
const { getPost, retryPost, listReceivedPosts, clock } = testServer;

describe.each(['instagram', 'x'])('%s', (platform) => {
  it('does not resend a post that is listed late', async () => {
    const settings = { listingDelayMs: RECONCILIATION_TIMEOUT_MS };
    const post = await runUntilFault(platform, { kind: 'lostResponse' }, { settings });
    expect((await runAllAttempts(post)).state).toBe('published');
    expect(listReceivedPosts(post)).toHaveLength(1);
  });

  it('does not resend after a single search, however late that runs', async () => {
    const post = await runUntilFault(platform, { kind: 'lostRequest' });
    clock.advanceTime(30 * MINUTE_MS);
    await runNextAttempt(post);
    expect(listReceivedPosts(post)).toEqual([]);
  });

  it('does not take an older post with the same text for the new one', async () => {
    const olderPost = await schedulePlatformPost(platform);
    await runAllAttempts(olderPost);
    const post = await runUntilFault(
      platform,
      { kind: 'lostRequest' },
      { creator: olderPost.creator, delayMs: 5 * MINUTE_MS },
    );
    await runAllAttempts(post);
    expect(listReceivedPosts(post)).toHaveLength(2);
  });

  describe('when a worker has begun the request and is not heard from', () => {
    it('sends nothing, and leaves the post unconfirmed', async () => {
      const post = await schedulePlatformPost(platform);
      await suspendBeforeSending(post);
      expect((await runAllAttempts(post)).failure.failureKind).toBe('unconfirmed');
      expect(listReceivedPosts(post)).toEqual([]);
    });

    it('publishes once if the worker resumes during the search', async () => {
      const post = await schedulePlatformPost(platform);
      const resumeAttempt = await suspendBeforeSending(post);
      await runNextAttempt(post);
      await resumeAttempt();
      expect((await runAllAttempts(post)).state).toBe('published');
      expect(listReceivedPosts(post)).toHaveLength(1);
    });

    it("publishes once if the worker resumes after the user's retry", async () => {
      const post = await schedulePlatformPost(platform);
      const resumeAttempt = await suspendBeforeSending(post);
      await runAllAttempts(post);
      await retryPost(post);
      await runAllAttempts(post);
      // The worker measures its suspension in system time, which the fake clock does not advance.
      jest.spyOn(Date, 'now').mockReturnValue(Date.now() + RECONCILIATION_TIMEOUT_MS);
      await resumeAttempt();
      expect((await getPost(post)).state).toBe('published');
      expect(listReceivedPosts(post)).toHaveLength(1);
    });
  });
});
