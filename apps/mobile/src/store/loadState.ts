import type { KeyValueStorage } from '../device/storage/StorageServices.ts';
import { isEntryName, parseEntry } from './storedEntry.ts';
import { COLLECTION_SCHEMAS, DEFAULT_VALUES, type AppState, type TransientState } from './storeSchema.ts';

/** Reads every entry. An unreadable one is listed in `unreadableKeys` and does not affect the others. */
export function loadState(storage: KeyValueStorage): AppState {
  const collections = Object.fromEntries(
    Object.keys(COLLECTION_SCHEMAS).map((name) => [name, new Map<string, unknown>()]),
  );
  const values: Record<string, unknown> = { ...DEFAULT_VALUES };
  const unreadableKeys: string[] = [];

  for (const key of storage.listKeys()) {
    const [entryName = '', recordId] = key.split('/');
    if (!isEntryName(entryName)) continue;
    try {
      const data = parseEntry(entryName, storage.readValue(key) ?? '');
      if (recordId === undefined) values[entryName] = data;
      else collections[entryName]?.set(recordId, data);
    } catch {
      // The error is dropped because a JSON syntax error quotes the user's text.
      unreadableKeys.push(key);
    }
  }

  const transientState: TransientState = { isOnline: true, requestProgress: new Map(), unreadableKeys };
  return { ...collections, ...values, ...transientState } as AppState;
}
