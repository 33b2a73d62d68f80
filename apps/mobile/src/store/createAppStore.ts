import { produce, type Draft } from 'immer';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../device/storage/StorageServices.ts';
import type { Collection } from './Collection.ts';
import { loadState } from './loadState.ts';
import { parseChanges } from './parseChanges.ts';
import { listChangedEntries, listRecordKeys, sortKeysForDeletion } from './storageKeys.ts';
import { serializeEntry } from './storedEntry.ts';
import {
  COLLECTION_SCHEMAS,
  VALUE_SCHEMAS,
  type AppState,
  type CollectionName,
  type Collections,
  type Records,
  type TransientState,
  type ValueName,
  type Values,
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
  /** Updates the state once. When a deletion fails, the records before it stay deleted. */
  deleteRecords: (name: CollectionName, ids: Iterable<string>) => void;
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

  function writeEntry(key: string, data: unknown): void {
    const text = serializeEntry(data);
    if (unreadableKeys.has(key)) {
      storage.writeValue(UNREADABLE_PREFIX + key, storage.readValue(key) ?? '');
      unreadableKeys.delete(key);
    }
    storage.writeValue(key, text);
  }

  function getCollection<Name extends CollectionName>(name: Name): Collection<Records[Name]> {
    const collections: Collections = getState();
    return collections[name];
  }

  /** Returns the record as it was stored. */
  function writeRecord<Name extends CollectionName>(name: Name, record: Records[Name]): Records[Name] {
    const schemas: { [Key in CollectionName]: z.ZodType<Records[Key]> } = COLLECTION_SCHEMAS;
    const previousRecord = getCollection(name).get(record.id);
    const validRecord = parseChanges(schemas[name], record, previousRecord);
    for (const { key, data } of listChangedEntries(name, validRecord, previousRecord)) writeEntry(key, data);
    return validRecord;
  }

  const saveRecord: AppStore['saveRecord'] = (name, record) => {
    const savedRecord = writeRecord(name, record);
    setState({ [name]: getCollection(name).withRecord(savedRecord) });
  };

  const deleteRecords: AppStore['deleteRecords'] = (name, ids) => {
    const collection = getCollection(name);
    const deletedIds = new Set<string>();
    try {
      for (const id of ids) {
        if (!collection.has(id)) continue;
        for (const key of listRecordKeys(name, id)) storage.deleteValue(key);
        deletedIds.add(id);
      }
    } finally {
      if (deletedIds.size > 0) setState({ [name]: collection.withoutRecords(deletedIds) });
    }
  };

  const saveValue: AppStore['saveValue'] = (name, value) => {
    writeEntry(name, VALUE_SCHEMAS[name].parse(value));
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
    deleteRecord: (name, id) => deleteRecords(name, [id]),
    deleteRecords,
    reloadWithFullValidation,
    setTransientState: setState,

    saveRecords: (name, records) => {
      if (records.length === 0) return;
      const savedRecords = [];
      try {
        for (const record of records) savedRecords.push(writeRecord(name, record));
      } finally {
        setState({ [name]: getCollection(name).withRecords(savedRecords) });
      }
    },

    updateRecord: (name, id, recipe) => {
      const record = getCollection(name).get(id);
      if (!record) return;
      const updatedRecord = produce(record, recipe);
      if (updatedRecord !== record) saveRecord(name, updatedRecord);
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
