import { createHash } from 'node:crypto';
import { ApiError } from '../../http/ApiError.ts';
import { insertFileCleanup } from './fileCleanupsRepository.ts';
import { runFileCleanup } from './fileCleanupsService.ts';
import { generatePartialFileName, getVideoFileName } from './mediaFileNames.ts';
import { findMedia, updateMedia, type MediaRow } from './mediaRepository.ts';
import { calculateUploadExpiry, type MediaDependencies } from './mediaService.ts';
import { readVideoDurationMs } from './readVideoDurationMs.ts';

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

/** Streams `chunks` to storage. The file gets its final name only once it has been verified. */
export async function receiveUpload(
  dependencies: MediaDependencies,
  mediaId: string,
  chunks: AsyncIterable<Uint8Array>,
): Promise<void> {
  const { database, clock, mediaStorage } = dependencies;
  const media = await findMedia(database, mediaId);
  if (!media) throw new ApiError('notFound', `mediaId (${mediaId}) does not exist`);
  if (media.durationMs !== null) return;

  const partialFileName = generatePartialFileName();
  const dueAt = calculateUploadExpiry(clock.getCurrentTime());
  const cleanup = await insertFileCleanup(database, { mediaId, partialFileName, dueAt });
  try {
    await mediaStorage.writeFile(partialFileName, verifyChunks(chunks, media));
    const durationMs = await readVideoDurationMs(mediaStorage, partialFileName, media.byteCount);
    if (durationMs === null) {
      throw new ApiError('invalidRequest', 'The body is not an MP4 file with a video track', {
        userMessage: 'This video file can’t be read. Export it again.',
      });
    }
    await mediaStorage.renameFile(partialFileName, getVideoFileName(mediaId));
    const reservedUntil = calculateUploadExpiry(clock.getCurrentTime());
    if (!(await updateMedia(database, mediaId, { durationMs, reservedUntil }))) {
      throw new ApiError('notFound', `mediaId (${mediaId}) was deleted during the upload`);
    }
  } finally {
    await runFileCleanup(dependencies, cleanup);
  }
}
