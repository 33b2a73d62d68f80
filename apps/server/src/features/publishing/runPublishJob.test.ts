import { describe, expect, it, jest } from '@jest/globals';
import { DAY_MS, HOUR_MS, MINUTE_MS, setUpPublishingServer } from '../../../test/setUpPublishingServer.ts';
import { PlatformError } from '../../adapters/platforms/PlatformError.ts';
import { findPost } from './postsRepository.ts';
import { sweepDuePosts } from './publishingJobs.ts';
import { runPublishJob } from './runPublishJob.ts';

const testServer = await setUpPublishingServer();
const { linkAccount, deleteUser, dependencies, database, platforms, clock, reportedErrors } = testServer;
const { sendConfirmation, schedulePost, getPost, cancelPost, retryPost, listReceivedPosts } = testServer;
const { findJob, runNextAttempt, runAllAttempts } = testServer;
const youTubeClient = dependencies.platformClients.youtube;

const spyOnPublishPost = () => jest.spyOn(youTubeClient, 'publishPost');

/**
 * Starts an attempt, and suspends it `'before'` or `'after'` its `beginPublishRequest`. Resolves to a function
 * that resumes the attempt and waits for its end; an attempt that is never resumed is a killed worker's.
 */
async function startSuspendedAttempt(post, position) {
  const { publishPost } = youTubeClient;
  const suspension = Promise.withResolvers();
  const resumption = Promise.withResolvers();
  spyOnPublishPost().mockImplementationOnce((attempt) =>
    publishPost({
      ...attempt,
      beginPublishRequest: async (checkpoint) => {
        if (position === 'after') await attempt.beginPublishRequest(checkpoint);
        suspension.resolve();
        await resumption.promise;
        if (position === 'before') await attempt.beginPublishRequest(checkpoint);
      },
    }),
  );
  const completion = runNextAttempt(post);
  await suspension.promise;
  return () => {
    resumption.resolve();
    return completion;
  };
}

describe.each(['before', 'after'])('a worker that stops %s beginning the request that publishes', (position) => {
  it('causes no second post when it resumes after its successor', async () => {
    const post = await schedulePost();
    const resumeAttempt = await startSuspendedAttempt(post, position);
    const publishedPost = await runAllAttempts(post);
    await resumeAttempt();
    expect(await getPost(post)).toEqual({ ...publishedPost, state: 'published' });
    expect(listReceivedPosts(post)).toHaveLength(1);
  });

  it('is not followed by a post a day late', async () => {
    const post = await schedulePost();
    await startSuspendedAttempt(post, position);
    clock.advanceTime(DAY_MS);
    expect((await runAllAttempts(post)).state).toBe('failed');
    expect(listReceivedPosts(post)).toEqual([]);
  });
});

describe('a superseded attempt', () => {
  it('publishes nothing after a cancellation', async () => {
    const post = await schedulePost();
    const resumeAttempt = await startSuspendedAttempt(post, 'before');
    await cancelPost(post);
    await resumeAttempt();
    expect((await getPost(post)).state).toBe('cancelled');
    expect(listReceivedPosts(post)).toEqual([]);
  });

  it('publishes nothing after the user is deleted', async () => {
    const post = await schedulePost();
    const resumeAttempt = await startSuspendedAttempt(post, 'before');
    await deleteUser(post.creator);
    await resumeAttempt();
    expect(listReceivedPosts(post)).toEqual([]);
  });

  it('resolves an unconfirmed post when it learns that the post went out', async () => {
    const post = await schedulePost();
    let successorResult;
    spyOnPublishPost()
      .mockImplementationOnce(async (attempt) => {
        await attempt.beginPublishRequest({});
        successorResult = await runAllAttempts(post);
        return { status: 'published', remotePostId: '1', permalink: null };
      })
      .mockResolvedValueOnce({ status: 'unconfirmed', platformMessage: null });
    expect((await runAllAttempts(post)).state).toBe('published');
    expect(successorResult.failure.failureKind).toBe('unconfirmed');
  });
});

describe('an outdated job', () => {
  it.each([
    ['published', runAllAttempts],
    ['cancelled', cancelPost],
    ['rescheduled', (post) => sendConfirmation(post.creator, { postId: post.id, expectedRevision: post.revision })],
  ])('sends nothing after its post was %s', async (_description, changePost) => {
    const post = await schedulePost();
    const job = await findJob(post);
    await changePost(post);
    const publishPost = spyOnPublishPost();
    await runPublishJob(dependencies, job);
    expect(publishPost).not.toHaveBeenCalled();
  });
});

