import { combineUnsubscribes } from '../../device/combineUnsubscribes.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { syncServerState } from '../syncServerState.ts';
import { startPushRegistration } from './startPushRegistration.ts';
import { startReminderSync } from './startReminderSync.ts';

/** Runs until the returned function is called. Taps need a mounted navigator, so `AppNavigation` subscribes to them. */
export function startNotificationTasks(runtime: AppRuntime): () => void {
  return combineUnsubscribes([
    startReminderSync(runtime),
    startPushRegistration(runtime),
    runtime.services.notifications.subscribeToPushes(() => void syncServerState(runtime)),
  ]);
}
