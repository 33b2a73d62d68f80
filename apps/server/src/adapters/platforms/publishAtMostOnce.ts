import dayjs from 'dayjs';
import { z } from 'zod';
import type { Checkpoint, PublishAttempt, PublishResult } from './PlatformClient.ts';
import { PlatformError } from './PlatformError.ts';
import { calculateElapsedMs, MAX_CLOCK_SKEW_MS, scheduleNextPoll } from './polling.ts';

/** How long a new post may be absent from the account's list of posts. */
export const RECONCILIATION_TIMEOUT_MS = 2 * 60_000;
/** Shorter than the timeout above, so that no request is sent once the user can have been offered a retry. */
const MAX_SEND_DELAY_MS = 60_000;

/** What follows when no post appears within `RECONCILIATION_TIMEOUT_MS`. */
const fallbackSchema = z.enum(['resend', 'restartRequired', 'rejected', 'unconfirmed']);
type Fallback = z.infer<typeof fallbackSchema>;

/** Stored in the adapter's checkpoint, as `publishRequest`. */
const requestRecordSchema = z.object({
  firstBegunAt: z.iso.datetime(),
  fallback: fallbackSchema,
  platformCode: z.string().nullable(),
  platformMessage: z.string().nullable(),
  /** When a search first missed the post of the latest request. */
  firstMissedAt: z.iso.datetime().nullable(),
});
type RequestRecord = z.infer<typeof requestRecordSchema>;

/** `isConclusive` means that the error proves that the failed request published nothing. */
export type PublishFailure =
  { isConclusive: true; fallback: 'restartRequired' | 'rejected' } | { isConclusive: false; fallback: Fallback };

export type PostSearch = {
  /** The post cannot be older, even on the platform's clock. */
  earliestTime: Date;
  /** Of the latest request's error; null when no response is known. */
  platformCode: string | null;
};

type PublishOperation = {
  checkpoint: Checkpoint;
  sendRequest: () => Promise<PublishResult>;
  classifyFailure: (error: PlatformError) => PublishFailure;
  /** Resolves to null when the platform shows no sign of the post. */
  findPost: (search: PostSearch) => Promise<PublishResult | null>;
};

/**
 * Sends a request that creates a post each time it arrives. It is sent again only after its sender has recorded
 * that it ended, and the post has then stayed absent. Without that record the sender may be suspended instead of
 * dead, and can still send.
 */
export async function publishAtMostOnce(attempt: PublishAttempt, operation: PublishOperation): Promise<PublishResult> {
  if (!attempt.publishRequestedAt) return sendRecordedRequest(attempt, operation, attempt.startedAt.toISOString());

  const record = requestRecordSchema.parse(attempt.checkpoint?.publishRequest);
  const earliestTime = dayjs(record.firstBegunAt).subtract(MAX_CLOCK_SKEW_MS, 'millisecond').toDate();
  const result = await operation.findPost({ earliestTime, platformCode: record.platformCode });
  if (result) return result;

  if (!record.firstMissedAt) {
    const publishRequest = { ...record, firstMissedAt: attempt.startedAt.toISOString() };
    await attempt.saveCheckpoint({ ...operation.checkpoint, publishRequest });
  }
  if (calculateElapsedMs(attempt, record.firstMissedAt) < RECONCILIATION_TIMEOUT_MS) {
    return scheduleNextPoll(attempt, record.firstMissedAt);
  }
  return record.fallback === 'resend'
    ? sendRecordedRequest(attempt, operation, record.firstBegunAt)
    : toPublishResult(record.fallback, record.platformMessage);
}

async function sendRecordedRequest(
  attempt: PublishAttempt,
  { checkpoint, sendRequest, classifyFailure }: PublishOperation,
  firstBegunAt: string,
): Promise<PublishResult> {
  const record: RequestRecord = {
    firstBegunAt,
    fallback: 'unconfirmed',
    platformCode: null,
    platformMessage: null,
    firstMissedAt: null,
  };
  const sendDeadlineMs = Date.now() + MAX_SEND_DELAY_MS;
  await attempt.beginPublishRequest({ ...checkpoint, publishRequest: record });
  try {
    if (Date.now() > sendDeadlineMs) {
      throw new PlatformError('transient', `The worker was suspended for over ${MAX_SEND_DELAY_MS} ms before sending`);
    }
    return await sendRequest();
  } catch (error) {
    if (!(error instanceof PlatformError)) throw error;
    const { platformCode, platformMessage } = error;
    const { isConclusive, fallback } = classifyFailure(error);
    const isOnlyRequest = attempt.publishRequestedAt === null;
    if (isConclusive && isOnlyRequest) return toPublishResult(fallback, platformMessage);

    await attempt.saveCheckpoint({
      ...checkpoint,
      publishRequest: { ...record, fallback, platformCode, platformMessage },
    });
    // Throwing a `rejected` error would end the post before the search for it.
    if (error.kind === 'rejected') return scheduleNextPoll(attempt, null);
    throw error;
  }
}

function toPublishResult(status: Exclude<Fallback, 'resend'>, platformMessage: string | null): PublishResult {
  return status === 'restartRequired' ? { status } : { status, platformMessage };
}
