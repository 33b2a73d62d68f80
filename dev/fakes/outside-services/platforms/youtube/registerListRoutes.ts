import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ProtocolStep } from '../platformFaults.ts';
import { selectFields } from '../selectFields.ts';
import type { FakeVideo, FakeYouTubeState } from './FakeYouTubeState.ts';

const listQuerySchema = z.looseObject({ part: z.string(), maxResults: z.coerce.number().int().max(50).default(5) });

type ListItems = (query: unknown, username: string) => Record<string, unknown>[];

export function registerListRoutes(server: FastifyInstance, state: FakeYouTubeState): void {
  const { clock, respondToBearer, getSettings, videosById } = state;

  function registerListRoute(resourceName: string, step: ProtocolStep, listItems: ListItems): void {
    server.get(`/youtube/api/youtube/v3/${resourceName}`, (request, reply) => {
      const query = listQuerySchema.parse(request.query);
      return respondToBearer(reply, {
        step: query.part === 'statistics' ? 'metrics' : step,
        requiredScope: 'https://www.googleapis.com/auth/youtube.readonly',
        handleRequest: ({ username }) => {
          const items = listItems(query, username)
            .slice(0, 'id' in query ? undefined : query.maxResults)
            .map((item) => selectFields(item, ['id', ...query.part.split(',')]));
          return { statusCode: 200, body: items.length > 0 ? { items } : {} };
        },
      });
    });
  }

  function describeStatus({ post, privacyStatus, processedAtMs }: FakeVideo): object {
    if (processedAtMs > clock.getCurrentTime().getTime()) return { uploadStatus: 'uploaded', privacyStatus };
    const { rejectionReason } = getSettings(post.username);
    return { uploadStatus: rejectionReason ? 'rejected' : 'processed', privacyStatus, rejectionReason };
  }

  registerListRoute('channels', 'identity', (query, username) => {
    z.object({ mine: z.literal('true') }).parse(query);
    const channel = {
      id: `UC${username}`,
      snippet: { title: username, customUrl: `@${username}` },
      contentDetails: { relatedPlaylists: { uploads: `UU${username}` } },
    };
    return getSettings(username).hasNoChannel ? [] : [channel];
  });

  registerListRoute('videos', 'status', (query, username) => {
    const videoIds = z.object({ id: z.string() }).parse(query).id.split(',');
    return videoIds
      .flatMap((videoId) => videosById.get(videoId) ?? [])
      .filter((video) => video.post.username === username)
      .map((video) => ({
        id: video.post.remotePostId,
        status: describeStatus(video),
        statistics: { viewCount: state.readMetrics(video.post).viewCount?.toString() },
      }));
  });

  registerListRoute('playlistItems', 'status', (query, username) => {
    z.object({ playlistId: z.literal(`UU${username}`) }).parse(query);
    return state.listVisiblePosts(username).map(({ remotePostId: videoId, title, receivedAt }) => ({
      id: `item-${videoId}`,
      snippet: { title, publishedAt: receivedAt, resourceId: { kind: 'youtube#video', videoId } },
    }));
  });
}
