import dayjs from 'dayjs';
import { formatClockTime } from '../../domain/clockTime.ts';
import { DAYS_PER_WEEK } from '../../domain/localDate.ts';

/** "8:12 AM" today, "Wed" within a week, "Jan 4" this year, and "Jan 4, 2026" before that. */
export function formatIdeaDate(instant: string, now: Date): string {
  const time = dayjs(instant);
  if (time.isSame(now, 'day')) return formatClockTime(time);
  if (time.add(DAYS_PER_WEEK, 'day').isAfter(now, 'day')) return time.format('ddd');
  return time.format(time.isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** Such as "Today, 8:12 AM" or "Wed, 7:42 AM". */
export function formatIdeaTime(instant: string, now: Date): string {
  const time = dayjs(instant);
  return `${time.isSame(now, 'day') ? 'Today' : formatIdeaDate(instant, now)}, ${formatClockTime(time)}`;
}
