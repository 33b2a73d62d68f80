import { FREE_FIRST_CUT_LIMIT } from '@creator/contracts/tiers';
import type { Cut } from '../../domain/cut.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { requireTier } from '../billing/requireTier.ts';

/**
 * Shows the paywall when the free First Cut was spent on another cut. `cut` is undefined for a take
 * that has none yet. Resolves to whether the caller's action can continue.
 */
export async function requireFirstCut(runtime: AppRuntime, cut: Cut | undefined): Promise<boolean> {
  if (cut && cut.exports.length > 0) return true;
  if (runtime.store.getState().lifetimeCounts.firstCutCount < FREE_FIRST_CUT_LIMIT) return true;
  return requireTier(runtime, 'pro', 'firstCutLimit');
}
