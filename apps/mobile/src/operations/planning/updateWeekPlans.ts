import { listPlannedWeekStartDates, planMissingWeeks, replanWeeks } from '../../domain/planWeeks.ts';
import type { PostingSchedule } from '../../domain/postingSchedule.ts';
import { selectActiveBrand, selectProfile } from '../../store/selectors.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { buildPlanningInput } from './buildPlanningInput.ts';

type PlanningRuntime = Pick<AppRuntime, 'store' | 'services'>;

/** Gives the active brand a plan for this week and next. Writes nothing when it has both. */
export function ensureWeekPlans(runtime: PlanningRuntime): void {
  const { weekPlans } = selectActiveBrand(runtime.store.getState());
  const isPlanned = listPlannedWeekStartDates(runtime.services.clock.getCurrentTime()).every((startDate) =>
    weekPlans.some((plan) => plan.startDate === startDate),
  );
  // The planner's input ranks every post, which most launches do not need.
  if (!isPlanned) applyPlanner(runtime, planMissingWeeks);
}

/** Saves `schedule`, and replans every brand's open slots from it and that brand's current niche and topics. */
export function savePostingSchedule(runtime: PlanningRuntime, schedule: PostingSchedule): void {
  runtime.store.updateValue('profile', (profile) => {
    profile.postsPerWeek = schedule.postsPerWeek;
    profile.postingDays = schedule.postingDays;
  });
  for (const brand of runtime.store.getState().brands.values()) applyPlanner(runtime, replanWeeks, brand);
}

/** Saves what `planWeeks` makes of the plans of `brand`, unless it returns them unchanged. */
export function applyPlanner(
  runtime: PlanningRuntime,
  planWeeks: typeof replanWeeks,
  brand = selectActiveBrand(runtime.store.getState()),
): void {
  const schedule = selectProfile(runtime.store.getState());
  const weekPlans = planWeeks(brand.weekPlans, buildPlanningInput(runtime, brand, schedule));
  if (weekPlans !== brand.weekPlans) runtime.store.saveRecord('brands', { ...brand, weekPlans });
}
