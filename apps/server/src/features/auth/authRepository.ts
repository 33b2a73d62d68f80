import type { Insertable } from 'kysely';
import type { Database, Tables } from '../../database/Database.ts';
import { precompileQuery, type GetPlaceholder } from '../../database/precompileQuery.ts';

export async function insertNonce(database: Database, nonce: string, expiresAt: Date): Promise<void> {
  await database.insertInto('signInNonces').values({ nonce, expiresAt }).execute();
}

/** Deletes the nonce, and returns whether it was present and unexpired. */
export async function consumeNonce(database: Database, nonce: string, now: Date): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('signInNonces')
    .where('nonce', '=', nonce)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

type AppleUser = { appleUserId: string; email: string | null; encryptedAppleRefreshToken: string };

/** Returns the user's id. A token without an email address leaves the stored one unchanged. */
export async function upsertUser(database: Database, user: AppleUser): Promise<string> {
  const { id } = await database
    .insertInto('users')
    .values(user)
    .onConflict((conflict) =>
      conflict.column('appleUserId').doUpdateSet({
        email: user.email ?? undefined,
        encryptedAppleRefreshToken: user.encryptedAppleRefreshToken,
      }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function insertSession(database: Database, session: Insertable<Tables['sessions']>): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export const listSessions = precompileQuery(
  (database, getPlaceholder: GetPlaceholder<{ tokenHashes: readonly Buffer[] }>) =>
    database
      .selectFrom('sessions')
      .selectAll()
      .where('tokenHash', '=', database.fn.any(getPlaceholder('tokenHashes'))),
);

export async function updateSessionExpiry(database: Database, sessionId: string, expiresAt: Date): Promise<void> {
  await database.updateTable('sessions').set({ expiresAt }).where('id', '=', sessionId).execute();
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteExpiredCredentials(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('signInNonces').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
}

/** Ignores an account created after `eventTime`, which has one-second precision, so an old event cannot affect a new account. */
export async function findUserIdByAppleId(
  database: Database,
  appleUserId: string,
  eventTime: Date,
): Promise<string | undefined> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('appleUserId', '=', appleUserId)
    .where('createdAt', '<', new Date(eventTime.getTime() + 1000))
    .executeTakeFirst();
  return user?.id;
}

export async function updateUserEmail(database: Database, userId: string, email: string | null): Promise<void> {
  await database.updateTable('users').set({ email }).where('id', '=', userId).execute();
}

export async function revokeUserSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}
