import dayjs from 'dayjs';
import { z } from 'zod';
import type { MetricsRequest, PostMetrics } from '../PlatformClient.ts';
import { callX, type XConnection } from './xApi.ts';

/** X reports non-public metrics for 30 days. The last hour is left out, because the two clocks can differ. */
const NON_PUBLIC_METRICS_MAX_AGE_HOURS = 30 * 24 - 1;
const QUARTILE_PERCENTAGES = [0, 25, 50, 75, 100];

const mediaSchema = z.object({
  public_metrics: z.object({ view_count: z.int().nullish() }).optional(),
  non_public_metrics: z.record(z.string(), z.number().nullable()).optional(),
});
/** A deleted post is reported with status 200, `errors` and no `includes`. */
const lookupSchema = z.object({ includes: z.object({ media: z.array(mediaSchema).default([]) }).optional() });

/** Returns null unless playback has started and X reports every quartile. */
function toRetentionCurve(playbackCounts: Record<string, number | null> = {}): PostMetrics['retentionCurve'] {
  const startCount = playbackCounts.playback_0_count;
  if (!startCount) return null;
  const points = QUARTILE_PERCENTAGES.flatMap((percentage) => {
    const count = playbackCounts[`playback_${percentage}_count`] ?? null;
    return count === null ? [] : { positionRatio: percentage / 100, viewerRatio: count / startCount };
  });
  return points.length === QUARTILE_PERCENTAGES.length ? points : null;
}

/** X reports no average watch time. */
export async function fetchXMetrics(
  connection: XConnection,
  { remotePostId, publishedAt, now }: MetricsRequest,
): Promise<PostMetrics> {
  const hasNonPublicMetrics = dayjs(now).diff(publishedAt, 'hour') < NON_PUBLIC_METRICS_MAX_AGE_HOURS;
  const query = {
    ids: remotePostId,
    expansions: 'attachments.media_keys',
    'media.fields': hasNonPublicMetrics ? 'public_metrics,non_public_metrics' : 'public_metrics',
  };
  const { includes } = await callX(connection, { method: 'GET', path: '/2/tweets', query }, lookupSchema);
  const media = includes?.media[0];
  return {
    viewCount: media?.public_metrics?.view_count ?? null,
    averageWatchMs: null,
    retentionCurve: toRetentionCurve(media?.non_public_metrics),
  };
}
