import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database, Tables } from './Database.ts';
import { precompileQuery, type GetPlaceholder } from './precompileQuery.ts';

type ChangePage<Row> = { rows: Row[]; cursor: string; hasMore: boolean };

/**
 * The returned function reads the user's rows that changed after `cursor`, oldest change first. Whoever sets a
 * `changeNumber` must hold the user's lock: then the user's changes commit in ascending order, and a cursor never
 * passes an uncommitted one.
 */
export function createChangePageReader<TableName extends keyof Tables, Row extends { changeNumber: string }>(
  selectRows: (database: Database) => SelectQueryBuilder<Tables, TableName, Row>,
  pageSize: number,
): (database: Database, userId: string, cursor: string | undefined) => Promise<ChangePage<Row>> {
  const listChangedRows = precompileQuery(
    (database, getPlaceholder: GetPlaceholder<{ userId: string; cursor: string }>) =>
      selectRows(database)
        .where(sql<SqlBool>`user_id = ${getPlaceholder('userId')} and change_number > ${getPlaceholder('cursor')}`)
        .orderBy(sql`change_number`)
        .limit(pageSize + 1),
  );

  return async (database, userId, cursor = '0') => {
    const changedRows = await listChangedRows(database, { userId, cursor });
    const rows = changedRows.slice(0, pageSize);
    return { rows, cursor: rows.at(-1)?.changeNumber ?? cursor, hasMore: changedRows.length > pageSize };
  };
}
