import dayjs from 'dayjs';

// A local date is a calendar day in the device's time zone, written as YYYY-MM-DD so that dates sort as strings.

export const DAYS_PER_WEEK = 7;

function formatTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** A `Date` bypasses dayjs, which is too slow to run for every post at launch. */
export function getLocalDate(time: dayjs.ConfigType): string {
  const date = time instanceof Date ? time : dayjs(time).toDate();
  return `${date.getFullYear()}-${formatTwoDigits(date.getMonth() + 1)}-${formatTwoDigits(date.getDate())}`;
}

export function addDays(localDate: string, dayCount: number): string {
  return getLocalDate(dayjs(localDate).add(dayCount, 'day'));
}

/** The local date of the Monday on or before `time`. */
export function getWeekStartDate(time: Date | string): string {
  const daysSinceMonday = (dayjs(time).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(getLocalDate(time), -daysSinceMonday);
}

export function listLocalDates(startDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** The instant on `localDate` that has the local hour and minute of `time`. */
export function combineDateAndTime(localDate: string, time: Date): Date {
  return dayjs(localDate).hour(time.getHours()).minute(time.getMinutes()).toDate();
}
