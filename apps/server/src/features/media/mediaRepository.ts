import { sql, type ExpressionBuilder, type Expression, type Selectable, type SqlBool } from 'kysely';
import type { Database, Tables } from '../../database/Database.ts';

export type MediaRow = Selectable<Tables['media']>;

export function findMedia(database: Database, mediaId: string): Promise<MediaRow | undefined> {
  return database.selectFrom('media').selectAll().where('id', '=', mediaId).executeTakeFirst();
}

/** Renews the reservation when the user already has a row for the same content. */
export function upsertMedia(database: Database, media: Omit<MediaRow, 'id' | 'durationMs'>): Promise<MediaRow> {
  return database
    .insertInto('media')
    .values(media)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'sha256', 'byteCount']).doUpdateSet({ reservedUntil: media.reservedUntil }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns whether the row still exists. */
export async function updateMedia(
  database: Database,
  mediaId: string,
  changes: Partial<Pick<MediaRow, 'durationMs' | 'reservedUntil'>>,
): Promise<boolean> {
  const result = await database.updateTable('media').set(changes).where('id', '=', mediaId).executeTakeFirst();
  return result.numUpdatedRows > 0;
}

/** Includes uploads that have been prepared and not yet received. */
export async function sumUserByteCounts(database: Database, userId: string): Promise<number> {
  const { byteCount } = await database
    .selectFrom('media')
    .select(sql<number>`coalesce(sum(byte_count), 0)::float8`.as('byteCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return byteCount;
}

export async function upsertReference(database: Database, reference: Tables['mediaReferences']): Promise<void> {
  await database
    .insertInto('mediaReferences')
    .values(reference)
    .onConflict((conflict) => conflict.column('ownerId').doUpdateSet(reference))
    .execute();
}

export async function setReferenceExpiry(database: Database, ownerId: string, expiresAt: Date): Promise<void> {
  await database.updateTable('mediaReferences').set({ expiresAt }).where('ownerId', '=', ownerId).execute();
}

function buildUnusedCondition(builder: ExpressionBuilder<Tables, 'media'>, now: Date): Expression<SqlBool> {
  const unexpiredReferences = builder
    .selectFrom('mediaReferences')
    .select('ownerId')
    .whereRef('mediaId', '=', 'media.id')
    .where((reference) => reference('expiresAt', 'is', null).or('expiresAt', '>', now));
  return builder('reservedUntil', '<=', now).and(builder.not(builder.exists(unexpiredReferences)));
}

export function listUnusedMedia(database: Database, now: Date): Promise<MediaRow[]> {
  return database
    .selectFrom('media')
    .selectAll()
    .where((builder) => buildUnusedCondition(builder, now))
    .execute();
}

/** Returns whether the row was deleted. */
export async function deleteMediaIfUnused(database: Database, mediaId: string, now: Date): Promise<boolean> {
  const result = await database
    .deleteFrom('media')
    .where('id', '=', mediaId)
    .where((builder) => buildUnusedCondition(builder, now))
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}

export async function listMediaIds(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('media').select('id').execute();
  return rows.map((row) => row.id);
}

export async function listUserMediaIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database.selectFrom('media').select('id').where('userId', '=', userId).execute();
  return rows.map(({ id }) => id);
}