describe('a late start', () => {
  it.each([
    [5.9, { state: 'published' }],
    [6.1, { state: 'failed', failure: { failureKind: 'missed' } }],
  ])('by %d hours results in %j', async (delayHours, expectedPost) => {
    const post = await schedulePost();
    clock.advanceTime(delayHours * HOUR_MS);
    expect(await runAllAttempts(post)).toMatchObject(expectedPost);
  });

  it('still reconciles a lost response, and dates the post to when it went out', async () => {
    const post = await schedulePost();
    platforms.setFaults([{ kind: 'lostResponse' }]);
    await runNextAttempt(post);
    clock.advanceTime(2 * DAY_MS);
    const { publishedAt } = await runAllAttempts(post);
    expect(Date.parse(publishedAt) - Date.parse(post.scheduledAt)).toBeLessThan(MINUTE_MS);
  });
});

describe('failures', () => {
  it.each([
    ['rejected', 'the platform stays down', { kind: 'serverError', step: 'start', requestCount: null }],
    ['unconfirmed', 'the request that publishes keeps failing', { kind: 'serverError', requestCount: null }],
    ['unconfirmed', 'processing never ends', { kind: 'slowProcessing', processingMs: DAY_MS }],
    ['relinkRequired', 'access is revoked beforehand', { kind: 'revokedAccess', step: 'start' }],
    ['unconfirmed', 'access is revoked after the upload', { kind: 'revokedAccess', step: 'status' }],
  ])('end as %s when %s', async (expectedFailureKind, _description, fault) => {
    const post = await schedulePost();
    platforms.setFaults([fault]);
    await runNextAttempt(post);
    clock.advanceTime(7.9 * HOUR_MS);
    expect((await runAllAttempts(post)).failure.failureKind).toBe(expectedFailureKind);
  });

  it("end with the platform's message after 15 attempts", async () => {
    const post = await schedulePost();
    const publishPost = spyOnPublishPost();
    platforms.setFaults([{ kind: 'serverError', step: 'start', requestCount: null }]);
    expect((await runAllAttempts(post)).failure.platformMessage).toBe('The service is currently unavailable.');
    expect(publishPost).toHaveBeenCalledTimes(15);
  });

  it("are retried no earlier than the platform's retryAfterMs", async () => {
    const post = await schedulePost();
    spyOnPublishPost().mockRejectedValue(new PlatformError('transient', 'Daily cap', { retryAfterMs: HOUR_MS }));
    await runNextAttempt(post);
    expect((await findJob(post)).nextAttemptAt - Date.parse(post.scheduledAt)).toBeGreaterThanOrEqual(HOUR_MS);
  });

  it('are stored when the platform message has characters that PostgreSQL refuses', async () => {
    const post = await schedulePost();
    spyOnPublishPost().mockResolvedValue({ status: 'rejected', platformMessage: 'Invalid\0 caption \uD83D' });
    expect((await runAllAttempts(post)).failure.platformMessage).toBe('Invalid caption \uFFFD');
  });

  it('can be retried after relinking', async () => {
    const post = await schedulePost();
    platforms.setFaults([{ kind: 'revokedAccess', step: 'start' }]);
    await runAllAttempts(post);
    await linkAccount(post.creator, post.creator);
    await retryPost(post);
    expect((await runAllAttempts(post)).state).toBe('published');
  });

  it("allow only one resend for each of the user's answers", async () => {
    const post = await schedulePost();
    let sentRequestCount = 0;
    spyOnPublishPost().mockImplementation(async (attempt) => {
      if (!attempt.publishRequestedAt) {
        await attempt.beginPublishRequest({});
        sentRequestCount += 1;
      }
      return { status: 'unconfirmed', platformMessage: null };
    });
    await runAllAttempts(post);
    await retryPost(post);
    await runAllAttempts(post);
    expect(sentRequestCount).toBe(2);
  });
});

it('reports an unexpected error after a successful publish, and does not resend', async () => {
  const post = await schedulePost();
  const { publishPost } = youTubeClient;
  const error = new TypeError('Unexpected');
  spyOnPublishPost().mockImplementationOnce(async (attempt) => {
    await publishPost(attempt);
    throw error;
  });
  expect((await runAllAttempts(post)).state).toBe('published');
  expect(listReceivedPosts(post)).toHaveLength(1);
  expect(reportedErrors).toEqual([error]);
});

it('stores a remote id above 2^53 exactly', async () => {
  const post = await schedulePost();
  spyOnPublishPost().mockResolvedValue({ status: 'published', remotePostId: '7451234567890123457', permalink: null });
  await runAllAttempts(post);
  expect((await findPost(database, post.id)).remotePostId).toBe('7451234567890123457');
});

it('publishes a confirmed post after the subscription has ended', async () => {
  const post = await schedulePost({ delayMs: 60 * DAY_MS });
  expect((await runAllAttempts(post)).state).toBe('published');
});

it('keeps the job of a post that waits for a free worker, in the sweep', async () => {
  const post = await schedulePost();
  const job = await findJob(post);
  await sweepDuePosts(dependencies);
  expect(await findJob(post)).toEqual(job);
});
