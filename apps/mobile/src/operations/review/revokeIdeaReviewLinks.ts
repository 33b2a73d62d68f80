import type { CutReference } from '../../domain/cut.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { revokeReviewLink } from './revokeReviewLink.ts';

/**
 * For an idea that is being deleted, or with `cutId` for one of its cuts: stops the uploads, queues the
 * revocation of the links, and deletes their comments from the device.
 */
export function revokeIdeaReviewLinks(runtime: AppRuntime, ideaId: string, cutId?: string): void {
  const { store, requestQueue } = runtime;
  const isDeleted = (source: CutReference): boolean =>
    source.ideaId === ideaId && (cutId === undefined || source.cutId === cutId);
  requestQueue.removeRequests(({ payload }) => payload.type === 'createReviewLink' && isDeleted(payload.source));
  for (const reviewLink of [...store.getState().reviewLinks.values()].filter(isDeleted)) {
    revokeReviewLink(runtime, reviewLink);
    store.deleteRecord('reviewLinks', reviewLink.id);
  }
}
