import { produce, type Draft } from 'immer';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../device/storage/StorageServices.ts';
import { loadState } from './loadState.ts';
import { serializeEntry, type EntryName } from './storedEntry.ts';
import type {
  AppState,
  CollectionName,
  Collections,
  Records,
  TransientState,
  ValueName,
  Values,
} from './storeSchema.ts';

/** Mutates an Immer draft. Parts that it leaves unchanged keep their identity. */
type Recipe<Value> = (draft: Draft<Value>) => void;

/** Each write validates, stores one key, and then updates the state. A write that fails throws and changes nothing. */
export type AppStore = Pick<StoreApi<AppState>, 'getState' | 'getInitialState' | 'subscribe'> & {
  saveRecord: <Name extends CollectionName>(name: Name, record: Records[Name]) => void;
  /** Updates the state once. When a write fails, the records before it stay saved. */
  saveRecords: <Name extends CollectionName>(name: Name, records: readonly Records[Name][]) => void;
  /** Does nothing when the record is missing, so a late reply cannot revive a deleted record. */
  updateRecord: <Name extends CollectionName>(name: Name, id: string, recipe: Recipe<Records[Name]>) => void;
  deleteRecord: (name: CollectionName, id: string) => void;
  saveValue: <Name extends ValueName>(name: Name, value: Values[Name]) => void;
  /** Does nothing when the value is null. */
  updateValue: <Name extends ValueName>(name: Name, recipe: Recipe<NonNullable<Values[Name]>>) => void;
  setTransientState: (state: Partial<TransientState>) => void;
  /** The stored text of every entry that could not be read, at this launch or before it was replaced, by its key. */
  readUnreadableEntries: () => Record<string, string>;
  /** Also deletes the unreadable entries. */
  deleteAllExcept: (retainedNames: readonly ValueName[]) => void;
};

/** An unreadable entry moves to a key with this prefix before a write replaces it. */
const UNREADABLE_PREFIX = 'unreadable/';

export function createAppStore(storage: KeyValueStorage): AppStore {
  const { getState, getInitialState, setState, subscribe } = createStore(() => loadState(storage));
  const unreadableKeys = new Set(getState().unreadableKeys);

  function writeEntry(entryName: EntryName, key: string, data: unknown): void {
    const text = serializeEntry(entryName, data);
    if (unreadableKeys.has(key)) {
      storage.writeValue(UNREADABLE_PREFIX + key, storage.readValue(key) ?? '');
      unreadableKeys.delete(key);
    }
    storage.writeValue(key, text);
  }

  function getCollection<Name extends CollectionName>(name: Name): ReadonlyMap<string, Records[Name]> {
    const collections: Collections = getState();
    return collections[name];
  }

  const saveRecord: AppStore['saveRecord'] = (name, record) => {
    writeEntry(name, `${name}/${record.id}`, record);
    setState({ [name]: new Map(getCollection(name)).set(record.id, record) });
  };

  const saveValue: AppStore['saveValue'] = (name, value) => {
    writeEntry(name, name, value);
    setState({ [name]: value });
  };

  return {
    getState,
    getInitialState,
    subscribe,
    saveRecord,
    saveValue,
    setTransientState: setState,

    saveRecords: (name, records) => {
      if (records.length === 0) return;
      const collection = new Map(getCollection(name));
      try {
        for (const record of records) {
          writeEntry(name, `${name}/${record.id}`, record);
          collection.set(record.id, record);
        }
      } finally {
        setState({ [name]: collection });
      }
    },

    updateRecord: (name, id, recipe) => {
      const record = getCollection(name).get(id);
      if (!record) return;
      const updatedRecord = produce(record, recipe);
      if (updatedRecord !== record) saveRecord(name, updatedRecord);
    },

    deleteRecord: (name, id) => {
      const collection = new Map(getCollection(name));
      if (!collection.delete(id)) return;
      storage.deleteValue(`${name}/${id}`);
      setState({ [name]: collection });
    },

    readUnreadableEntries: () =>
      Object.fromEntries(
        storage
          .listKeys()
          .filter((key) => unreadableKeys.has(key) || key.startsWith(UNREADABLE_PREFIX))
          .map((key) => [key.replace(UNREADABLE_PREFIX, ''), storage.readValue(key) ?? '']),
      ),

    deleteAllExcept: (retainedNames) => {
      const retainedKeys = new Set<string>(retainedNames);
      for (const key of storage.listKeys()) {
        if (!retainedKeys.has(key)) storage.deleteValue(key);
      }
      unreadableKeys.clear();
      setState({ ...loadState(storage), isOnline: getState().isOnline });
    },

    updateValue: (name, recipe) => {
      const values: Values = getState();
      const value = values[name];
      if (value === null) return;
      const updatedValue = produce(value, recipe);
      if (updatedValue !== value) saveValue(name, updatedValue);
    },
  };
}
