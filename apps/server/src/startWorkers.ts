import type { ServerDependencies } from './buildServer.ts';
import { startAppleRevocationJobs } from './features/account/appleRevocationJobs.ts';
import { startPlatformRevocationJobs } from './features/linked-accounts/platformRevocationJobs.ts';
import { startNotificationsJobs } from './features/notifications/notificationsJobs.ts';
import { startPublishingJobs } from './features/publishing/publishingJobs.ts';
import { startPeriodicJob } from './jobs/startPeriodicJob.ts';
import { PERIODIC_JOBS } from './periodicJobs.ts';

/** Starts every feature's jobs. They run until the caller stops `dependencies.jobQueue`. */
export async function startWorkers(dependencies: ServerDependencies): Promise<void> {
  await startPublishingJobs(dependencies);
  await startNotificationsJobs(dependencies);
  await startAppleRevocationJobs(dependencies);
  await startPlatformRevocationJobs(dependencies);
  for (const periodicJob of PERIODIC_JOBS) await startPeriodicJob(dependencies, periodicJob);
}
