import type { ServerDependencies } from './buildServer.ts';
import { startAuthJobs } from './features/auth/authJobs.ts';
import { startLinkedAccountsJobs } from './features/linked-accounts/linkedAccountsJobs.ts';
import { startMediaJobs } from './features/media/mediaJobs.ts';
import { startPublishingJobs } from './features/publishing/publishingJobs.ts';
import { startUsageJobs } from './features/usage/usageJobs.ts';

/** Starts every feature's jobs. They run until the caller stops `dependencies.jobQueue`. */
export async function startWorkers(dependencies: ServerDependencies): Promise<void> {
  await startAuthJobs(dependencies);
  await startUsageJobs(dependencies);
  await startLinkedAccountsJobs(dependencies);
  await startMediaJobs(dependencies);
  await startPublishingJobs(dependencies);
}
