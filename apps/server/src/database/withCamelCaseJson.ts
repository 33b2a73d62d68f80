import { CamelCasePlugin, type UnknownRow } from 'kysely';
import type { Database } from './Database.ts';

/** Also converts the column names of nested rows, but not the keys of the JSON values that those rows store. */
class NestedRowCamelCasePlugin extends CamelCasePlugin {
  protected override mapRow(row: UnknownRow): UnknownRow {
    const mappedRow = super.mapRow(row);
    for (const [name, value] of Object.entries(mappedRow)) {
      if (Array.isArray(value)) mappedRow[name] = value.map((nestedRow: UnknownRow) => super.mapRow(nestedRow));
    }
    return mappedRow;
  }
}

const plugin = new NestedRowCamelCasePlugin({ maintainNestedObjectKeys: true });

/** For a query whose array columns all come from `jsonArrayFrom`. By default their keys stay in snake case. */
export function withCamelCaseJson(database: Database): Database {
  return database.withoutPlugins().withPlugin(plugin);
}
