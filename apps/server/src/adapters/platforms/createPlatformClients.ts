import type { ClientCredentials, PlatformClients } from './PlatformClient.ts';
import type { PlatformSettings } from './platformSettings.ts';
import { createYouTubeClient } from './youtube/createYouTubeClient.ts';
import { YOUTUBE_BASE_URLS } from './youtube/youTubeApi.ts';

function toCredentials(clientId: string | undefined, clientSecret: string | undefined): ClientCredentials | undefined {
  return clientId && clientSecret ? { clientId, clientSecret } : undefined;
}

/** Creates a client for each platform that has credentials. */
export function createPlatformClients(settings: PlatformSettings): PlatformClients {
  const youtube = toCredentials(settings.YOUTUBE_CLIENT_ID, settings.YOUTUBE_CLIENT_SECRET);
  return {
    youtube: youtube && createYouTubeClient({ ...youtube, baseUrls: YOUTUBE_BASE_URLS }),
  };
}
