import type { Database, Tables } from '../../database/Database.ts';

export type StoredTransaction = Tables['appStoreTransactions'];

/** Assigns a new or ownerless subscription to `userId`, and returns the id of its owner. */
export async function claimSubscription(
  database: Database,
  subscription: Tables['subscriptions'],
): Promise<string | null> {
  const { userId } = await database
    .insertInto('subscriptions')
    .values(subscription)
    .onConflict((conflict) =>
      conflict
        .column('originalTransactionId')
        .doUpdateSet(({ fn }) => ({ userId: fn.coalesce('subscriptions.userId', 'excluded.userId') })),
    )
    .returning('userId')
    .executeTakeFirstOrThrow();
  return userId;
}

/** Keeps the version that Apple signed last, so that an old copy cannot undo a refund. */
export async function upsertTransaction(database: Database, transaction: StoredTransaction): Promise<void> {
  await database
    .insertInto('appStoreTransactions')
    .values(transaction)
    .onConflict((conflict) =>
      conflict
        .column('transactionId')
        .doUpdateSet(transaction)
        .where('appStoreTransactions.signedAt', '<', transaction.signedAt),
    )
    .execute();
}

export function listUserTransactions(database: Database, userId: string): Promise<StoredTransaction[]> {
  return database
    .selectFrom('appStoreTransactions')
    .innerJoin('subscriptions', 'subscriptions.originalTransactionId', 'appStoreTransactions.originalTransactionId')
    .selectAll('appStoreTransactions')
    .where('subscriptions.userId', '=', userId)
    .orderBy('purchasedAt', 'desc')
    .execute();
}
