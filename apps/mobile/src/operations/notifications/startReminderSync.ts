import { shallow } from 'zustand/vanilla/shallow';
import { combineUnsubscribes } from '../../device/combineUnsubscribes.ts';
import type { Reminder } from '../../domain/listReminders.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { createSerialTask } from './createSerialTask.ts';
import { selectReminderSources } from './selectReminderSources.ts';
import { syncReminders } from './syncReminders.ts';

/** Typing writes to the store on every keystroke. */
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

  runSync();
  return combineUnsubscribes([
    runtime.store.subscribe((state) => {
      const previousSources = sources;
      sources = selectReminderSources(state);
      if (shallow(sources, previousSources)) return;
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(runSync, DEBOUNCE_DELAY_MS);
    }),
    // Timers stop in the background, so leaving syncs the last write. Returning replaces the reminders that fired.
    appState.subscribeToForeground(runSync),
    permissions.subscribeToAnswers(runSync),
    () => clearTimeout(debounceTimer),
  ]);
}
