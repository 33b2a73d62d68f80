import { listReminders, type Reminder } from '../../domain/listReminders.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { selectReminderSources } from './selectReminderSources.ts';

/** iOS keeps 64 pending notifications per app, and does not specify which ones it drops. */
const MAX_PENDING_REMINDER_COUNT = 60;

/**
 * Makes the device's pending notifications equal to the store's earliest future reminders, and resolves to those.
 * `previousReminders` is the result of the previous call; a reminder that is unchanged is not scheduled again.
 */
export async function syncReminders(
  { store, services }: Pick<AppRuntime, 'store' | 'services'>,
  previousReminders: readonly Reminder[] = [],
): Promise<Reminder[]> {
  const { notifications, permissions, clock } = services;
  const isGranted = (await permissions.getPermissionStatus('notifications')) === 'granted';
  const pendingIds = await notifications.listPendingIds();
  const now = clock.getCurrentTime();
  const reminders = (isGranted ? listReminders(selectReminderSources(store.getState()), now) : [])
    .filter(({ firesAt }) => new Date(firesAt) > now)
    .slice(0, MAX_PENDING_REMINDER_COUNT);

  const reminderIds = new Set(reminders.map(({ id }) => id));
  await Promise.all(pendingIds.filter((id) => !reminderIds.has(id)).map(notifications.cancelNotification));

  const previousJsonTexts = new Set(previousReminders.map((reminder) => JSON.stringify(reminder)));
  const changedReminders = reminders.filter(
    (reminder) => !pendingIds.includes(reminder.id) || !previousJsonTexts.has(JSON.stringify(reminder)),
  );
  await Promise.all(changedReminders.map(notifications.scheduleNotification));
  return reminders;
}
