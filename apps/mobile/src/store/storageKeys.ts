import { shallow } from 'zustand/vanilla/shallow';
import type { Brand } from '../domain/brand.ts';
import type { EntryName } from './storedEntry.ts';
import type { CollectionName, Records } from './storeSchema.ts';

type StoredRecord = Records[CollectionName];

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

/** The entries that hold a record of the collection. The record exists while the last one does. */
export function listEntryNames(name: CollectionName): EntryName[] {
  return name === 'brands' ? ['weekPlans', 'brands'] : [name];
}

/** The entries to write when `record` replaces `previousRecord`. */
export function listChangedEntryNames(
  name: CollectionName,
  record: StoredRecord,
  previousRecord: StoredRecord | undefined,
): EntryName[] {
  if (!isBrand(record) || !isBrand(previousRecord)) return listEntryNames(name);
  if (record.weekPlans === previousRecord.weekPlans) return ['brands'];
  return shallow(record, { ...previousRecord, weekPlans: record.weekPlans }) ? ['weekPlans'] : listEntryNames(name);
}

/** In this order, a deletion that stops halfway leaves a usable library. Keys that nothing depends on come first. */
export function sortKeysForDeletion(keys: readonly string[]): string[] {
  return keys
    .map((key) => ({ key, rank: DELETION_ORDER.indexOf(key.split('/')[0] ?? '') }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ key }) => key);
}
