import { sql, type NotNull, type Selectable, type SelectQueryBuilder } from 'kysely';
import { createChangePageReader } from '../../database/createChangePageReader.ts';
import type { Database, Tables } from '../../database/Database.ts';

export const CHANGED_METRICS_PAGE_SIZE = 25;

type MetricsRow = Selectable<Tables['postMetrics']>;
export type DuePost = { id: string; userId: string; linkedAccountId: string; remotePostId: string; publishedAt: Date };

export function listPostsWithDueMetrics(database: Database, now: Date, maxRowCount: number): Promise<DuePost[]> {
  return database
    .selectFrom('posts')
    .select(['id', 'userId', 'linkedAccountId', 'remotePostId', 'publishedAt'])
    .where('metricsDueAt', '<=', now)
    .where('linkedAccountId', 'is not', null)
    .where('remotePostId', 'is not', null)
    .where('publishedAt', 'is not', null)
    .$narrowType<{ linkedAccountId: NotNull; remotePostId: NotNull; publishedAt: NotNull }>()
    .orderBy('metricsDueAt')
    .limit(maxRowCount)
    .execute();
}

/** Postpones the fetch that is due at `now`. Returns false when another process has already done so. */
export async function claimMetricsFetch(
  database: Database,
  { postId, now, nextDueAt }: { postId: string; now: Date; nextDueAt: Date | null },
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('posts')
    .set({ metricsDueAt: nextDueAt })
    .where('id', '=', postId)
    .where('metricsDueAt', '<=', now)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

function selectMetrics(database: Database): SelectQueryBuilder<Tables, 'postMetrics', MetricsRow> {
  return database.selectFrom('postMetrics').selectAll();
}

export const readChangedMetrics = createChangePageReader(selectMetrics, CHANGED_METRICS_PAGE_SIZE);

export function findMetrics(database: Database, postId: string): Promise<MetricsRow | undefined> {
  return selectMetrics(database).where('postId', '=', postId).executeTakeFirst();
}

/** `transaction` must hold the user's lock; see `createChangePageReader`. */
export async function upsertMetrics(transaction: Database, metrics: Omit<MetricsRow, 'changeNumber'>): Promise<void> {
  const columns = {
    ...metrics,
    changeNumber: sql<string>`nextval('metrics_change_numbers')`,
    // The driver would send an array as a PostgreSQL array.
    viewSnapshots: JSON.stringify(metrics.viewSnapshots),
    retentionCurve: JSON.stringify(metrics.retentionCurve),
  };
  await transaction
    .insertInto('postMetrics')
    .values(columns)
    .onConflict((conflict) => conflict.column('postId').doUpdateSet(columns))
    .execute();
}

export async function deleteAccountMetrics(database: Database, linkedAccountId: string): Promise<void> {
  const postIds = database.selectFrom('posts').select('id').where('linkedAccountId', '=', linkedAccountId);
  await database.deleteFrom('postMetrics').where('postId', 'in', postIds).execute();
}
