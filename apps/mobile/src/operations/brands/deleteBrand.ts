import type { Idea } from '../../domain/idea.ts';
import type { Post } from '../../domain/post.ts';
import { selectBrands } from '../../store/selectors.ts';
import type { AppState } from '../../store/storeSchema.ts';
import {
  cancelServerRecords,
  selectActiveReviewLinks,
  selectPendingPosts,
  type DeletionOutcome,
  type ServerRecords,
} from '../account/serverRecords.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { deleteIdeas } from '../ideas/deleteIdea.ts';
import { removePostRequests } from '../publishing/postRequests.ts';
import { switchBrand } from './switchBrand.ts';

export type BrandRecords = { ideas: Idea[]; posts: Post[]; serverRecords: ServerRecords };

export function selectBrandRecords(state: AppState, brandId: string, now: Date): BrandRecords {
  const isInBrand = (record: { brandId: string } | undefined): boolean => record?.brandId === brandId;
  return {
    ideas: [...state.ideas.values()].filter(isInBrand),
    posts: [...state.posts.values()].filter(isInBrand),
    serverRecords: {
      posts: selectPendingPosts(state).filter(isInBrand),
      reviewLinks: selectActiveReviewLinks(state, now).filter(({ ideaId }) => isInBrand(state.ideas.get(ideaId))),
      linkedAccounts: state.account?.linkedAccounts.filter(isInBrand) ?? [],
    },
  };
}

/** Deletes nothing from this phone until the server has cancelled the brand's schedules and links. */
export async function deleteBrand(runtime: AppRuntime, brandId: string): Promise<DeletionOutcome> {
  const { store, services } = runtime;
  const remainingBrand = selectBrands(store.getState()).find(({ id }) => id !== brandId);
  if (!remainingBrand) throw new Error(`brandId (${brandId}) is the only brand`);
  const readRecords = (): BrandRecords =>
    selectBrandRecords(store.getState(), brandId, services.clock.getCurrentTime());

  const outcome = await cancelServerRecords(runtime, readRecords().serverRecords);
  if (outcome !== 'succeeded') return outcome;

  if (store.getState().profile?.activeBrandId === brandId) switchBrand(runtime, remainingBrand.id);
  const { ideas, posts } = readRecords();
  const postIds = posts.map(({ id }) => id);
  for (const postId of postIds) removePostRequests(runtime, postId);
  store.deleteRecords('posts', postIds);
  deleteIdeas(runtime, brandId, new Set(ideas.map(({ id }) => id)));
  store.deleteRecord('brands', brandId);
  return 'succeeded';
}
