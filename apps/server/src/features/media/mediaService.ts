import type { RouteResponse } from '@creator/contracts/apiRoute';
import { MAX_STORED_BYTES_PER_USER } from '@creator/contracts/limits';
import type { prepareUploadRoute } from '@creator/contracts/mediaApi';
import dayjs from 'dayjs';
import type { MediaStorage } from '../../adapters/media-storage/MediaStorage.ts';
import type { PublishVideo } from '../../adapters/platforms/PlatformClient.ts';
import type { Database } from '../../database/Database.ts';
import { runUserTransaction } from '../../database/runUserTransaction.ts';
import type { CoreDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getVideoFileName } from './mediaFileNames.ts';
import {
  findMedia,
  replaceReference,
  setReferenceExpiry,
  sumUserByteCounts,
  updateMedia,
  upsertMedia,
} from './mediaRepository.ts';
import { SIGNED_URL_LIFETIME_HOURS, signMediaUrl, type SigningDependencies } from './signedMediaUrls.ts';

/** The app confirms a video's posts one by one, and the first can be published before the last arrives. */
const CONFIRMATION_WINDOW_MINUTES = 10;

export type MediaDependencies = Pick<CoreDependencies, 'database' | 'logger' | 'errorReporter'> &
  SigningDependencies & { mediaStorage: MediaStorage };

type StoredVideo = { userId: string; byteCount: number; durationMs: number };

export function calculateUploadExpiry(now: Date): Date {
  return dayjs(now).add(SIGNED_URL_LIFETIME_HOURS, 'hour').toDate();
}

export async function prepareUpload(
  dependencies: MediaDependencies,
  userId: string,
  file: { byteCount: number; sha256: string },
): Promise<RouteResponse<typeof prepareUploadRoute>> {
  const reservedUntil = calculateUploadExpiry(dependencies.clock.getCurrentTime());
  const { id: mediaId, durationMs } = await runUserTransaction(dependencies.database, userId, async (transaction) => {
    const media = await upsertMedia(transaction, { ...file, userId, reservedUntil });
    const totalByteCount = await sumUserByteCounts(transaction, userId);
    if (totalByteCount > MAX_STORED_BYTES_PER_USER) {
      throw new ApiError('limitExceeded', `totalByteCount (${totalByteCount}) exceeds ${MAX_STORED_BYTES_PER_USER}`, {
        userMessage: `Your uploaded videos would take more than ${MAX_STORED_BYTES_PER_USER / 1e9} GB. Cancel a post, turn off a review link, or wait until a post has gone out.`,
      });
    }
    return media;
  });
  if (durationMs !== null) return { status: 'stored', mediaId };
  return { status: 'awaitingUpload', mediaId, uploadUrl: await signMediaUrl(dependencies, mediaId, 'media-upload') };
}

/** Returns null for a video that has been deleted or not yet received. */
export async function findStoredVideo(database: Database, mediaId: string): Promise<StoredVideo | null> {
  const media = await findMedia(database, mediaId);
  if (!media) return null;
  const { userId, byteCount, durationMs } = media;
  return durationMs === null ? null : { userId, byteCount, durationMs };
}

export async function openVideo(dependencies: MediaDependencies, mediaId: string): Promise<PublishVideo> {
  const video = await findStoredVideo(dependencies.database, mediaId);
  if (!video) throw new Error(`mediaId (${mediaId}) is not stored`);
  // Reused, because the garbage collector lets about 70 MB of discarded chunks accumulate.
  let buffer = new Uint8Array(0);
  return {
    byteCount: video.byteCount,
    durationMs: video.durationMs,
    downloadUrl: await signMediaUrl(dependencies, mediaId, 'media-download'),
    readBytes: (byteOffset, byteCount) => {
      const bufferByteCount = Math.min(byteCount, video.byteCount);
      if (buffer.length < bufferByteCount) buffer = new Uint8Array(bufferByteCount);
      return dependencies.mediaStorage.fillBuffer(getVideoFileName(mediaId), byteOffset, buffer.subarray(0, byteCount));
    },
  };
}

/** Keeps the video until `releaseVideo`, in place of the one that `ownerId` held. Call it in the user's transaction. */
export async function retainVideo(
  transaction: Database,
  { ownerId, mediaId }: { ownerId: string; mediaId: string },
  now: Date,
): Promise<void> {
  await replaceReference(transaction, { ownerId, mediaId, expiresAt: null });
  const reservedUntil = dayjs(now).add(CONFIRMATION_WINDOW_MINUTES, 'minute').toDate();
  await updateMedia(transaction, mediaId, { reservedUntil });
}

/** From `releasedAt` on, `ownerId` no longer keeps its video stored. */
export function releaseVideo(transaction: Database, ownerId: string, releasedAt: Date): Promise<void> {
  return setReferenceExpiry(transaction, ownerId, releasedAt);
}
