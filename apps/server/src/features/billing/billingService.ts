import type { Entitlement } from '@creator/contracts/billingApi';
import { tierSchema } from '@creator/contracts/tiers';
import type {
  AppStoreTransaction,
  AppStoreVerifier,
  VerificationResult,
} from '../../adapters/app-store/AppStoreVerifier.ts';
import type { Database } from '../../database/Database.ts';
import { UserDeletedError } from '../../database/runUserTransaction.ts';
import type { CoreDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import {
  extendGracePeriod,
  findLatestBuyerId,
  listUserTransactions,
  lockExistingUsers,
  lockSubscription,
  setSubscriptionOwner,
  upsertTransaction,
  type StoredTransaction,
} from './billingRepository.ts';
import { getEntitlementEnd, selectActiveTransaction } from './selectActiveTransaction.ts';

type EntitlementDependencies = Pick<CoreDependencies, 'database' | 'clock'>;
export type BillingDependencies = EntitlementDependencies & { appStoreVerifier: AppStoreVerifier };

/** The current transaction of the subscription that entitles the user now. */
export async function findActiveSubscription(
  { database, clock }: EntitlementDependencies,
  userId: string,
): Promise<StoredTransaction | undefined> {
  return selectActiveTransaction(await listUserTransactions(database, { userId }), clock.getCurrentTime());
}

export async function getEntitlement(
  { database, clock }: EntitlementDependencies,
  userId: string,
): Promise<Entitlement> {
  const transactions = await listUserTransactions(database, { userId });
  const highestTier =
    tierSchema.options.findLast((tier) => transactions.some((entry) => entry.tier === tier)) ?? 'free';
  const subscription = selectActiveTransaction(transactions, clock.getCurrentTime());
  if (!subscription) return { tier: 'free', highestTier, expiresAt: null };
  return { tier: subscription.tier, highestTier, expiresAt: getEntitlementEnd(subscription).toISOString() };
}

function getVerifiedPayload<Payload>(result: VerificationResult<Payload>): Payload {
  if (result.status === 'unavailable')
    throw new ApiError('unavailable', "Apple's certificate status service is unreachable");
  if (result.status === 'invalid')
    throw new ApiError('invalidRequest', `The signed payload is invalid: ${result.reason}`);
  return result.payload;
}

/**
 * Stores the transaction, and returns the id of the one user whom its subscription entitles: the latest
 * buyer, or after that account's deletion, the first user who restores it.
 */
function storeTransaction(
  database: Database,
  appStoreTransaction: AppStoreTransaction,
  submitterId: string | null,
): Promise<string | null> {
  const { environment, appAccountToken, gracePeriodExpiresAt, ...columns } = appStoreTransaction;
  const { transactionId, originalTransactionId } = columns;
  return database.transaction().execute(async (transaction) => {
    // Account deletion locks the user and then the subscription, so the other order could deadlock.
    const existingUserIds = await lockExistingUsers(transaction, [appAccountToken, submitterId]);
    if (submitterId && !existingUserIds.includes(submitterId)) throw new UserDeletedError(submitterId);
    const previousOwnerId = await lockSubscription(transaction, originalTransactionId, environment);
    await upsertTransaction(transaction, columns, appAccountToken);
    if (gracePeriodExpiresAt) await extendGracePeriod(transaction, transactionId, gracePeriodExpiresAt);
    const ownerId = (await findLatestBuyerId(transaction, originalTransactionId)) ?? previousOwnerId ?? submitterId;
    if (ownerId !== previousOwnerId) await setSubscriptionOwner(transaction, originalTransactionId, ownerId);
    return ownerId;
  });
}

export async function submitTransaction(
  dependencies: BillingDependencies,
  userId: string,
  signedTransaction: string,
): Promise<Entitlement> {
  const transaction = getVerifiedPayload(await dependencies.appStoreVerifier.verifyTransaction(signedTransaction));
  if ((await storeTransaction(dependencies.database, transaction, userId)) !== userId) {
    throw new ApiError('conflict', 'The subscription belongs to another user', {
      userMessage: 'This subscription belongs to another account. Sign in with that Apple Account to use it.',
    });
  }
  return getEntitlement(dependencies, userId);
}

/** The notification's type is ignored: the tier derives from stored transactions, so delivery order and duplicates do not matter. */
export async function handleAppStoreNotification(
  { database, appStoreVerifier }: BillingDependencies,
  signedPayload: string,
): Promise<void> {
  const transaction = getVerifiedPayload(await appStoreVerifier.verifyNotification(signedPayload));
  if (transaction) await storeTransaction(database, transaction, null);
}
