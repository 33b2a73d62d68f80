import dayjs from 'dayjs';
import { z } from 'zod';
import { MISSING_METRICS, readOptionalData } from '../optionalData.ts';
import type { MetricsRequest, PostMetrics } from '../PlatformClient.ts';
import { parseResponseBody, sendPlatformRequest } from '../platformHttp.ts';
import { findVideoStatistics, toPlatformError, type YouTubeConnection } from './youTubeApi.ts';

type AnalyticsConnection = YouTubeConnection & { analyticsUrl: string };

/** Turns each row into an object that is keyed by column name. A report without data has no `rows`. */
const reportSchema = z
  .object({ columnHeaders: z.array(z.object({ name: z.string() })), rows: z.array(z.array(z.unknown())).default([]) })
  .transform(({ columnHeaders, rows }): unknown[] =>
    rows.map((row) => Object.fromEntries(columnHeaders.map(({ name }, index) => [name, row[index]]))),
  );
const totalsRowSchema = z.object({ views: z.number(), averageViewDuration: z.number() });
const retentionRowSchema = z.object({ elapsedVideoTimeRatio: z.number(), audienceWatchRatio: z.number() });

function formatUtcDate(date: Date): string {
  return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

async function queryReport<Row>(
  { analyticsUrl, accessToken }: AnalyticsConnection,
  { remotePostId, publishedAt, now }: MetricsRequest,
  columns: Record<string, string>,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const query = {
    ids: 'channel==MINE',
    filters: `video==${remotePostId}`,
    // Reports use Pacific dates, which can be one day before the UTC date.
    startDate: formatUtcDate(dayjs(publishedAt).subtract(1, 'day').toDate()),
    endDate: formatUtcDate(now),
    ...columns,
  };
  const response = await sendPlatformRequest({ method: 'GET', url: `${analyticsUrl}/v2/reports`, query, accessToken });
  if (response.statusCode !== 200) throw toPlatformError(response);
  return parseResponseBody(response, reportSchema.pipe(z.array(rowSchema)));
}

async function fetchAverageWatchMs(connection: AnalyticsConnection, request: MetricsRequest): Promise<number | null> {
  const [totals] = await queryReport(connection, request, { metrics: 'views,averageViewDuration' }, totalsRowSchema);
  return totals && totals.views > 0 ? Math.round(totals.averageViewDuration * 1000) : null;
}

async function fetchRetentionCurve(
  connection: AnalyticsConnection,
  request: MetricsRequest,
): Promise<PostMetrics['retentionCurve']> {
  const columns = { dimensions: 'elapsedVideoTimeRatio', metrics: 'audienceWatchRatio' };
  const rows = await queryReport(connection, request, columns, retentionRowSchema);
  if (rows.length === 0) return null;
  return rows
    .map((row) => ({ positionRatio: row.elapsedVideoTimeRatio, viewerRatio: row.audienceWatchRatio }))
    .sort((first, second) => first.positionRatio - second.positionRatio);
}

/** The view count comes from the Data API, because the Analytics API lags by days. */
export async function fetchYouTubeMetrics(
  connection: AnalyticsConnection,
  request: MetricsRequest,
): Promise<PostMetrics> {
  const statistics = await findVideoStatistics(connection, request.remotePostId);
  if (!statistics) return MISSING_METRICS;
  return {
    viewCount: statistics.viewCount ?? null,
    averageWatchMs: await readOptionalData(fetchAverageWatchMs(connection, request)),
    retentionCurve: await readOptionalData(fetchRetentionCurve(connection, request)),
  };
}
