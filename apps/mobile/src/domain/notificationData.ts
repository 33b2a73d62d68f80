import { pushDataSchema } from '@creator/contracts/notificationsApi';
import { z } from 'zod';

const reminderDataSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('filmSlot'), ideaId: z.uuid() }),
  z.object({ type: z.literal('postSlot'), brandId: z.uuid(), postSlotId: z.uuid() }),
  z.object({ type: z.literal('scheduledPosts'), postIds: z.array(z.uuid()) }),
]);
export type ReminderData = z.infer<typeof reminderDataSchema>;

/** What a local reminder or a push is about. It selects the screen that a tap opens. */
export const notificationDataSchema = z.union([reminderDataSchema, pushDataSchema]);
export type NotificationData = z.infer<typeof notificationDataSchema>;
