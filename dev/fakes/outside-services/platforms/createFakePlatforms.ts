import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { PlatformClients } from '../../../../apps/server/src/adapters/platforms/PlatformClient.ts';
import type { Clock } from '../../../../apps/server/src/dependencies.ts';
import { OAUTH_CALLBACK_PATH } from '../../../../apps/server/src/features/linked-accounts/linkedAccountsService.ts';
import { createFakeMetrics, type FakeMetrics } from './createFakeMetrics.ts';
import type { FakePlatformContext } from './FakePlatformContext.ts';
import { createFakeInstagram } from './instagram/createFakeInstagram.ts';
import { createFaultInjector, platformFaultSchema, type FaultInjector } from './platformFaults.ts';
import type { ReceivedPost } from './ReceivedPost.ts';
import { registerFakeBrowser } from './registerFakeBrowser.ts';
import { createFakeTikTok } from './tiktok/createFakeTikTok.ts';
import { createFakeX } from './x/createFakeX.ts';
import { createFakeYouTube, type FakeYouTube } from './youtube/createFakeYouTube.ts';

/** The largest chunk that any platform accepts. */
const MAX_CHUNK_BYTE_COUNT = 128_000_000;

export type FakePlatforms = {
  tiktok: ReturnType<typeof createFakeTikTok>;
  instagram: ReturnType<typeof createFakeInstagram>;
  youtube: FakeYouTube;
  x: ReturnType<typeof createFakeX>;
  setFaults: FaultInjector['setFaults'];
  listPendingFaults: FaultInjector['listPendingFaults'];
  setMetrics: FakeMetrics['setMetrics'];
  /** The posts of every platform since the fakes started, oldest first. */
  listReceivedPosts: () => ReceivedPost[];
  /** The real adapters, configured to call the fakes at `outsideServicesUrl`. */
  createClients: (outsideServicesUrl: string) => PlatformClients;
  registerRoutes: (server: FastifyInstance) => void;
};

/** `apiUrl` is the origin of the server whose OAuth callback the platforms redirect to. */
export function createFakePlatforms(clock: Clock, apiUrl: string): FakePlatforms {
  const { setFaults, listPendingFaults, consumeFault, consumeProcessingMs } = createFaultInjector();
  const { setMetrics, readMetrics } = createFakeMetrics(clock);
  const receivedPosts: ReceivedPost[] = [];
  const context: FakePlatformContext = {
    clock,
    apiUrl,
    redirectUri: apiUrl + OAUTH_CALLBACK_PATH,
    consumeFault,
    consumeProcessingMs,
    readMetrics,
    receivedPosts,
  };
  const fakes = {
    tiktok: createFakeTikTok(context),
    instagram: createFakeInstagram(context),
    youtube: createFakeYouTube(context),
    x: createFakeX(context),
  };

  async function registerScopedRoutes(server: FastifyInstance): Promise<void> {
    server.addContentTypeParser(
      'video/mp4',
      { parseAs: 'buffer', bodyLimit: MAX_CHUNK_BYTE_COUNT },
      (_request, body, done) => done(null, body),
    );
    // A request that breaks a protocol fails a schema.
    server.setErrorHandler((error, _request, reply) => {
      if (!(error instanceof z.ZodError)) throw error;
      return reply.status(400).send({ error: { message: z.prettifyError(error) } });
    });
    for (const fake of Object.values(fakes)) fake.registerRoutes(server);
    registerFakeBrowser(server, apiUrl);

    // Not part of any protocol: the preview's controls call it.
    server.put('/platforms/faults', async (request) => {
      setFaults(z.array(platformFaultSchema).parse(request.body));
      return {};
    });
    server.get('/platforms/posts', async () => receivedPosts);
  }

  return {
    ...fakes,
    setFaults,
    listPendingFaults,
    setMetrics,
    listReceivedPosts: () => [...receivedPosts],
    createClients: (outsideServicesUrl) =>
      Object.fromEntries(
        Object.entries(fakes).map(([platform, fake]) => [platform, fake.createClient(outsideServicesUrl)]),
      ),
    registerRoutes: (server) => void server.register(registerScopedRoutes),
  };
}
