import { sql } from 'kysely';
import type { Database, Tables } from '../../database/Database.ts';
import { precompileQuery, type GetPlaceholder } from '../../database/precompileQuery.ts';

export type StoredTransaction = Tables['appStoreTransactions'];

/** Keeps the users from being deleted until the database transaction ends. Returns the ids of those that exist. */
export async function lockExistingUsers(database: Database, userIds: (string | null)[]): Promise<string[]> {
  const users = await database.selectFrom('users').select('id').where('id', 'in', userIds).forKeyShare().execute();
  return users.map(({ id }) => id);
}

/** Creates the subscription if needed, locks it until the database transaction ends, and returns its owner's id. */
export async function lockSubscription(
  database: Database,
  originalTransactionId: string,
  environment: string,
): Promise<string | null> {
  const { userId } = await database
    .insertInto('subscriptions')
    .values({ originalTransactionId, environment })
    .onConflict((conflict) => conflict.column('originalTransactionId').doUpdateSet({ environment }))
    .returning('userId')
    .executeTakeFirstOrThrow();
  return userId;
}

export async function setSubscriptionOwner(
  database: Database,
  originalTransactionId: string,
  userId: string | null,
): Promise<void> {
  await database
    .updateTable('subscriptions')
    .set({ userId })
    .where('originalTransactionId', '=', originalTransactionId)
    .execute();
}

/** The existing user who made the subscription's most recent purchase in the app. */
export async function findLatestBuyerId(
  database: Database,
  originalTransactionId: string,
): Promise<string | undefined> {
  const buyer = await database
    .selectFrom('appStoreTransactions')
    .innerJoin('users', 'users.id', 'buyerId')
    .select('users.id')
    .where('originalTransactionId', '=', originalTransactionId)
    .orderBy('purchasedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return buyer?.id;
}

/** Keeps the version that Apple signed last, so that an old copy cannot undo a refund. */
export async function upsertTransaction(
  database: Database,
  transaction: Omit<StoredTransaction, 'buyerId' | 'gracePeriodExpiresAt'>,
  appAccountToken: string | null,
): Promise<void> {
  const buyerId = database.selectFrom('users').select('id').where('id', '=', appAccountToken);
  await database
    .insertInto('appStoreTransactions')
    .values({ ...transaction, buyerId })
    .onConflict((conflict) =>
      conflict
        .column('transactionId')
        .doUpdateSet(transaction)
        .where('appStoreTransactions.signedAt', '<', transaction.signedAt),
    )
    .execute();
}

export async function extendGracePeriod(database: Database, transactionId: string, expiresAt: Date): Promise<void> {
  await database
    .updateTable('appStoreTransactions')
    .set({ gracePeriodExpiresAt: sql`greatest(grace_period_expires_at, ${expiresAt})` })
    .where('transactionId', '=', transactionId)
    .execute();
}

export const listUserTransactions = precompileQuery((database, getPlaceholder: GetPlaceholder<{ userId: string }>) =>
  database
    .selectFrom('appStoreTransactions')
    .innerJoin('subscriptions', 'subscriptions.originalTransactionId', 'appStoreTransactions.originalTransactionId')
    .selectAll('appStoreTransactions')
    .where('subscriptions.userId', '=', getPlaceholder('userId')),
);
