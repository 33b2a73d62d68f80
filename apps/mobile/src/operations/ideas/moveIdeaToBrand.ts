import type { AppState } from '../../store/storeSchema.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { switchBrand } from '../brands/switchBrand.ts';
import { selectIsEditableDraft } from '../publishing/selectPostStatus.ts';
import { detachIdeasFromBrand } from './detachIdeasFromBrand.ts';
import { selectIdeaPosts } from './selectIdeaPosts.ts';

/** A confirmed post is tied to its brand's account and insights, so its idea stays in that brand. */
export function selectCanMoveIdea(state: AppState, ideaId: string): boolean {
  return selectIdeaPosts(state, ideaId).every((post) => selectIsEditableDraft(state, post));
}

/** Moves the idea with its draft posts, and switches to that brand so that the idea stays in view. */
export function moveIdeaToBrand(runtime: AppRuntime, ideaId: string, brandId: string): void {
  const { store } = runtime;
  const state = store.getState();
  const idea = state.ideas.get(ideaId);
  if (!idea || idea.brandId === brandId || !selectCanMoveIdea(state, ideaId)) return;

  detachIdeasFromBrand(runtime, idea.brandId, new Set([ideaId]));
  for (const post of selectIdeaPosts(state, ideaId)) {
    const source = post.source && { ...post.source, seriesId: null };
    store.saveRecord('posts', { ...post, brandId, source, linkedAccountId: null, handle: null, options: null });
  }
  store.saveRecord('ideas', { ...idea, brandId, seriesId: null });
  switchBrand(runtime, brandId);
}
