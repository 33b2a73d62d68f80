import dayjs from 'dayjs';
import { z } from 'zod';
import type { PublishAttempt, PublishResult } from '../PlatformClient.ts';
import { isPlatformError } from '../PlatformError.ts';
import { calculateElapsedMs, MAX_CLOCK_SKEW_MS, MIN_POLL_DELAY_MS, scheduleNextPoll } from '../polling.ts';
import { createUploadSession, queryProgress, sendChunk, type UploadProgress } from './resumableUpload.ts';
import { findVideoStatus, listRecentUploads, type YouTubeConnection } from './youTubeApi.ts';

/** YouTube requires a multiple of 262,144. */
export const CHUNK_BYTE_COUNT = 8 * 262_144;
/** How long a new video may be absent from YouTube's lists. */
const LISTING_TIMEOUT_MS = 5 * 60_000;

/** YouTube reports these as codes, without a message. */
const REJECTION_MESSAGES: Record<string, string> = {
  claim: 'YouTube blocked the video because of a copyright claim.',
  copyright: 'YouTube rejected the video for copyright reasons.',
  duplicate: 'This video is already on your channel.',
  inappropriate: 'YouTube rejected the video under its Community Guidelines.',
  length: 'The video is longer than your channel allows.',
  termsOfUse: 'YouTube rejected the video under its Terms of Service.',
  codec: 'YouTube doesn’t support the video’s format.',
  conversion: 'YouTube couldn’t process the video.',
  deleted: 'The video was deleted on YouTube while it was being processed.',
};

const checkpointSchema = z.object({
  uploadUrl: z.string(),
  uploadStartedAt: z.iso.datetime(),
  videoId: z.string().optional(),
});
type YouTubeCheckpoint = z.infer<typeof checkpointSchema>;

/** One upload session creates at most one video, so every attempt continues the session in the checkpoint. */
export async function publishToYouTube(connection: YouTubeConnection, attempt: PublishAttempt): Promise<PublishResult> {
  const checkpoint = attempt.checkpoint
    ? checkpointSchema.parse(attempt.checkpoint)
    : await startUpload(connection, attempt);
  return checkpoint.videoId
    ? checkProcessing(connection, attempt, checkpoint.videoId)
    : continueUpload(connection, attempt, checkpoint);
}

async function startUpload(connection: YouTubeConnection, attempt: PublishAttempt): Promise<YouTubeCheckpoint> {
  const uploadUrl = await createUploadSession(connection, attempt);
  const checkpoint = { uploadUrl, uploadStartedAt: attempt.startedAt.toISOString() };
  await attempt.saveCheckpoint(checkpoint);
  return checkpoint;
}

async function continueUpload(
  connection: YouTubeConnection,
  attempt: PublishAttempt,
  checkpoint: YouTubeCheckpoint,
): Promise<PublishResult> {
  const { byteCount, readBytes } = attempt.video;
  const session = { uploadUrl: checkpoint.uploadUrl, accessToken: connection.accessToken, byteCount };
  const isNewSession = attempt.checkpoint === null;
  let progress: UploadProgress = isNewSession ? { status: 'incomplete', byteOffset: 0 } : await queryProgress(session);

  while (progress.status === 'incomplete') {
    // YouTube has every byte, and has not yet created the video.
    if (progress.byteOffset >= byteCount) return { status: 'waiting', delayMs: MIN_POLL_DELAY_MS };
    const chunk = await readBytes(progress.byteOffset, CHUNK_BYTE_COUNT);
    const isFinalChunk = progress.byteOffset + chunk.length === byteCount;
    if (isFinalChunk) await attempt.beginPublishRequest(checkpoint);
    try {
      progress = await sendChunk(session, progress.byteOffset, chunk);
    } catch (error) {
      if (!isPlatformError(error, 'rejected')) throw error;
      return { status: 'rejected', platformMessage: error.platformMessage };
    }
  }

  if (progress.status === 'expired') return reconcileExpiredSession(connection, attempt, checkpoint);
  await attempt.saveCheckpoint({ ...checkpoint, videoId: progress.videoId });
  return checkProcessing(connection, attempt, progress.videoId);
}

/** An expired session cannot replay its result, so the channel's uploads are the only evidence left. */
async function reconcileExpiredSession(
  connection: YouTubeConnection,
  attempt: PublishAttempt,
  checkpoint: YouTubeCheckpoint,
): Promise<PublishResult> {
  if (!attempt.publishRequestedAt) return { status: 'restartRequired' };
  const earliestTime = dayjs(checkpoint.uploadStartedAt).subtract(MAX_CLOCK_SKEW_MS, 'millisecond');
  const [match, ...otherMatches] = (await listRecentUploads(connection)).filter(
    (upload) => upload.title === attempt.text.title && earliestTime.isBefore(upload.publishedAt),
  );
  if (!match) return waitForListing(attempt);
  if (otherMatches.length > 0) return { status: 'unconfirmed', platformMessage: null };
  const { videoId } = match.resourceId;
  await attempt.saveCheckpoint({ ...checkpoint, videoId });
  return checkProcessing(connection, attempt, videoId);
}

async function checkProcessing(
  connection: YouTubeConnection,
  attempt: PublishAttempt,
  videoId: string,
): Promise<PublishResult> {
  const videoStatus = await findVideoStatus(connection, videoId);
  if (!videoStatus) return waitForListing(attempt);
  const { uploadStatus, privacyStatus, rejectionReason, failureReason } = videoStatus;
  if (uploadStatus === 'uploaded') return scheduleNextPoll(attempt, attempt.publishRequestedAt);
  if (uploadStatus !== 'processed') {
    const reason = rejectionReason ?? failureReason ?? uploadStatus;
    return {
      status: 'rejected',
      platformMessage: REJECTION_MESSAGES[reason] ?? `YouTube rejected the video (${reason}).`,
    };
  }
  if (attempt.options.platform === 'youtube' && privacyStatus !== attempt.options.privacyStatus) {
    return {
      status: 'unconfirmed',
      platformMessage: `The video is on your channel, but it is ${privacyStatus}. You can change that in YouTube Studio.`,
    };
  }
  return { status: 'published', remotePostId: videoId, permalink: `https://www.youtube.com/shorts/${videoId}` };
}

function waitForListing(attempt: PublishAttempt): PublishResult {
  return calculateElapsedMs(attempt, attempt.publishRequestedAt) < LISTING_TIMEOUT_MS
    ? scheduleNextPoll(attempt, attempt.publishRequestedAt)
    : { status: 'unconfirmed', platformMessage: null };
}
