import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/Database.ts';
import { precompileQuery, type GetPlaceholder } from '../../database/precompileQuery.ts';
import { withCamelCaseJson } from '../../database/withCamelCaseJson.ts';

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
const queryUserData = precompileQuery((database, getPlaceholder: GetPlaceholder<{ userId: string }>) => {
  const userId = getPlaceholder('userId');
  const queries = {
    users: database.selectFrom('users').select(['id', 'email', 'createdAt']).where('id', '=', userId),
    purchases: database
      .selectFrom('appStoreTransactions')
      .innerJoin('subscriptions', 'subscriptions.originalTransactionId', 'appStoreTransactions.originalTransactionId')
      .select(['transactionId', 'tier', 'purchasedAt', 'expiresAt', 'isRevoked'])
      .where('userId', '=', userId),
    lifetimeCounts: database
      .selectFrom('lifetimeCounts')
      .select(['ideaCount', 'firstCutCount'])
      .where('userId', '=', userId),
    generations: database.selectFrom('generations').select(['updatedAt', 'reply']).where('userId', '=', userId),
    referrals: database
      .selectFrom('referrals')
      .select(['code', 'referredCount', 'hasEnteredCode'])
      .where('userId', '=', userId),
    linkedAccounts: database
      .selectFrom('linkedAccounts')
      .select(['id', 'brandId', 'platform', 'handle', 'status'])
      .where('userId', '=', userId),
    videos: database.selectFrom('media').select(['id', 'byteCount', 'durationMs']).where('userId', '=', userId),
    posts: database
      .selectFrom('posts')
      .select(['id', 'brandId', 'handle', 'title', 'caption', 'hashtags', 'options'])
      .select(['state', 'scheduledAt', 'publishedAt', 'permalink', 'failure'])
      .where('userId', '=', userId),
    postMetrics: database
      .selectFrom('postMetrics')
      .select(['postId', 'viewSnapshots', 'averageWatchMs', 'retentionCurve'])
      .where('userId', '=', userId),
    reviewLinks: database
      .selectFrom('reviewLinks')
      .select(['id', 'title', 'brandName', 'createdAt', 'expiresAt', 'revokedAt', 'decision'])
      .where('userId', '=', userId),
    reviewComments: database
      .selectFrom('reviewComments')
      .innerJoin('reviewLinks', 'reviewLinks.id', 'reviewLinkId')
      .select(['reviewLinkId', 'authorName', 'text', 'outputMs', 'reviewComments.createdAt'])
      .where('userId', '=', userId),
  };
  // One statement, so that the tables are consistent with each other.
  return database.selectNoFrom(
    Object.entries(queries).map(([name, query]) => jsonArrayFrom<Record<string, unknown>>(query).as(name)),
  );
});

export async function readUserData(
  database: Database,
  userId: string,
): Promise<Record<string, Record<string, unknown>[]>> {
  const [userData = {}] = await queryUserData(withCamelCaseJson(database), { userId });
  return userData;
}
