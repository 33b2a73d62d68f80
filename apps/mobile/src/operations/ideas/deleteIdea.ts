import { getIdeaCacheDirectory, getIdeaDirectory } from '../../domain/filePath.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { removeIdeaPosts } from '../publishing/removeIdeaPosts.ts';
import { revokeIdeaReviewLinks } from '../review/revokeIdeaReviewLinks.ts';
import { detachIdeaFromBrand } from './moveIdeaToBrand.ts';

/**
 * Deletes an idea with everything made from it, except its published posts. References go first and files
 * last, so a failure halfway leaves nothing that points at something missing.
 */
export function deleteIdea(runtime: AppRuntime, ideaId: string): void {
  const { store, requestQueue, services } = runtime;
  const idea = store.getState().ideas.get(ideaId);
  if (!idea) return;

  requestQueue.removeRequests(({ orderingKey }) => orderingKey === ideaId);
  removeIdeaPosts(runtime, ideaId);
  revokeIdeaReviewLinks(runtime, ideaId);
  detachIdeaFromBrand(runtime, idea);
  store.deleteRecord('ideas', ideaId);
  services.files.deletePath(getIdeaDirectory(ideaId));
  services.files.deletePath(getIdeaCacheDirectory(ideaId));
}
