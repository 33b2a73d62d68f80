import dayjs from 'dayjs';

/** How many hours after `scheduledAt` each step may still happen. */
const DEADLINE_HOURS = {
  /** The phone's confirmation arrives. */
  confirmation: 1,
  /** The first attempt starts. */
  start: 6,
  /** A request that publishes is sent, or a further attempt is queued. */
  completion: 8,
};

export function isPastDeadline(step: keyof typeof DEADLINE_HOURS, post: { scheduledAt: Date }, time: Date): boolean {
  return dayjs(post.scheduledAt).add(DEADLINE_HOURS[step], 'hour').isBefore(time);
}
