import { shallow } from 'zustand/vanilla/shallow';
import { combineUnsubscribes } from '../../device/combineUnsubscribes.ts';
import type { Reminder } from '../../domain/listReminders.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { createSerialTask } from './createSerialTask.ts';
import { selectReminderSources } from './selectReminderSources.ts';
import { syncReminders } from './syncReminders.ts';

/** Typing writes to the store on every keystroke, so a sync waits for a period of this length without changes. */
const DEBOUNCE_DELAY_MS = 1000;

/** Keeps the device's reminders equal to the store's until the returned function is called. */
export function startReminderSync(runtime: AppRuntime): () => void {
  const { appState, permissions, errorReporter } = runtime.services;
  let reminders: Reminder[] = [];
  let sources = selectReminderSources(runtime.store.getState());
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  const runSync = createSerialTask(async () => {
    reminders = await syncReminders(runtime, reminders);
  }, errorReporter.reportError);

  /** Starts the debounce timer if the sources changed since the last call, and returns whether they did. */
  function debounceChanges(): boolean {
    const previousSources = sources;
    sources = selectReminderSources(runtime.store.getState());
    if (shallow(sources, previousSources)) return false;
    debounceTimer = setTimeout(() => {
      debounceTimer = undefined;
      if (!debounceChanges()) runSync();
    }, DEBOUNCE_DELAY_MS);
    return true;
  }

  runSync();
  return combineUnsubscribes([
    runtime.store.subscribe(() => {
      if (debounceTimer === undefined) debounceChanges();
    }),
    // Timers stop in the background, so leaving syncs the last write. Returning replaces the reminders that fired.
    appState.subscribeToForeground(runSync),
    permissions.subscribeToAnswers(runSync),
    () => clearTimeout(debounceTimer),
  ]);
}
