import { ApiError } from '../http/ApiError.ts';
import type { Database } from './Database.ts';

/** The user was deleted after the request or job began. */
export class UserDeletedError extends ApiError {
  constructor(userId: string) {
    super('unauthorized', `userId (${userId}) no longer exists`);
    this.name = 'UserDeletedError';
  }
}

/** Locks the user's row first, so one user's transactions commit in order and never overlap account deletion. */
export function runUserTransaction<Result>(
  database: Database,
  userId: string,
  runQueries: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const user = await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!user) throw new UserDeletedError(userId);
    return runQueries(transaction);
  });
}

/** For a job, which has nothing left to do for a user who has been deleted. Then it resolves to undefined. */
export async function runUserTransactionUnlessDeleted<Result>(
  database: Database,
  userId: string,
  runQueries: (transaction: Database) => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await runUserTransaction(database, userId, runQueries);
  } catch (error) {
    if (error instanceof UserDeletedError) return undefined;
    throw error;
  }
}
