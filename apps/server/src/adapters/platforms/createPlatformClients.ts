import { createInstagramClient } from './instagram/createInstagramClient.ts';
import { INSTAGRAM_BASE_URLS } from './instagram/instagramApi.ts';
import type { ClientCredentials, PlatformClients } from './PlatformClient.ts';
import type { PlatformSettings } from './platformSettings.ts';
import { createTikTokClient } from './tiktok/createTikTokClient.ts';
import { TIKTOK_BASE_URLS } from './tiktok/tikTokApi.ts';
import { createXClient } from './x/createXClient.ts';
import { X_BASE_URLS } from './x/xApi.ts';
import { createYouTubeClient } from './youtube/createYouTubeClient.ts';
import { YOUTUBE_BASE_URLS } from './youtube/youTubeApi.ts';

function toCredentials(clientId: string | undefined, clientSecret: string | undefined): ClientCredentials | undefined {
  return clientId && clientSecret ? { clientId, clientSecret } : undefined;
}

/** Creates a client for each platform that has credentials. */
export function createPlatformClients(settings: PlatformSettings): PlatformClients {
  const tiktok = toCredentials(settings.TIKTOK_CLIENT_KEY, settings.TIKTOK_CLIENT_SECRET);
  const instagram = toCredentials(settings.INSTAGRAM_APP_ID, settings.INSTAGRAM_APP_SECRET);
  const youtube = toCredentials(settings.YOUTUBE_CLIENT_ID, settings.YOUTUBE_CLIENT_SECRET);
  const x = toCredentials(settings.X_CLIENT_ID, settings.X_CLIENT_SECRET);
  return {
    tiktok: tiktok && createTikTokClient({ ...tiktok, baseUrls: TIKTOK_BASE_URLS }),
    instagram: instagram && createInstagramClient({ ...instagram, baseUrls: INSTAGRAM_BASE_URLS }),
    youtube: youtube && createYouTubeClient({ ...youtube, baseUrls: YOUTUBE_BASE_URLS }),
    x: x && createXClient({ ...x, baseUrls: X_BASE_URLS }),
  };
}
