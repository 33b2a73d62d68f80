import dayjs from 'dayjs';

const INITIAL_PERIOD_HOURS = 30 * 24;
const INITIAL_INTERVAL_HOURS = 6;
/** Longer, because X bills each read. */
const LATER_INTERVAL_HOURS = 7 * 24;
const MAX_AGE_HOURS = 90 * 24;

/** The first fetch after `now`, or null when none is left. Counting from `publishedAt` keeps delays from adding up. */
export function calculateMetricsDueAt(publishedAt: Date, now: Date): Date | null {
  const ageHours = dayjs(now).diff(publishedAt, 'hour');
  const [startHours, intervalHours] =
    ageHours < INITIAL_PERIOD_HOURS ? [0, INITIAL_INTERVAL_HOURS] : [INITIAL_PERIOD_HOURS, LATER_INTERVAL_HOURS];
  const dueAgeHours = startHours + (Math.floor((ageHours - startHours) / intervalHours) + 1) * intervalHours;
  return dueAgeHours <= MAX_AGE_HOURS ? dayjs(publishedAt).add(dueAgeHours, 'hour').toDate() : null;
}
