import { z } from 'zod';
import { MISSING_METRICS, readOptionalData } from '../optionalData.ts';
import type { PostMetrics } from '../PlatformClient.ts';
import { callTikTok, fetchPublishStatus, PROVISIONAL_ID_PREFIX, type TikTokConnection } from './tikTokApi.ts';

const videoListSchema = z.object({
  videos: z.array(z.object({ view_count: z.int().nullish(), share_url: z.url().optional() })).default([]),
});

/** Resolves to undefined until moderation has passed, and always for a post that is not public. */
async function findPostId(connection: TikTokConnection, remotePostId: string): Promise<string | undefined> {
  if (!remotePostId.startsWith(PROVISIONAL_ID_PREFIX)) return remotePostId;
  const publishId = remotePostId.slice(PROVISIONAL_ID_PREFIX.length);
  const publishStatus = await readOptionalData(fetchPublishStatus(connection, publishId));
  return publishStatus?.publicaly_available_post_id[0];
}

/** TikTok reports no watch time through this API. */
export async function fetchTikTokMetrics(connection: TikTokConnection, remotePostId: string): Promise<PostMetrics> {
  const postId = await findPostId(connection, remotePostId);
  if (!postId) return MISSING_METRICS;
  const request = {
    path: '/v2/video/query/',
    query: { fields: 'id,view_count,share_url' },
    json: { filters: { video_ids: [postId] } },
  };
  const video = (await readOptionalData(callTikTok(connection, request, videoListSchema)))?.videos[0];
  return {
    ...MISSING_METRICS,
    viewCount: video?.view_count ?? null,
    remotePostId: postId,
    permalink: video?.share_url,
  };
}
