import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { findProduct } from '@creator/contracts/products';
import { z } from 'zod';
import type { AppStoreTransaction, AppStoreVerifier, VerificationResult } from './AppStoreVerifier.ts';

export type AppStoreVerifierOptions = {
  /** DER-encoded. */
  rootCertificates: Buffer[];
  shouldCheckRevocation: boolean;
  bundleId: string;
  appAppleId: number;
};

/** How the Production verifier refuses a payload that the Sandbox verifier may accept. */
const OTHER_ENVIRONMENT_STATUSES = [VerificationStatus.INVALID_ENVIRONMENT, VerificationStatus.INVALID_APP_IDENTIFIER];

const transactionPayloadSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  environment: z.string(),
  appAccountToken: z.guid().optional(),
  productId: z.string(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  gracePeriodExpiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
  isUpgraded: z.boolean().default(false),
  signedDate: z.number(),
});

function parseTransaction(decodedPayload: unknown): VerificationResult<AppStoreTransaction> {
  const { data } = transactionPayloadSchema.safeParse(decodedPayload);
  const product = data && findProduct(data.productId);
  if (!product) return { status: 'invalid', reason: 'productId is not a subscription of this app' };
  return {
    status: 'verified',
    payload: {
      transactionId: data.transactionId,
      originalTransactionId: data.originalTransactionId,
      environment: data.environment,
      appAccountToken: data.appAccountToken?.toLowerCase() ?? null,
      tier: product.tier,
      purchasedAt: new Date(data.purchaseDate),
      expiresAt: new Date(data.expiresDate),
      gracePeriodExpiresAt: data.gracePeriodExpiresDate ? new Date(data.gracePeriodExpiresDate) : null,
      isRevoked: data.revocationDate !== undefined,
      isUpgraded: data.isUpgraded,
      signedAt: new Date(data.signedDate),
    },
  };
}

/** Verifies the notification and the two payloads inside it. Resolves to its transaction with the grace period's end, if any. */
async function decodeNotification(verifier: SignedDataVerifier, signedPayload: string): Promise<object | null> {
  const { signedTransactionInfo, signedRenewalInfo } =
    (await verifier.verifyAndDecodeNotification(signedPayload)).data ?? {};
  if (!signedTransactionInfo) return null;
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const renewalInfo = signedRenewalInfo ? await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo) : null;
  return { ...transaction, gracePeriodExpiresDate: renewalInfo?.gracePeriodExpiresDate };
}

export function createAppStoreVerifier(options: AppStoreVerifierOptions): AppStoreVerifier {
  // App Review sends Sandbox purchases to the production server. The library's Xcode and LocalTesting
  // verifiers accept unsigned payloads, so they are never created.
  const createVerifier = (environment: Environment): SignedDataVerifier =>
    new SignedDataVerifier(
      options.rootCertificates,
      options.shouldCheckRevocation,
      environment,
      options.bundleId,
      options.appAppleId,
    );
  const verifiers = [createVerifier(Environment.PRODUCTION), createVerifier(Environment.SANDBOX)];

  async function verifyInEitherEnvironment<Payload>(
    decodePayload: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<VerificationResult<Payload>> {
    for (const verifier of verifiers) {
      try {
        return { status: 'verified', payload: await decodePayload(verifier) };
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) return { status: 'unavailable' };
        if (!OTHER_ENVIRONMENT_STATUSES.includes(error.status))
          return { status: 'invalid', reason: VerificationStatus[error.status] };
      }
    }
    return { status: 'invalid', reason: 'The payload belongs to another app or environment' };
  }

  return {
    verifyTransaction: async (signedTransaction) => {
      const result = await verifyInEitherEnvironment((verifier) =>
        verifier.verifyAndDecodeTransaction(signedTransaction),
      );
      return result.status === 'verified' ? parseTransaction(result.payload) : result;
    },

    verifyNotification: async (signedPayload) => {
      const result = await verifyInEitherEnvironment((verifier) => decodeNotification(verifier, signedPayload));
      if (result.status !== 'verified') return result;
      return result.payload ? parseTransaction(result.payload) : { status: 'verified', payload: null };
    },
  };
}
