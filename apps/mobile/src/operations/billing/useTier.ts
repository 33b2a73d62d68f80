import type { Tier } from '@creator/contracts/tiers';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { getTier } from '../../domain/account.ts';
import { useAppState } from '../../store/useAppState.ts';

export function useTier(): Tier {
  const now = useCurrentTime();
  return useAppState((state) => getTier(state.account, now));
}
