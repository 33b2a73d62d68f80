import type { PaidTier } from '@creator/contracts/tiers';

export type AppStoreTransaction = {
  transactionId: string;
  /** The same for every transaction of one subscription. */
  originalTransactionId: string;
  environment: string;
  /** The id of the user who started the purchase in the app. */
  appAccountToken: string | null;
  tier: PaidTier;
  purchasedAt: Date;
  expiresAt: Date;
  /** Only a notification has it. */
  gracePeriodExpiresAt: Date | null;
  isRevoked: boolean;
  isUpgraded: boolean;
  signedAt: Date;
};

export type VerificationResult<Payload> =
  | { status: 'verified'; payload: Payload }
  | { status: 'invalid'; reason: string }
  /** Apple's certificate status service did not answer. */
  | { status: 'unavailable' };

export type AppStoreVerifier = {
  /** An expired or refunded transaction is verified too. */
  verifyTransaction: (signedTransaction: string) => Promise<VerificationResult<AppStoreTransaction>>;
  /** The payload is null for a notification without a transaction, such as `TEST`. */
  verifyNotification: (signedPayload: string) => Promise<VerificationResult<AppStoreTransaction | null>>;
};
