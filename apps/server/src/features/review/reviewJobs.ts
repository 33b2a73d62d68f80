import dayjs from 'dayjs';
import type { ReviewDependencies } from './reviewLinksService.ts';
import { deleteReviewLinksExpiredBefore } from './reviewRepository.ts';

/** How long after a link's expiry the creator's phone can still copy its comments. */
const EXPIRED_LINK_RETENTION_DAYS = 90;

/** Deletes links with their comments. The media jobs delete a link's video, as soon as the link expires. */
export function deleteOldReviewLinks({ database, clock }: ReviewDependencies): Promise<void> {
  const cutoffTime = dayjs(clock.getCurrentTime()).subtract(EXPIRED_LINK_RETENTION_DAYS, 'day').toDate();
  return deleteReviewLinksExpiredBefore(database, cutoffTime);
}
