import { findLeadingVideoHook } from '../../domain/findLeadingVideoHook.ts';
import { createPostSlot, insertPostSlot, removePostSlot } from '../../domain/planWeeks.ts';
import { createSlotTime, findPostSlot, type PostSlot } from '../../domain/weekPlan.ts';
import { selectActiveBrand, selectProfile } from '../../store/selectors.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { buildPlanningInput } from './buildPlanningInput.ts';
import { applyPlanner } from './updateWeekPlans.ts';

// Each function changes a slot of the active brand.

type PlanningRuntime = Pick<AppRuntime, 'store' | 'services'>;

export function updatePostSlot(
  { store }: Pick<AppRuntime, 'store'>,
  postSlotId: string,
  changes: Partial<Pick<PostSlot, 'ideaId' | 'isSkipped'>>,
): void {
  store.updateRecord('brands', selectActiveBrand(store.getState()).id, ({ weekPlans }) => {
    const postSlot = findPostSlot(weekPlans, postSlotId);
    if (postSlot) Object.assign(postSlot, changes);
  });
}

/** Adds `postSlot` to its week, or replaces the slot with its id. */
export function savePostSlot(runtime: PlanningRuntime, postSlot: PostSlot): void {
  applyPlanner(runtime, (weekPlans, input) => insertPostSlot(weekPlans, postSlot, input));
}

export function movePostSlot(runtime: PlanningRuntime, postSlotId: string, time: Date): void {
  const postSlot = findPostSlot(selectActiveBrand(runtime.store.getState()).weekPlans, postSlotId);
  if (postSlot) savePostSlot(runtime, { ...postSlot, ...createSlotTime(time) });
}

/** Adds a slot for the idea, or with a suggested prompt when `ideaId` is null. Returns the slot's id. */
export function addPostSlot(runtime: PlanningRuntime, time: Date, ideaId: string | null): string {
  const state = runtime.store.getState();
  const brand = selectActiveBrand(state);
  const idea = ideaId === null ? undefined : state.ideas.get(ideaId);
  const postSlot = createPostSlot(brand.weekPlans, time, buildPlanningInput(runtime, brand, selectProfile(state)));
  const videoHookType = (idea && findLeadingVideoHook(idea)?.type) ?? postSlot.videoHookType;
  savePostSlot(runtime, { ...postSlot, videoHookType, ideaId });
  return postSlot.id;
}

/** Returns the deleted slot, which `savePostSlot` can restore. */
export function deletePostSlot({ store }: Pick<AppRuntime, 'store'>, postSlotId: string): PostSlot | undefined {
  const brand = selectActiveBrand(store.getState());
  store.saveRecord('brands', { ...brand, weekPlans: removePostSlot(brand.weekPlans, postSlotId) });
  return findPostSlot(brand.weekPlans, postSlotId);
}
