import type { Database } from '../../database/Database.ts';

/** The foreign keys delete the user's other rows. Returns the user's encrypted Apple refresh token. */
export async function deleteUser(transaction: Database, userId: string): Promise<string> {
  const user = await transaction
    .deleteFrom('users')
    .where('id', '=', userId)
    .returning('encryptedAppleRefreshToken')
    .executeTakeFirstOrThrow();
  return user.encryptedAppleRefreshToken;
}

/** Columns are listed one by one, so that a secret in a new column is never exported by default. */
export async function readUserData(
  database: Database,
  userId: string,
): Promise<Record<string, Record<string, unknown>[]>> {
  return {
    users: await database.selectFrom('users').select(['id', 'email', 'createdAt']).where('id', '=', userId).execute(),
    purchases: await database
      .selectFrom('appStoreTransactions')
      .innerJoin('subscriptions', 'subscriptions.originalTransactionId', 'appStoreTransactions.originalTransactionId')
      .select(['transactionId', 'tier', 'purchasedAt', 'expiresAt', 'isRevoked'])
      .where('userId', '=', userId)
      .execute(),
    lifetimeCounts: await database
      .selectFrom('lifetimeCounts')
      .select(['ideaCount', 'firstCutCount'])
      .where('userId', '=', userId)
      .execute(),
    generations: await database
      .selectFrom('generations')
      .select(['updatedAt', 'reply'])
      .where('userId', '=', userId)
      .execute(),
    referrals: await database
      .selectFrom('referrals')
      .select(['code', 'referredCount', 'hasEnteredCode'])
      .where('userId', '=', userId)
      .execute(),
    linkedAccounts: await database
      .selectFrom('linkedAccounts')
      .select(['id', 'brandId', 'platform', 'handle', 'status'])
      .where('userId', '=', userId)
      .execute(),
    videos: await database
      .selectFrom('media')
      .select(['id', 'byteCount', 'durationMs'])
      .where('userId', '=', userId)
      .execute(),
    posts: await database
      .selectFrom('posts')
      .select(['id', 'brandId', 'handle', 'title', 'caption', 'hashtags', 'options'])
      .select(['state', 'scheduledAt', 'publishedAt', 'permalink', 'failure'])
      .where('userId', '=', userId)
      .execute(),
    postMetrics: await database
      .selectFrom('postMetrics')
      .select(['postId', 'viewSnapshots', 'averageWatchMs', 'retentionCurve'])
      .where('userId', '=', userId)
      .execute(),
    reviewLinks: await database
      .selectFrom('reviewLinks')
      .select(['id', 'title', 'brandName', 'createdAt', 'expiresAt', 'revokedAt', 'decision'])
      .where('userId', '=', userId)
      .execute(),
    reviewComments: await database
      .selectFrom('reviewComments')
      .innerJoin('reviewLinks', 'reviewLinks.id', 'reviewLinkId')
      .select(['reviewLinkId', 'authorName', 'text', 'outputMs', 'reviewComments.createdAt'])
      .where('userId', '=', userId)
      .execute(),
  };
}
