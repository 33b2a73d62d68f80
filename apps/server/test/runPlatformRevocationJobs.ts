import type { LinkedAccountsDependencies } from '../src/features/linked-accounts/accountTokensService.ts';
import {
  PLATFORM_REVOCATION_QUEUE_NAME,
  revokePlatformTokens,
  type RevocationJobData,
} from '../src/features/linked-accounts/platformRevocationJobs.ts';

/** Runs each queued job once, in place of a worker. */
export async function runPlatformRevocationJobs(dependencies: LinkedAccountsDependencies): Promise<void> {
  const jobs = await dependencies.jobQueue.fetch<RevocationJobData>(PLATFORM_REVOCATION_QUEUE_NAME, { batchSize: 100 });
  for (const { data } of jobs) await revokePlatformTokens(dependencies, data);
}
