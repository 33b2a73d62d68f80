import type { StoredTransaction } from './billingRepository.ts';

/** How far Apple's clock may be ahead of ours. */
const CLOCK_SKEW_MS = 5 * 60_000;

export function getEntitlementEnd({ expiresAt, gracePeriodExpiresAt }: StoredTransaction): Date {
  return gracePeriodExpiresAt && gracePeriodExpiresAt > expiresAt ? gracePeriodExpiresAt : expiresAt;
}

/**
 * The transaction that entitles its user at `now`; the highest tier when several subscriptions do.
 * A subscription is decided by its latest transaction that has begun: an upgrade replaces the earlier
 * one at once, and a renewal that Apple charges in advance waits for its period.
 */
export function selectActiveTransaction(transactions: StoredTransaction[], now: Date): StoredTransaction | undefined {
  const begunTransactions = transactions
    .filter(({ purchasedAt }) => purchasedAt.getTime() <= now.getTime() + CLOCK_SKEW_MS)
    .sort((left, right) => left.purchasedAt.getTime() - right.purchasedAt.getTime());
  const latestTransactions = new Map(
    begunTransactions.map((transaction) => [transaction.originalTransactionId, transaction]),
  );
  const activeTransactions = [...latestTransactions.values()].filter(
    (transaction) => !transaction.isRevoked && !transaction.isUpgraded && getEntitlementEnd(transaction) > now,
  );
  return activeTransactions.find(({ tier }) => tier === 'studio') ?? activeTransactions[0];
}
