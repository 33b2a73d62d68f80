import { includesTier, type PaidTier, type Tier } from '@creator/contracts/tiers';
import { getTier } from '../../domain/account.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { waitForDismissal } from '../waitForDismissal.ts';

/** Why the paywall appeared. It selects the line below the paywall's title. */
export type PaywallReason =
  | 'browsing'
  | 'ideaLimit'
  | 'generationLimit'
  | 'firstCutLimit'
  | 'publishing'
  | 'calendar'
  | 'insights'
  | 'brands'
  | 'reviewLinks'
  | 'watchTime';

export function getCurrentTier({ store, services }: Pick<AppRuntime, 'store' | 'services'>): Tier {
  return getTier(store.getState().account, services.clock.getCurrentTime());
}

/** Shows the paywall when needed. Resolves to whether the caller's action can continue. */
export async function requireTier(
  runtime: AppRuntime,
  requiredTier: PaidTier,
  reason: PaywallReason,
): Promise<boolean> {
  if (includesTier(getCurrentTier(runtime), requiredTier)) return true;
  const dismissal = waitForDismissal(runtime.navigation, 'Paywall');
  runtime.navigation.navigate('Paywall', { tier: requiredTier, reason });
  await dismissal;
  return includesTier(getCurrentTier(runtime), requiredTier);
}
