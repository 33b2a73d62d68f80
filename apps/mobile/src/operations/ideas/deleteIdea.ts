import { getIdeaCacheDirectory, getIdeaDirectory } from '../../domain/filePath.ts';
import { listPostSlots } from '../../domain/weekPlan.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { removeIdeaPosts } from '../publishing/removeIdeaPosts.ts';
import { revokeIdeaReviewLinks } from '../review/revokeIdeaReviewLinks.ts';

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
  store.updateRecord('brands', idea.brandId, (brand) => {
    brand.voiceSignals = brand.voiceSignals.filter((signal) => signal.ideaId !== ideaId);
    for (const postSlot of listPostSlots(brand.weekPlans)) {
      if (postSlot.ideaId === ideaId) postSlot.ideaId = null;
    }
  });
  store.deleteRecord('ideas', ideaId);
  services.files.deletePath(getIdeaDirectory(ideaId));
  services.files.deletePath(getIdeaCacheDirectory(ideaId));
}
