import memoizeOne from 'memoize-one';
import { getLocalDate } from './localDate.ts';
import type { Post } from './post.ts';
import { listPostSlots, type PostSlot, type WeekPlan } from './weekPlan.ts';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

export type Streak = { current: number; best: number };

/** A day that has neither a published post nor a post slot has no status. */
export type DayStatus = 'published' | 'missed' | 'planned';

export type PublishingHistory = { posts: readonly Post[]; weekPlans: readonly WeekPlan[]; today: string };

/** A day with a published post adds one, a past planned day without one resets, and other days are ignored. */
export function calculateStreak(history: PublishingHistory): Streak {
  const dayStatuses = calculateDayStatuses(history);
  const dates = [...dayStatuses.keys()].filter((date) => date <= history.today).sort();
  let current = 0;
  let best = 0;
  for (const date of dates) {
    const status = dayStatuses.get(date);
    if (status === 'published') current += 1;
    if (status === 'missed') current = 0;
    best = Math.max(best, current);
  }
  return { current, best };
}

/** Today shows both the streak and the week strip, which would otherwise each scan every post at launch. */
const buildMemoizedDayStatuses = memoizeOne(buildDayStatuses);

/** Statuses by local date. */
export function calculateDayStatuses({ posts, weekPlans, today }: PublishingHistory): ReadonlyMap<string, DayStatus> {
  return buildMemoizedDayStatuses(posts, weekPlans, today);
}

function buildDayStatuses(
  posts: readonly Post[],
  weekPlans: readonly WeekPlan[],
  today: string,
): Map<string, DayStatus> {
  const publishTimes: Date[] = [];
  for (const { state, publishedAt } of posts) {
    if (state === 'published' && publishedAt) publishTimes.push(new Date(publishedAt));
  }
  const postSlots = listPostSlots(weekPlans).filter(({ isSkipped }) => !isSkipped);

  const dayStatuses = new Map<string, DayStatus>();
  for (const { scheduledAt } of excludeFulfilledSlots(postSlots, publishTimes)) {
    const date = getLocalDate(new Date(scheduledAt));
    dayStatuses.set(date, date < today ? 'missed' : 'planned');
  }
  for (const time of publishTimes) dayStatuses.set(getLocalDate(time), 'published');
  return dayStatuses;
}

/**
 * Compares days in the time zone in which each slot was planned. After travel, a slot and its post
 * can fall on different local dates, and that must not reset the streak.
 */
function excludeFulfilledSlots(postSlots: PostSlot[], publishTimes: Date[]): PostSlot[] {
  const utcOffsets = [...new Set(postSlots.map((slot) => slot.utcOffsetMinutes))];
  const publishedDaysByOffset = new Map(
    utcOffsets.map((offset) => [offset, new Set(publishTimes.map((time) => getDayIndex(time, offset)))]),
  );
  return postSlots.filter(
    ({ scheduledAt, utcOffsetMinutes }) =>
      !publishedDaysByOffset.get(utcOffsetMinutes)?.has(getDayIndex(new Date(scheduledAt), utcOffsetMinutes)),
  );
}

function getDayIndex(time: Date, utcOffsetMinutes: number): number {
  return Math.floor((time.getTime() + utcOffsetMinutes * MINUTE_MS) / DAY_MS);
}
