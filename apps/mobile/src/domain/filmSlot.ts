import { instantSchema } from '@creator/contracts/primitives';
import dayjs from 'dayjs';
import { z } from 'zod';
import { getLocalDate } from './localDate.ts';

export const filmSlotSchema = z.object({ id: z.uuid(), scheduledAt: instantSchema, isCompleted: z.boolean() });
export type FilmSlot = z.infer<typeof filmSlotSchema>;

const FIRST_SUGGESTED_HOUR = 10;
const LAST_SUGGESTED_HOUR = 20;

/** The first full daytime hour that is at least an hour after `now`, and not before the local date `firstDate`. */
export function suggestFilmingTime(now: Date, firstDate = getLocalDate(now)): Date {
  if (firstDate > getLocalDate(now)) return dayjs(firstDate).hour(FIRST_SUGGESTED_HOUR).toDate();
  const hour = Math.max(now.getHours() + 2, FIRST_SUGGESTED_HOUR);
  const today = dayjs(now).startOf('day');
  return (hour <= LAST_SUGGESTED_HOUR ? today.hour(hour) : today.add(1, 'day').hour(FIRST_SUGGESTED_HOUR)).toDate();
}
