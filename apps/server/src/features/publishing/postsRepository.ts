import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';
import { createChangePageReader } from '../../database/createChangePageReader.ts';
import type { Database, Tables } from '../../database/Database.ts';

export const CHANGED_POSTS_PAGE_SIZE = 100;

export type PostRow = Selectable<Tables['posts']>;
export type PostChanges = Updateable<Tables['posts']>;

function selectPosts(database: Database): SelectQueryBuilder<Tables, 'posts', PostRow> {
  return database.selectFrom('posts').selectAll();
}

export const readChangedPosts = createChangePageReader(selectPosts, CHANGED_POSTS_PAGE_SIZE);

export function findPost(database: Database, postId: string): Promise<PostRow | undefined> {
  return selectPosts(database).where('id', '=', postId).executeTakeFirst();
}

/** The row has revision 0, so the same transaction must go on to revise it. */
export function insertPost(transaction: Database, post: Insertable<Tables['posts']>): Promise<PostRow> {
  return transaction.insertInto('posts').values(post).returningAll().executeTakeFirstOrThrow();
}

/** Makes a change that the app sees. `transaction` must hold the user's lock; see `createChangePageReader`. */
export function revisePost(transaction: Database, postId: string, changes: PostChanges): Promise<PostRow> {
  return transaction
    .updateTable('posts')
    .set({ ...changes, revision: sql`revision + 1`, changeNumber: sql`nextval('post_change_numbers')` })
    .where('id', '=', postId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Changes columns that the app does not see. */
export function updatePost(transaction: Database, postId: string, changes: PostChanges): Promise<PostRow> {
  return transaction
    .updateTable('posts')
    .set(changes)
    .where('id', '=', postId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

type AttemptKey = Pick<PostRow, 'id' | 'attemptNumber'>;
export type AttemptProgress = Pick<PostRow, 'checkpoint' | 'publishRequestedAt'>;

/** Returns undefined when the attempt has been superseded. */
export function findAttemptProgress(database: Database, attempt: AttemptKey): Promise<AttemptProgress | undefined> {
  return database
    .selectFrom('posts')
    .select(['checkpoint', 'publishRequestedAt'])
    .where('id', '=', attempt.id)
    .where('attemptNumber', '=', attempt.attemptNumber)
    .executeTakeFirst();
}

/** Returns false, and changes nothing, when the attempt has been superseded. */
export async function updateAttemptProgress(
  database: Database,
  attempt: AttemptKey,
  changes: PostChanges,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('posts')
    .set(changes)
    .where('id', '=', attempt.id)
    .where('attemptNumber', '=', attempt.attemptNumber)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export function listDuePosts(
  database: Database,
  now: Date,
): Promise<Pick<PostRow, 'id' | 'userId' | 'jobId' | 'attemptNumber'>[]> {
  return database
    .selectFrom('posts')
    .select(['id', 'userId', 'jobId', 'attemptNumber'])
    .where('nextAttemptAt', '<=', now)
    .orderBy('nextAttemptAt')
    .execute();
}

export function listPendingAccountPosts(database: Database, linkedAccountId: string): Promise<PostRow[]> {
  return selectPosts(database)
    .where('linkedAccountId', '=', linkedAccountId)
    .where('state', 'in', ['scheduled', 'publishing'])
    .execute();
}

/** Clears what the platform supplied in the account's posts. It is not a revision, so the user's library keeps its copy. */
export async function erasePlatformData(transaction: Database, linkedAccountId: string): Promise<void> {
  await transaction
    .updateTable('posts')
    .set({
      handle: null,
      remotePostId: null,
      permalink: null,
      checkpoint: null,
      metricsDueAt: null,
      failure: sql`jsonb_set(failure, '{platformMessage}', 'null')`,
    })
    .where('linkedAccountId', '=', linkedAccountId)
    .execute();
}

export async function insertTombstone(database: Database, userId: string, postId: string): Promise<void> {
  await database
    .insertInto('postTombstones')
    .values({ userId, postId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function hasTombstone(database: Database, userId: string, postId: string): Promise<boolean> {
  const tombstone = await database
    .selectFrom('postTombstones')
    .select('postId')
    .where('userId', '=', userId)
    .where('postId', '=', postId)
    .executeTakeFirst();
  return tombstone !== undefined;
}
