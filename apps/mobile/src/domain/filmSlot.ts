import { instantSchema } from '@creator/contracts/primitives';
import { z } from 'zod';

export const filmSlotSchema = z.object({ id: z.uuid(), scheduledAt: instantSchema, isCompleted: z.boolean() });
export type FilmSlot = z.infer<typeof filmSlotSchema>;
