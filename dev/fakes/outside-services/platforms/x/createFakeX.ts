import { createXClient } from '../../../../../apps/server/src/adapters/platforms/x/createXClient.ts';
import { createFakePlatformState, type FakePlatform } from '../createFakePlatformState.ts';
import { FAKE_CLIENT_CREDENTIALS, type FakePlatformContext } from '../FakePlatformContext.ts';
import type { FakeXState, XAccountSettings } from './FakeXState.ts';
import { registerCreatePostRoute } from './registerCreatePostRoute.ts';
import { registerMediaRoutes } from './registerMediaRoutes.ts';
import { registerOAuthRoutes } from './registerOAuthRoutes.ts';
import { registerReadRoutes } from './registerReadRoutes.ts';
import { X_ERROR_RESPONSES } from './xResponses.ts';

/** X's OAuth 2.0 endpoints, chunked media upload, posts and their metrics. */
export function createFakeX(context: FakePlatformContext): FakePlatform<XAccountSettings> {
  const state: FakeXState = {
    ...createFakePlatformState<XAccountSettings>('x', context, X_ERROR_RESPONSES),
    mediaById: new Map(),
  };

  return {
    configureAccount: state.configureAccount,
    createClient: (outsideServicesUrl) =>
      createXClient({
        ...FAKE_CLIENT_CREDENTIALS,
        baseUrls: { accounts: `${outsideServicesUrl}/x/accounts`, api: `${outsideServicesUrl}/x/api` },
      }),
    registerRoutes: (server) => {
      registerOAuthRoutes(server, state);
      registerMediaRoutes(server, state);
      registerCreatePostRoute(server, state);
      registerReadRoutes(server, state);
    },
  };
}
