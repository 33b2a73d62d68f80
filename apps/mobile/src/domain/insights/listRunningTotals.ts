import { MS_PER_MINUTE } from '../postMetrics.ts';
import type { MeasuredPost } from './measuredPost.ts';

/**
 * The post's total views at each of `timesMs`, which must ascend.
 *
 * The total is 0 at publication, linear between two snapshots and constant after the last one. It never
 * decreases: a temporary dip is ignored, and a downward revision caps the earlier totals at the latest one.
 */
export function listRunningTotals(measuredPost: MeasuredPost, timesMs: readonly number[]): number[] {
  const { snapshotMinutes, viewCounts } = measuredPost.metrics;
  let startMs = Date.parse(measuredPost.publishedAt);
  let startCount = 0;
  let endMs = startMs;
  let endCount = 0;
  let snapshotIndex = 0;

  return timesMs.map((timeMs) => {
    while (endMs <= timeMs && snapshotIndex < viewCounts.length) {
      startMs = endMs;
      startCount = endCount;
      endMs = (snapshotMinutes[snapshotIndex] ?? 0) * MS_PER_MINUTE;
      endCount = Math.min(measuredPost.viewCount, Math.max(startCount, viewCounts[snapshotIndex] ?? 0));
      snapshotIndex += 1;
    }
    if (timeMs >= endMs) return endCount;
    if (timeMs <= startMs) return startCount;
    return Math.round(startCount + ((endCount - startCount) * (timeMs - startMs)) / (endMs - startMs));
  });
}
