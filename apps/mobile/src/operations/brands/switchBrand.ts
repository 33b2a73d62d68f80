import type { AppRuntime } from '../AppRuntime.ts';
import { ensureWeekPlans } from '../planning/updateWeekPlans.ts';

/** Does nothing when this phone has no brand with `brandId`. */
export function switchBrand(runtime: AppRuntime, brandId: string): void {
  if (!runtime.store.getState().brands.has(brandId)) return;
  runtime.store.updateValue('profile', (profile) => {
    profile.activeBrandId = brandId;
  });
  ensureWeekPlans(runtime);
}
