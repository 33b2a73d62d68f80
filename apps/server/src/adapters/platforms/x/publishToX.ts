import { z } from 'zod';
import type { PublishAttempt, PublishResult } from '../PlatformClient.ts';
import { isPlatformError, type PlatformError } from '../PlatformError.ts';
import { MIN_POLL_DELAY_MS } from '../polling.ts';
import { publishAtMostOnce, type PublishFailure } from '../publishAtMostOnce.ts';
import {
  appendSegment,
  fetchProcessingInfo,
  finalizeUpload,
  initializeUpload,
  SEGMENT_BYTE_COUNT,
  type ProcessingInfo,
} from './mediaUpload.ts';
import { IDEMPOTENCY_PROBLEMS, type XConnection } from './xApi.ts';
import { createPost, findPostId } from './xPosts.ts';

const checkpointSchema = z.object({
  mediaId: z.string(),
  mediaKey: z.string(),
  uploadedSegmentCount: z.int(),
  isFinalized: z.boolean(),
});
type XCheckpoint = z.infer<typeof checkpointSchema>;

/** Uploading publishes nothing. X may ignore the post's `Idempotency-Key`, so this does not rely on it. */
export async function publishToX(connection: XConnection, attempt: PublishAttempt): Promise<PublishResult> {
  const checkpoint = attempt.checkpoint
    ? checkpointSchema.parse(attempt.checkpoint)
    : await startUpload(connection, attempt);
  const uploadResult = attempt.publishRequestedAt ? null : await advanceUpload(connection, attempt, checkpoint);
  if (uploadResult) return uploadResult;

  const { account, text } = attempt;
  return publishAtMostOnce(attempt, {
    checkpoint,
    classifyFailure: (error) => classifyFailure(attempt, error),
    sendRequest: async () =>
      describePost(account.handle, await createPost(connection, text.caption, checkpoint.mediaId)),
    findPost: async ({ earliestTime }) => {
      const postId = await findPostId(connection, account.remoteAccountId, checkpoint.mediaKey, earliestTime);
      return postId ? describePost(account.handle, postId) : null;
    },
  });
}

async function startUpload(connection: XConnection, attempt: PublishAttempt): Promise<XCheckpoint> {
  const media = await initializeUpload(connection, attempt.video.byteCount);
  const checkpoint = { ...media, uploadedSegmentCount: 0, isFinalized: false };
  await attempt.saveCheckpoint(checkpoint);
  return checkpoint;
}

/** Resolves to null once the video can be attached to a post. */
async function advanceUpload(
  connection: XConnection,
  attempt: PublishAttempt,
  checkpoint: XCheckpoint,
): Promise<PublishResult | null> {
  try {
    const processingInfo = checkpoint.isFinalized
      ? await fetchProcessingInfo(connection, checkpoint.mediaId)
      : await finishUpload(connection, attempt, checkpoint);
    return describeProcessing(processingInfo);
  } catch (error) {
    // An earlier attempt's upload may have expired, or have been finalized by a request whose response was lost.
    if (isPlatformError(error, 'rejected') && attempt.checkpoint) return { status: 'restartRequired' };
    throw error;
  }
}

async function finishUpload(
  connection: XConnection,
  { video, saveCheckpoint }: PublishAttempt,
  checkpoint: XCheckpoint,
): Promise<ProcessingInfo> {
  const segmentCount = Math.ceil(video.byteCount / SEGMENT_BYTE_COUNT);
  for (let index = checkpoint.uploadedSegmentCount; index < segmentCount; index += 1) {
    const bytes = await video.readBytes(index * SEGMENT_BYTE_COUNT, SEGMENT_BYTE_COUNT);
    await appendSegment(connection, checkpoint.mediaId, index, bytes);
    await saveCheckpoint({ ...checkpoint, uploadedSegmentCount: index + 1 });
  }
  const processingInfo = await finalizeUpload(connection, checkpoint.mediaId);
  await saveCheckpoint({ ...checkpoint, uploadedSegmentCount: segmentCount, isFinalized: true });
  return processingInfo;
}

function describeProcessing({ state, error, check_after_secs: delaySeconds }: ProcessingInfo): PublishResult | null {
  if (state === 'succeeded') return null;
  if (state === 'failed')
    return { status: 'rejected', platformMessage: error?.message ?? 'X couldn’t process the video.' };
  return { status: 'waiting', delayMs: delaySeconds ? delaySeconds * 1000 : MIN_POLL_DELAY_MS };
}

function classifyFailure(
  { publishRequestedAt }: PublishAttempt,
  { kind, platformCode }: PlatformError,
): PublishFailure {
  // A resend can be refused as a duplicate of the first request, and X documents no code for that.
  const isRefusedResend = kind === 'rejected' && publishRequestedAt !== null;
  if (isRefusedResend || IDEMPOTENCY_PROBLEMS.includes(platformCode ?? 'unknown')) {
    return { isConclusive: false, fallback: 'unconfirmed' };
  }
  if (kind === 'transient') return { isConclusive: false, fallback: 'resend' };
  if (kind === 'rejected') return { isConclusive: true, fallback: 'rejected' };
  // The token was refused. After a restart, a link that is gone fails the post as `relinkRequired`.
  return { isConclusive: true, fallback: 'restartRequired' };
}

function describePost(handle: string, postId: string): PublishResult {
  const username = handle.replace(/^@/, '');
  return { status: 'published', remotePostId: postId, permalink: `https://x.com/${username}/status/${postId}` };
}
