import { createYouTubeClient } from '../../../../../apps/server/src/adapters/platforms/youtube/createYouTubeClient.ts';
import { createFakePlatformState, type FakePlatform } from '../createFakePlatformState.ts';
import { FAKE_CLIENT_CREDENTIALS, type FakePlatformContext } from '../FakePlatformContext.ts';
import type { FakeYouTubeState, YouTubeAccountSettings } from './FakeYouTubeState.ts';
import { registerAnalyticsRoute } from './registerAnalyticsRoute.ts';
import { registerListRoutes } from './registerListRoutes.ts';
import { registerOAuthRoutes } from './registerOAuthRoutes.ts';
import { registerUploadRoutes } from './registerUploadRoutes.ts';
import { YOUTUBE_ERROR_RESPONSES } from './youTubeResponses.ts';

export type FakeYouTube = FakePlatform<YouTubeAccountSettings> & {
  /** Makes every existing upload URL respond with 404. */
  expireUploadSessions: () => void;
};

/** Google's OAuth endpoints, and the parts of the Data API and the Analytics API that the adapter uses. */
export function createFakeYouTube(context: FakePlatformContext): FakeYouTube {
  const state: FakeYouTubeState = {
    ...createFakePlatformState<YouTubeAccountSettings>('youtube', context, YOUTUBE_ERROR_RESPONSES),
    uploadSessionsById: new Map(),
    videosById: new Map(),
  };

  return {
    configureAccount: state.configureAccount,
    expireUploadSessions: () => state.uploadSessionsById.clear(),
    createClient: (outsideServicesUrl) =>
      createYouTubeClient({
        ...FAKE_CLIENT_CREDENTIALS,
        baseUrls: {
          accounts: `${outsideServicesUrl}/youtube/accounts`,
          oauth: `${outsideServicesUrl}/youtube/oauth`,
          api: `${outsideServicesUrl}/youtube/api`,
          analytics: `${outsideServicesUrl}/youtube/analytics`,
        },
      }),
    registerRoutes: (server) => {
      registerOAuthRoutes(server, state);
      registerUploadRoutes(server, state);
      registerListRoutes(server, state);
      registerAnalyticsRoute(server, state);
    },
  };
}
