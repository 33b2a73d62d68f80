import { z } from 'zod';
import type { PublishAttempt, PublishResult } from '../PlatformClient.ts';
import { PlatformError } from '../PlatformError.ts';
import { QUOTA_RETRY_DELAY_MS } from '../platformHttp.ts';
import { calculateElapsedMs, scheduleNextPoll } from '../polling.ts';
import {
  publishAtMostOnce,
  RECONCILIATION_TIMEOUT_MS,
  type PostSearch,
  type PublishFailure,
} from '../publishAtMostOnce.ts';
import {
  ACTION_BLOCKED_SUBCODE,
  DAILY_LIMIT_MESSAGE,
  NEW_CONTAINER_SUBCODES,
  REJECTION_MESSAGES,
  type InstagramConnection,
} from './instagramApi.ts';
import {
  createContainer,
  fetchContainerStatus,
  findPermalink,
  hasReachedDailyLimit,
  listRecentMedia,
  publishContainer,
} from './instagramMedia.ts';

const checkpointSchema = z.object({ containerId: z.string(), containerCreatedAt: z.iso.datetime() });
type InstagramCheckpoint = z.infer<typeof checkpointSchema>;

/** Meta does not promise that a container publishes only once, so this does not rely on it. */
export async function publishToInstagram(
  connection: InstagramConnection,
  attempt: PublishAttempt,
): Promise<PublishResult> {
  const checkpoint = attempt.checkpoint
    ? checkpointSchema.parse(attempt.checkpoint)
    : await startContainer(connection, attempt);
  const { containerId, containerCreatedAt } = checkpoint;

  if (!attempt.publishRequestedAt) {
    const { statusCode, subcode } = await fetchContainerStatus(connection, containerId);
    if (statusCode === 'IN_PROGRESS') return scheduleNextPoll(attempt, containerCreatedAt);
    if (statusCode === 'ERROR' || statusCode === 'EXPIRED') return describeContainerFailure(subcode);
  }

  return publishAtMostOnce(attempt, {
    checkpoint,
    classifyFailure,
    findPost: (search) => findReel(connection, attempt, containerId, search),
    sendRequest: async () => {
      const mediaId = await publishContainer(connection, attempt.account.remoteAccountId, containerId);
      return { status: 'published', remotePostId: mediaId, permalink: await findPermalink(connection, mediaId) };
    },
  });
}

async function startContainer(connection: InstagramConnection, attempt: PublishAttempt): Promise<InstagramCheckpoint> {
  // Waiting here, before the request that publishes, leaves the post cancellable.
  if (await hasReachedDailyLimit(connection, attempt.account.remoteAccountId)) {
    throw new PlatformError('transient', 'quota_usage has reached quota_total', {
      platformMessage: DAILY_LIMIT_MESSAGE,
      retryAfterMs: QUOTA_RETRY_DELAY_MS,
    });
  }
  const containerId = await createContainer(connection, attempt);
  const checkpoint = { containerId, containerCreatedAt: attempt.startedAt.toISOString() };
  await attempt.saveCheckpoint(checkpoint);
  return checkpoint;
}

function describeContainerFailure(subcode: string | null): PublishResult {
  if (subcode === null || NEW_CONTAINER_SUBCODES.includes(subcode)) return { status: 'restartRequired' };
  const platformMessage = REJECTION_MESSAGES[subcode] ?? `Instagram couldn’t process the video (${subcode}).`;
  return { status: 'rejected', platformMessage };
}

function classifyFailure({ kind, platformCode }: PlatformError): PublishFailure {
  const subcode = platformCode ?? 'none';
  if (subcode === ACTION_BLOCKED_SUBCODE) return { isConclusive: false, fallback: 'unconfirmed' };
  if (NEW_CONTAINER_SUBCODES.includes(subcode)) return { isConclusive: false, fallback: 'restartRequired' };
  if (kind === 'transient') return { isConclusive: false, fallback: 'resend' };
  if (kind === 'rejected') return { isConclusive: subcode in REJECTION_MESSAGES, fallback: 'rejected' };
  // The token was refused. After a restart, a link that is gone fails the post as `relinkRequired`.
  return { isConclusive: true, fallback: 'restartRequired' };
}

/** Instagram can change a caption's white space. */
function normalizeCaption(caption: string): string {
  return caption.normalize('NFC').replace(/\s+/g, '');
}

/** The container's status has no media id and can miss a success, so the account's posts are read as well. */
async function findReel(
  connection: InstagramConnection,
  attempt: PublishAttempt,
  containerId: string,
  { earliestTime, platformCode }: PostSearch,
): Promise<PublishResult | null> {
  const { statusCode } = await fetchContainerStatus(connection, containerId);
  const expectedCaption = normalizeCaption(attempt.text.caption);
  const [match, ...otherMatches] = (await listRecentMedia(connection, attempt.account.remoteAccountId)).filter(
    ({ caption, timestamp }) => timestamp >= earliestTime && normalizeCaption(caption) === expectedCaption,
  );
  const isContainerPublished = statusCode === 'PUBLISHED';
  if (!match && !isContainerPublished) return null;

  // A caption alone proves nothing, because another post can have the same one.
  const isReelExpected = isContainerPublished || platformCode === ACTION_BLOCKED_SUBCODE;
  if (isReelExpected && match && otherMatches.length === 0) {
    return { status: 'published', remotePostId: match.id, permalink: match.permalink };
  }
  if (calculateElapsedMs(attempt, attempt.publishRequestedAt) < RECONCILIATION_TIMEOUT_MS) {
    return scheduleNextPoll(attempt, attempt.publishRequestedAt);
  }
  return isContainerPublished
    ? { status: 'published', remotePostId: null, permalink: null }
    : { status: 'unconfirmed', platformMessage: null };
}
