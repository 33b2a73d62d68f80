import { cancelPostRoute, confirmPostRoute } from '@creator/contracts/postsApi';
import { buildPost, buildScheduledPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { createPublishingContext, CURRENT_TIME, SOURCE } from '../../../test/createPublishingContext.ts';
import { cancelPost } from './cancelPost.ts';
import { describeSignOutEffect } from './describeSignOutEffect.ts';
import { removeIdeaPosts } from './removeIdeaPosts.ts';

const post = buildScheduledPost({ source: SOURCE });

it('reads "Still scheduled" until the server answers', () => {
  const { runtime, getPostStatus } = createPublishingContext({ posts: [post] });
  cancelPost(runtime, post);
  expect(getPostStatus(post.id)).toBe('stillScheduled');
});

it('moves the text to a draft with a new id when cancelling wins', async () => {
  const { runtime, api, drainQueue, getPost, listPosts } = createPublishingContext({ posts: [post] });
  api.stubResponse(cancelPostRoute, { post: { ...post, state: 'cancelled', revision: 2 } });
  cancelPost(runtime, post);
  await drainQueue();
  expect(getPost(post.id)).toBeUndefined();
  expect(listPosts()).toMatchObject([{ state: 'draft', revision: 0, caption: post.caption }]);
});

it('reports that publishing won', async () => {
  const { runtime, api, drainQueue, getPostStatus, listQueuedRequests } = createPublishingContext({ posts: [post] });
  api.stubResponse(cancelPostRoute, { post: { ...post, state: 'published', revision: 3 } });
  cancelPost(runtime, post);
  await drainQueue();
  expect(getPostStatus(post.id)).toBe('published');
  expect(listQueuedRequests()[0].failure.userMessage).toMatch(/already on its way to YouTube/);
});

it('sends only the cancellation after an offline "Publish now" and Cancel', async () => {
  const draft = buildPost({ source: SOURCE });
  const { runtime, api, confirmPost, drainQueue, uploadFile } = createPublishingContext({ posts: [draft] });
  api.stubResponse(cancelPostRoute, { post: null });
  confirmPost(draft, { scheduledAt: CURRENT_TIME });
  cancelPost(runtime, draft);
  await drainQueue();
  expect(uploadFile).not.toHaveBeenCalled();
  expect(api.listRequests(confirmPostRoute)).toEqual([]);
  expect(api.listRequests(cancelPostRoute)).toMatchObject([{ params: { postId: draft.id } }]);
});

it('warns at sign-out that a post with an unsent cancellation still publishes', () => {
  const { runtime, store } = createPublishingContext({ posts: [post] });
  cancelPost(runtime, post);
  expect(describeSignOutEffect(store.getState(), new Date(CURRENT_TIME))).toContain(
    `1 scheduled post will still go out, because your cancellation hasn’t reached us:\n${SOURCE.ideaTitle}`,
  );
});

describe('removeIdeaPosts', () => {
  it('deletes drafts and keeps published posts', () => {
    const publishedPost = buildPost({ source: SOURCE, state: 'published' });
    const { runtime, listPosts } = createPublishingContext({ posts: [buildPost({ source: SOURCE }), publishedPost] });
    removeIdeaPosts(runtime, new Set([SOURCE.ideaId]));
    expect(listPosts()).toEqual([publishedPost]);
  });

  it("queues a cancellation for the post's owner while signed out", () => {
    const { runtime, listQueuedRequests } = createPublishingContext({ posts: [post], account: null });
    removeIdeaPosts(runtime, new Set([SOURCE.ideaId]));
    expect(listQueuedRequests()).toMatchObject([
      { userId: post.userId, payload: { type: 'cancelPost', postId: post.id } },
    ]);
  });

  it('leaves no draft after the cancellation of a deleted idea', async () => {
    const { runtime, store, api, drainQueue, listPosts } = createPublishingContext({ posts: [post] });
    api.stubResponse(cancelPostRoute, { post: { ...post, state: 'cancelled', revision: 2 } });
    removeIdeaPosts(runtime, new Set([SOURCE.ideaId]));
    store.deleteRecord('ideas', SOURCE.ideaId);
    await drainQueue();
    expect(listPosts()).toEqual([]);
  });
});

describe('an unconfirmed post', () => {
  const unconfirmedPost = {
    ...post,
    state: 'failed',
    revision: 3,
    failure: { failureKind: 'unconfirmed', platformMessage: null },
  };

  it.each([
    [false, 'scheduled', post],
    [true, 'unconfirmed', unconfirmedPost],
  ])('is acknowledged (%s) when the user cancelled it as %s', async (isUnconfirmedAcknowledged, _state, storedPost) => {
    const { runtime, api, drainQueue } = createPublishingContext({ posts: [storedPost] });
    api.stubResponse(cancelPostRoute, { post: null });
    cancelPost(runtime, storedPost);
    await drainQueue();
    expect(api.listRequests(cancelPostRoute)).toMatchObject([{ body: { isUnconfirmedAcknowledged } }]);
  });

  it('stays, with a request to check the account, when the server does not cancel it', async () => {
    const { runtime, api, drainQueue, getPost, listQueuedRequests } = createPublishingContext({ posts: [post] });
    api.stubResponse(cancelPostRoute, { post: unconfirmedPost });
    cancelPost(runtime, post);
    await drainQueue();
    expect(getPost(post.id)).toEqual(unconfirmedPost);
    expect(listQueuedRequests()[0].failure.userMessage).toMatch(/may have gone out.*Check the account/);
  });

  it('is cancelled when the user knew that it was unconfirmed', async () => {
    const { runtime, api, drainQueue, getPost } = createPublishingContext({ posts: [unconfirmedPost] });
    api.stubResponse(cancelPostRoute, { post: { ...post, state: 'cancelled', revision: 4 } });
    cancelPost(runtime, unconfirmedPost);
    await drainQueue();
    expect(getPost(post.id)).toBeUndefined();
  });
});
