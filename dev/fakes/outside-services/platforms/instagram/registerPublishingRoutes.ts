import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { FakeResponse } from '../createStepResponder.ts';
import { createLargeId } from '../largeIds.ts';
import { downloadVideo } from './containers.ts';
import type { FakeContainer, FakeInstagramState } from './FakeInstagramState.ts';
import { GRAPH_PATH, respondToGraphRequest, SCOPES, selectRequestedFields } from './graphRequests.ts';
import { ACTION_BLOCKED_RESPONSE, buildGraphError } from './instagramResponses.ts';

const CONTAINER_LIFETIME_MS = 24 * 3_600_000;
const DAILY_POST_LIMIT = 50;

const containerFormSchema = z.strictObject({
  media_type: z.literal('REELS'),
  video_url: z.url(),
  caption: z.string().default(''),
  share_to_feed: z.stringbool().optional(),
  thumb_offset: z.coerce.number().int().nonnegative().optional(),
});

export function registerPublishingRoutes(server: FastifyInstance, state: FakeInstagramState): void {
  const { clock, containersById, getSettings } = state;

  function createContainer(form: unknown, username: string): FakeResponse {
    const { video_url: videoUrl, caption, ...settings } = containerFormSchema.parse(form);
    if (caption.length > 2200)
      return buildGraphError({ code: 36004, subcode: 2207010, message: 'The caption is too long.' });
    const id = createLargeId();
    const nowMs = clock.getCurrentTime().getTime();
    containersById.set(id, {
      username,
      caption,
      settings,
      download: downloadVideo(state, videoUrl),
      processedAtMs: nowMs + state.consumeProcessingMs('instagram'),
      expiresAtMs: nowMs + CONTAINER_LIFETIME_MS,
      isReportedPublished: false,
    });
    return { statusCode: 200, body: { id } };
  }

  /** Publishes a container as often as it is asked to, because Meta does not promise otherwise. */
  async function publishContainer(container: FakeContainer, shouldUpdateStatus: boolean): Promise<FakeResponse> {
    const { username, caption, settings } = container;
    const download = await container.download;
    const nowMs = clock.getCurrentTime().getTime();
    if (container.expiresAtMs <= nowMs)
      return buildGraphError({ code: -2, subcode: 2207020, message: 'The video has expired.' });
    if (download.status === 'failed' || container.processedAtMs > nowMs) {
      return buildGraphError({ code: 9007, subcode: 2207027, message: 'The video is not ready.' });
    }
    if (getSettings(username).isActionBlocked) return ACTION_BLOCKED_RESPONSE;
    if (getSettings(username).hasReachedDailyLimit) {
      return buildGraphError({ code: 9, subcode: 2207042, message: 'The account has reached its daily limit.' });
    }
    const id = createLargeId();
    state.createPost({ ...download.video, remotePostId: id, username, title: null, caption, settings });
    if (shouldUpdateStatus) container.isReportedPublished = true;
    return { statusCode: 200, body: { id } };
  }

  server.get(`${GRAPH_PATH}/:userId/content_publishing_limit`, (request, reply) =>
    respondToGraphRequest(state, reply, {
      step: 'identity',
      requiredScope: SCOPES.publish,
      handleRequest: ({ username }) => {
        const limit = {
          quota_usage: getSettings(username).hasReachedDailyLimit ? DAILY_POST_LIMIT : 0,
          config: { quota_total: DAILY_POST_LIMIT, quota_duration: 86_400 },
        };
        return { statusCode: 200, body: { data: [selectRequestedFields(request, limit)] } };
      },
    }),
  );

  server.post(`${GRAPH_PATH}/:userId/media`, (request, reply) =>
    respondToGraphRequest(state, reply, {
      step: 'start',
      requiredScope: SCOPES.publish,
      handleRequest: ({ username }) => createContainer(request.body, username),
    }),
  );

  server.post(`${GRAPH_PATH}/:userId/media_publish`, (request, reply) =>
    respondToGraphRequest(state, reply, {
      step: 'publish',
      requiredScope: SCOPES.publish,
      handleRequest: ({ username }, faultKind) => {
        const container = containersById.get(
          z.strictObject({ creation_id: z.string() }).parse(request.body).creation_id,
        );
        return container?.username === username
          ? publishContainer(container, faultKind !== 'errorAfterEffect')
          : buildGraphError({ code: 24, subcode: 2207008, message: 'The container does not exist.' });
      },
    }),
  );
}
