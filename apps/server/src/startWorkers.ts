import type { ServerDependencies } from './buildServer.ts';
import { startAppleRevocationJobs } from './features/account/appleRevocationJobs.ts';
import { startAuthJobs } from './features/auth/authJobs.ts';
import { startLinkedAccountsJobs } from './features/linked-accounts/linkedAccountsJobs.ts';
import { startMediaJobs } from './features/media/mediaJobs.ts';
import { startMetricsJobs } from './features/metrics/metricsJobs.ts';
import { startNotificationsJobs } from './features/notifications/notificationsJobs.ts';
import { startPublishingJobs } from './features/publishing/publishingJobs.ts';
import { startReviewJobs } from './features/review/reviewJobs.ts';
import { startUsageJobs } from './features/usage/usageJobs.ts';

/** Starts every feature's jobs. They run until the caller stops `dependencies.jobQueue`. */
export async function startWorkers(dependencies: ServerDependencies): Promise<void> {
  await startAuthJobs(dependencies);
  await startUsageJobs(dependencies);
  await startLinkedAccountsJobs(dependencies);
  await startMediaJobs(dependencies);
  await startPublishingJobs(dependencies);
  await startNotificationsJobs(dependencies);
  await startMetricsJobs(dependencies);
  await startReviewJobs(dependencies);
  await startAppleRevocationJobs(dependencies);
}
