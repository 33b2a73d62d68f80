import { includesTier, type PaidTier, type Tier } from '@creator/contracts/tiers';
import { getLastKnownTier, getTier } from '../../domain/account.ts';
import { requireSession } from '../account/requireSession.ts';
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
  const hasTier = (): boolean => includesTier(getCurrentTier(runtime), requiredTier);
  if (hasTier()) return true;

  // An expired session stops the sync that refreshes the cached tier, so a subscriber signs in before any paywall.
  const { account } = runtime.store.getState();
  if (account?.isSessionExpired && includesTier(getLastKnownTier(account), requiredTier)) {
    if (!(await requireSession(runtime, 'purchase'))) return false;
    if (hasTier()) return true;
  }

  const dismissal = waitForDismissal(runtime.navigation, 'Paywall');
  runtime.navigation.navigate('Paywall', { tier: requiredTier, reason });
  await dismissal;
  return hasTier();
}
