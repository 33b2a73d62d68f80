import { z } from 'zod';
import { PlatformError } from '../PlatformError.ts';
import {
  isTransientStatusCode,
  parseResponseBody,
  QUOTA_RETRY_DELAY_MS,
  readRetryAfterMs,
  sendPlatformRequest,
  type PlatformResponse,
} from '../platformHttp.ts';

export const YOUTUBE_BASE_URLS = {
  accounts: 'https://accounts.google.com',
  oauth: 'https://oauth2.googleapis.com',
  api: 'https://www.googleapis.com',
  analytics: 'https://youtubeanalytics.googleapis.com',
};

export type YouTubeConnection = { apiUrl: string; accessToken: string };

const QUOTA_REASONS = ['quotaExceeded', 'uploadLimitExceeded'];
const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];

const errorBodySchema = z.object({
  error: z.object({ message: z.string(), errors: z.array(z.object({ reason: z.string() })).optional() }),
});

/** Classifies a failed response of the Data API or the Analytics API. */
export function toPlatformError(response: PlatformResponse): PlatformError {
  const { statusCode } = response;
  const error = errorBodySchema.safeParse(response.body).data?.error;
  const reason = error?.errors?.[0]?.reason ?? 'unknown';
  const message = `YouTube responded with status ${statusCode} and reason ${reason}`;
  // Some messages contain HTML links.
  const platformMessage = error?.message.replace(/<\/?(a|code)\b[^>]*>/g, '');

  if (QUOTA_REASONS.includes(reason) || JSON.stringify(response.body).includes('defaultVideoInsertPerDayPerProject')) {
    return new PlatformError('transient', message, { platformMessage, retryAfterMs: QUOTA_RETRY_DELAY_MS });
  }
  if (isTransientStatusCode(statusCode) || RATE_LIMIT_REASONS.includes(reason)) {
    return new PlatformError('transient', message, { platformMessage, retryAfterMs: readRetryAfterMs(response) });
  }
  if (statusCode === 401 && reason !== 'youtubeSignupRequired') return new PlatformError('accessTokenRefused', message);
  if (reason === 'insufficientPermissions') return new PlatformError('relinkRequired', message);
  return new PlatformError('rejected', message, { platformMessage });
}

async function listResources<Item>(
  { apiUrl, accessToken }: YouTubeConnection,
  resourceName: string,
  query: Record<string, string>,
  itemSchema: z.ZodType<Item>,
): Promise<Item[]> {
  const url = `${apiUrl}/youtube/v3/${resourceName}`;
  const response = await sendPlatformRequest({ method: 'GET', url, query, accessToken });
  if (response.statusCode !== 200) throw toPlatformError(response);
  return parseResponseBody(response, z.object({ items: z.array(itemSchema).default([]) })).items;
}

const channelSchema = z.object({
  id: z.string(),
  snippet: z.object({ title: z.string(), customUrl: z.string().optional() }),
  contentDetails: z.object({ relatedPlaylists: z.object({ uploads: z.string() }) }),
});

/** Returns undefined for a Google account without a channel. */
export async function findOwnChannel(
  connection: YouTubeConnection,
): Promise<z.infer<typeof channelSchema> | undefined> {
  const query = { part: 'snippet,contentDetails', mine: 'true' };
  const [channel] = await listResources(connection, 'channels', query, channelSchema);
  return channel;
}

const uploadSchema = z.object({
  title: z.string(),
  publishedAt: z.coerce.date(),
  resourceId: z.object({ videoId: z.string() }),
});

/** The channel's 50 latest videos. */
export async function listRecentUploads(connection: YouTubeConnection): Promise<z.infer<typeof uploadSchema>[]> {
  const channel = await findOwnChannel(connection);
  if (!channel) return [];
  const query = { part: 'snippet', playlistId: channel.contentDetails.relatedPlaylists.uploads, maxResults: '50' };
  const items = await listResources(connection, 'playlistItems', query, z.object({ snippet: uploadSchema }));
  return items.map((item) => item.snippet);
}

const videoStatusSchema = z.object({
  uploadStatus: z.enum(['uploaded', 'processed', 'failed', 'rejected', 'deleted']),
  privacyStatus: z.string(),
  failureReason: z.string().optional(),
  rejectionReason: z.string().optional(),
});

export async function findVideoStatus(
  connection: YouTubeConnection,
  videoId: string,
): Promise<z.infer<typeof videoStatusSchema> | undefined> {
  const query = { part: 'status', id: videoId };
  const [video] = await listResources(connection, 'videos', query, z.object({ status: videoStatusSchema }));
  return video?.status;
}

const statisticsSchema = z.object({ viewCount: z.string().regex(/^\d+$/).transform(Number).optional() });

export async function findVideoStatistics(
  connection: YouTubeConnection,
  videoId: string,
): Promise<z.infer<typeof statisticsSchema> | undefined> {
  const query = { part: 'statistics', id: videoId };
  const [video] = await listResources(connection, 'videos', query, z.object({ statistics: statisticsSchema }));
  return video?.statistics;
}
