import type { Readable } from 'node:stream';
import parseRange from 'range-parser';
import { ApiError } from '../../http/ApiError.ts';
import { getVideoFileName } from './mediaFileNames.ts';
import { findStoredVideo, type MediaDependencies } from './mediaService.ts';

/** What `parseRange` returns when no range overlaps the file. */
const UNSATISFIABLE_RANGE = -1;

type VideoResponse = { statusCode: number; headers: Record<string, string | number>; body?: Readable };

/** The HTTP response with a stored video, or with the part of it that `rangeHeader` selects. */
export async function buildVideoResponse(
  { database, mediaStorage }: MediaDependencies,
  mediaId: string,
  rangeHeader: string | undefined,
): Promise<VideoResponse> {
  const video = await findStoredVideo(database, mediaId);
  if (!video) throw new ApiError('notFound', `mediaId (${mediaId}) is not stored`);

  const ranges = parseRange(video.byteCount, rangeHeader ?? '');
  if (ranges === UNSATISFIABLE_RANGE)
    return { statusCode: 416, headers: { 'Content-Range': `bytes */${video.byteCount}` } };
  // HTTP allows answering anything but a single byte range with the whole file.
  const range = typeof ranges === 'object' && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  const { start: firstIndex, end: lastIndex } = range ?? { start: 0, end: video.byteCount - 1 };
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
