import type { FastifyInstance } from 'fastify';
import { createTikTokClient } from '../../../../../apps/server/src/adapters/platforms/tiktok/createTikTokClient.ts';
import { createFakePlatformState, type FakePlatform } from '../createFakePlatformState.ts';
import { FAKE_CLIENT_CREDENTIALS, type FakePlatformContext } from '../FakePlatformContext.ts';
import type { FakeTikTokState, TikTokAccountSettings } from './FakeTikTokState.ts';
import { registerApiRoutes } from './registerApiRoutes.ts';
import { registerOAuthRoutes } from './registerOAuthRoutes.ts';
import { registerUploadRoute } from './registerUploadRoute.ts';
import { TIKTOK_ERROR_RESPONSES } from './tikTokResponses.ts';

/** TikTok's OAuth endpoints, Direct Post with `FILE_UPLOAD`, and the video query. */
export function createFakeTikTok(context: FakePlatformContext): FakePlatform<TikTokAccountSettings> {
  const state: FakeTikTokState = {
    ...createFakePlatformState<TikTokAccountSettings>('tiktok', context, TIKTOK_ERROR_RESPONSES),
    uploadsByPublishId: new Map(),
  };

  async function registerScopedRoutes(server: FastifyInstance): Promise<void> {
    // The creator info request has the JSON content type and no body, which Fastify's own parser refuses.
    server.addContentTypeParser<string>(
      'application/json',
      { parseAs: 'string' },
      async (_request: unknown, body: string): Promise<unknown> => (body === '' ? undefined : JSON.parse(body)),
    );
    registerOAuthRoutes(server, state);
    registerApiRoutes(server, state);
    registerUploadRoute(server, state);
  }

  return {
    configureAccount: state.configureAccount,
    createClient: (outsideServicesUrl) =>
      createTikTokClient({
        ...FAKE_CLIENT_CREDENTIALS,
        baseUrls: { accounts: `${outsideServicesUrl}/tiktok/accounts`, api: `${outsideServicesUrl}/tiktok/api` },
      }),
    registerRoutes: (server) => void server.register(registerScopedRoutes),
  };
}
