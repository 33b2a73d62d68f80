import type { WatchData } from '@creator/contracts/metricsApi';
import type { Platform } from '@creator/contracts/platforms';
import dayjs from 'dayjs';
import type { PostMetrics } from '../../../../apps/mobile/src/domain/postMetrics.ts';
import { buildPostMetrics, buildRetentionCurve, type ViewerLoss } from '../buildPostMetrics.ts';

const DAILY_FETCH_DAY_COUNT = 30;
const LAST_FETCH_DAY_COUNT = 90;
/** The ages at which the server retains a snapshot: daily, and then weekly. */
const SNAPSHOT_AGES_DAYS = Array.from({ length: LAST_FETCH_DAY_COUNT }, (_, index) => index)
  .filter((dayCount) => dayCount <= DAILY_FETCH_DAY_COUNT || (dayCount - DAILY_FETCH_DAY_COUNT) % 7 === 0)
  .map((dayCount) => dayCount + 0.25);

const USUAL_LOSSES: ViewerLoss[] = [
  [0.01, 0.05, 0.05],
  [0.01, 0.09, 0.05],
  [0.01, 0.14, 0.03],
  [0.01, 1, 0.2],
];
/** Each drop-off falls on one sentence of the sample cut. */
const DROP_OFF_PATTERNS: ViewerLoss[][] = [
  [
    [0.46, 0.6, 0.2],
    [0.82, 0.88, 0.07],
  ],
  [[0.67, 0.75, 0.16]],
  [],
];

/** Most views come in the first days, and the rest over three months. */
function calculateViewShare(ageDays: number): number {
  return 0.85 * (1 - Math.exp(-ageDays / 2.5)) + (0.15 * ageDays) / LAST_FETCH_DAY_COUNT;
}

function simulateWatchData(platform: Platform, durationMs: number, videoIndex: number): WatchData {
  const losses = [...USUAL_LOSSES, ...(DROP_OFF_PATTERNS[videoIndex % DROP_OFF_PATTERNS.length] ?? [])];
  const curve = buildRetentionCurve(losses);
  const meanViewerRatio = curve.reduce((sum, { viewerRatio }) => sum + viewerRatio, 0) / curve.length;
  const averageWatchMs = Math.round(durationMs * meanViewerRatio);
  return {
    tiktok: { averageWatchMs: null, retentionCurve: null },
    instagram: { averageWatchMs, retentionCurve: null },
    youtube: { averageWatchMs, retentionCurve: curve },
    x: { averageWatchMs: null, retentionCurve: buildRetentionCurve(losses, true) },
  }[platform];
}

type SimulatedPost = {
  platform: Platform;
  publishedAt: string;
  durationMs: number;
  /** The total after 90 days. */
  finalViewCount: number;
  /** Selects the drop-offs. */
  videoIndex: number;
};

/** The metrics that the server would hold at `now`. Null before its first fetch. */
export function simulateMetrics(post: SimulatedPost, now: Date): PostMetrics | null {
  const ageDays = dayjs(now).startOf('hour').diff(post.publishedAt, 'hour') / 24;
  const agesDays = SNAPSHOT_AGES_DAYS.filter((snapshotAgeDays) => snapshotAgeDays < ageDays);
  if (agesDays.length === 0) return null;
  if (ageDays <= DAILY_FETCH_DAY_COUNT) agesDays.push(ageDays);
  return buildPostMetrics({
    ...simulateWatchData(post.platform, post.durationMs, post.videoIndex),
    viewSnapshots: agesDays.map((snapshotAgeDays) => ({
      fetchedAt: dayjs(post.publishedAt)
        .add(Math.round(snapshotAgeDays * 24), 'hour')
        .toISOString(),
      viewCount: Math.round(post.finalViewCount * calculateViewShare(snapshotAgeDays)),
    })),
  });
}
