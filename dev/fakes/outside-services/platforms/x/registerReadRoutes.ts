import dayjs from 'dayjs';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { FakeMetricValues } from '../createFakeMetrics.ts';
import type { FakeResponse } from '../createStepResponder.ts';
import { createLargeId } from '../largeIds.ts';
import type { ReceivedPost } from '../ReceivedPost.ts';
import { createNameListSchema } from '../requestSchemas.ts';
import { selectFields } from '../selectFields.ts';
import type { FakeXState } from './FakeXState.ts';
import { buildProblem } from './xResponses.ts';

const NON_PUBLIC_METRICS_MAX_AGE_HOURS = 30 * 24;

const expansionsSchema = z.literal('attachments.media_keys');
const timelineQuerySchema = z.strictObject({
  start_time: z.iso.datetime({ precision: 0 }),
  expansions: expansionsSchema,
  max_results: z.coerce.number().int().min(5).max(100).default(10),
});
const lookupQuerySchema = z.strictObject({
  ids: z.string().regex(/^\d+$/),
  expansions: expansionsSchema,
  'media.fields': createNameListSchema(',', ['public_metrics', 'non_public_metrics']),
});

function describePost({ remotePostId, caption, settings }: ReceivedPost): object {
  const text = caption.replace(/https?:\/\/\S+/g, 'https://t.co/link');
  return { id: remotePostId, text: `${text} https://t.co/video`, attachments: { media_keys: [settings.media_key] } };
}

/** X reports a post that cannot be read with status 200. */
function buildLookupError(problemName: string, detail: string): FakeResponse {
  return { statusCode: 200, body: { errors: [buildProblem(200, problemName, detail).body] } };
}

function countPlaybacks({ viewCount, retentionCurve }: FakeMetricValues): Record<string, number> | undefined {
  if (viewCount === null || !retentionCurve) return undefined;
  const playbackCounts: Record<string, number> = { playback_0_count: viewCount };
  for (const percentage of [25, 50, 75, 100]) {
    const viewerRatio = retentionCurve.find((point) => point.positionRatio >= percentage / 100)?.viewerRatio ?? 0;
    playbackCounts[`playback_${percentage}_count`] = Math.round(viewCount * viewerRatio);
  }
  return playbackCounts;
}

export function registerReadRoutes(server: FastifyInstance, state: FakeXState): void {
  const { clock, respondToBearer } = state;

  function lookUpPost(username: string, query: z.infer<typeof lookupQuerySchema>): FakeResponse {
    const post = state.findPost(username, query.ids);
    if (!post) return buildLookupError('resource-not-found', 'The post does not exist.');
    const fieldNames = query['media.fields'];
    const ageHours = dayjs(clock.getCurrentTime()).diff(post.receivedAt, 'hour');
    if (fieldNames.includes('non_public_metrics') && ageHours >= NON_PUBLIC_METRICS_MAX_AGE_HOURS) {
      return buildLookupError('disallowed-resource', 'The post is too old for non_public_metrics.');
    }
    const metrics = state.readMetrics(post);
    const media = {
      media_key: post.settings.media_key,
      public_metrics: { view_count: metrics.viewCount ?? undefined },
      non_public_metrics: countPlaybacks(metrics),
    };
    const includes = { media: [selectFields(media, ['media_key', ...fieldNames])] };
    return { statusCode: 200, body: { data: [describePost(post)], includes } };
  }

  server.get('/x/api/2/users/me', (_request, reply) =>
    respondToBearer(reply, {
      step: 'identity',
      requiredScope: 'users.read',
      handleRequest: ({ username }) => ({
        statusCode: 200,
        body: { data: { id: createLargeId(username), name: username, username } },
      }),
    }),
  );

  server.get('/x/api/2/users/:userId/tweets', (request, reply) =>
    respondToBearer(reply, {
      step: 'status',
      requiredScope: 'tweet.read',
      handleRequest: ({ username }) => {
        z.object({ userId: z.literal(createLargeId(username)) }).parse(request.params);
        const query = timelineQuerySchema.parse(request.query);
        const data = state
          .listVisiblePosts(username)
          .filter((post) => Date.parse(post.receivedAt) >= Date.parse(query.start_time))
          .slice(0, query.max_results)
          .map(describePost);
        return { statusCode: 200, body: { ...(data.length > 0 && { data }), meta: { result_count: data.length } } };
      },
    }),
  );

  server.get('/x/api/2/tweets', (request, reply) =>
    respondToBearer(reply, {
      step: 'metrics',
      requiredScope: 'tweet.read',
      handleRequest: ({ username }) => lookUpPost(username, lookupQuerySchema.parse(request.query)),
    }),
  );
}
