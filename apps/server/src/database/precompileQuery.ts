import { sql, type Compilable, type CompiledQuery, type Expression } from 'kysely';
import type { Database } from './Database.ts';

/** Returns the expression that a query uses in place of `values[name]`. */
export type GetPlaceholder<Values> = <Name extends keyof Values>(name: Name) => Expression<Values[Name]>;

class Placeholder {
  readonly name: PropertyKey;

  constructor(name: PropertyKey) {
    this.name = name;
  }
}

/**
 * Returns a function that runs the query and resolves to its rows. `buildQuery` is called only once. The read routes
 * use it, because building a query's SQL can take more CPU time than sending it and parsing its rows.
 */
export function precompileQuery<Values extends Record<PropertyKey, unknown>, Row>(
  buildQuery: (database: Database, getPlaceholder: GetPlaceholder<Values>) => Compilable<Row>,
): (database: Database, values: Values) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (database, values) => {
    query ??= buildQuery(database, (name) => sql`${new Placeholder(name)}`).compile();
    const parameters = query.parameters.map((value) => (value instanceof Placeholder ? values[value.name] : value));
    return (await database.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
