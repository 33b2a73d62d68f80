import { shallow } from 'zustand/vanilla/shallow';
import type { Brand } from '../domain/brand.ts';
import type { EntryName } from './storedEntry.ts';
import type { CollectionName, Records } from './storeSchema.ts';

type StoredRecord = Records[CollectionName];
type Entry = { key: string; data: unknown };

/** Each entry comes before those that it cannot be used without. */
const DELETION_ORDER: readonly string[] = [
  'queuedRequests',
  'reviewLinks',
  'posts',
  'ideas',
  'profile',
  'brands',
  'weekPlans',
] satisfies EntryName[];

function isBrand(record: StoredRecord | undefined): record is Brand {
  return record !== undefined && 'weekPlans' in record;
}

function getRecordKey(entryName: EntryName, id: string): string {
  return `${entryName}/${id}`;
}

/** The keys that hold a record of the collection. The record exists while the last one does. */
export function listRecordKeys(name: CollectionName, id: string): string[] {
  const key = getRecordKey(name, id);
  return name === 'brands' ? [getRecordKey('weekPlans', id), key] : [key];
}

/** The entries to write when `record` replaces `previousRecord`, in the order of `listRecordKeys`. */
export function listChangedEntries(
  name: CollectionName,
  record: StoredRecord,
  previousRecord: StoredRecord | undefined,
): Entry[] {
  const key = getRecordKey(name, record.id);
  if (!isBrand(record)) return [{ key, data: record }];

  const { weekPlans, ...brandFields } = record;
  const weekPlansEntry = { key: getRecordKey('weekPlans', record.id), data: { id: record.id, weekPlans } };
  const brandEntry = { key, data: brandFields };
  if (isBrand(previousRecord)) {
    if (weekPlans === previousRecord.weekPlans) return [brandEntry];
    if (shallow(record, { ...previousRecord, weekPlans })) return [weekPlansEntry];
  }
  return [weekPlansEntry, brandEntry];
}

/** In this order, a deletion that stops halfway leaves a usable library. Keys that nothing depends on come first. */
export function sortKeysForDeletion(keys: readonly string[]): string[] {
  return keys
    .map((key) => ({ key, rank: DELETION_ORDER.indexOf(key.split('/')[0] ?? '') }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ key }) => key);
}
