import { listPlannedWeekStartDates, type PlanningInput } from '../planWeeks.ts';
import { selectSlotContent } from '../selectSlotContent.ts';
import { compareScheduledTimes, listPostSlots, type PostSlot, type WeekPlan } from '../weekPlan.ts';

function isOpenSlot({ isSkipped, ideaId }: PostSlot): boolean {
  return !isSkipped && ideaId === null;
}

/** Chooses the content of next week's open slots again. They retain their ids and times, also after a move. */
export function reviseNextWeekPlan(weekPlans: readonly WeekPlan[], input: PlanningInput): WeekPlan[] {
  const [, startDate] = listPlannedWeekStartDates(input.now);
  const earlierSlots = listPostSlots(weekPlans.filter((plan) => plan.startDate < startDate));
  return weekPlans.map((plan) => {
    if (plan.startDate !== startDate) return plan;
    const weekSlots = plan.postSlots.filter((slot) => !isOpenSlot(slot));
    for (const slot of plan.postSlots.filter(isOpenSlot))
      weekSlots.push({ ...slot, ...selectSlotContent(input, { earlierSlots, weekSlots }) });
    return { ...plan, postSlots: weekSlots.sort(compareScheduledTimes) };
  });
}
