import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { FakeMetricValues } from '../createFakeMetrics.ts';
import type { FakeYouTubeState } from './FakeYouTubeState.ts';

const baseQuerySchema = z.strictObject({
  ids: z.literal('channel==MINE'),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  filters: z.string().regex(/^video==[\w-]+$/),
});
const reportQuerySchema = z.union([
  baseQuerySchema.extend({ metrics: z.literal('views,averageViewDuration') }),
  baseQuerySchema.extend({ dimensions: z.literal('elapsedVideoTimeRatio'), metrics: z.literal('audienceWatchRatio') }),
]);

/** `rows` is absent without data. */
type Report = { columnHeaders: { name: string }[]; rows?: number[][] };

function buildTotalsReport({ viewCount, averageWatchMs }: Partial<FakeMetricValues>): Report {
  return {
    columnHeaders: [{ name: 'views' }, { name: 'averageViewDuration' }],
    rows: viewCount && typeof averageWatchMs === 'number' ? [[viewCount, averageWatchMs / 1000]] : undefined,
  };
}

function buildRetentionReport({ retentionCurve }: Partial<FakeMetricValues>): Report {
  return {
    columnHeaders: [{ name: 'elapsedVideoTimeRatio' }, { name: 'audienceWatchRatio' }],
    rows: retentionCurve?.map((point) => [point.positionRatio, point.viewerRatio]),
  };
}

export function registerAnalyticsRoute(server: FastifyInstance, state: FakeYouTubeState): void {
  server.get('/youtube/analytics/v2/reports', (request, reply) =>
    state.respondToBearer(reply, {
      step: 'metrics',
      requiredScope: 'https://www.googleapis.com/auth/yt-analytics.readonly',
      handleRequest: ({ username }) => {
        const query = reportQuerySchema.parse(request.query);
        const post = state.findPost(username, query.filters.replace('video==', ''));
        const metrics = post ? state.readMetrics(post) : {};
        return {
          statusCode: 200,
          body: 'dimensions' in query ? buildRetentionReport(metrics) : buildTotalsReport(metrics),
        };
      },
    }),
  );
}
