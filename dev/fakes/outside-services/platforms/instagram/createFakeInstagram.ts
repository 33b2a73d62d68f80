import { createInstagramClient } from '../../../../../apps/server/src/adapters/platforms/instagram/createInstagramClient.ts';
import { createFakePlatformState, type FakePlatform } from '../createFakePlatformState.ts';
import { FAKE_CLIENT_CREDENTIALS, type FakePlatformContext } from '../FakePlatformContext.ts';
import type { FakeInstagramState, InstagramAccountSettings } from './FakeInstagramState.ts';
import { INSTAGRAM_ERROR_RESPONSES } from './instagramResponses.ts';
import { registerOAuthRoutes } from './registerOAuthRoutes.ts';
import { registerPublishingRoutes } from './registerPublishingRoutes.ts';
import { registerReadRoutes } from './registerReadRoutes.ts';

/** Instagram Login, and the parts of the Graph API that publish and measure a Reel. */
export function createFakeInstagram(context: FakePlatformContext): FakePlatform<InstagramAccountSettings> {
  const state: FakeInstagramState = {
    ...createFakePlatformState<InstagramAccountSettings>('instagram', context, INSTAGRAM_ERROR_RESPONSES),
    containersById: new Map(),
  };

  return {
    configureAccount: state.configureAccount,
    createClient: (outsideServicesUrl) =>
      createInstagramClient({
        ...FAKE_CLIENT_CREDENTIALS,
        baseUrls: {
          accounts: `${outsideServicesUrl}/instagram/accounts`,
          oauth: `${outsideServicesUrl}/instagram/oauth`,
          graph: `${outsideServicesUrl}/instagram/graph`,
        },
      }),
    registerRoutes: (server) => {
      registerOAuthRoutes(server, state);
      registerPublishingRoutes(server, state);
      registerReadRoutes(server, state);
    },
  };
}
