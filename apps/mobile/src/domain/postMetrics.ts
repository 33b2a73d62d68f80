import type { ViewSnapshot, WatchData } from '@creator/contracts/metricsApi';
import { instantSchema } from '@creator/contracts/primitives';
import { z } from 'zod';

export const MS_PER_MINUTE = 60_000;
const PERMILLE = 1000;

/** Every post is parsed at launch, so each series is stored as two parallel integer arrays instead of as objects. */
export const postMetricsSchema = z.object({
  fetchedAt: instantSchema,
  /** When each of `viewCounts` was fetched, in minutes since the Unix epoch. Ascending. */
  snapshotMinutes: z.array(z.int()),
  /** Running totals. A platform can revise one downward. */
  viewCounts: z.array(z.int().nonnegative()),
  averageWatchMs: z.int().nonnegative().nullable(),
  retention: z.object({ positionPermilles: z.array(z.int()), viewerPermilles: z.array(z.int()) }).nullable(),
});
export type PostMetrics = z.infer<typeof postMetricsSchema>;

export type RetentionCurve = NonNullable<WatchData['retentionCurve']>;
export type ReportedMetrics = WatchData & { fetchedAt: string; viewSnapshots: ViewSnapshot[] };

export function encodePostMetrics(reportedMetrics: ReportedMetrics): PostMetrics {
  const { fetchedAt, viewSnapshots, averageWatchMs, retentionCurve } = reportedMetrics;
  return {
    fetchedAt,
    snapshotMinutes: viewSnapshots.map((snapshot) => Math.ceil(Date.parse(snapshot.fetchedAt) / MS_PER_MINUTE)),
    viewCounts: viewSnapshots.map((snapshot) => snapshot.viewCount),
    averageWatchMs,
    retention: retentionCurve && {
      positionPermilles: retentionCurve.map((point) => Math.round(point.positionRatio * PERMILLE)),
      viewerPermilles: retentionCurve.map((point) => Math.round(point.viewerRatio * PERMILLE)),
    },
  };
}

/** Empty when the platform reported no curve. */
export function decodeRetentionCurve({ retention }: PostMetrics): RetentionCurve {
  if (!retention) return [];
  return retention.positionPermilles.map((positionPermille, index) => ({
    positionRatio: positionPermille / PERMILLE,
    viewerRatio: (retention.viewerPermilles[index] ?? 0) / PERMILLE,
  }));
}

/** Null, not zero, until the platform has reported a count. */
export function getLatestViewCount({ metrics }: { metrics: PostMetrics | null }): number | null {
  return metrics?.viewCounts.at(-1) ?? null;
}
