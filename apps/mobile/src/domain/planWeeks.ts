import { addDays, DAYS_PER_WEEK, getLocalDate, getWeekStartDate } from './localDate.ts';
import { listPostingTimes, type PostingSchedule } from './postingSchedule.ts';
import { selectSlotContent, type ContentPreferences } from './selectSlotContent.ts';
import { compareScheduledTimes, createSlotTime, listPostSlots, type PostSlot, type WeekPlan } from './weekPlan.ts';

export type PlanningInput = ContentPreferences & { schedule: PostingSchedule; now: Date; generateUuid: () => string };

/** Next week is planned ahead, so that there are upcoming slots on a Sunday too. */
export function listPlannedWeekStartDates(now: Date | string): [thisWeek: string, nextWeek: string] {
  const startDate = getWeekStartDate(now);
  return [startDate, addDays(startDate, DAYS_PER_WEEK)];
}

/** Plans this week and next where they have no plan. No new slot is in the past. */
export function planMissingWeeks(weekPlans: WeekPlan[], input: PlanningInput): WeekPlan[] {
  return listPlannedWeekStartDates(input.now)
    .filter((startDate) => !weekPlans.some((plan) => plan.startDate === startDate))
    .reduce((plans, startDate) => planWeek(plans, startDate, input), weekPlans);
}

/** Replaces the future slots of this week and next, except those that are skipped or have an idea. */
export function replanWeeks(weekPlans: WeekPlan[], input: PlanningInput): WeekPlan[] {
  return listPlannedWeekStartDates(input.now).reduce(
    (plans, startDate) => planWeek(plans, startDate, input),
    weekPlans,
  );
}

function planWeek(weekPlans: WeekPlan[], startDate: string, input: PlanningInput): WeekPlan[] {
  const { schedule, now, generateUuid } = input;
  const earlierPlans = weekPlans.filter((plan) => plan.startDate < startDate);
  const laterPlans = weekPlans.filter((plan) => plan.startDate > startDate);
  const existingSlots = weekPlans.find((plan) => plan.startDate === startDate)?.postSlots ?? [];
  const retainedSlots = existingSlots.filter(
    (slot) => new Date(slot.scheduledAt) <= now || slot.isSkipped || slot.ideaId !== null,
  );
  const openTimes = retainedSlots
    .reduce(excludeOccupiedTime, listPostingTimes(schedule, startDate))
    .filter((time) => time > now);

  const earlierSlots = listPostSlots(earlierPlans);
  const weekSlots = [...retainedSlots];
  for (const time of openTimes) {
    const content = selectSlotContent(input, { earlierSlots, weekSlots });
    weekSlots.push({ id: generateUuid(), ...createSlotTime(time), ...content, ideaId: null, isSkipped: false });
  }
  return [...earlierPlans, { startDate, postSlots: weekSlots.sort(compareScheduledTimes) }, ...laterPlans];
}

/** A retained slot occupies its own posting time, else the first one on its day. */
function excludeOccupiedTime(times: Date[], { scheduledAt }: PostSlot): Date[] {
  const occupiedTime =
    times.find((time) => time.toISOString() === scheduledAt) ??
    times.find((time) => getLocalDate(time) === getLocalDate(scheduledAt));
  return times.filter((time) => time !== occupiedTime);
}
