import type { AppRuntime } from '../AppRuntime.ts';
import { revokeReviewLink } from './revokeReviewLink.ts';

/** For an idea that is being deleted: stops its uploads, queues the revocation of its links and deletes their comments. */
export function revokeIdeaReviewLinks(runtime: AppRuntime, ideaId: string): void {
  const { store, requestQueue } = runtime;
  requestQueue.removeRequests(({ payload }) => payload.type === 'createReviewLink' && payload.source.ideaId === ideaId);
  for (const reviewLink of store.getState().reviewLinks.values()) {
    if (reviewLink.ideaId !== ideaId) continue;
    revokeReviewLink(runtime, reviewLink);
    store.deleteRecord('reviewLinks', reviewLink.id);
  }
}
