import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Tables } from './Database.ts';

/**
 * The user's rows of `query` that changed after `cursor`, oldest change first. Whoever sets a `changeNumber` must hold
 * the user's lock: then the user's changes commit in ascending order, and a cursor never passes an uncommitted one.
 */
export async function readChangePage<TableName extends keyof Tables, Row extends { changeNumber: string }>(
  query: SelectQueryBuilder<Tables, TableName, Row>,
  { userId, cursor = '0', pageSize }: { userId: string; cursor: string | undefined; pageSize: number },
): Promise<{ rows: Row[]; cursor: string; hasMore: boolean }> {
  const changedRows = await query
    .where(sql<SqlBool>`user_id = ${userId} and change_number > ${cursor}`)
    .orderBy(sql`change_number`)
    .limit(pageSize + 1)
    .execute();
  const rows = changedRows.slice(0, pageSize);
  return { rows, cursor: rows.at(-1)?.changeNumber ?? cursor, hasMore: changedRows.length > pageSize };
}
