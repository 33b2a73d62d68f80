import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { FakeResponse } from '../createStepResponder.ts';
import { createLargeId } from '../largeIds.ts';
import type { ReceivedPost } from '../ReceivedPost.ts';
import { createNameListSchema } from '../requestSchemas.ts';
import { describeContainer } from './containers.ts';
import type { FakeInstagramState } from './FakeInstagramState.ts';
import { GRAPH_PATH, respondToGraphRequest, SCOPES, selectRequestedFields } from './graphRequests.ts';
import { UNKNOWN_OBJECT_RESPONSE } from './instagramResponses.ts';

const nodeParamsSchema = z.object({ nodeId: z.string() });
const pageQuerySchema = z.object({ limit: z.coerce.number().int().positive().max(100).default(25) });
const insightsQuerySchema = z.object({ metric: createNameListSchema(',', ['views', 'ig_reels_avg_watch_time']) });

function describeMedia({ remotePostId, caption, receivedAt }: ReceivedPost): Record<string, unknown> {
  return {
    id: remotePostId,
    caption: caption === '' ? undefined : caption,
    timestamp: receivedAt.replace(/\.\d+Z$/, '+0000'),
    permalink: `https://www.instagram.com/reel/${remotePostId}/`,
  };
}

export function registerReadRoutes(server: FastifyInstance, state: FakeInstagramState): void {
  /** A node is a container or a post. */
  async function findNode(username: string, nodeId: string): Promise<Record<string, unknown> | undefined> {
    const container = state.containersById.get(nodeId);
    if (container?.username === username) {
      return { id: nodeId, ...(await describeContainer(container, state.clock.getCurrentTime())) };
    }
    const post = state.findPost(username, nodeId);
    return post && describeMedia(post);
  }

  function describeInsights(post: ReceivedPost, metricNames: string[]): FakeResponse {
    const { viewCount, averageWatchMs } = state.readMetrics(post);
    const data = metricNames.flatMap((name) => {
      const value = name === 'views' ? viewCount : averageWatchMs;
      return value === null ? [] : { name, period: 'lifetime', values: [{ value }] };
    });
    return { statusCode: 200, body: { data } };
  }

  server.get(`${GRAPH_PATH}/me`, (request, reply) =>
    respondToGraphRequest(state, reply, {
      step: 'identity',
      requiredScope: SCOPES.basic,
      handleRequest: ({ username }) => {
        const profile = {
          id: createLargeId(`app-scoped ${username}`),
          user_id: BigInt(createLargeId(username)),
          username,
        };
        return { statusCode: 200, body: selectRequestedFields(request, profile) };
      },
    }),
  );

  server.get(`${GRAPH_PATH}/:nodeId`, (request, reply) =>
    respondToGraphRequest(state, reply, {
      step: 'status',
      requiredScope: SCOPES.basic,
      handleRequest: async ({ username }) => {
        const node = await findNode(username, nodeParamsSchema.parse(request.params).nodeId);
        return node ? { statusCode: 200, body: selectRequestedFields(request, node) } : UNKNOWN_OBJECT_RESPONSE;
      },
    }),
  );

  server.get(`${GRAPH_PATH}/:userId/media`, (request, reply) =>
    respondToGraphRequest(state, reply, {
      step: 'status',
      requiredScope: SCOPES.basic,
      handleRequest: ({ username }) => {
        const posts = state.listVisiblePosts(username).slice(0, pageQuerySchema.parse(request.query).limit);
        return {
          statusCode: 200,
          body: { data: posts.map((post) => selectRequestedFields(request, describeMedia(post))) },
        };
      },
    }),
  );

  server.get(`${GRAPH_PATH}/:nodeId/insights`, (request, reply) =>
    respondToGraphRequest(state, reply, {
      step: 'metrics',
      requiredScope: SCOPES.insights,
      handleRequest: ({ username }) => {
        const post = state.findPost(username, nodeParamsSchema.parse(request.params).nodeId);
        return post ? describeInsights(post, insightsQuerySchema.parse(request.query).metric) : UNKNOWN_OBJECT_RESPONSE;
      },
    }),
  );
}
