import { z } from 'zod';
import type { PublishAttempt, PublishResult } from '../PlatformClient.ts';
import { isPlatformError } from '../PlatformError.ts';
import { UPLOAD_TIMEOUT_MS } from '../platformHttp.ts';
import { calculateElapsedMs, scheduleNextPoll } from '../polling.ts';
import { initializeUpload, planChunks, sendChunk } from './chunkedUpload.ts';
import { queryCreator } from './creatorInfo.ts';
import { fetchPublishStatus, PROVISIONAL_ID_PREFIX, type PublishStatus, type TikTokConnection } from './tikTokApi.ts';

/** After `auth_removed`, the new upload is refused before it begins, which asks the user to relink. */
const RESTART_REASONS = ['internal', 'video_pull_failed', 'auth_removed'];

/** TikTok reports these as codes, without a message. */
const FAILURE_MESSAGES: Record<string, string> = {
  file_format_check_failed: 'TikTok doesn’t support the video’s format.',
  duration_check_failed: 'TikTok doesn’t allow a video of this length on your account.',
  frame_rate_check_failed: 'TikTok doesn’t support the video’s frame rate.',
  picture_size_check_failed: 'TikTok doesn’t support the video’s resolution.',
  spam_risk_too_many_posts: 'You’ve reached TikTok’s daily posting limit.',
  spam_risk_text: 'TikTok flagged the caption as spam.',
  spam_risk: 'TikTok flagged the post as spam.',
};

const checkpointSchema = z.object({
  publishId: z.string(),
  uploadUrl: z.string(),
  /** TikTok has acknowledged the final chunk. */
  isUploaded: z.boolean().optional(),
  /** When `uploadUrl` was found to be expired or unknown. */
  uploadClosedAt: z.iso.datetime().optional(),
});
type TikTokCheckpoint = z.infer<typeof checkpointSchema>;

/** One `publish_id` creates at most one post, so every attempt continues the upload in the checkpoint. */
export async function publishToTikTok(connection: TikTokConnection, attempt: PublishAttempt): Promise<PublishResult> {
  return attempt.checkpoint
    ? continueFromStatus(connection, attempt, checkpointSchema.parse(attempt.checkpoint))
    : startUpload(connection, attempt);
}

async function startUpload(connection: TikTokConnection, attempt: PublishAttempt): Promise<PublishResult> {
  const creator = await queryCreator(connection);
  const maxDurationSeconds = creator.max_video_post_duration_sec;
  if (attempt.video.durationMs > maxDurationSeconds * 1000) {
    const platformMessage = `Your TikTok account can post videos up to ${maxDurationSeconds} seconds long.`;
    return { status: 'rejected', platformMessage };
  }
  const checkpoint = await initializeUpload(connection, attempt, creator);
  await attempt.saveCheckpoint(checkpoint);
  return sendRemainingChunks(connection, attempt, checkpoint, 0);
}

async function sendRemainingChunks(
  connection: TikTokConnection,
  attempt: PublishAttempt,
  checkpoint: TikTokCheckpoint,
  uploadedByteCount: number,
): Promise<PublishResult> {
  const videoByteCount = attempt.video.byteCount;
  const ranges = planChunks(videoByteCount).filter((range) => range.byteOffset + range.byteCount > uploadedByteCount);
  try {
    for (const { byteOffset, byteCount, isFinal } of ranges) {
      const bytes = await attempt.video.readBytes(byteOffset, byteCount);
      if (isFinal) await attempt.beginPublishRequest(checkpoint);
      const chunkResult = await sendChunk(checkpoint.uploadUrl, { bytes, byteOffset, videoByteCount });
      if (chunkResult === 'uploadClosed') return await recordClosedUpload(attempt, checkpoint);
    }
  } catch (error) {
    // The refusal of this chunk says nothing about a final chunk that an earlier attempt began.
    if (!isPlatformError(error, 'rejected') || attempt.publishRequestedAt) throw error;
    return { status: 'rejected', platformMessage: error.platformMessage };
  }
  const uploadedCheckpoint = { ...checkpoint, isUploaded: true };
  await attempt.saveCheckpoint(uploadedCheckpoint);
  return continueFromStatus(connection, attempt, uploadedCheckpoint);
}

async function continueFromStatus(
  connection: TikTokConnection,
  attempt: PublishAttempt,
  checkpoint: TikTokCheckpoint,
): Promise<PublishResult> {
  const publishStatus = await fetchPublishStatus(connection, checkpoint.publishId);
  const { status, uploaded_bytes: uploadedByteCount = 0 } = publishStatus;
  if (status === 'PUBLISH_COMPLETE') return describePost(attempt.account.handle, checkpoint, publishStatus);
  if (status === 'FAILED') return describeFailure(publishStatus.fail_reason ?? 'unknown');

  const isUploaded = checkpoint.isUploaded ?? uploadedByteCount >= attempt.video.byteCount;
  if (isUploaded || status !== 'PROCESSING_UPLOAD') return scheduleNextPoll(attempt, attempt.publishRequestedAt);
  if (checkpoint.uploadClosedAt) return reconcileClosedUpload(attempt, checkpoint.uploadClosedAt, publishStatus);
  return sendRemainingChunks(connection, attempt, checkpoint, uploadedByteCount);
}

async function recordClosedUpload(attempt: PublishAttempt, checkpoint: TikTokCheckpoint): Promise<PublishResult> {
  if (!attempt.publishRequestedAt) return { status: 'restartRequired' };
  await attempt.saveCheckpoint({ ...checkpoint, uploadClosedAt: attempt.startedAt.toISOString() });
  return scheduleNextPoll(attempt, null);
}

/** Another worker's final chunk may have been in transit when the upload closed, so bytes must stay missing. */
function reconcileClosedUpload(
  attempt: PublishAttempt,
  uploadClosedAt: string,
  publishStatus: PublishStatus,
): PublishResult {
  if (calculateElapsedMs(attempt, uploadClosedAt) < UPLOAD_TIMEOUT_MS) return scheduleNextPoll(attempt, uploadClosedAt);
  return publishStatus.uploaded_bytes === undefined
    ? { status: 'unconfirmed', platformMessage: null }
    : { status: 'restartRequired' };
}

function describePost(handle: string, { publishId }: TikTokCheckpoint, publishStatus: PublishStatus): PublishResult {
  const [postId] = publishStatus.publicaly_available_post_id;
  return postId
    ? { status: 'published', remotePostId: postId, permalink: `https://www.tiktok.com/${handle}/video/${postId}` }
    : { status: 'published', remotePostId: PROVISIONAL_ID_PREFIX + publishId, permalink: null };
}

function describeFailure(reason: string): PublishResult {
  return RESTART_REASONS.includes(reason)
    ? { status: 'restartRequired' }
    : { status: 'rejected', platformMessage: FAILURE_MESSAGES[reason] ?? `TikTok rejected the video (${reason}).` };
}
