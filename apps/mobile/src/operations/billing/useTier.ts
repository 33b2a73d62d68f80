import type { Tier } from '@creator/contracts/tiers';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { getTier } from '../../domain/account.ts';
import { useAppState } from '../../store/useAppState.ts';

export function useTier(): Tier {
  const now = useCurrentTime();
  return useAppState((state) => getTier(state.account, now));
}

/** A screen of a tier above `useTier()` is read-only up to this tier, and locked beyond it. */
export function useHighestTier(): Tier {
  return useAppState((state) => state.account?.entitlement?.highestTier ?? 'free');
}
