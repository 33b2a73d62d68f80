import { sql, type Insertable, type Selectable, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { createChangePageReader } from '../../database/createChangePageReader.ts';
import type { Database, Tables } from '../../database/Database.ts';
import { precompileQuery, type GetPlaceholder } from '../../database/precompileQuery.ts';

/** Each link carries all its comments, so a page is short. */
export const CHANGED_LINKS_PAGE_SIZE = 10;

export type ReviewLinkRow = Selectable<Tables['reviewLinks']>;
type ReviewCommentRow = Selectable<Tables['reviewComments']>;

/** `createdAt` is a string when the comment was read as JSON. */
export type VisibleComment = Pick<ReviewCommentRow, 'id' | 'authorName' | 'text' | 'outputMs'> & {
  createdAt: Date | string;
};
export type ReviewLinkWithComments = ReviewLinkRow & { comments: VisibleComment[] };

type ReviewLinkKey = Pick<ReviewLinkRow, 'userId' | 'id'> | Pick<ReviewLinkRow, 'userId' | 'idempotencyKey'>;

export function findReviewLink(database: Database, key: ReviewLinkKey): Promise<ReviewLinkRow | undefined> {
  return database
    .selectFrom('reviewLinks')
    .selectAll()
    .where((builder) => builder.and(key))
    .executeTakeFirst();
}

const listLinksByTokenHash = precompileQuery((database, getPlaceholder: GetPlaceholder<{ tokenHash: string }>) =>
  database.selectFrom('reviewLinks').selectAll().where('tokenHash', '=', getPlaceholder('tokenHash')),
);

export async function findLinkByTokenHash(database: Database, tokenHash: string): Promise<ReviewLinkRow | undefined> {
  const [link] = await listLinksByTokenHash(database, { tokenHash });
  return link;
}

/** `transaction` must hold the user's lock, as for `reviseReviewLink`. */
export function insertReviewLink(
  transaction: Database,
  link: Insertable<Tables['reviewLinks']>,
): Promise<ReviewLinkRow> {
  return transaction.insertInto('reviewLinks').values(link).returningAll().executeTakeFirstOrThrow();
}

/** Puts the link into the app's next sync. `transaction` must hold the user's lock; see `createChangePageReader`. */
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

export const listCommentRows = precompileQuery((database, getPlaceholder: GetPlaceholder<{ reviewLinkId: string }>) =>
  selectComments(database).where('reviewLinkId', '=', getPlaceholder('reviewLinkId')),
);

/** Its `database` argument must come from `withCamelCaseJson`. */
export const readChangedLinks = createChangePageReader((database) => {
  const comments = selectComments(database).where('reviewLinkId', '=', sql.ref<string>('reviewLinks.id'));
  return database.selectFrom('reviewLinks').selectAll().select(jsonArrayFrom(comments).as('comments'));
}, CHANGED_LINKS_PAGE_SIZE);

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
