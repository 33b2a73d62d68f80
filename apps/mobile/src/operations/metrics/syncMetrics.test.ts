import { listChangedMetricsRoute } from '@creator/contracts/metricsApi';
import { listChangedPostsRoute } from '@creator/contracts/postsApi';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import {
  buildMeasuredPost,
  buildPostsByVideoHookType,
  buildReportedMetrics,
} from '../../../../../dev/fakes/records/buildPostMetrics.ts';
import { createPublishingContext } from '../../../test/createPublishingContext.ts';
import { createPostingSchedule } from '../../domain/postingSchedule.ts';
import { getLatestViewCount } from '../../domain/postMetrics.ts';
import { selectActiveBrand } from '../../store/selectors.ts';
import { buildPlanningInput } from '../planning/buildPlanningInput.ts';
import { updatePostSlot } from '../planning/updatePostSlot.ts';
import { ensureWeekPlans } from '../planning/updateWeekPlans.ts';
import { syncMetrics } from './syncMetrics.ts';

function buildEntry(post, overrides) {
  return { postId: post.id, ...buildReportedMetrics(overrides) };
}

function setUpSync(posts, postMetrics) {
  const context = createPublishingContext({ posts });
  const { api, store, getPost } = context;
  api.stubResponse(listChangedMetricsRoute, { postMetrics, cursor: '7', hasMore: false });
  return {
    ...context,
    getViewCount: (post) => getLatestViewCount(getPost(post.id)),
    getCursor: () => store.getState().account.syncCursors.metrics,
  };
}

describe('storing metrics', () => {
  const post = buildMeasuredPost({ metrics: null });
  const entry = buildEntry(post, { viewCount: 420 });

  it('stores them in their post', async () => {
    const { runtime, getViewCount } = setUpSync([post], [entry]);
    await syncMetrics(runtime);
    expect(getViewCount(post)).toBe(420);
  });

  it('follows the cursor through every page', async () => {
    const { runtime, api, getViewCount } = setUpSync([post], []);
    api.stubResponse(listChangedMetricsRoute, ({ query }) =>
      query.cursor === '1'
        ? { postMetrics: [entry], cursor: '2', hasMore: false }
        : { postMetrics: [], cursor: '1', hasMore: true },
    );
    await syncMetrics(runtime);
    expect(getViewCount(post)).toBe(420);
  });

  it('ignores a reply that is older than the stored metrics', async () => {
    const storedPost = buildMeasuredPost();
    const olderEntry = buildEntry(storedPost, { fetchedAt: '2027-01-20T09:00:00.000Z', viewCount: 5 });
    const { runtime, getPost } = setUpSync([storedPost], [olderEntry]);
    await syncMetrics(runtime);
    expect(getPost(storedPost.id)).toEqual(storedPost);
  });

  it('first syncs a post that this phone does not have', async () => {
    const { runtime, stubChangedPosts, getViewCount } = setUpSync([], [entry]);
    stubChangedPosts([post]);
    await syncMetrics(runtime);
    expect(getViewCount(post)).toBe(420);
  });

  it('keeps the cursor while a missing post cannot be synced', async () => {
    const { runtime, api, getCursor } = setUpSync([], [entry]);
    api.stubError(listChangedPostsRoute, 'internalError');
    await syncMetrics(runtime);
    expect(getCursor()).toBeUndefined();
  });

  it('moves past a post that was deleted on this phone', async () => {
    const { runtime, getCursor } = setUpSync([], [entry]);
    await syncMetrics(runtime);
    expect(getCursor()).toBe('7');
  });

  it('does not give its cursor to a user who signed in meanwhile', async () => {
    const { runtime, store, api, getCursor } = setUpSync([], []);
    api.stubResponse(listChangedMetricsRoute, () => {
      store.saveValue('account', buildAccount({ userId: crypto.randomUUID() }));
      return { postMetrics: [], cursor: '7', hasMore: false };
    });
    await syncMetrics(runtime);
    expect(getCursor()).toBeUndefined();
  });
});

describe('revising plans', () => {
  /** Both weeks are planned before the server reports that stat hooks do best. */
  function setUpPlans() {
    const measuredPosts = buildPostsByVideoHookType({ stat: [9000, 8000], mistake: [100] });
    const context = setUpSync(
      measuredPosts.map((post) => ({ ...post, metrics: null })),
      measuredPosts.map((post) => buildEntry(post, { viewCount: getLatestViewCount(post) })),
    );
    ensureWeekPlans(context.runtime);
    const listWeekSlots = (weekIndex) => selectActiveBrand(context.store.getState()).weekPlans[weekIndex].postSlots;
    return { ...context, listThisWeek: () => listWeekSlots(0), listNextWeek: () => listWeekSlots(1) };
  }

  it('starts next week with the leading video hook type', async () => {
    const { runtime, listNextWeek } = setUpPlans();
    await syncMetrics(runtime);
    expect(listNextWeek()[0].videoHookType).toBe('stat');
  });

  it('leaves this week as it is', async () => {
    const { runtime, listThisWeek } = setUpPlans();
    const expectedSlots = listThisWeek();
    await syncMetrics(runtime);
    expect(listThisWeek()).toEqual(expectedSlots);
  });

  it('retains the ids and times of the slots', async () => {
    const { runtime, listNextWeek } = setUpPlans();
    const expectedSlots = listNextWeek().map(({ id, scheduledAt }) => ({ id, scheduledAt }));
    await syncMetrics(runtime);
    expect(listNextWeek()).toMatchObject(expectedSlots);
  });

  it.each([{ ideaId: '00000000-0000-4000-8000-000000000009' }, { isSkipped: true }])(
    'leaves a slot with %j as it is',
    async (changes) => {
      const { runtime, listNextWeek } = setUpPlans();
      updatePostSlot(runtime, listNextWeek()[0].id, changes);
      const [expectedSlot] = listNextWeek();
      await syncMetrics(runtime);
      expect(listNextWeek()[0]).toEqual(expectedSlot);
    },
  );

  it('leaves the plan alone when the ranking is unchanged', async () => {
    const { runtime, listNextWeek } = setUpPlans();
    await syncMetrics(runtime);
    const expectedSlots = listNextWeek();
    await syncMetrics(runtime);
    expect(listNextWeek()).toBe(expectedSlots);
  });

  it('reserves no slot for the leading type at one post a week', async () => {
    const { runtime, store } = setUpPlans();
    await syncMetrics(runtime);
    const input = buildPlanningInput(runtime, selectActiveBrand(store.getState()), createPostingSchedule(1));
    expect(input.leadingVideoHookType).toBeNull();
  });
});
