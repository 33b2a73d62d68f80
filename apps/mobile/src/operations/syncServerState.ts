import { hasActiveSession } from '../domain/account.ts';
import type { AppRuntime } from './AppRuntime.ts';
import { syncBilling } from './billing/syncBilling.ts';
import { syncUsage } from './billing/syncUsage.ts';
import { syncMetrics } from './metrics/syncMetrics.ts';
import { syncPublishing } from './publishing/syncPublishing.ts';
import { syncReviewLinks } from './review/syncReviewLinks.ts';

/** Metrics are stored in their posts, so the posts come first. */
async function syncPostsWithMetrics(runtime: AppRuntime): Promise<void> {
  await syncPublishing(runtime);
  await syncMetrics(runtime);
}

const SYNC_STEPS = [syncBilling, syncUsage, syncPostsWithMetrics, syncReviewLinks];

/** Pulls the server's state into the store. It never rejects: a step that fails leaves its stored state as it was. */
export async function syncServerState(runtime: AppRuntime): Promise<void> {
  const { account, isOnline } = runtime.store.getState();
  if (!isOnline || !hasActiveSession(account)) return;
  await Promise.all(
    SYNC_STEPS.map((runSyncStep) => runSyncStep(runtime).catch(runtime.services.errorReporter.reportError)),
  );
}
