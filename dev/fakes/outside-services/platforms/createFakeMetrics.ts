import { hash } from 'node:crypto';
import type { WatchData } from '@creator/contracts/metricsApi';
import dayjs from 'dayjs';
import type { Clock } from '../../../../apps/server/src/dependencies.ts';
import type { ReceivedPost } from './ReceivedPost.ts';

const YOUTUBE_ANALYTICS_LAG_DAYS = 2;
const RETENTION_POINT_COUNT = 100;

/** A platform leaves a null metric out of its response. */
export type FakeMetricValues = WatchData & { viewCount: number | null };

export type FakeMetrics = {
  /**
   * Fixes metrics of the posts whose `remotePostId` is `postKey` or whose caption starts with it, including later
   * ones. The latest call that matches a post applies, and omitted metrics stay simulated.
   */
  setMetrics: (postKey: string, metrics: Partial<FakeMetricValues>) => void;
  readMetrics: (post: ReceivedPost) => FakeMetricValues;
};

/** A number from 0 to 1 that depends only on `seed`. */
function deriveRatio(seed: string): number {
  return hash('sha256', seed, 'buffer').readUInt32BE() / 2 ** 32;
}

/** Most views arrive in the first three days, and the count never stops growing. */
function simulateViewCount(reachRatio: number, ageDays: number): number {
  const audienceSize = 800 * 50 ** reachRatio;
  return Math.floor(audienceSize * (1 - Math.exp(-ageDays / 1.5) + 0.1 * Math.log1p(ageDays)));
}

/** A steep drop during the opening seconds, then a steady decline. */
function simulateWatchData(retentionRatio: number, durationMs: number | null): WatchData {
  const openingLoss = 0.45 - 0.3 * retentionRatio;
  const retentionCurve = Array.from({ length: RETENTION_POINT_COUNT }, (_, index) => {
    const positionRatio = (index + 1) / RETENTION_POINT_COUNT;
    const viewerRatio = (1 - openingLoss * (1 - Math.exp(-12 * positionRatio))) * (1 - 0.45 * positionRatio);
    return { positionRatio, viewerRatio: Number(viewerRatio.toFixed(4)) };
  });
  const watchedRatio = retentionCurve.reduce((sum, point) => sum + point.viewerRatio, 0) / RETENTION_POINT_COUNT;
  return { retentionCurve, averageWatchMs: durationMs === null ? null : Math.round(durationMs * watchedRatio) };
}

function simulateMetrics({ platform, caption, durationMs, receivedAt }: ReceivedPost, now: Date): FakeMetricValues {
  const ageDays = Math.max(0, dayjs(now).diff(receivedAt, 'minute')) / (24 * 60);
  const viewCount = simulateViewCount(deriveRatio(`reach ${platform} ${caption}`), ageDays);
  const hasWatchData = viewCount > 0 && (platform !== 'youtube' || ageDays >= YOUTUBE_ANALYTICS_LAG_DAYS);
  return hasWatchData
    ? { viewCount, ...simulateWatchData(deriveRatio(`retention ${caption}`), durationMs) }
    : { viewCount, averageWatchMs: null, retentionCurve: null };
}

export function createFakeMetrics(clock: Clock): FakeMetrics {
  const overrides: { postKey: string; metrics: Partial<FakeMetricValues> }[] = [];
  return {
    setMetrics: (postKey, metrics) => {
      overrides.push({ postKey, metrics });
    },
    readMetrics: (post) => ({
      ...simulateMetrics(post, clock.getCurrentTime()),
      ...overrides.findLast(({ postKey }) => post.remotePostId === postKey || post.caption.startsWith(postKey))
        ?.metrics,
    }),
  };
}
