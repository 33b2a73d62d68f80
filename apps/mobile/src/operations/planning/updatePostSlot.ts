import { getWeekStartDate } from '../../domain/localDate.ts';
import { compareScheduledTimes, createSlotTime, findPostSlot, type PostSlot } from '../../domain/weekPlan.ts';
import { selectActiveBrand } from '../../store/selectors.ts';
import type { AppRuntime } from '../AppRuntime.ts';

/** Changes a slot of the active brand. */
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

/** Moves a slot of the active brand to `time`, which must be in a planned week. */
export function movePostSlot({ store }: Pick<AppRuntime, 'store'>, postSlotId: string, time: Date): void {
  store.updateRecord('brands', selectActiveBrand(store.getState()).id, ({ weekPlans }) => {
    const postSlot = findPostSlot(weekPlans, postSlotId);
    if (!postSlot) return;
    const targetPlan = weekPlans.find(({ startDate }) => startDate === getWeekStartDate(time));
    if (!targetPlan) throw new RangeError(`time (${time.toISOString()}) is not in a planned week`);
    for (const plan of weekPlans) plan.postSlots = plan.postSlots.filter(({ id }) => id !== postSlotId);
    targetPlan.postSlots.push({ ...postSlot, ...createSlotTime(time) });
    targetPlan.postSlots.sort(compareScheduledTimes);
  });
}
