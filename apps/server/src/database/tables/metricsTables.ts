import type { ViewSnapshot, WatchData } from '@creator/contracts/metricsApi';
import type { JSONColumnType } from 'kysely';

export type MetricsTables = {
  /** A post has a row once its platform has reported any metric. */
  postMetrics: {
    postId: string;
    userId: string;
    /** A bigint that orders one user's changes; the cursor of the change list. */
    changeNumber: string;
    fetchedAt: Date;
    /** The last snapshot of each UTC day, oldest first. */
    viewSnapshots: JSONColumnType<ViewSnapshot[]>;
    averageWatchMs: number | null;
    retentionCurve: JSONColumnType<WatchData['retentionCurve']>;
  };
};
