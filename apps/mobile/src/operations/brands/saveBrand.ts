import { createEmptyBrand } from '../../domain/brand.ts';
import { MAX_BRAND_COUNT, sanitizeBrandDetails, type BrandDetails } from '../../domain/brandDetails.ts';
import { replanWeeks } from '../../domain/planWeeks.ts';
import { selectProfile } from '../../store/selectors.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { requireTier } from '../billing/requireTier.ts';
import { buildPlanningInput } from '../planning/buildPlanningInput.ts';
import { switchBrand } from './switchBrand.ts';

/** Adds a brand and switches to it, after the paywall for a user without Studio. */
export async function createBrand(
  runtime: AppRuntime,
  details: BrandDetails,
): Promise<'created' | 'cancelled' | 'limitReached'> {
  const { store, services } = runtime;
  if (!(await requireTier(runtime, 'studio', 'brands'))) return 'cancelled';
  if (store.getState().brands.size >= MAX_BRAND_COUNT) return 'limitReached';
  const id = services.generateUuid();
  store.saveRecord('brands', {
    ...createEmptyBrand(id, services.clock.getCurrentTime()),
    ...sanitizeBrandDetails(details),
  });
  switchBrand(runtime, id);
  return 'created';
}

/** A new niche or new topics also replan the brand's open slots. */
export function updateBrand(runtime: AppRuntime, brandId: string, changes: Partial<BrandDetails>): void {
  const state = runtime.store.getState();
  const storedBrand = state.brands.get(brandId);
  if (!storedBrand) return;
  const brand = { ...storedBrand, ...sanitizeBrandDetails({ ...storedBrand, ...changes }) };
  if (brand.niche !== storedBrand.niche || brand.topics !== storedBrand.topics)
    brand.weekPlans = replanWeeks(brand.weekPlans, buildPlanningInput(runtime, brand, selectProfile(state)));
  runtime.store.saveRecord('brands', brand);
}
