import { instantSchema } from '@creator/contracts/primitives';
import { scriptLengthSchema } from '@creator/contracts/scripts';
import { videoHookTypeSchema } from '@creator/contracts/videoHookTypes';
import { z } from 'zod';

const postSlotSchema = z.object({
  id: z.uuid(),
  scheduledAt: instantSchema,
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
  postSlots: z.array(postSlotSchema),
});
export type WeekPlan = z.infer<typeof weekPlanSchema>;
