import type { AppStore } from '../../../apps/mobile/src/store/createAppStore.ts';
import {
  COLLECTION_SCHEMAS,
  VALUE_SCHEMAS,
  type CollectionName,
  type Records,
  type ValueName,
  type Values,
} from '../../../apps/mobile/src/store/storeSchema.ts';
import { buildBrand, buildProfile } from './buildBrand.ts';

export type StoreSeed = { [Name in CollectionName]?: Records[Name][] } & Partial<Values>;

/** Saves `seed` over an onboarded user with one brand. Pass `{ profile: null, brands: [] }` for a new install. */
export function seedStore(store: AppStore, seed: StoreSeed = {}): void {
  const fullSeed: StoreSeed = { brands: [buildBrand()], profile: buildProfile(), ...seed };
  for (const name of Object.keys(COLLECTION_SCHEMAS) as CollectionName[]) {
    store.saveRecords(name, fullSeed[name] ?? []);
  }
  for (const name of Object.keys(VALUE_SCHEMAS) as ValueName[]) {
    const value = fullSeed[name];
    if (value !== undefined) store.saveValue(name, value);
  }
}
