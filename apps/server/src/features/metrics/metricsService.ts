import type { RouteResponse } from '@creator/contracts/apiRoute';
import type { listChangedMetricsRoute, ViewSnapshot } from '@creator/contracts/metricsApi';
import type { PostMetrics } from '../../adapters/platforms/PlatformClient.ts';
import type { Database } from '../../database/Database.ts';
import { findMetrics, readChangedMetrics, upsertMetrics } from './metricsRepository.ts';

export { deleteAccountMetrics } from './metricsRepository.ts';

function getUtcDate({ fetchedAt }: ViewSnapshot): string {
  return fetchedAt.slice(0, 'YYYY-MM-DD'.length);
}

function addSnapshot(snapshots: ViewSnapshot[], snapshot: ViewSnapshot): ViewSnapshot[] {
  return [...snapshots.filter((other) => getUtcDate(other) < getUtcDate(snapshot)), snapshot];
}

/** A null metric keeps the value that was last reported. `transaction` holds the lock of the post's user. */
export async function storeMetrics(
  { transaction, now }: { transaction: Database; now: Date },
  post: { id: string; userId: string },
  { viewCount, averageWatchMs, retentionCurve }: PostMetrics,
): Promise<void> {
  if (viewCount === null && averageWatchMs === null && retentionCurve === null) return;
  const storedMetrics = await findMetrics(transaction, post.id);
  const snapshots = storedMetrics?.viewSnapshots ?? [];
  await upsertMetrics(transaction, {
    postId: post.id,
    userId: post.userId,
    fetchedAt: now,
    viewSnapshots: viewCount === null ? snapshots : addSnapshot(snapshots, { fetchedAt: now.toISOString(), viewCount }),
    averageWatchMs: averageWatchMs ?? storedMetrics?.averageWatchMs ?? null,
    retentionCurve: retentionCurve ?? storedMetrics?.retentionCurve ?? null,
  });
}

export async function listChangedMetrics(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<RouteResponse<typeof listChangedMetricsRoute>> {
  const { rows, ...page } = await readChangedMetrics(database, userId, cursor);
  return {
    postMetrics: rows.map(({ postId, fetchedAt, viewSnapshots, averageWatchMs, retentionCurve }) => ({
      postId,
      fetchedAt: fetchedAt.toISOString(),
      viewSnapshots,
      averageWatchMs,
      retentionCurve,
    })),
    ...page,
  };
}
