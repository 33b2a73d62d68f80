import { compareInstants } from '../../domain/compareInstants.ts';
import type { Idea } from '../../domain/idea.ts';
import { selectBrandIdeas, selectBrandPosts } from '../../store/selectors.ts';
import type { AppState } from '../../store/storeSchema.ts';

/** The active brand's ideas that have no published post, newest first. */
export function selectUnpublishedIdeas(state: AppState): Idea[] {
  const publishedPosts = selectBrandPosts(state).filter((post) => post.state === 'published');
  const publishedIdeaIds = new Set(publishedPosts.map(({ source }) => source?.ideaId));
  return selectBrandIdeas(state)
    .filter(({ id }) => !publishedIdeaIds.has(id))
    .sort((left, right) => compareInstants(right.createdAt, left.createdAt));
}
