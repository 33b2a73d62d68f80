import { planMissingWeeks, replanWeeks } from '../../domain/planWeeks.ts';
import type { PostingSchedule } from '../../domain/postingSchedule.ts';
import { selectActiveBrand, selectProfile } from '../../store/selectors.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { buildPlanningInput } from './buildPlanningInput.ts';

type PlanningRuntime = Pick<AppRuntime, 'store' | 'services'>;

/** Gives the active brand a plan for this week and next. Writes nothing when it has both. */
export function ensureWeekPlans(runtime: PlanningRuntime): void {
  applyPlanner(runtime, planMissingWeeks);
}

/** Saves `schedule`, and replans the active brand's open slots from it and the brand's current niche and topics. */
export function savePostingSchedule(runtime: PlanningRuntime, schedule: PostingSchedule): void {
  runtime.store.updateValue('profile', (profile) => {
    profile.postsPerWeek = schedule.postsPerWeek;
    profile.postingDays = schedule.postingDays;
  });
  applyPlanner(runtime, replanWeeks);
}

/** Saves what `planWeeks` makes of the active brand's plans, unless it returns them unchanged. */
export function applyPlanner(runtime: PlanningRuntime, planWeeks: typeof replanWeeks): void {
  const state = runtime.store.getState();
  const brand = selectActiveBrand(state);
  const weekPlans = planWeeks(brand.weekPlans, buildPlanningInput(runtime, brand, selectProfile(state)));
  if (weekPlans !== brand.weekPlans) runtime.store.saveRecord('brands', { ...brand, weekPlans });
}
