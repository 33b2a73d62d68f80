import type { VideoHookType } from '@creator/contracts/videoHookTypes';
import type { Post } from '../../../apps/mobile/src/domain/post.ts';
import {
  encodePostMetrics,
  type PostMetrics,
  type ReportedMetrics,
  type RetentionCurve,
} from '../../../apps/mobile/src/domain/postMetrics.ts';
import { buildScheduledPost } from './buildPost.ts';

const FETCHED_AT = '2027-01-21T09:00:00.000Z';

/** `viewCount` is the total of one snapshot. Pass `viewSnapshots` for a history. */
export function buildReportedMetrics({
  viewCount = 1000,
  ...overrides
}: Partial<ReportedMetrics> & { viewCount?: number } = {}): ReportedMetrics {
  const fetchedAt = overrides.fetchedAt ?? overrides.viewSnapshots?.at(-1)?.fetchedAt ?? FETCHED_AT;
  return {
    fetchedAt,
    viewSnapshots: [{ fetchedAt, viewCount }],
    averageWatchMs: null,
    retentionCurve: null,
    ...overrides,
  };
}

export function buildPostMetrics(overrides?: Parameters<typeof buildReportedMetrics>[0]): PostMetrics {
  return encodePostMetrics(buildReportedMetrics(overrides));
}

/** A post that the server published and has fetched metrics for. */
export function buildMeasuredPost(overrides: Partial<Post> = {}): Post {
  const publishedAt = overrides.publishedAt ?? '2027-01-19T18:00:00.000Z';
  return buildScheduledPost({
    state: 'published',
    revision: 3,
    scheduledAt: publishedAt,
    publishedAt,
    mediaId: null,
    permalink: 'https://www.youtube.com/shorts/sample',
    metrics: buildPostMetrics(),
    ...overrides,
  });
}

/** One post for each view count. Their ideas have been deleted. */
export function buildPostsByVideoHookType(
  viewCountsByType: Partial<Record<VideoHookType, number[]>>,
  overrides: Partial<Post> = {},
): Post[] {
  return (Object.entries(viewCountsByType) as [VideoHookType, number[]][]).flatMap(([videoHookType, viewCounts]) =>
    viewCounts.map((viewCount) => {
      const ids = { ideaId: crypto.randomUUID(), cutId: crypto.randomUUID(), cutExportId: crypto.randomUUID() };
      const source = { ...ids, ideaTitle: 'Ramp-up sets beat stretching', videoHookType, seriesId: null };
      return buildMeasuredPost({ source, metrics: buildPostMetrics({ viewCount }), ...overrides });
    }),
  );
}

/** Each loss is the share of all viewers that leaves evenly between two shares of the video's length. */
export type ViewerLoss = [startRatio: number, endRatio: number, lossRatio: number];

/** Quartiles are X's five points. Otherwise the curve has YouTube's 100. */
export function buildRetentionCurve(losses: readonly ViewerLoss[], isQuartiles = false): RetentionCurve {
  const positionRatios = isQuartiles
    ? [0, 0.25, 0.5, 0.75, 1]
    : Array.from({ length: 100 }, (_, index) => (index + 1) / 100);
  return positionRatios.map((positionRatio) => ({
    positionRatio,
    viewerRatio: losses.reduce((viewerRatio, [startRatio, endRatio, lossRatio]) => {
      const progress = (positionRatio - startRatio) / (endRatio - startRatio);
      return viewerRatio - lossRatio * Math.min(1, Math.max(0, progress));
    }, 1),
  }));
}
