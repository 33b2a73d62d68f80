import { combineUnsubscribes } from '../device/combineUnsubscribes.ts';
import { hasActiveSession } from '../domain/account.ts';
import { resolvePendingDeletion } from './account/deleteAccount.ts';
import { revokeSignedOutSession } from './account/signOut.ts';
import type { AppRuntime } from './AppRuntime.ts';
import { submitTransaction } from './billing/syncBilling.ts';
import { startNotificationTasks } from './notifications/startNotificationTasks.ts';
import { startPostPolling } from './publishing/startPostPolling.ts';
import { recoverInterruptedOperations } from './recoverInterruptedOperations.ts';
import { syncServerState } from './syncServerState.ts';

/** Starts the work that no screen owns. The returned function stops it. */
export function startBackgroundTasks(runtime: AppRuntime): () => void {
  const { store, requestQueue } = runtime;
  const { network, appState, purchases, errorReporter } = runtime.services;

  const { unreadableKeys } = store.getState();
  if (unreadableKeys.length > 0)
    errorReporter.reportError(new Error(`Unreadable storage keys: ${unreadableKeys.join(', ')}`));

  recoverInterruptedOperations(runtime);

  return combineUnsubscribes([
    // The first call of this listener is the sync at launch.
    network.subscribeToConnectivity((isOnline) => {
      store.setTransientState({ isOnline });
      if (!isOnline) return;
      revokeSignedOutSession(runtime).catch(errorReporter.reportError);
      resolvePendingDeletion(runtime).catch(errorReporter.reportError);
      void syncServerState(runtime);
    }),
    appState.subscribeToForeground((isInForeground) => {
      if (!isInForeground) return;
      resolvePendingDeletion(runtime).catch(errorReporter.reportError);
      void syncServerState(runtime);
    }),
    purchases.subscribeToTransactions((transaction) => {
      if (hasActiveSession(store.getState().account))
        submitTransaction(runtime, transaction).catch(errorReporter.reportError);
    }),
    requestQueue.startSending(),
    startPostPolling(runtime),
    startNotificationTasks(runtime),
  ]);
}
