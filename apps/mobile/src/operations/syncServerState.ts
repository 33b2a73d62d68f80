import { hasActiveSession } from '../domain/account.ts';
import type { AppRuntime } from './AppRuntime.ts';
import { syncBilling } from './billing/syncBilling.ts';
import { syncUsage } from './billing/syncUsage.ts';
import { syncPublishing } from './publishing/syncPublishing.ts';

const SYNC_STEPS = [syncBilling, syncUsage, syncPublishing];

/** Pulls the server's state into the store. It never rejects: a step that fails leaves its stored state as it was. */
export async function syncServerState(runtime: AppRuntime): Promise<void> {
  const { account, isOnline } = runtime.store.getState();
  if (!isOnline || !hasActiveSession(account)) return;
  await Promise.all(
    SYNC_STEPS.map((runSyncStep) => runSyncStep(runtime).catch(runtime.services.errorReporter.reportError)),
  );
}
