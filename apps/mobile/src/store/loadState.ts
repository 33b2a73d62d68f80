import type { KeyValueStorage } from '../device/storage/StorageServices.ts';
import type { Brand } from '../domain/brand.ts';
import { isEntryName, parseEntry, type EntryName, type ValidationMode } from './storedEntry.ts';
import {
  COLLECTION_SCHEMAS,
  DEFAULT_VALUES,
  type AppState,
  type Collections,
  type TransientState,
  type Values,
} from './storeSchema.ts';

type StoredCollections = Omit<Collections, 'brands'> & {
  brands: ReadonlyMap<string, Omit<Brand, 'weekPlans'>>;
  weekPlans: ReadonlyMap<string, Pick<Brand, 'weekPlans'>>;
};

function joinWeekPlans({ brands, weekPlans, ...collections }: StoredCollections): Collections {
  const joinedBrands = new Map<string, Brand>();
  for (const [id, brand] of brands) joinedBrands.set(id, { ...brand, weekPlans: weekPlans.get(id)?.weekPlans ?? [] });
  return { ...collections, brands: joinedBrands };
}

/** Reads every entry. An unreadable one is listed in `unreadableKeys` and does not affect the others. */
export function loadState(storage: KeyValueStorage, validationMode: ValidationMode = 'fast'): AppState {
  const collections: Partial<Record<EntryName, Map<string, unknown>>> = Object.fromEntries(
    [...Object.keys(COLLECTION_SCHEMAS), 'weekPlans'].map((name) => [name, new Map<string, unknown>()]),
  );
  const values: Record<string, unknown> = { ...DEFAULT_VALUES };
  const unreadableKeys: string[] = [];

  for (const key of storage.listKeys()) {
    const separatorIndex = key.indexOf('/');
    const entryName = separatorIndex === -1 ? key : key.slice(0, separatorIndex);
    const recordId = separatorIndex === -1 ? undefined : key.slice(separatorIndex + 1);
    if (!isEntryName(entryName)) continue;
    try {
      const data = parseEntry(entryName, recordId, storage.readValue(key) ?? '', validationMode);
      if (recordId === undefined) values[entryName] = data;
      else collections[entryName]?.set(recordId, data);
    } catch {
      // The error is dropped because a JSON syntax error quotes the user's text.
      unreadableKeys.push(key);
    }
  }

  const transientState: TransientState = { isOnline: true, requestProgress: new Map(), unreadableKeys };
  return { ...joinWeekPlans(collections as StoredCollections), ...(values as Values), ...transientState };
}
