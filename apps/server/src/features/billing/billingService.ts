import type { Entitlement } from '@creator/contracts/billingApi';
import type { PaidTier } from '@creator/contracts/tiers';
import type { AppStoreVerifier } from '../../adapters/app-store/AppStoreVerifier.ts';
import type { CoreDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { claimSubscription, listUserTransactions, upsertTransaction } from './billingRepository.ts';

type EntitlementDependencies = Pick<CoreDependencies, 'database' | 'clock'>;
export type BillingDependencies = EntitlementDependencies & { appStoreVerifier: AppStoreVerifier };

export type ActiveSubscription = {
  originalTransactionId: string;
  tier: PaidTier;
  /** The start of the current transaction, from which billing months are counted. */
  purchasedAt: Date;
  expiresAt: Date;
};

/** The subscription that entitles the user now; the highest tier when there are several. */
export async function findActiveSubscription(
  { database, clock }: EntitlementDependencies,
  userId: string,
): Promise<ActiveSubscription | null> {
  const now = clock.getCurrentTime();
  const activeTransactions = (await listUserTransactions(database, userId)).filter(
    (transaction) => !transaction.isRevoked && !transaction.isUpgraded && transaction.expiresAt > now,
  );
  return activeTransactions.find((transaction) => transaction.tier === 'studio') ?? activeTransactions[0] ?? null;
}

export async function getEntitlement(dependencies: EntitlementDependencies, userId: string): Promise<Entitlement> {
  const subscription = await findActiveSubscription(dependencies, userId);
  return subscription
    ? { tier: subscription.tier, expiresAt: subscription.expiresAt.toISOString() }
    : { tier: 'free', expiresAt: null };
}

export async function submitTransaction(
  dependencies: BillingDependencies,
  userId: string,
  signedTransaction: string,
): Promise<Entitlement> {
  const verification = await dependencies.appStoreVerifier.verifyTransaction(signedTransaction);
  if (verification.status === 'unavailable')
    throw new ApiError('unavailable', "Apple's certificate status service is unreachable");
  if (verification.status === 'invalid')
    throw new ApiError('invalidRequest', `signedTransaction is invalid: ${verification.reason}`);

  const { environment, appAccountToken, ...transaction } = verification.payload;
  const ownerId = await claimSubscription(dependencies.database, {
    originalTransactionId: transaction.originalTransactionId,
    userId,
    environment,
  });
  await upsertTransaction(dependencies.database, transaction);
  if (ownerId !== userId) {
    throw new ApiError('conflict', 'The subscription belongs to another user', {
      userMessage: 'This subscription belongs to another account. Sign in with that Apple Account to use it.',
    });
  }
  return getEntitlement(dependencies, userId);
}
