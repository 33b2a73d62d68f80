import dayjs from 'dayjs';
import { countVideos, type CalendarDay, type DateRange } from '../../domain/buildCalendarDays.ts';
import { DAYS_PER_WEEK, getLocalDate, getWeekStartDate } from '../../domain/localDate.ts';

export type PeriodUnit = 'week' | 'month';

/** The week from Monday, or the month, that contains the local date `date`. */
export function getPeriodRange(date: string, unit: PeriodUnit): DateRange {
  return unit === 'week'
    ? { startDate: getWeekStartDate(date), dayCount: DAYS_PER_WEEK }
    : { startDate: getLocalDate(dayjs(date).startOf('month')), dayCount: dayjs(date).daysInMonth() };
}

/** What the month title leaves open: "18 to 24", "Dec 28 to Jan 3" or "2027". */
export function formatPeriod({ startDate, dayCount }: DateRange, unit: PeriodUnit): string {
  const start = dayjs(startDate);
  if (unit === 'month') return start.format('YYYY');
  const end = start.add(dayCount - 1, 'day');
  const dayFormat = end.isSame(start, 'month') ? 'D' : 'MMM D';
  return `${start.format(dayFormat)} to ${end.format(dayFormat)}`;
}

export function describeProgress(days: readonly CalendarDay[], unit: PeriodUnit, today: string): string {
  const { publishedCount, totalCount } = countVideos(days);
  const isPast = days.every(({ date }) => date < today);
  if (totalCount === 0) return isPast ? 'No posts' : 'No posts yet';
  if (publishedCount === 0 && !isPast) return `${totalCount} planned`;
  return unit === 'week' ? `${publishedCount} of ${totalCount} posted` : `${publishedCount} posted`;
}
