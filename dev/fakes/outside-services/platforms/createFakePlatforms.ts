import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { PlatformClients } from '../../../../apps/server/src/adapters/platforms/PlatformClient.ts';
import type { Clock } from '../../../../apps/server/src/dependencies.ts';
import { OAUTH_CALLBACK_PATH } from '../../../../apps/server/src/features/linked-accounts/linkedAccountsService.ts';
import type { FakePlatformContext, ReceivedPost } from './FakePlatformContext.ts';
import { createFaultInjector, platformFaultSchema, type FaultInjector } from './platformFaults.ts';
import { registerFakeBrowser } from './registerFakeBrowser.ts';
import { createFakeYouTube, type FakeYouTube } from './youtube/createFakeYouTube.ts';

/** The largest chunk that any platform accepts. */
const MAX_CHUNK_BYTE_COUNT = 128_000_000;

export type FakePlatforms = {
  youtube: FakeYouTube;
  setFaults: FaultInjector['setFaults'];
  /** The posts of every platform since the fakes started, oldest first. */
  listReceivedPosts: () => ReceivedPost[];
  /** The real adapters, configured to call the fakes at `outsideServicesUrl`. */
  createClients: (outsideServicesUrl: string) => PlatformClients;
  registerRoutes: (server: FastifyInstance) => void;
};

/** `apiUrl` is the origin of the server whose OAuth callback the platforms redirect to. */
export function createFakePlatforms(clock: Clock, apiUrl: string): FakePlatforms {
  const { setFaults, consumeFault } = createFaultInjector();
  const receivedPosts: ReceivedPost[] = [];
  const context: FakePlatformContext = {
    clock,
    redirectUri: apiUrl + OAUTH_CALLBACK_PATH,
    consumeFault,
    recordPost: (post) => receivedPosts.push(post),
  };
  const fakes = { youtube: createFakeYouTube(context) };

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
    listReceivedPosts: () => [...receivedPosts],
    createClients: (outsideServicesUrl) =>
      Object.fromEntries(
        Object.entries(fakes).map(([platform, fake]) => [platform, fake.createClient(outsideServicesUrl)]),
      ),
    registerRoutes: (server) => void server.register(registerScopedRoutes),
  };
}
