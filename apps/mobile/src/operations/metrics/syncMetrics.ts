import { listChangedMetricsRoute } from '@creator/contracts/metricsApi';
import { encodePostMetrics, type ReportedMetrics } from '../../domain/postMetrics.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { syncPosts } from '../publishing/syncPublishing.ts';
import { applyResultsToPlans } from './applyResultsToPlans.ts';

type MetricsEntry = ReportedMetrics & { postId: string };

/** Replies can arrive out of order, so metrics that are older than the stored ones are ignored. */
function saveMetrics({ store }: AppRuntime, entries: readonly MetricsEntry[]): void {
  const { posts } = store.getState();
  const updatedPosts = entries.flatMap((entry) => {
    const post = posts.get(entry.postId);
    if (!post || (post.metrics && post.metrics.fetchedAt > entry.fetchedAt)) return [];
    return [{ ...post, metrics: encodePostMetrics(entry) }];
  });
  store.saveRecords('posts', updatedPosts);
}

/** Resolves to whether another page follows. */
async function syncMetricsPage(runtime: AppRuntime): Promise<boolean> {
  const { api, store } = runtime;
  const { account } = store.getState();
  if (!account) return false;
  const result = await api.sendRequest(listChangedMetricsRoute, { query: { cursor: account.syncCursors.metrics } });
  if (result.status !== 'succeeded') return false;
  const { postMetrics, cursor, hasMore } = result.data;

  // A post that is still missing after a complete sync of the posts was deleted on this phone.
  const hasEveryPost = postMetrics.every(({ postId }) => store.getState().posts.has(postId));
  const arePostsSynced = hasEveryPost || (await syncPosts(runtime));
  if (store.getState().account?.userId !== account.userId) return false;
  saveMetrics(runtime, postMetrics);
  // With the cursor unchanged, the next sync requests this page again.
  if (!arePostsSynced) return false;
  store.updateValue('account', ({ syncCursors }) => {
    syncCursors.metrics = cursor;
  });
  return hasMore;
}

/** Stores the server's new metrics in their posts, and lets them revise next week's plan. */
export async function syncMetrics(runtime: AppRuntime): Promise<void> {
  const previousPosts = runtime.store.getState().posts;
  let hasMore = true;
  while (hasMore) hasMore = await syncMetricsPage(runtime);
  applyResultsToPlans(runtime, previousPosts);
}
