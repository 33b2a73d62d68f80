import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database, Tables } from '../../database/Database.ts';

export type AccountRow = Selectable<Tables['linkedAccounts']>;
type LinkAuthorization = Tables['linkAuthorizations'];

export async function insertAuthorization(database: Database, authorization: LinkAuthorization): Promise<void> {
  await database.insertInto('linkAuthorizations').values(authorization).execute();
}

/** Deletes and returns the authorization, if `userId` started it and it has not expired. */
export function consumeAuthorization(
  database: Database,
  { userId, state }: Pick<LinkAuthorization, 'userId' | 'state'>,
  now: Date,
): Promise<LinkAuthorization | undefined> {
  return database
    .deleteFrom('linkAuthorizations')
    .where('state', '=', state)
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
}

export async function deleteExpiredAuthorizations(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('linkAuthorizations').where('expiresAt', '<=', now).execute();
}

/** Excludes unlinked accounts, as `findAccount` and `lockAccount` do. */
export function listUserAccounts(database: Database, userId: string): Promise<AccountRow[]> {
  return database
    .selectFrom('linkedAccounts')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', '<>', 'unlinked')
    .orderBy('brandId')
    .orderBy('platform')
    .execute();
}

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

export function listActiveAccountsExpiringBefore(database: Database, time: Date): Promise<AccountRow[]> {
  return database
    .selectFrom('linkedAccounts')
    .selectAll()
    .where('status', '=', 'active')
    .where('encryptedRefreshToken', 'is not', null)
    .where('expiresAt', '<', time)
    .execute();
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

export async function markAccountUnlinked(database: Database, accountId: string): Promise<void> {
  await updateAccount(database, accountId, {
    status: 'unlinked',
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
