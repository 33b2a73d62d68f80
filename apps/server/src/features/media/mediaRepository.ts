import { sql, type Selectable } from 'kysely';
import type { Database, Tables } from '../../database/Database.ts';

export type MediaRow = Selectable<Tables['media']>;

/** An index has this expression. */
const UNUSED_FROM = sql<Date>`greatest(reserved_until, referenced_until)`;

export function findMedia(database: Database, mediaId: string): Promise<MediaRow | undefined> {
  return database.selectFrom('media').selectAll().where('id', '=', mediaId).executeTakeFirst();
}

/** Renews the reservation when the user already has a row for the same content. */
export function upsertMedia(
  database: Database,
  media: Pick<MediaRow, 'userId' | 'sha256' | 'byteCount' | 'reservedUntil'>,
): Promise<MediaRow> {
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

async function updateReferencedUntil(transaction: Database, mediaId: string): Promise<void> {
  const latestExpiry = transaction
    .selectFrom('mediaReferences')
    .select(sql<Date>`max(coalesce(expires_at, 'infinity'))`.as('expiresAt'))
    .where('mediaId', '=', mediaId);
  await transaction.updateTable('media').set({ referencedUntil: latestExpiry }).where('id', '=', mediaId).execute();
}

/** Replaces the owner's reference. `transaction` holds the user's lock, as for `setReferenceExpiry`. */
export async function replaceReference(transaction: Database, reference: Tables['mediaReferences']): Promise<void> {
  const previousReference = await transaction
    .deleteFrom('mediaReferences')
    .where('ownerId', '=', reference.ownerId)
    .returning('mediaId')
    .executeTakeFirst();
  if (previousReference) await updateReferencedUntil(transaction, previousReference.mediaId);
  await transaction.insertInto('mediaReferences').values(reference).execute();
  await updateReferencedUntil(transaction, reference.mediaId);
}

export async function setReferenceExpiry(transaction: Database, ownerId: string, expiresAt: Date): Promise<void> {
  const reference = await transaction
    .updateTable('mediaReferences')
    .set({ expiresAt })
    .where('ownerId', '=', ownerId)
    .returning('mediaId')
    .executeTakeFirst();
  if (reference) await updateReferencedUntil(transaction, reference.mediaId);
}

export function listUnusedMedia(database: Database, now: Date): Promise<MediaRow[]> {
  return database.selectFrom('media').selectAll().where(UNUSED_FROM, '<=', now).execute();
}

/** Returns whether the row was deleted. */
export async function deleteMediaIfUnused(database: Database, mediaId: string, now: Date): Promise<boolean> {
  const result = await database
    .deleteFrom('media')
    .where('id', '=', mediaId)
    .where(UNUSED_FROM, '<=', now)
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}

export async function listUserMediaIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database.selectFrom('media').select('id').where('userId', '=', userId).execute();
  return rows.map(({ id }) => id);
}
