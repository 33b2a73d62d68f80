import { listUnreadTimes, type ReviewLink } from '../../domain/reviewLink.ts';
import type { AppRuntime } from '../AppRuntime.ts';

/** Stores a time of the server's clock, so the phone's own clock cannot hide a later comment. */
export function markFeedbackRead({ store }: AppRuntime, reviewLink: ReviewLink): void {
  const newestUnreadTime = listUnreadTimes(reviewLink).at(-1);
  if (newestUnreadTime === undefined) return;
  store.updateRecord('reviewLinks', reviewLink.id, (draft) => {
    draft.readUntil = newestUnreadTime;
  });
}
