import { CompiledQuery } from 'kysely';
import type { Database } from '../../database/Database.ts';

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

export async function insertSession(
  database: Database,
  session: { tokenHash: Buffer; userId: string; expiresAt: Date },
): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

type StoredSession = { id: string; userId: string; expiresAt: Date };

/** Almost every request runs this query, so it skips the query builder. */
export async function findStoredSession(database: Database, tokenHash: Buffer): Promise<StoredSession | undefined> {
  const { rows } = await database.executeQuery<StoredSession>(
    CompiledQuery.raw('select id, user_id, expires_at from sessions where token_hash = $1', [tokenHash]),
  );
  return rows[0];
}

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
