import { z } from 'zod';

export const notificationSettingsSchema = z.object({
  hasFilmReminders: z.boolean(),
  /** Reminders of the week plan's slots. */
  hasPostSlotReminders: z.boolean(),
  /** Reminders of confirmed posts, which the server publishes without the user. */
  hasScheduledPostReminders: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  hasFilmReminders: true,
  hasPostSlotReminders: true,
  hasScheduledPostReminders: true,
};
