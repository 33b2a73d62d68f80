import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { readBearerToken } from '../createStepResponder.ts';
import type { ProtocolStep } from '../platformFaults.ts';
import type { FakeVideo, FakeYouTubeState } from './FakeYouTubeState.ts';

const listQuerySchema = z.looseObject({ part: z.string(), maxResults: z.coerce.number().int().max(50).default(5) });

type ListItems = (query: unknown, username: string) => Record<string, unknown>[];

export function registerListRoutes(server: FastifyInstance, state: FakeYouTubeState): void {
  const { clock, tokenIssuer, respondToStep, settingsByUsername, videosById } = state;

  /** As on YouTube, an item has only the parts that the request names. */
  function registerListRoute(resourceName: string, step: ProtocolStep, listItems: ListItems): void {
    server.get(`/youtube/api/youtube/v3/${resourceName}`, (request, reply) =>
      respondToStep(reply, {
        step,
        grant: tokenIssuer.verifyToken('access', readBearerToken(request)),
        handleRequest: ({ username }) => {
          const query = listQuerySchema.parse(request.query);
          const partNames = ['id', ...query.part.split(',')];
          const items = listItems(query, username)
            .slice(0, 'id' in query ? undefined : query.maxResults)
            .map((item) => Object.fromEntries(partNames.map((name) => [name, item[name]])));
          return { statusCode: 200, body: items.length > 0 ? { items } : {} };
        },
      }),
    );
  }

  function describeStatus({ username, privacyStatus, processedAt }: FakeVideo): object {
    if (processedAt > clock.getCurrentTime()) return { uploadStatus: 'uploaded', privacyStatus };
    const { rejectionReason } = settingsByUsername.get(username) ?? {};
    return { uploadStatus: rejectionReason ? 'rejected' : 'processed', privacyStatus, rejectionReason };
  }

  registerListRoute('channels', 'identity', (query, username) => {
    z.object({ mine: z.literal('true') }).parse(query);
    const channel = {
      id: `UC${username}`,
      snippet: { title: username, customUrl: `@${username}` },
      contentDetails: { relatedPlaylists: { uploads: `UU${username}` } },
    };
    return settingsByUsername.get(username)?.hasNoChannel ? [] : [channel];
  });

  registerListRoute('videos', 'status', (query, username) => {
    const videoIds = z.object({ id: z.string() }).parse(query).id.split(',');
    return videoIds
      .flatMap((videoId) => videosById.get(videoId) ?? [])
      .filter((video) => video.username === username)
      .map((video) => ({ id: video.id, status: describeStatus(video) }));
  });

  registerListRoute('playlistItems', 'status', (query, username) => {
    z.object({ playlistId: z.literal(`UU${username}`) }).parse(query);
    return [...videosById.values()]
      .filter((video) => video.username === username)
      .reverse()
      .map(({ id, title, uploadedAt }) => ({
        id: `item-${id}`,
        snippet: { title, publishedAt: uploadedAt.toISOString(), resourceId: { kind: 'youtube#video', videoId: id } },
      }));
  });
}
