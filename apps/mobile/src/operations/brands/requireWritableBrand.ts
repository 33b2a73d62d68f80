import type { Tier } from '@creator/contracts/tiers';
import { selectBrands } from '../../store/selectors.ts';
import type { AppState } from '../../store/storeSchema.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { getCurrentTier, requireTier } from '../billing/requireTier.ts';

/** Without Studio, every brand except the default one is read-only. */
export function selectIsBrandReadOnly(state: AppState, brandId: string, tier: Tier): boolean {
  return tier !== 'studio' && selectBrands(state).findIndex(({ id }) => id === brandId) > 0;
}

export function isBrandReadOnly(runtime: AppRuntime, brandId: string): boolean {
  return selectIsBrandReadOnly(runtime.store.getState(), brandId, getCurrentTier(runtime));
}

/** Shows the paywall for a read-only brand. Resolves to whether the caller's change can continue. */
export async function requireWritableBrand(runtime: AppRuntime, brandId: string): Promise<boolean> {
  return !isBrandReadOnly(runtime, brandId) || (await requireTier(runtime, 'studio', 'brands'));
}
