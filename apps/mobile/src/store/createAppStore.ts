import { produce, type Draft } from 'immer';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../device/storage/StorageServices.ts';
import { loadState } from './loadState.ts';
import { listChangedEntryNames, listEntryNames, sortKeysForDeletion } from './storageKeys.ts';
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

/** Each write validates, stores what changed, and then updates the state. A write that fails throws and leaves the state. */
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
  /** Slow. After a crash, it finds a corrupt record that the fast validation at launch accepted, and makes it unreadable. */
  reloadWithFullValidation: () => void;
  /** Also deletes the unreadable entries. */
  deleteAllExcept: (retainedNames: readonly ValueName[]) => void;
};

/** An unreadable entry moves to a key with this prefix before a write replaces it. */
const UNREADABLE_PREFIX = 'unreadable/';

export function createAppStore(storage: KeyValueStorage): AppStore {
  const { getState, getInitialState, setState, subscribe } = createStore(() => loadState(storage));
  let unreadableKeys = new Set(getState().unreadableKeys);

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

  function writeRecord<Name extends CollectionName>(name: Name, record: Records[Name]): void {
    for (const entryName of listChangedEntryNames(name, record, getCollection(name).get(record.id)))
      writeEntry(entryName, `${entryName}/${record.id}`, record);
  }

  const saveRecord: AppStore['saveRecord'] = (name, record) => {
    writeRecord(name, record);
    setState({ [name]: new Map(getCollection(name)).set(record.id, record) });
  };

  const saveValue: AppStore['saveValue'] = (name, value) => {
    writeEntry(name, name, value);
    setState({ [name]: value });
  };

  function reloadWithFullValidation(): void {
    const { isOnline, requestProgress } = getState();
    const state = loadState(storage, 'full');
    unreadableKeys = new Set(state.unreadableKeys);
    setState({ ...state, isOnline, requestProgress });
  }

  return {
    getState,
    getInitialState,
    subscribe,
    saveRecord,
    saveValue,
    reloadWithFullValidation,
    setTransientState: setState,

    saveRecords: (name, records) => {
      if (records.length === 0) return;
      const collection = new Map(getCollection(name));
      try {
        for (const record of records) {
          writeRecord(name, record);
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
      for (const entryName of listEntryNames(name)) storage.deleteValue(`${entryName}/${id}`);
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
      for (const key of sortKeysForDeletion(storage.listKeys())) {
        if (!retainedKeys.has(key)) storage.deleteValue(key);
      }
      reloadWithFullValidation();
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
