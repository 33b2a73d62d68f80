import { z } from 'zod';
import type { PublishAttempt } from '../PlatformClient.ts';
import { PlatformError } from '../PlatformError.ts';
import { sendPlatformRequest, UPLOAD_TIMEOUT_MS } from '../platformHttp.ts';
import type { TikTokCreator } from './creatorInfo.ts';
import { callTikTok, toPlatformError, type TikTokConnection } from './tikTokApi.ts';

/** The smallest that TikTok allows, because a chunk is held in memory. */
export const CHUNK_BYTE_COUNT = 5 * 1024 * 1024;

type ChunkRange = { byteOffset: number; byteCount: number; isFinal: boolean };

/** The final chunk includes the remainder, so only a video that is a single chunk has a smaller one. */
export function planChunks(videoByteCount: number): ChunkRange[] {
  const chunkCount = Math.max(1, Math.floor(videoByteCount / CHUNK_BYTE_COUNT));
  return Array.from({ length: chunkCount }, (_, index) => {
    const byteOffset = index * CHUNK_BYTE_COUNT;
    const isFinal = index === chunkCount - 1;
    return { byteOffset, byteCount: isFinal ? videoByteCount - byteOffset : CHUNK_BYTE_COUNT, isFinal };
  });
}

/** Nothing is published until the last byte arrives at `uploadUrl`. */
export async function initializeUpload(
  connection: TikTokConnection,
  { text, options, video }: PublishAttempt,
  creator: TikTokCreator,
): Promise<{ publishId: string; uploadUrl: string }> {
  if (options.platform !== 'tiktok') throw new TypeError(`options.platform (${options.platform}) must be tiktok`);
  const json = {
    post_info: {
      title: text.caption,
      privacy_level: options.privacyLevel,
      // The creator may have turned these off for the whole account after confirming the post.
      disable_comment: !options.allowsComments || creator.comment_disabled,
      disable_duet: !options.allowsDuet || creator.duet_disabled,
      disable_stitch: !options.allowsStitch || creator.stitch_disabled,
      brand_organic_toggle: options.promotesOwnBrand,
      brand_content_toggle: options.isBrandedContent,
      video_cover_timestamp_ms: options.coverTimeMs,
    },
    source_info: {
      source: 'FILE_UPLOAD',
      video_size: video.byteCount,
      chunk_size: Math.min(video.byteCount, CHUNK_BYTE_COUNT),
      total_chunk_count: planChunks(video.byteCount).length,
    },
  };
  const dataSchema = z.object({ publish_id: z.string(), upload_url: z.url() });
  const data = await callTikTok(connection, { path: '/v2/post/publish/video/init/', json }, dataSchema);
  return { publishId: data.publish_id, uploadUrl: data.upload_url };
}

type Chunk = { bytes: Uint8Array<ArrayBuffer>; byteOffset: number; videoByteCount: number };

/** `uploadUrl` authorizes the request, so it takes no access token. */
export async function sendChunk(
  uploadUrl: string,
  { bytes, byteOffset, videoByteCount }: Chunk,
): Promise<'stored' | 'uploadClosed'> {
  const response = await sendPlatformRequest({
    method: 'PUT',
    url: uploadUrl,
    headers: {
      'Content-Type': 'video/mp4',
      'Content-Range': `bytes ${byteOffset}-${byteOffset + bytes.length - 1}/${videoByteCount}`,
    },
    body: bytes,
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
  const { statusCode } = response;
  if (statusCode === 201 || statusCode === 206) return 'stored';
  if (statusCode === 403 || statusCode === 404) return 'uploadClosed';
  // After any other status, such as 416 for a wrong offset, the next attempt asks where to resume.
  const { message, platformMessage, retryAfterMs } = toPlatformError(response);
  throw new PlatformError(statusCode === 400 ? 'rejected' : 'transient', message, { platformMessage, retryAfterMs });
}
