import { MAX_SCHEDULE_DAYS } from '@creator/contracts/limits';
import dayjs from 'dayjs';
import { formatClockTime } from './clockTime.ts';
import { addDays } from './localDate.ts';
import { listPostSlots, type WeekPlan } from './weekPlan.ts';

/** A request that publishes is not sent later than this after its time. The user is asked again instead. */
const MAX_SEND_DELAY_MS = 3_600_000;
const USUAL_POSTING_HOUR = 18;

export function hasMissedSendDeadline(intendedAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(intendedAt) > MAX_SEND_DELAY_MS;
}

export function getLatestScheduleTime(now: Date): Date {
  return dayjs(now).add(MAX_SCHEDULE_DAYS, 'day').toDate();
}

export function isSchedulableDate(date: string, today: string): boolean {
  return date >= today && date <= addDays(today, MAX_SCHEDULE_DAYS);
}

/** The first full hour that is at least 30 minutes after `now`. */
function getNextFullHour(now: Date): Date {
  return dayjs(now).add(90, 'minute').startOf('hour').toDate();
}

/** The time of the idea's next week plan slot, else the next full hour. */
export function suggestPostTime(weekPlans: readonly WeekPlan[], ideaId: string, now: Date): string {
  const nextSlot = listPostSlots(weekPlans).find(
    (slot) => slot.ideaId === ideaId && !slot.isSkipped && dayjs(slot.scheduledAt).isAfter(now),
  );
  return nextSlot?.scheduledAt ?? getNextFullHour(now).toISOString();
}

/** The usual posting hour on the local date `date`, or the next full hour when that is later. */
export function suggestPostSlotTime(date: string, now: Date): Date {
  const usualTime = dayjs(date).hour(USUAL_POSTING_HOUR).toDate();
  const earliestTime = getNextFullHour(now);
  return usualTime > earliestTime ? usualTime : earliestTime;
}

/** Why the time cannot be scheduled, in the user's words. */
export function findScheduleProblem(scheduledAt: string, now: Date): string | null {
  if (!dayjs(scheduledAt).isAfter(now)) return 'That time has passed. Pick a later one.';
  if (dayjs(scheduledAt).isAfter(getLatestScheduleTime(now)))
    return `You can schedule up to ${MAX_SCHEDULE_DAYS} days ahead.`;
  return null;
}

function formatPostDay(instant: string, now: Date): string {
  const day = dayjs(instant);
  const dayOffset = day.startOf('day').diff(dayjs(now).startOf('day'), 'day');
  if (dayOffset === -1) return 'Yesterday';
  if (dayOffset === 0) return 'Today';
  if (dayOffset === 1) return 'Tomorrow';
  return day.format(dayOffset > 1 && dayOffset < 7 ? 'ddd' : 'MMM D');
}

/** In the phone's time zone, such as "Today, 6:00 PM", "Fri, 6:00 PM" or "Mar 14, 9:00 AM". */
export function formatPostTime(instant: string, now: Date): string {
  return `${formatPostDay(instant, now)}, ${formatClockTime(instant)}`;
}
