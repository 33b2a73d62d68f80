import type { Database, Tables } from '../../database/Database.ts';

export async function upsertPushToken(database: Database, row: Tables['pushTokens']): Promise<void> {
  await database
    .insertInto('pushTokens')
    .values(row)
    .onConflict((conflict) => conflict.column('pushToken').doUpdateSet(row))
    .execute();
}

export async function deleteSessionPushToken(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
}

export async function deletePushToken(database: Database, pushToken: string): Promise<void> {
  await database.deleteFrom('pushTokens').where('pushToken', '=', pushToken).execute();
}

/** Keeps the session from being deleted until the transaction ends. Returns whether it exists. */
export async function lockSession(transaction: Database, sessionId: string): Promise<boolean> {
  const session = await transaction
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forKeyShare()
    .executeTakeFirst();
  return session !== undefined;
}

/** Excludes the tokens of expired sessions. */
export async function listUserPushTokens(database: Database, userId: string, now: Date): Promise<string[]> {
  const rows = await database
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .select('pushToken')
    .where('pushTokens.userId', '=', userId)
    .where('sessions.expiresAt', '>', now)
    .execute();
  return rows.map((row) => row.pushToken);
}

export async function findUserEmail(database: Database, userId: string): Promise<string | null> {
  const user = await database.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirst();
  return user?.email ?? null;
}
