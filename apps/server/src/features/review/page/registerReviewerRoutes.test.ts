import { randomUUID } from 'node:crypto';
import { describe, expect, it } from '@jest/globals';
import { DAY_MS, padVideo, SAMPLE_VIDEO } from '../../../../test/setUpPublishingServer.ts';
import { setUpReviewServer } from '../../../../test/setUpReviewServer.ts';
import { NOTIFICATION_QUEUE_NAME } from '../../notifications/notificationQueue.ts';
import { MAX_COMMENT_COUNT } from '../feedbackService.ts';
import { MAX_POSTS_PER_MINUTE } from './registerReviewerRoutes.ts';

const testServer = await setUpReviewServer();
const { server, clock, database, dependencies, logLines } = testServer;
const { createLink, getLink, revokeLink, postComment, postDecision } = testServer;

async function listNotifications({ creator }) {
  const jobs = await dependencies.jobQueue.findJobs(NOTIFICATION_QUEUE_NAME, { data: { userId: creator.userId } });
  return jobs.map((job) => job.data);
}

describe('the page', () => {
  it('is not indexed, cached or named in a Referer header', async () => {
    const { headers } = await server.inject((await createLink()).path);
    expect(headers).toMatchObject({
      'x-robots-tag': 'noindex, nofollow',
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it('has a content security policy that allows only its own origin', async () => {
    const { headers } = await server.inject((await createLink()).path);
    expect(headers['content-security-policy']).toMatch(/^default-src 'none'(; [a-z-]+ '(self|none)')+$/);
  });

  it('escapes every user text', async () => {
    const markup = '"><b>bold</b>';
    const link = await createLink({ title: markup, brandName: markup });
    await postComment(link, { authorName: markup, text: markup });
    await postDecision(link, { authorName: markup });
    const { body } = await server.inject(link.path);
    expect(body).toContain('&quot;&gt;&lt;b&gt;bold&lt;/b&gt;');
    expect(body).not.toContain('<b>');
  });

  it('accepts a token in upper case', async () => {
    const token = (await createLink()).path.slice('/r/'.length);
    expect((await server.inject(`/r/${token.toUpperCase()}`)).statusCode).toBe(200);
  });

  it.each(['/r/', '/r/0123abcd', '/r/0123abcd/unknown'])('says that %s is not found', async (path) => {
    const { statusCode, body } = await server.inject(path);
    expect(statusCode).toBe(404);
    expect(body).toContain('We can’t find this link');
  });

  it('says that a link has expired, without its title', async () => {
    const link = await createLink({ title: 'Three squat cues' });
    clock.advanceTime(30 * DAY_MS);
    const { statusCode, body } = await server.inject(link.path);
    expect(statusCode).toBe(410);
    expect(body).toContain('This link has expired');
    expect(body).not.toContain('Three squat cues');
  });

  it.each(['', '/video.mp4', '/feedback?afterRevision=0'])('refuses "%s" of a revoked link', async (suffix) => {
    const link = await createLink();
    await revokeLink(link);
    expect((await server.inject(link.path + suffix)).statusCode).toBe(410);
  });

  it('answers a poll without changes with no content', async () => {
    const link = await createLink();
    expect((await server.inject(`${link.path}/feedback?afterRevision=${link.revision}`)).statusCode).toBe(204);
  });

  it('keeps the token out of the log', async () => {
    const link = await createLink();
    for (const suffix of ['', '/video.mp4', '/unknown']) await server.inject(link.path + suffix);
    await postComment(link);
    expect(logLines.join('')).toContain('/r/:token/comments');
    expect(logLines.join('')).not.toContain(link.path.slice('/r/'.length));
  });
});

describe('the video', () => {
  it('is served in ranges', async () => {
    const url = `${(await createLink()).path}/video.mp4`;
    const { statusCode, rawPayload } = await server.inject({ url, headers: { range: 'bytes=100-199' } });
    expect(statusCode).toBe(206);
    expect(rawPayload).toEqual(SAMPLE_VIDEO.subarray(100, 200));
  });

  it('stops in the middle of a response when the link is revoked', async () => {
    const link = await createLink({ video: padVideo(40_000_000) });
    const response = await fetch(`${link.url}/video.mp4`);
    await revokeLink(link);
    await expect(response.arrayBuffer()).rejects.toMatchObject({ message: 'terminated' });
  });
});

describe('a comment', () => {
  it('is stored without stray spaces and carriage returns', async () => {
    const link = await createLink();
    await postComment(link, { authorName: ' Jordan \t Lee ', text: ' First\r\nSecond\r\n' });
    expect((await getLink(link)).comments).toMatchObject([{ authorName: 'Jordan Lee', text: 'First\nSecond' }]);
  });

  it('is listed by its time in the video', async () => {
    const link = await createLink();
    for (const outputMs of [9000, 2000]) await postComment(link, { outputMs });
    expect((await getLink(link)).comments).toMatchObject([{ outputMs: 2000 }, { outputMs: 9000 }]);
  });

  it('is moved to the end of the video from a later time', async () => {
    const link = await createLink();
    await postComment(link, { outputMs: 2 ** 40 });
    expect((await getLink(link)).comments[0].outputMs).toBeCloseTo(30_700, -3);
  });

  it('notifies the creator once when it is sent twice', async () => {
    const link = await createLink();
    const fields = { idempotencyKey: randomUUID() };
    await Promise.all([postComment(link, fields), postComment(link, fields)]);
    expect(await listNotifications(link)).toMatchObject([
      {
        title: 'Three squat cues',
        body: 'Jordan at 0:05: Love this.',
        data: { type: 'reviewActivity', reviewLinkId: link.id },
        shouldFallBackToEmail: false,
      },
    ]);
  });

  it('has the edited text after a retry with the same key', async () => {
    const link = await createLink();
    const idempotencyKey = randomUUID();
    for (const text of ['Too lnog', 'Too long']) await postComment(link, { idempotencyKey, text });
    expect((await getLink(link)).comments).toMatchObject([{ text: 'Too long' }]);
  });

  it('is accepted at the length limits', async () => {
    const fields = { text: 'a'.repeat(2000), authorName: 'a'.repeat(80) };
    expect((await postComment(await createLink(), fields)).statusCode).toBe(200);
  });

  it.each([
    ['blank text', { text: ' \n' }],
    ['2,001 characters', { text: 'a'.repeat(2001) }],
    ['a NUL character', { text: 'a\0' }],
    ['a blank name', { authorName: ' ' }],
    ['a name of 81 characters', { authorName: 'a'.repeat(81) }],
    ['a negative time', { outputMs: -1 }],
  ])('is refused with %s', async (_description, fields) => {
    expect((await postComment(await createLink(), fields)).statusCode).toBe(400);
  });

  it('is refused on a revoked link', async () => {
    const link = await createLink();
    await revokeLink(link);
    expect((await postComment(link)).statusCode).toBe(410);
  });

  it('is refused on a link that has 500', async () => {
    const link = await createLink();
    const comment = { reviewLinkId: link.id, authorName: 'Jordan', text: 'Hi', outputMs: 0, createdAt: new Date() };
    const rows = Array.from({ length: MAX_COMMENT_COUNT }, () => ({ ...comment, idempotencyKey: randomUUID() }));
    await database.insertInto('reviewComments').values(rows).execute();
    expect((await postComment(link)).json().userMessage).toContain('500 comments');
  });

  it('is rate limited by client address', async () => {
    const link = await createLink();
    const fields = { remoteAddress: '198.51.100.1' };
    for (let index = 0; index < MAX_POSTS_PER_MINUTE; index++) await postComment(link, fields);
    expect((await postComment(link, fields)).statusCode).toBe(429);
    expect((await postComment(link)).statusCode).toBe(200);
  });
});

describe('a decision', () => {
  it('replaces the earlier one', async () => {
    const link = await createLink();
    await postDecision(link, { status: 'changesRequested' });
    await postDecision(link, { status: 'approved', authorName: 'Priya' });
    expect((await getLink(link)).decision).toMatchObject({ status: 'approved', authorName: 'Priya' });
  });

  it('notifies the creator once when it is sent twice', async () => {
    const link = await createLink();
    await Promise.all([postDecision(link), postDecision(link)]);
    expect(await listNotifications(link)).toMatchObject([{ body: 'Jordan approved this cut.' }]);
  });
});
