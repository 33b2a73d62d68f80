import { z } from 'zod';
import type { PublishAttempt } from '../PlatformClient.ts';
import { PlatformError } from '../PlatformError.ts';
import { parseResponseBody, sendPlatformRequest, UPLOAD_TIMEOUT_MS, type PlatformResponse } from '../platformHttp.ts';
import { toPlatformError, type YouTubeConnection } from './youTubeApi.ts';

const PEOPLE_AND_BLOGS_CATEGORY_ID = '22';

export type UploadSession = { uploadUrl: string; accessToken: string; byteCount: number };

export type UploadProgress =
  { status: 'incomplete'; byteOffset: number } | { status: 'complete'; videoId: string } | { status: 'expired' };

/** Returns the upload URL. Nothing is published until its last byte arrives. */
export async function createUploadSession(
  { apiUrl, accessToken }: YouTubeConnection,
  { text, options, video }: PublishAttempt,
): Promise<string> {
  if (options.platform !== 'youtube') throw new TypeError(`options.platform (${options.platform}) must be youtube`);
  const response = await sendPlatformRequest({
    method: 'POST',
    url: `${apiUrl}/upload/youtube/v3/videos`,
    query: { uploadType: 'resumable', part: 'snippet,status' },
    accessToken,
    headers: { 'X-Upload-Content-Length': String(video.byteCount), 'X-Upload-Content-Type': 'video/mp4' },
    json: {
      snippet: { title: text.title, description: text.caption, categoryId: PEOPLE_AND_BLOGS_CATEGORY_ID },
      status: { privacyStatus: options.privacyStatus, selfDeclaredMadeForKids: options.isMadeForKids },
    },
  });
  if (response.statusCode !== 200) throw toPlatformError(response);
  const uploadUrl = response.headers.get('Location');
  if (!uploadUrl) throw new PlatformError('transient', "YouTube's upload session response has no Location header");
  return uploadUrl;
}

function readProgress(response: PlatformResponse): UploadProgress {
  switch (response.statusCode) {
    case 200:
    case 201:
      return { status: 'complete', videoId: parseResponseBody(response, z.object({ id: z.string() })).id };
    case 308: {
      const lastByteIndex = /^bytes=0-(\d+)$/.exec(response.headers.get('Range') ?? '')?.[1];
      return { status: 'incomplete', byteOffset: lastByteIndex === undefined ? 0 : Number(lastByteIndex) + 1 };
    }
    case 404:
    case 410:
      return { status: 'expired' };
    default:
      throw toPlatformError(response);
  }
}

/** A completed session replays its result, so this also resolves a lost response to the final chunk. */
export async function queryProgress({ uploadUrl, accessToken, byteCount }: UploadSession): Promise<UploadProgress> {
  const headers = { 'Content-Range': `bytes */${byteCount}` };
  return readProgress(await sendPlatformRequest({ method: 'PUT', url: uploadUrl, accessToken, headers }));
}

export async function sendChunk(
  { uploadUrl, accessToken, byteCount }: UploadSession,
  byteOffset: number,
  chunk: Uint8Array<ArrayBuffer>,
): Promise<UploadProgress> {
  const response = await sendPlatformRequest({
    method: 'PUT',
    url: uploadUrl,
    accessToken,
    headers: {
      'Content-Type': 'video/mp4',
      'Content-Range': `bytes ${byteOffset}-${byteOffset + chunk.length - 1}/${byteCount}`,
    },
    body: chunk,
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
  const progress = readProgress(response);
  if (progress.status === 'incomplete' && progress.byteOffset <= byteOffset) {
    throw new PlatformError('transient', `YouTube stored none of the chunk at byteOffset (${byteOffset})`);
  }
  return progress;
}
