import { getIdeaCacheDirectory, getIdeaDirectory } from '../../domain/filePath.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { removeIdeaPosts } from '../publishing/removeIdeaPosts.ts';
import { revokeIdeaReviewLinks } from '../review/revokeIdeaReviewLinks.ts';
import { detachIdeasFromBrand } from './detachIdeasFromBrand.ts';

/**
 * Deletes ideas of one brand with everything made from them, except their published posts. References go
 * first and files last, so a failure halfway leaves nothing that points at something missing.
 */
export function deleteIdeas(runtime: AppRuntime, brandId: string, ideaIds: ReadonlySet<string>): void {
  const { store, requestQueue, services } = runtime;
  requestQueue.removeRequests(({ orderingKey }) => ideaIds.has(orderingKey));
  removeIdeaPosts(runtime, ideaIds);
  for (const ideaId of ideaIds) revokeIdeaReviewLinks(runtime, ideaId);
  detachIdeasFromBrand(runtime, brandId, ideaIds);
  store.deleteRecords('ideas', ideaIds);
  for (const ideaId of ideaIds) {
    services.files.deletePath(getIdeaDirectory(ideaId));
    services.files.deletePath(getIdeaCacheDirectory(ideaId));
  }
}

export function deleteIdea(runtime: AppRuntime, ideaId: string): void {
  const idea = runtime.store.getState().ideas.get(ideaId);
  if (idea) deleteIdeas(runtime, idea.brandId, new Set([ideaId]));
}
