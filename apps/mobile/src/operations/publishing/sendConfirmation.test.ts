import { prepareUploadRoute } from '@creator/contracts/mediaApi';
import { confirmPostRoute } from '@creator/contracts/postsApi';
import { buildFailedPost, buildPost, buildScheduledPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { createPublishingContext, CURRENT_TIME, SOURCE, VIDEO } from '../../../test/createPublishingContext.ts';
import { editPostDraft } from './postDrafts.ts';
import { reschedulePost } from './reschedulePost.ts';

const TWO_DAYS_MS = 48 * 3_600_000;
const NEW_TIME = '2027-01-21T12:00:00.000Z';
const draft = buildPost({ source: SOURCE });
const scheduledPost = buildScheduledPost();

describe('confirming a draft', () => {
  it('is queued until the server has the post', () => {
    const { confirmPost, getPostStatus } = createPublishingContext({ posts: [draft] });
    confirmPost(draft);
    expect(getPostStatus(draft.id)).toBe('queued');
  });

  it('is scheduled once the server has the post', async () => {
    const { confirmPost, drainQueue, getPostStatus } = createPublishingContext({ posts: [draft] });
    confirmPost(draft);
    await drainQueue();
    expect(getPostStatus(draft.id)).toBe('scheduled');
  });

  it('queues one request for two confirmations', () => {
    const { confirmPost, listQueuedRequests } = createPublishingContext({ posts: [draft] });
    expect([confirmPost(draft), confirmPost(draft)]).toEqual([true, false]);
    expect(listQueuedRequests()).toHaveLength(1);
  });

  it('sends the confirmed caption, not a later edit', async () => {
    const { runtime, api, confirmPost, drainQueue } = createPublishingContext({ posts: [draft] });
    confirmPost(draft);
    editPostDraft(runtime, draft.id, { caption: 'Edited afterwards' });
    await drainQueue();
    expect(api.listRequests(confirmPostRoute)).toMatchObject([{ body: { caption: draft.caption } }]);
  });

  it('repeats the same post id and revision after a lost reply', async () => {
    const { api, confirmPost, drainQueue } = createPublishingContext({ posts: [draft] });
    const reply = jest.fn().mockRejectedValueOnce(new Error('Connection reset'));
    api.stubResponse(confirmPostRoute, reply.mockResolvedValue({ ...scheduledPost, id: draft.id }));
    confirmPost(draft);
    await drainQueue();
    const [firstRequest, secondRequest] = api.listRequests(confirmPostRoute);
    expect(secondRequest).toEqual(firstRequest);
  });

  it("fails the post with the server's message when it is refused", async () => {
    const { api, confirmPost, drainQueue, getPost } = createPublishingContext({ posts: [draft] });
    api.stubError(prepareUploadRoute, 'limitExceeded', { userMessage: 'Too many videos are waiting.' });
    confirmPost(draft);
    await drainQueue();
    expect(getPost(draft.id)).toMatchObject({
      state: 'failed',
      failure: { platformMessage: 'Too many videos are waiting.' },
    });
  });

  it('refuses an unconfirmed post, which may already be on the platform', () => {
    const post = buildFailedPost({ failureKind: 'unconfirmed', platformMessage: null }, { source: SOURCE });
    const { confirmPost } = createPublishingContext({ posts: [post] });
    expect(confirmPost(post)).toBe(false);
  });
});

describe('the upload', () => {
  it('runs once for two platforms', async () => {
    const xDraft = buildPost({ source: SOURCE, platform: 'x' });
    const { confirmPost, drainQueue, uploadFile } = createPublishingContext({ posts: [draft, xDraft] });
    confirmPost(draft);
    confirmPost(xDraft, { options: { platform: 'x' } });
    await drainQueue();
    expect(uploadFile).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['a lost connection', { status: 'interrupted' }],
    ['an expired URL', { status: 'responded', statusCode: 404, body: '{"code":"notFound","message":"expired"}' }],
    ['a proxy error', { status: 'responded', statusCode: 502, body: 'Bad Gateway' }],
  ])('restarts after %s', async (_cause, uploadResult) => {
    const { confirmPost, drainQueue, uploadFile, getPostStatus } = createPublishingContext({ posts: [draft] });
    uploadFile.mockResolvedValueOnce(uploadResult);
    confirmPost(draft);
    await drainQueue();
    expect(getPostStatus(draft.id)).toBe('scheduled');
  });

  it('restarts after a relaunch', async () => {
    const firstLaunch = createPublishingContext({ posts: [draft] });
    firstLaunch.confirmPost(draft);
    const { drainQueue, getPostStatus } = createPublishingContext({ disk: firstLaunch.device.disk });
    await drainQueue();
    expect(getPostStatus(draft.id)).toBe('scheduled');
  });

  it('fails the post when the file is missing', async () => {
    const { device, confirmPost, drainQueue, getPost } = createPublishingContext({ posts: [draft] });
    device.disk.files.delete(VIDEO.cutExport.videoPath);
    confirmPost(draft);
    await drainQueue();
    expect(getPost(draft.id).failure.platformMessage).toMatch(/no longer on this iPhone/);
  });
});

describe('a late "Publish now"', () => {
  it('is marked missed without being sent', async () => {
    const { api, device, confirmPost, drainQueue, getPost } = createPublishingContext({ posts: [draft] });
    confirmPost(draft, { scheduledAt: CURRENT_TIME });
    device.system.clock.advanceTime(TWO_DAYS_MS);
    await drainQueue();
    expect(getPost(draft.id).failure.failureKind).toBe('missed');
    expect(api.listRequests(prepareUploadRoute)).toEqual([]);
  });

  it('is not sent when the deadline passes during the upload', async () => {
    const { api, device, confirmPost, drainQueue, uploadFile } = createPublishingContext({ posts: [draft] });
    uploadFile.mockImplementationOnce(async () => {
      device.system.clock.advanceTime(TWO_DAYS_MS);
      return { status: 'responded', statusCode: 200, body: '{}' };
    });
    confirmPost(draft, { scheduledAt: CURRENT_TIME });
    await drainQueue();
    expect(api.listRequests(confirmPostRoute)).toEqual([]);
  });

  it('is published, not missed, when an earlier attempt reached the server', async () => {
    const { device, confirmPost, drainQueue, getPostStatus, stubChangedPosts } = createPublishingContext({
      posts: [draft],
    });
    confirmPost(draft, { scheduledAt: CURRENT_TIME });
    stubChangedPosts([{ ...scheduledPost, id: draft.id, state: 'published', revision: 3 }]);
    device.system.clock.advanceTime(TWO_DAYS_MS);
    await drainQueue();
    expect(getPostStatus(draft.id)).toBe('published');
  });
});

describe('a confirmation that a restored backup replays', () => {
  it('shows the post as published when it has been published', async () => {
    const { api, confirmPost, drainQueue, getPostStatus } = createPublishingContext({ posts: [draft] });
    api.stubResponse(confirmPostRoute, { ...scheduledPost, id: draft.id, state: 'published', revision: 3 });
    confirmPost(draft);
    await drainQueue();
    expect(getPostStatus(draft.id)).toBe('published');
  });

  it('shows the post as cancelled when it has been cancelled', async () => {
    const { api, confirmPost, drainQueue, getPostStatus, listPosts } = createPublishingContext({ posts: [draft] });
    api.stubError(confirmPostRoute, 'conflict');
    confirmPost(draft);
    await drainQueue();
    expect(listPosts().map(({ id }) => getPostStatus(id))).toEqual(['cancelled']);
  });
});

describe('rescheduling', () => {
  it('keeps the old time until the server has the new one', () => {
    const { runtime, getPost } = createPublishingContext({ posts: [scheduledPost] });
    reschedulePost(runtime, scheduledPost.id, NEW_TIME);
    expect(getPost(scheduledPost.id).scheduledAt).toBe(scheduledPost.scheduledAt);
  });

  it('moves a post whose video is not on this phone', async () => {
    const { runtime, drainQueue, getPost, listQueuedRequests } = createPublishingContext({ posts: [scheduledPost] });
    reschedulePost(runtime, scheduledPost.id, NEW_TIME);
    await drainQueue();
    expect(getPost(scheduledPost.id).scheduledAt).toBe(NEW_TIME);
    expect(listQueuedRequests()).toEqual([]);
  });

  it('reports that the post went out first', async () => {
    const { runtime, api, drainQueue, listQueuedRequests } = createPublishingContext({ posts: [scheduledPost] });
    api.stubResponse(confirmPostRoute, { ...scheduledPost, state: 'published', revision: 3 });
    reschedulePost(runtime, scheduledPost.id, NEW_TIME);
    await drainQueue();
    expect(listQueuedRequests()[0].failure.userMessage).toMatch(/went out or changed before your edit/);
  });

  it('leaves the post scheduled when the change is refused', async () => {
    const { runtime, api, drainQueue, getPost } = createPublishingContext({ posts: [scheduledPost] });
    api.stubError(confirmPostRoute, 'tierRequired');
    reschedulePost(runtime, scheduledPost.id, NEW_TIME);
    await drainQueue();
    expect(getPost(scheduledPost.id)).toEqual(scheduledPost);
  });
});
