import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database, Tables } from '../../database/Database.ts';

export type ReviewLinkRow = Selectable<Tables['reviewLinks']>;
export type ReviewCommentRow = Selectable<Tables['reviewComments']>;

type ReviewLinkKey =
  | Pick<ReviewLinkRow, 'tokenHash'>
  | Pick<ReviewLinkRow, 'userId' | 'id'>
  | Pick<ReviewLinkRow, 'userId' | 'idempotencyKey'>;

export function findReviewLink(database: Database, key: ReviewLinkKey): Promise<ReviewLinkRow | undefined> {
  return database
    .selectFrom('reviewLinks')
    .selectAll()
    .where((builder) => builder.and(key))
    .executeTakeFirst();
}

/** `transaction` must hold the user's lock, as for `reviseReviewLink`. */
export function insertReviewLink(
  transaction: Database,
  link: Insertable<Tables['reviewLinks']>,
): Promise<ReviewLinkRow> {
  return transaction.insertInto('reviewLinks').values(link).returningAll().executeTakeFirstOrThrow();
}

/** Puts the link into the app's next sync. `transaction` must hold the user's lock, which orders the change numbers. */
export function reviseReviewLink(
  transaction: Database,
  reviewLinkId: string,
  changes: Partial<Pick<ReviewLinkRow, 'decision' | 'revokedAt'>> = {},
): Promise<ReviewLinkRow> {
  return transaction
    .updateTable('reviewLinks')
    .set({ ...changes, revision: sql`revision + 1`, changeNumber: sql`nextval('review_link_change_numbers')` })
    .where('id', '=', reviewLinkId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function listReviewLinksChangedAfter(
  database: Database,
  { userId, changeNumber, maxRowCount }: { userId: string; changeNumber: string; maxRowCount: number },
): Promise<ReviewLinkRow[]> {
  return database
    .selectFrom('reviewLinks')
    .selectAll()
    .where('userId', '=', userId)
    .where('changeNumber', '>', changeNumber)
    .orderBy('changeNumber')
    .limit(maxRowCount)
    .execute();
}

export async function deleteReviewLinksExpiredBefore(database: Database, cutoffTime: Date): Promise<void> {
  await database.deleteFrom('reviewLinks').where('expiresAt', '<', cutoffTime).execute();
}

export function listCommentRows(database: Database, reviewLinkId: string): Promise<ReviewCommentRow[]> {
  return database
    .selectFrom('reviewComments')
    .selectAll()
    .where('reviewLinkId', '=', reviewLinkId)
    .orderBy('outputMs')
    .orderBy('createdAt')
    .execute();
}

export async function listCommentIdempotencyKeys(database: Database, reviewLinkId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('reviewComments')
    .select('idempotencyKey')
    .where('reviewLinkId', '=', reviewLinkId)
    .execute();
  return rows.map((row) => row.idempotencyKey);
}

/** A repeated idempotency key replaces the content, because the reviewer can edit it before retrying. */
export async function upsertComment(database: Database, comment: Omit<ReviewCommentRow, 'id'>): Promise<void> {
  const { authorName, text, outputMs } = comment;
  await database
    .insertInto('reviewComments')
    .values(comment)
    .onConflict((conflict) =>
      conflict.columns(['reviewLinkId', 'idempotencyKey']).doUpdateSet({ authorName, text, outputMs }),
    )
    .execute();
}
