import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database, Tables } from '../../database/Database.ts';
import { precompileQuery, type GetPlaceholder } from '../../database/precompileQuery.ts';

export type AccountRow = Selectable<Tables['linkedAccounts']>;

/** Excludes unlinked accounts, as `findAccount` and `lockAccount` do. */
export const listUserAccounts = precompileQuery((database, getPlaceholder: GetPlaceholder<{ userId: string }>) =>
  database
    .selectFrom('linkedAccounts')
    .selectAll()
    .where('userId', '=', getPlaceholder('userId'))
    .where('status', '<>', 'unlinked')
    .orderBy('brandId')
    .orderBy('platform'),
);

export function findAccount(database: Database, accountId: string): Promise<AccountRow | undefined> {
  return database
    .selectFrom('linkedAccounts')
    .selectAll()
    .where('id', '=', accountId)
    .where('status', '<>', 'unlinked')
    .executeTakeFirst();
}

/** Locks the account until the transaction ends. */
export function lockAccount(transaction: Database, accountId: string): Promise<AccountRow | undefined> {
  return transaction
    .selectFrom('linkedAccounts')
    .selectAll()
    .where('id', '=', accountId)
    .where('status', '<>', 'unlinked')
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** The refreshable accounts that expire soon, have long been idle, or will need a new access token for a post. */
export function listAccountsToRenew(
  database: Database,
  times: { now: Date; expiringBefore: Date; idleSince: Date; postingBefore: Date },
): Promise<AccountRow[]> {
  const refreshableAccounts = database
    .selectFrom('linkedAccounts')
    .selectAll()
    .where('status', '=', 'active')
    .where('encryptedRefreshToken', 'is not', null);
  const postingAccountIds = database
    .selectFrom('posts')
    .select('linkedAccountId')
    .where('state', '=', 'scheduled')
    .where('nextAttemptAt', '<', times.postingBefore);
  // Each part of a union can use its own index.
  return refreshableAccounts
    .where('expiresAt', '<', times.expiringBefore)
    .union(refreshableAccounts.where('accessTokenExpiresAt', '<', times.idleSince))
    .union(refreshableAccounts.where('accessTokenExpiresAt', '<', times.now).where('id', 'in', postingAccountIds))
    .execute();
}

/** The accounts without a warning that stop working before `windowEnd`, and before one of their scheduled posts. */
export function listAccountsNeedingRelinkWarning(database: Database, windowEnd: Date): Promise<AccountRow[]> {
  // An index has this expression.
  const linkEndsAt = sql<Date>`case
    when status = 'expired' then '-infinity'
    when encrypted_refresh_token is null then access_token_expires_at
    else expires_at
  end`;
  return database
    .selectFrom('linkedAccounts')
    .selectAll()
    .where('status', '<>', 'unlinked')
    .where('isRelinkWarningSent', '=', false)
    .where(linkEndsAt, '<', windowEnd)
    .where((builder) =>
      builder.exists(
        builder
          .selectFrom('posts')
          .select('posts.id')
          .whereRef('linkedAccountId', '=', 'linkedAccounts.id')
          .where('state', '=', 'scheduled')
          .where('scheduledAt', '>', linkEndsAt),
      ),
    )
    .execute();
}

/** Returns false when the warning has been sent, or the account relinked, since `account` was read. */
export async function markRelinkWarningSent(database: Database, account: AccountRow): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('linkedAccounts')
    .set({ isRelinkWarningSent: true })
    .where('id', '=', account.id)
    .where('isRelinkWarningSent', '=', false)
    .where('encryptedAccessToken', '=', account.encryptedAccessToken)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

type DisconnectionCutoffs = { unlinkedBefore: Date; lastAuthorizedBefore: Date };

/** Unlinked accounts, and YouTube accounts whose authorization has ended. Without `userId`, those of every user. */
export function listDisconnectedAccounts(
  database: Database,
  { unlinkedBefore, lastAuthorizedBefore }: DisconnectionCutoffs,
  userId?: string,
): Promise<Pick<AccountRow, 'id' | 'userId'>[]> {
  const query = database
    .selectFrom('linkedAccounts')
    .select(['id', 'userId'])
    .where((builder) =>
      builder.or([
        builder('unlinkedAt', '<', unlinkedBefore),
        builder.and({ platform: 'youtube', status: 'expired' }).and('accessTokenExpiresAt', '<', lastAuthorizedBefore),
      ]),
    );
  return (userId ? query.where('userId', '=', userId) : query).execute();
}

export async function deleteLinkedAccount(database: Database, accountId: string): Promise<void> {
  await database.deleteFrom('linkedAccounts').where('id', '=', accountId).execute();
}

/** Whether any brand of any user has an active link to the remote account. */
export async function hasActiveLink(
  database: Database,
  { platform, remoteAccountId }: Pick<AccountRow, 'platform' | 'remoteAccountId'>,
): Promise<boolean> {
  const account = await database
    .selectFrom('linkedAccounts')
    .select('id')
    .where('platform', '=', platform)
    .where('remoteAccountId', '=', remoteAccountId)
    .where('status', '=', 'active')
    .limit(1)
    .executeTakeFirst();
  return account !== undefined;
}

/** Columns that `account` omits keep their stored values. */
export function upsertAccount(database: Database, account: Insertable<Tables['linkedAccounts']>): Promise<AccountRow> {
  return database
    .insertInto('linkedAccounts')
    .values(account)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'brandId', 'platform', 'remoteAccountId']).doUpdateSet(account),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateAccount(
  database: Database,
  accountId: string,
  changes: Updateable<Tables['linkedAccounts']>,
): Promise<AccountRow> {
  return database
    .updateTable('linkedAccounts')
    .set(changes)
    .where('id', '=', accountId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function markAccountUnlinked(database: Database, accountId: string, unlinkedAt: Date): Promise<void> {
  await updateAccount(database, accountId, {
    status: 'unlinked',
    unlinkedAt,
    encryptedAccessToken: null,
    encryptedRefreshToken: null,
  });
}

/** Does nothing when the tokens have been replaced since `account` was read. */
export async function markAccountExpired(database: Database, account: AccountRow): Promise<void> {
  await database
    .updateTable('linkedAccounts')
    .set({ status: 'expired' })
    .where('id', '=', account.id)
    .where('encryptedAccessToken', '=', account.encryptedAccessToken)
    .execute();
}
