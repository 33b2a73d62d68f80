import { instantSchema } from '@creator/contracts/primitives';
import { scriptLengthSchema } from '@creator/contracts/scripts';
import { videoHookTypeSchema } from '@creator/contracts/videoHookTypes';
import dayjs from 'dayjs';
import { z } from 'zod';
import { compareInstants } from './compareInstants.ts';

const postSlotSchema = z.object({
  id: z.uuid(),
  scheduledAt: instantSchema,
  /** The offset of the time zone in which `scheduledAt` was chosen. Positive is east of UTC. */
  utcOffsetMinutes: z.int(),
  /** A short title, such as "Bust a warm-up myth". */
  contentType: z.string(),
  videoHookType: videoHookTypeSchema,
  lengthSeconds: scriptLengthSchema,
  /** A question about one of the user's topics, shown while capturing. */
  prompt: z.string(),
  ideaId: z.uuid().nullable(),
  isSkipped: z.boolean(),
});
export type PostSlot = z.infer<typeof postSlotSchema>;

export const weekPlanSchema = z.object({
  /** The local date of the week's Monday. */
  startDate: z.iso.date(),
  /** Earliest first. */
  postSlots: z.array(postSlotSchema),
});
export type WeekPlan = z.infer<typeof weekPlanSchema>;

export function createSlotTime(time: Date): Pick<PostSlot, 'scheduledAt' | 'utcOffsetMinutes'> {
  return { scheduledAt: time.toISOString(), utcOffsetMinutes: dayjs(time).utcOffset() };
}

/** Earliest first. */
export function listPostSlots(weekPlans: readonly WeekPlan[]): PostSlot[] {
  return weekPlans.flatMap((weekPlan) => weekPlan.postSlots);
}

export function findPostSlot(weekPlans: readonly WeekPlan[], postSlotId: string): PostSlot | undefined {
  return listPostSlots(weekPlans).find(({ id }) => id === postSlotId);
}

export function compareScheduledTimes(left: { scheduledAt: string }, right: { scheduledAt: string }): number {
  return compareInstants(left.scheduledAt, right.scheduledAt);
}
