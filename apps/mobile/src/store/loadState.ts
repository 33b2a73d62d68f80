import type { KeyValueStorage } from '../device/storage/StorageServices.ts';
import type { Brand } from '../domain/brand.ts';
import { Collection } from './Collection.ts';
import { isEntryName, parseEntry, type EntryName, type ValidationMode } from './storedEntry.ts';
import {
  DEFAULT_VALUES,
  type AppState,
  type Collections,
  type Records,
  type TransientState,
  type Values,
} from './storeSchema.ts';

type RecordEntries = Omit<Records, 'brands'> & {
  brands: Omit<Brand, 'weekPlans'>;
  weekPlans: Pick<Brand, 'id' | 'weekPlans'>;
};
type RecordLists = { [Name in keyof RecordEntries]: RecordEntries[Name][] };

function buildCollections({ brands, weekPlans, ideas, posts, queuedRequests, reviewLinks }: RecordLists): Collections {
  const weekPlansByBrandId = new Map(weekPlans.map((entry) => [entry.id, entry.weekPlans]));
  return {
    brands: Collection.from(brands.map((brand) => ({ ...brand, weekPlans: weekPlansByBrandId.get(brand.id) ?? [] }))),
    ideas: Collection.from(ideas),
    posts: Collection.from(posts),
    queuedRequests: Collection.from(queuedRequests),
    reviewLinks: Collection.from(reviewLinks),
  };
}

/** Reads every entry. An unreadable one is listed in `unreadableKeys` and does not affect the others. */
export function loadState(storage: KeyValueStorage, validationMode: ValidationMode = 'fast'): AppState {
  const records: RecordLists = { brands: [], weekPlans: [], ideas: [], posts: [], queuedRequests: [], reviewLinks: [] };
  const recordsByEntryName: Partial<Record<EntryName, unknown[]>> = records;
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
      else recordsByEntryName[entryName]?.push(data);
    } catch {
      // The error is dropped because a JSON syntax error quotes the user's text.
      unreadableKeys.push(key);
    }
  }

  const transientState: TransientState = { isOnline: true, requestProgress: new Map(), unreadableKeys };
  return { ...buildCollections(records), ...(values as Values), ...transientState };
}
