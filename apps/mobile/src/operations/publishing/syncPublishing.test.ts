import { listLinkedAccountsRoute } from '@creator/contracts/linkedAccountsApi';
import { listChangedPostsRoute } from '@creator/contracts/postsApi';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildLinkedAccount, buildScheduledPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { createPublishingContext, CURRENT_TIME, SOURCE } from '../../../test/createPublishingContext.ts';
import { applyCancellation } from './applyServerPost.ts';
import { startPostPolling } from './startPostPolling.ts';
import { syncPublishing } from './syncPublishing.ts';

describe('syncPublishing', () => {
  it('applies a newer revision and keeps the source', async () => {
    const post = buildScheduledPost({ source: SOURCE });
    const { runtime, getPost, stubChangedPosts } = createPublishingContext({ posts: [post] });
    stubChangedPosts([{ ...post, state: 'published', revision: 3 }]);
    await syncPublishing(runtime);
    expect(getPost(post.id)).toMatchObject({ state: 'published', source: SOURCE });
  });

  it('ignores an older revision', async () => {
    const post = buildScheduledPost({ state: 'published', revision: 3 });
    const { runtime, getPost, stubChangedPosts } = createPublishingContext({ posts: [post] });
    stubChangedPosts([{ ...post, state: 'publishing', revision: 2 }]);
    await syncPublishing(runtime);
    expect(getPost(post.id)).toEqual(post);
  });

  it('stores no cancelled post that this phone never had', async () => {
    const { runtime, listPosts, stubChangedPosts } = createPublishingContext();
    stubChangedPosts([{ ...buildScheduledPost(), state: 'cancelled' }]);
    await syncPublishing(runtime);
    expect(listPosts()).toEqual([]);
  });

  it('does not revive a post that was cancelled while the page was loading', async () => {
    const post = buildScheduledPost({ source: SOURCE });
    const { runtime, api, listPosts } = createPublishingContext({ posts: [post] });
    api.stubResponse(listChangedPostsRoute, () => {
      applyCancellation(runtime, post.id);
      return { posts: [post], cursor: '1', hasMore: false };
    });
    await syncPublishing(runtime);
    expect(listPosts()).toMatchObject([{ state: 'draft' }]);
  });

  it('follows the cursor through every page', async () => {
    const { runtime, api, listPosts } = createPublishingContext();
    api.stubResponse(listChangedPostsRoute, ({ query }) => ({
      posts: [buildScheduledPost()],
      cursor: query.cursor ? '2' : '1',
      hasMore: !query.cursor,
    }));
    await syncPublishing(runtime);
    expect(listPosts()).toHaveLength(2);
  });

  it('keeps an account that was linked while the list was loading', async () => {
    const { runtime, store, api } = createPublishingContext();
    const linkedAccounts = [buildLinkedAccount({ handle: '@new' })];
    api.stubResponse(listLinkedAccountsRoute, () => {
      store.saveValue('account', { ...store.getState().account, linkedAccounts });
      return { linkedAccounts: [], availablePlatforms: ['youtube'] };
    });
    await syncPublishing(runtime);
    expect(store.getState().account.linkedAccounts).toEqual(linkedAccounts);
  });
});

describe('startPostPolling', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function countPolls({ runtime, api }, durationMs) {
    const stopPolling = startPostPolling(runtime);
    await jest.advanceTimersByTimeAsync(durationMs);
    stopPolling();
    return api.listRequests(listChangedPostsRoute).length;
  }

  it('does not poll before a post is due', async () => {
    expect(await countPolls(createPublishingContext({ posts: [buildScheduledPost()] }), 10_000)).toBe(0);
  });

  it('stops once the due post is published', async () => {
    const post = buildScheduledPost({ scheduledAt: CURRENT_TIME });
    const context = createPublishingContext({ posts: [post] });
    context.stubChangedPosts([{ ...post, state: 'published', revision: 3 }]);
    expect(await countPolls(context, 10_000)).toBe(1);
  });

  it('slows down after two minutes of publishing', async () => {
    const context = createPublishingContext({ posts: [buildScheduledPost({ state: 'publishing' })] });
    expect(await countPolls(context, 181_000)).toBe(64);
  });

  it('does not poll in the background', async () => {
    const context = createPublishingContext({ posts: [buildScheduledPost({ state: 'publishing' })] });
    context.device.system.isInForeground.setValue(false);
    expect(await countPolls(context, 10_000)).toBe(0);
  });
});

it('drops a reply that arrives after another user has signed in', async () => {
  const { runtime, store, api, listPosts } = createPublishingContext();
  api.stubResponse(listChangedPostsRoute, () => {
    store.saveValue('account', buildAccount({ userId: crypto.randomUUID() }));
    return { posts: [buildScheduledPost()], cursor: '1', hasMore: false };
  });
  await syncPublishing(runtime);
  expect(listPosts()).toEqual([]);
});
