import { z } from 'zod';
import type { PublishAttempt } from '../PlatformClient.ts';
import { PlatformError } from '../PlatformError.ts';
import { remoteIdSchema } from '../platformHttp.ts';
import { callInstagram, type InstagramConnection } from './instagramApi.ts';

const createdIdSchema = z.object({ id: remoteIdSchema }).transform(({ id }) => id);

const publishingLimitSchema = z.object({
  data: z.array(z.object({ quota_usage: z.int(), config: z.object({ quota_total: z.int() }) })),
});

export async function hasReachedDailyLimit(connection: InstagramConnection, userId: string): Promise<boolean> {
  const path = `/${userId}/content_publishing_limit`;
  const parameters = { fields: 'quota_usage,config' };
  const { data } = await callInstagram(connection, { method: 'GET', path, parameters }, publishingLimitSchema);
  return data.some((limit) => limit.quota_usage >= limit.config.quota_total);
}

/** Resolves to the container's id. Instagram then downloads the video; nobody sees a container. */
export function createContainer(
  connection: InstagramConnection,
  { account, text, options, video }: PublishAttempt,
): Promise<string> {
  if (options.platform !== 'instagram') throw new TypeError(`options.platform (${options.platform}) must be instagram`);
  const path = `/${account.remoteAccountId}/media`;
  const parameters = {
    media_type: 'REELS',
    video_url: video.downloadUrl,
    caption: text.caption,
    share_to_feed: 'true',
    thumb_offset: String(options.coverTimeMs),
  };
  return callInstagram(connection, { method: 'POST', path, parameters }, createdIdSchema);
}

const containerStatusSchema = z
  .object({
    status_code: z.enum(['IN_PROGRESS', 'FINISHED', 'PUBLISHED', 'ERROR', 'EXPIRED']),
    status: z.string().default(''),
  })
  .transform((body) => ({ statusCode: body.status_code, subcode: /\b2207\d{3}\b/.exec(body.status)?.[0] ?? null }));

export function fetchContainerStatus(
  connection: InstagramConnection,
  containerId: string,
): Promise<z.infer<typeof containerStatusSchema>> {
  const parameters = { fields: 'status_code,status' };
  return callInstagram(connection, { method: 'GET', path: `/${containerId}`, parameters }, containerStatusSchema);
}

/** Resolves to the id of the Reel. */
export function publishContainer(
  connection: InstagramConnection,
  userId: string,
  containerId: string,
): Promise<string> {
  const parameters = { creation_id: containerId };
  return callInstagram(connection, { method: 'POST', path: `/${userId}/media_publish`, parameters }, createdIdSchema);
}

const mediaSchema = z.object({
  id: remoteIdSchema,
  caption: z.string().default(''),
  timestamp: z.coerce.date(),
  permalink: z.string().nullable().default(null),
});

/** The account's 50 latest posts. */
export async function listRecentMedia(
  connection: InstagramConnection,
  userId: string,
): Promise<z.infer<typeof mediaSchema>[]> {
  const parameters = { fields: 'id,caption,timestamp,permalink', limit: '50' };
  const listSchema = z.object({ data: z.array(mediaSchema) });
  return (await callInstagram(connection, { method: 'GET', path: `/${userId}/media`, parameters }, listSchema)).data;
}

/** Resolves to null when the request fails, because no result depends on the link, and each metrics fetch asks again. */
export async function findPermalink(connection: InstagramConnection, mediaId: string): Promise<string | null> {
  const parameters = { fields: 'permalink' };
  const bodySchema = mediaSchema.pick({ permalink: true });
  try {
    return (await callInstagram(connection, { method: 'GET', path: `/${mediaId}`, parameters }, bodySchema)).permalink;
  } catch (error) {
    if (error instanceof PlatformError) return null;
    throw error;
  }
}
