import { GENERATION_LIMITS } from '@creator/contracts/tiers';
import { getTier, type Account } from './account.ts';

/** Returns null when the stored usage is missing, or predates an upgrade or the current billing month. */
export function countRemainingGenerations(account: Account | null, now: Date): number | null {
  const usage = account?.generationUsage;
  if (!usage) return null;
  const hasUpgraded = usage.generationLimit < GENERATION_LIMITS[getTier(account, now)];
  const hasPeriodEnded = usage.resetsAt !== null && Date.parse(usage.resetsAt) <= now.getTime();
  return hasUpgraded || hasPeriodEnded ? null : Math.max(0, usage.generationLimit - usage.generationCount);
}
