import { createHash } from 'node:crypto';
import { CustomSource, Input, MP4 } from 'mediabunny';
import type { MediaStorage } from '../../adapters/media-storage/MediaStorage.ts';
import { ApiError } from '../../http/ApiError.ts';
import { generatePartialFileName, getVideoFileName } from './mediaFileNames.ts';
import { findMedia, updateMedia, type MediaRow } from './mediaRepository.ts';
import { calculateUploadExpiry, type MediaDependencies } from './mediaService.ts';

/** Far above every platform's limit; a longer duration means a corrupt header. */
const MAX_DURATION_MS = 24 * 3_600_000;
/** How far the frames of an intact file can end before the duration in its header. */
const DURATION_TOLERANCE_MS = 1000;

export function createDamagedUploadError(message: string): ApiError {
  return new ApiError('invalidRequest', message, { userMessage: 'The video didn’t arrive intact. Try again.' });
}

/** Passes `chunks` through, and throws as soon as they cannot match the size and checksum of `media`. */
async function* verifyChunks(chunks: AsyncIterable<Uint8Array>, media: MediaRow): AsyncIterable<Uint8Array> {
  const checksum = createHash('sha256');
  let receivedByteCount = 0;
  for await (const chunk of chunks) {
    receivedByteCount += chunk.length;
    if (receivedByteCount > media.byteCount) break;
    checksum.update(chunk);
    yield chunk;
  }
  if (receivedByteCount !== media.byteCount) {
    throw createDamagedUploadError(`The size of the body differs from byteCount (${media.byteCount})`);
  }
  if (checksum.digest('hex') !== media.sha256) {
    throw createDamagedUploadError(`The checksum of the body differs from sha256 (${media.sha256})`);
  }
}

/** Returns null unless the file is an MP4 container with a complete video track. */
async function readDurationMs(mediaStorage: MediaStorage, fileName: string, byteCount: number): Promise<number | null> {
  const source = new CustomSource({
    getSize: () => byteCount,
    read: (start, end) => mediaStorage.readBytes(fileName, start, end - start),
  });
  const input = new Input({ source, formats: [MP4] });
  try {
    const videoTrack = await input.getPrimaryVideoTrack();
    if (!videoTrack) return null;
    const durationMs = Math.round((await videoTrack.computeDuration()) * 1000);
    const headerDurationMs = ((await videoTrack.getDurationFromMetadata()) ?? 0) * 1000;
    const isTruncated = headerDurationMs - durationMs > DURATION_TOLERANCE_MS;
    return !isTruncated && durationMs > 0 && durationMs <= MAX_DURATION_MS ? durationMs : null;
  } catch {
    // The parser reports a malformed container with plain errors.
    return null;
  } finally {
    input.dispose();
  }
}

/** Streams `chunks` to storage. The file gets its final name only once it has been verified. */
export async function receiveUpload(
  { database, clock, mediaStorage }: MediaDependencies,
  mediaId: string,
  chunks: AsyncIterable<Uint8Array>,
): Promise<void> {
  const media = await findMedia(database, mediaId);
  if (!media) throw new ApiError('notFound', `mediaId (${mediaId}) does not exist`);
  if (media.durationMs !== null) return;

  const partialFileName = generatePartialFileName();
  try {
    await mediaStorage.writeFile(partialFileName, verifyChunks(chunks, media));
    const durationMs = await readDurationMs(mediaStorage, partialFileName, media.byteCount);
    if (durationMs === null) {
      throw new ApiError('invalidRequest', 'The body is not an MP4 file with a video track', {
        userMessage: 'This video file can’t be read. Export it again.',
      });
    }
    await mediaStorage.renameFile(partialFileName, getVideoFileName(mediaId));
    const reservedUntil = calculateUploadExpiry(clock.getCurrentTime());
    if (!(await updateMedia(database, mediaId, { durationMs, reservedUntil }))) {
      await mediaStorage.deleteFile(getVideoFileName(mediaId));
      throw new ApiError('notFound', `mediaId (${mediaId}) was deleted during the upload`);
    }
  } finally {
    await mediaStorage.deleteFile(partialFileName);
  }
}
