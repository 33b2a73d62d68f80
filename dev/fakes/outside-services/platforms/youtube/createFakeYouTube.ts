import type { FastifyInstance } from 'fastify';
import type { PlatformClient } from '../../../../../apps/server/src/adapters/platforms/PlatformClient.ts';
import { createYouTubeClient } from '../../../../../apps/server/src/adapters/platforms/youtube/createYouTubeClient.ts';
import { createFakeTokenIssuer } from '../createFakeTokenIssuer.ts';
import { createStepResponder } from '../createStepResponder.ts';
import { FAKE_CLIENT_CREDENTIALS, type FakePlatformContext } from '../FakePlatformContext.ts';
import type { FakeYouTubeState, YouTubeAccountSettings } from './FakeYouTubeState.ts';
import { registerListRoutes } from './registerListRoutes.ts';
import { registerOAuthRoutes } from './registerOAuthRoutes.ts';
import { registerUploadRoutes } from './registerUploadRoutes.ts';
import { YOUTUBE_ERROR_RESPONSES } from './youTubeResponses.ts';

export type FakeYouTube = {
  configureAccount: (username: string, settings: YouTubeAccountSettings) => void;
  /** Makes every existing upload URL respond with 404. */
  expireUploadSessions: () => void;
  createClient: (outsideServicesUrl: string) => PlatformClient;
  registerRoutes: (server: FastifyInstance) => void;
};

/** Google's OAuth endpoints, and the parts of the YouTube Data API that publishing uses. */
export function createFakeYouTube(context: FakePlatformContext): FakeYouTube {
  const tokenIssuer = createFakeTokenIssuer('youtube', context.clock);
  const state: FakeYouTubeState = {
    ...context,
    tokenIssuer,
    respondToStep: createStepResponder({
      platform: 'youtube',
      tokenIssuer,
      errorResponses: YOUTUBE_ERROR_RESPONSES,
      consumeFault: context.consumeFault,
    }),
    settingsByUsername: new Map(),
    uploadSessionsById: new Map(),
    videosById: new Map(),
  };

  return {
    configureAccount: (username, settings) => {
      state.settingsByUsername.set(username, settings);
    },
    expireUploadSessions: () => state.uploadSessionsById.clear(),
    createClient: (outsideServicesUrl) =>
      createYouTubeClient({
        ...FAKE_CLIENT_CREDENTIALS,
        baseUrls: {
          accounts: `${outsideServicesUrl}/youtube/accounts`,
          oauth: `${outsideServicesUrl}/youtube/oauth`,
          api: `${outsideServicesUrl}/youtube/api`,
        },
      }),
    registerRoutes: (server) => {
      registerOAuthRoutes(server, state);
      registerUploadRoutes(server, state);
      registerListRoutes(server, state);
    },
  };
}
