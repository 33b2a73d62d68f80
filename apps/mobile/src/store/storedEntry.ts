import { COLLECTION_SCHEMAS, VALUE_SCHEMAS, type CollectionName, type ValueName } from './storeSchema.ts';

export type EntryName = CollectionName | ValueName;

/** Converts the data of one entry to the next format version. */
type Migration = (entryName: EntryName, data: unknown) => unknown;

/** The migration at index N converts version N + 1. Append one for every change to a released schema. */
const MIGRATIONS: Migration[] = [];
const FORMAT_VERSION = MIGRATIONS.length + 1;

const ENTRY_SCHEMAS = { ...COLLECTION_SCHEMAS, ...VALUE_SCHEMAS };

export function isEntryName(name: string): name is EntryName {
  return Object.hasOwn(ENTRY_SCHEMAS, name);
}

/** Throws when `data` does not match the entry's schema. */
export function serializeEntry(entryName: EntryName, data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: ENTRY_SCHEMAS[entryName].parse(data) });
}

/**
 * Throws when the entry is unreadable. An entry of the current version was validated when it was
 * written, so only a migrated one is validated here.
 */
export function parseEntry(entryName: EntryName, text: string): unknown {
  const { version, data } = JSON.parse(text) as { version?: unknown; data?: unknown };
  if (typeof version !== 'number' || version < 1 || version > FORMAT_VERSION || typeof data !== 'object') {
    throw new TypeError(`An entry of "${entryName}" needs object data and a version from 1 to ${FORMAT_VERSION}`);
  }
  if (version === FORMAT_VERSION) return data;
  const migratedData = MIGRATIONS.slice(version - 1).reduce<unknown>(
    (value, migrate) => migrate(entryName, value),
    data,
  );
  return ENTRY_SCHEMAS[entryName].parse(migratedData);
}
