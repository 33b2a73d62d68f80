import { z } from 'zod';
import { readOptionalData } from '../optionalData.ts';
import type { PostMetrics } from '../PlatformClient.ts';
import { callInstagram, type InstagramConnection } from './instagramApi.ts';
import { findPermalink } from './instagramMedia.ts';

const insightsSchema = z.object({
  data: z.array(z.object({ values: z.array(z.object({ value: z.number().nullish() })).default([]) })),
});

/** One unsupported metric fails a whole request, so each metric has its own. */
async function fetchInsight(connection: InstagramConnection, mediaId: string, metric: string): Promise<number | null> {
  const insights = await readOptionalData(
    callInstagram(connection, { method: 'GET', path: `/${mediaId}/insights`, parameters: { metric } }, insightsSchema),
  );
  const value = insights?.data[0]?.values[0]?.value ?? null;
  return value === null ? null : Math.round(value);
}

export async function fetchInstagramMetrics(connection: InstagramConnection, mediaId: string): Promise<PostMetrics> {
  const viewCount = await fetchInsight(connection, mediaId, 'views');
  return {
    viewCount,
    averageWatchMs: viewCount === 0 ? null : await fetchInsight(connection, mediaId, 'ig_reels_avg_watch_time'),
    retentionCurve: null,
    permalink: (await findPermalink(connection, mediaId)) ?? undefined,
  };
}
