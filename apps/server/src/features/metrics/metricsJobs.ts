import { viewSnapshotSchema, watchDataSchema } from '@creator/contracts/metricsApi';
import { PlatformError } from '../../adapters/platforms/PlatformError.ts';
import { runUserTransactionUnlessDeleted } from '../../database/runUserTransaction.ts';
import type { JobDependencies } from '../../dependencies.ts';
import { callPlatform, type LinkedAccountsDependencies } from '../linked-accounts/accountTokensService.ts';
import { updateRemoteIdentity } from '../publishing/postsService.ts';
import { calculateMetricsDueAt } from './calculateMetricsDueAt.ts';
import { claimMetricsFetch, listPostsWithDueMetrics, type DuePost } from './metricsRepository.ts';
import { storeMetrics } from './metricsService.ts';

const CONCURRENT_FETCH_COUNT = 4;

/** One stored value outside the contract would fail every later response to that user. */
const reportedMetricsSchema = watchDataSchema.extend({ viewCount: viewSnapshotSchema.shape.viewCount.nullable() });

type MetricsDependencies = LinkedAccountsDependencies & JobDependencies;

async function fetchPostMetrics(dependencies: MetricsDependencies, duePost: DuePost, now: Date): Promise<void> {
  const { id: postId, userId, linkedAccountId, remotePostId, publishedAt } = duePost;
  const metrics = await callPlatform(dependencies, linkedAccountId, (client, account) =>
    client.fetchMetrics(account, { remotePostId, publishedAt, now }),
  );
  await runUserTransactionUnlessDeleted(dependencies.database, userId, async (transaction) => {
    const isAccountRetained = await updateRemoteIdentity(transaction, postId, metrics);
    if (isAccountRetained) await storeMetrics({ transaction, now }, duePost, reportedMetricsSchema.parse(metrics));
  });
}

/** A failed fetch is not repeated. Metrics are running totals, so the next fetch makes up for it. */
async function runDueFetch(dependencies: MetricsDependencies, post: DuePost): Promise<void> {
  const { database, clock, logger, errorReporter } = dependencies;
  const now = clock.getCurrentTime();
  const nextDueAt = calculateMetricsDueAt(post.publishedAt, now);
  if (!(await claimMetricsFetch(database, { postId: post.id, now, nextDueAt }))) return;
  try {
    await fetchPostMetrics(dependencies, post, now);
  } catch (error) {
    logger.warn({ err: error, postId: post.id }, 'Metrics fetch failed');
    if (!(error instanceof PlatformError)) errorReporter.reportError(error);
  }
}

/** A post's first fetch is due six hours after it was published. */
export async function fetchDueMetrics(dependencies: MetricsDependencies): Promise<void> {
  const { database, clock } = dependencies;
  let posts: DuePost[];
  do {
    posts = await listPostsWithDueMetrics(database, clock.getCurrentTime(), CONCURRENT_FETCH_COUNT);
    await Promise.all(posts.map((post) => runDueFetch(dependencies, post)));
  } while (posts.length > 0);
}
