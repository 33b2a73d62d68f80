import type { Readable } from 'node:stream';
import { ApiError } from '../../http/ApiError.ts';
import { getVideoFileName } from './mediaFileNames.ts';
import { findStoredVideo, type MediaDependencies } from './mediaService.ts';
import { parseRangeHeader } from './parseRangeHeader.ts';

type VideoResponse = { statusCode: number; headers: Record<string, string | number>; body?: Readable };

/** The HTTP response with a stored video, or with the part of it that `rangeHeader` selects. */
export async function buildVideoResponse(
  { database, mediaStorage }: MediaDependencies,
  mediaId: string,
  rangeHeader: string | undefined,
): Promise<VideoResponse> {
  const video = await findStoredVideo(database, mediaId);
  if (!video) throw new ApiError('notFound', `mediaId (${mediaId}) is not stored`);

  const range = parseRangeHeader(rangeHeader, video.byteCount);
  if (range === 'unsatisfiable') return { statusCode: 416, headers: { 'Content-Range': `bytes */${video.byteCount}` } };
  const { firstIndex, lastIndex } = range ?? { firstIndex: 0, lastIndex: video.byteCount - 1 };
  const byteCount = lastIndex - firstIndex + 1;
  return {
    statusCode: range ? 206 : 200,
    headers: {
      'Content-Type': 'video/mp4',
      'Content-Length': byteCount,
      'Accept-Ranges': 'bytes',
      ...(range && { 'Content-Range': `bytes ${firstIndex}-${lastIndex}/${video.byteCount}` }),
    },
    body: mediaStorage.createReadStream(getVideoFileName(mediaId), firstIndex, byteCount),
  };
}
