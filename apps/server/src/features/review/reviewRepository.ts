import { sql, type Insertable, type Selectable, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database, Tables } from '../../database/Database.ts';
import { withCamelCaseJson } from '../../database/withCamelCaseJson.ts';

export type ReviewLinkRow = Selectable<Tables['reviewLinks']>;
type ReviewCommentRow = Selectable<Tables['reviewComments']>;

/** `createdAt` is a string when the comment was read as JSON. */
export type VisibleComment = Pick<ReviewCommentRow, 'id' | 'authorName' | 'text' | 'outputMs'> & {
  createdAt: Date | string;
};
export type ReviewLinkWithComments = ReviewLinkRow & { comments: VisibleComment[] };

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

/** Puts the link into the app's next sync. `transaction` must hold the user's lock; see `readChangePage`. */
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

export async function deleteReviewLinksExpiredBefore(database: Database, cutoffTime: Date): Promise<void> {
  await database.deleteFrom('reviewLinks').where('expiresAt', '<', cutoffTime).execute();
}

function selectComments(database: Database): SelectQueryBuilder<Tables, 'reviewComments', VisibleComment> {
  return database
    .selectFrom('reviewComments')
    .select(['id', 'authorName', 'text', 'outputMs', 'createdAt'])
    .orderBy('outputMs')
    .orderBy('createdAt');
}

export function listCommentRows(database: Database, reviewLinkId: string): Promise<VisibleComment[]> {
  return selectComments(database).where('reviewLinkId', '=', reviewLinkId).execute();
}

export function selectLinksWithComments(
  database: Database,
): SelectQueryBuilder<Tables, 'reviewLinks', ReviewLinkWithComments> {
  const comments = selectComments(database).where('reviewLinkId', '=', sql.ref<string>('reviewLinks.id'));
  return withCamelCaseJson(database)
    .selectFrom('reviewLinks')
    .selectAll()
    .select(jsonArrayFrom(comments).as('comments'));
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
