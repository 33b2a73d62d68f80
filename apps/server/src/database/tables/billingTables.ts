import type { PaidTier } from '@creator/contracts/tiers';

export type BillingTables = {
  subscriptions: {
    originalTransactionId: string;
    /** Null after the account is deleted. The row stays, because paid usage is counted per subscription. */
    userId: string | null;
    environment: string;
  };
  appStoreTransactions: {
    transactionId: string;
    originalTransactionId: string;
    tier: PaidTier;
    purchasedAt: Date;
    expiresAt: Date;
    /** Set when the renewal after this transaction failed, and Apple granted a grace period. */
    gracePeriodExpiresAt: Date | null;
    /** The user that the purchase's `appAccountToken` names, while that user exists. */
    buyerId: string | null;
    isRevoked: boolean;
    isUpgraded: boolean;
    /** When Apple signed this version of the transaction. An older version never replaces a newer one. */
    signedAt: Date;
  };
};
