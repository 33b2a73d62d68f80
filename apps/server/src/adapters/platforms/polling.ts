import dayjs from 'dayjs';
import type { PublishAttempt, PublishResult } from './PlatformClient.ts';

export const MIN_POLL_DELAY_MS = 2000;
const MAX_POLL_DELAY_MS = 60_000;
/** How far a platform's clock may be behind the server's. */
export const MAX_CLOCK_SKEW_MS = 60_000;

/** The time from `since` to the start of `attempt`. A null `since` means that the wait begins with this attempt. */
export function calculateElapsedMs({ startedAt }: PublishAttempt, since: Date | string | null): number {
  return dayjs(startedAt).diff(since ?? startedAt);
}

/** The delay grows with the time that has passed after `since`. */
export function scheduleNextPoll(attempt: PublishAttempt, since: Date | string | null): PublishResult {
  const delayMs = Math.max(MIN_POLL_DELAY_MS, calculateElapsedMs(attempt, since) / 4);
  return { status: 'waiting', delayMs: Math.min(MAX_POLL_DELAY_MS, delayMs) };
}
