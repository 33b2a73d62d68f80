import { COLLECTION_SCHEMAS, VALUE_SCHEMAS } from './storeSchema.ts';

/** A brand's week plans grow for years and its voice signals change with every swipe, so they have separate keys. */
const ENTRY_SCHEMAS = {
  ...COLLECTION_SCHEMAS,
  ...VALUE_SCHEMAS,
  brands: COLLECTION_SCHEMAS.brands.omit({ weekPlans: true }),
  weekPlans: COLLECTION_SCHEMAS.brands.pick({ id: true, weekPlans: true }),
};

export type EntryName = keyof typeof ENTRY_SCHEMAS;

/** Converts the data of one entry to the next format version. */
type Migration = (entryName: EntryName, data: unknown) => unknown;

/** The migration at index N converts version N + 1. Append one for every change to a released schema. */
const MIGRATIONS: Migration[] = [];
const FORMAT_VERSION = MIGRATIONS.length + 1;

/**
 * Validating an entry takes over ten times as long as parsing it, and it was validated when it was written. So `fast`
 * skips an entry of `LARGE_ENTRY_NAMES` that needs no migration and still has the length that it was written with.
 */
export type ValidationMode = 'fast' | 'full';
const LARGE_ENTRY_NAMES = new Set<EntryName>(['ideas', 'posts', 'weekPlans']);

type UncheckedEntry = { version?: unknown; dataLength?: unknown; data?: { id?: unknown } | null };

export function isEntryName(name: string): name is EntryName {
  return Object.hasOwn(ENTRY_SCHEMAS, name);
}

function formatEntry(dataLength: number, dataText: string): string {
  return `{"version":${FORMAT_VERSION},"dataLength":${dataLength},"data":${dataText}}`;
}

/** `data` must already be validated. */
export function serializeEntry(data: unknown): string {
  const dataText = JSON.stringify(data);
  return formatEntry(dataText.length, dataText);
}

function hasWrittenLength(text: string, dataLength: unknown): boolean {
  return typeof dataLength === 'number' && text.length === formatEntry(dataLength, '').length + dataLength;
}

/** Throws when the entry is unreadable. `recordId` is undefined for a value. */
export function parseEntry(
  entryName: EntryName,
  recordId: string | undefined,
  text: string,
  validationMode: ValidationMode,
): unknown {
  const { version, dataLength, data } = JSON.parse(text) as UncheckedEntry;
  if (typeof version !== 'number' || version < 1 || version > FORMAT_VERSION)
    throw new TypeError(`An entry of "${entryName}" needs a version from 1 to ${FORMAT_VERSION}`);
  if (recordId !== undefined && data?.id !== recordId)
    throw new TypeError(`The id in an entry of "${entryName}" must equal recordId (${recordId})`);
  const canSkipValidation = validationMode === 'fast' && LARGE_ENTRY_NAMES.has(entryName);
  if (canSkipValidation && version === FORMAT_VERSION && hasWrittenLength(text, dataLength)) return data;
  const migratedData = MIGRATIONS.slice(version - 1).reduce<unknown>(
    (value, migrate) => migrate(entryName, value),
    data,
  );
  return ENTRY_SCHEMAS[entryName].parse(migratedData);
}
