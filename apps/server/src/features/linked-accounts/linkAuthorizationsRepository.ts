import type { Database, Tables } from '../../database/Database.ts';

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
