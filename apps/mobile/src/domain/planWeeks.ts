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
  return listPlannedWeekStartDates(input.now).reduce(
    (plans, startDate) => planMissingWeek(plans, startDate, input),
    weekPlans,
  );
}

/** Replaces the future slots of this week, next week and any later plan, except those that are skipped or have an idea. */
export function replanWeeks(weekPlans: WeekPlan[], input: PlanningInput): WeekPlan[] {
  const [thisWeek, nextWeek] = listPlannedWeekStartDates(input.now);
  const laterWeeks = weekPlans.map(({ startDate }) => startDate).filter((startDate) => startDate > nextWeek);
  return [thisWeek, nextWeek, ...laterWeeks].reduce((plans, startDate) => planWeek(plans, startDate, input), weekPlans);
}

/** An additional slot at `time`, with content that its week does not have yet. */
export function createPostSlot(weekPlans: WeekPlan[], time: Date, input: PlanningInput): PostSlot {
  const startDate = getWeekStartDate(time);
  const plans = planMissingWeek(weekPlans, startDate, input);
  const earlierSlots = listPostSlots(plans.filter((plan) => plan.startDate < startDate));
  const weekSlots = listPostSlots(plans.filter((plan) => plan.startDate === startDate));
  return createNextSlot(time, earlierSlots, weekSlots, input);
}

export function removePostSlot(weekPlans: WeekPlan[], postSlotId: string): WeekPlan[] {
  return weekPlans.map((plan) => ({ ...plan, postSlots: plan.postSlots.filter(({ id }) => id !== postSlotId) }));
}

/**
 * Puts `postSlot` into its week, which is planned first when it has no plan. It replaces a slot with the
 * same id, and its idea leaves any other slot.
 */
export function insertPostSlot(weekPlans: WeekPlan[], postSlot: PostSlot, input: PlanningInput): WeekPlan[] {
  const startDate = getWeekStartDate(postSlot.scheduledAt);
  return planMissingWeek(removePostSlot(weekPlans, postSlot.id), startDate, input).map((plan) => {
    const postSlots = plan.postSlots.map((slot) =>
      slot.ideaId === postSlot.ideaId ? { ...slot, ideaId: null } : slot,
    );
    if (plan.startDate === startDate) postSlots.push(postSlot);
    return { ...plan, postSlots: postSlots.sort(compareScheduledTimes) };
  });
}

function planMissingWeek(weekPlans: WeekPlan[], startDate: string, input: PlanningInput): WeekPlan[] {
  return weekPlans.some((plan) => plan.startDate === startDate) ? weekPlans : planWeek(weekPlans, startDate, input);
}

function createNextSlot(time: Date, earlierSlots: PostSlot[], weekSlots: PostSlot[], input: PlanningInput): PostSlot {
  const content = selectSlotContent(input, { earlierSlots, weekSlots });
  return { id: input.generateUuid(), ...createSlotTime(time), ...content, ideaId: null, isSkipped: false };
}

function planWeek(weekPlans: WeekPlan[], startDate: string, input: PlanningInput): WeekPlan[] {
  const { schedule, now } = input;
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
  for (const time of openTimes) weekSlots.push(createNextSlot(time, earlierSlots, weekSlots, input));
  return [...earlierPlans, { startDate, postSlots: weekSlots.sort(compareScheduledTimes) }, ...laterPlans];
}

/** A retained slot occupies its own posting time, else the first one on its day. */
function excludeOccupiedTime(times: Date[], { scheduledAt }: PostSlot): Date[] {
  const occupiedTime =
    times.find((time) => time.toISOString() === scheduledAt) ??
    times.find((time) => getLocalDate(time) === getLocalDate(scheduledAt));
  return times.filter((time) => time !== occupiedTime);
}
