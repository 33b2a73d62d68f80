import { CamelCasePlugin } from 'kysely';
import type { Database } from './Database.ts';

const nestedCamelCasePlugin = new CamelCasePlugin();

/** For a query that selects rows as JSON. By default the keys of a JSON value stay as PostgreSQL returns them. */
export function withCamelCaseJson(database: Database): Database {
  return database.withoutPlugins().withPlugin(nestedCamelCasePlugin);
}
