import { compareInstants } from '../../domain/compareInstants.ts';
import type { ReviewLink } from '../../domain/reviewLink.ts';
import type { AppState } from '../../store/storeSchema.ts';

/** Newest first. */
export function selectCutReviewLinks({ reviewLinks }: AppState, cutId: string): ReviewLink[] {
  return [...reviewLinks.values()]
    .filter((reviewLink) => reviewLink.cutId === cutId)
    .sort((left, right) => compareInstants(right.createdAt, left.createdAt));
}
