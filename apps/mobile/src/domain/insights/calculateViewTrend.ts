import dayjs from 'dayjs';
import { addDays, listLocalDates } from '../localDate.ts';
import type { Post } from '../post.ts';
import { listRunningTotals } from './listRunningTotals.ts';
import { findLatestFetchTime, type MeasuredPost } from './measuredPost.ts';

const TOP_POST_COUNT = 5;

export type DailyViewCount = { date: string; viewCount: number };
type PostViewGain = { post: Post; viewCount: number };

/** Every count is of views gained within a period, whenever the post was published. */
export type ViewTrend = {
  /** One for each local date, oldest first. */
  days: DailyViewCount[];
  viewCount: number;
  previousViewCount: number;
  /** Most views first. */
  topPosts: PostViewGain[];
};

/** Local midnight before the first of the `dayCount` days that end with `today`. */
export function getPeriodStartTime(today: string, dayCount: number): Date {
  return dayjs(addDays(today, 1 - dayCount)).toDate();
}

/** Today is counted only up to the latest fetch, so the previous period ends at the same time of day. */
function getPreviousPeriodEndMs(measuredPosts: readonly MeasuredPost[], today: string, dayCount: number): number {
  const fetchTime = dayjs(findLatestFetchTime(measuredPosts) ?? today);
  const countedUntil = fetchTime.isSame(today, 'day') ? fetchTime : dayjs(today);
  return countedUntil.subtract(dayCount, 'day').valueOf();
}

function insertTopPost(topPosts: PostViewGain[], candidate: PostViewGain): PostViewGain[] {
  if (candidate.viewCount <= (topPosts[TOP_POST_COUNT - 1]?.viewCount ?? 0)) return topPosts;
  return [...topPosts, candidate].sort((left, right) => right.viewCount - left.viewCount).slice(0, TOP_POST_COUNT);
}

/** Views in the `dayCount` local days that end with `today`, and in as many days before them. */
export function calculateViewTrend(measuredPosts: readonly MeasuredPost[], today: string, dayCount: number): ViewTrend {
  const dates = listLocalDates(addDays(today, 1 - dayCount), dayCount);
  const previousStartTime = getPeriodStartTime(today, 2 * dayCount);
  const previousStartInstant = previousStartTime.toISOString();
  const previousBoundariesMs = [previousStartTime.getTime(), getPreviousPeriodEndMs(measuredPosts, today, dayCount)];
  // Today has no end, so a phone whose clock is behind the server's still counts the newest snapshot.
  const boundariesMs = [...previousBoundariesMs, ...dates.map((date) => dayjs(date).valueOf()), Infinity];
  const firstDayIndex = previousBoundariesMs.length;

  let totals = boundariesMs.map(() => 0);
  let topPosts: PostViewGain[] = [];
  for (const measuredPost of measuredPosts) {
    if (measuredPost.metrics.fetchedAt < previousStartInstant) continue;
    const postTotals = listRunningTotals(measuredPost, boundariesMs);
    totals = totals.map((total, index) => total + (postTotals[index] ?? 0));
    const viewCount = measuredPost.viewCount - (postTotals[firstDayIndex] ?? 0);
    topPosts = insertTopPost(topPosts, { post: measuredPost.post, viewCount });
  }

  const countViewsBetween = (startIndex: number, endIndex: number): number =>
    (totals[endIndex] ?? 0) - (totals[startIndex] ?? 0);
  return {
    days: dates.map((date, index) => ({
      date,
      viewCount: countViewsBetween(firstDayIndex + index, firstDayIndex + index + 1),
    })),
    viewCount: countViewsBetween(firstDayIndex, firstDayIndex + dayCount),
    previousViewCount: countViewsBetween(0, 1),
    topPosts,
  };
}
