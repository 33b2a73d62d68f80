import dayjs from 'dayjs';
import { addDays } from './localDate.ts';
import type { Profile } from './profile.ts';

export type PostingSchedule = Pick<Profile, 'postsPerWeek' | 'postingDays'>;

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
/** By posts per week. */
const DEFAULT_POSTING_DAYS: Partial<Record<number, number[]>> = {
  1: [3],
  2: [1, 4],
  3: [0, 2, 4],
  4: [0, 1, 3, 5],
  5: [0, 1, 3, 4, 5],
  6: [0, 1, 2, 3, 4, 5],
};
/** By posts per day. More posts are spaced evenly from `FIRST_POSTING_HOUR` to `LAST_POSTING_HOUR`. */
const POSTING_HOURS: Partial<Record<number, number[]>> = { 1: [18], 2: [12, 18] };
const FIRST_POSTING_HOUR = 9;
const LAST_POSTING_HOUR = 21;
const MINUTE_STEP = 5;

export function createPostingSchedule(postsPerWeek: number): PostingSchedule {
  return { postsPerWeek, postingDays: DEFAULT_POSTING_DAYS[postsPerWeek] ?? EVERY_DAY };
}

/** Keeps days that the user chose, as long as each of them still gets a post. */
export function changePostsPerWeek(schedule: PostingSchedule, postsPerWeek: number): PostingSchedule {
  const { postingDays } = schedule;
  const hasCustomDays = postingDays.join() !== createPostingSchedule(schedule.postsPerWeek).postingDays.join();
  return hasCustomDays && postingDays.length <= postsPerWeek
    ? { postsPerWeek, postingDays }
    : createPostingSchedule(postsPerWeek);
}

/** A schedule of one post a day stays at one post a day. The last posting day cannot be removed. */
export function togglePostingDay(schedule: PostingSchedule, dayIndex: number): PostingSchedule {
  const postingDays = schedule.postingDays.includes(dayIndex)
    ? schedule.postingDays.filter((index) => index !== dayIndex)
    : [...schedule.postingDays, dayIndex].sort((left, right) => left - right);
  if (postingDays.length === 0) return schedule;
  const hasOnePostPerDay = schedule.postsPerWeek <= schedule.postingDays.length;
  return { postingDays, postsPerWeek: hasOnePostPerDay ? postingDays.length : schedule.postsPerWeek };
}

/** `postsPerWeek` local times, spread evenly over the posting days of the week that starts on `startDate`. */
export function listPostingTimes({ postsPerWeek, postingDays }: PostingSchedule, startDate: string): Date[] {
  const countPostsBefore = (index: number): number => Math.ceil((index * postsPerWeek) / postingDays.length);
  return postingDays.flatMap((dayIndex, index) => {
    const day = dayjs(addDays(startDate, dayIndex));
    return listPostingHours(countPostsBefore(index + 1) - countPostsBefore(index)).map((hour) => {
      const minute = Math.round(((hour % 1) * 60) / MINUTE_STEP) * MINUTE_STEP;
      return day.hour(Math.floor(hour)).minute(minute).toDate();
    });
  });
}

function listPostingHours(postCount: number): number[] {
  return (
    POSTING_HOURS[postCount] ??
    Array.from(
      { length: postCount },
      (_, index) => FIRST_POSTING_HOUR + (index * (LAST_POSTING_HOUR - FIRST_POSTING_HOUR)) / (postCount - 1),
    )
  );
}
