import { randomInt, randomUUID } from 'node:crypto';
import { findProduct } from '@creator/contracts/products';
import dayjs from 'dayjs';
import type { FastifyInstance } from 'fastify';
import { decodeJwt, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';
import type { AppStoreVerifierOptions } from '../../../apps/server/src/adapters/app-store/createAppStoreVerifier.ts';
import type { Clock } from '../../../apps/server/src/dependencies.ts';
import { appStoreNotificationRoute } from '../../../apps/server/src/features/billing/billingRoutes.ts';
import { createCertificateChain } from './createCertificateChain.ts';
import { FAKE_BUNDLE_ID } from './fakeAppleIdentity.ts';

/** Fields of Apple's JWSTransactionDecodedPayload. Omitted ones describe a new subscription bought now. */
const transactionFieldsSchema = z.looseObject({ productId: z.string(), purchaseDate: z.number().optional() });
type TransactionFields = z.infer<typeof transactionFieldsSchema>;

type Notification = { notificationType: string; transaction?: TransactionFields; gracePeriodExpiresDate?: number };

export type FakeAppStore = {
  verifierOptions: AppStoreVerifierOptions;
  signTransaction: (fields: TransactionFields) => Promise<string>;
  signNotification: (notification: Notification) => Promise<string>;
  /** Notifies the server of a refund of every purchase that a fake device has made for the user since the fakes started. */
  refundPurchases: (userId: string) => Promise<void>;
  registerRoutes: (server: FastifyInstance) => void;
};

/** Signs payloads as the App Store does, with its own root certificate. It sends notifications to `apiUrl`. */
export async function createFakeAppStore(clock: Clock, apiUrl: string): Promise<FakeAppStore> {
  const { root, intermediate, leaf } = await createCertificateChain();
  const devicePurchases: TransactionFields[] = [];

  function signPayload(payload: JWTPayload): Promise<string> {
    return new SignJWT({ signedDate: clock.getCurrentTime().getTime(), ...payload })
      .setProtectedHeader({ alg: 'ES256', x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')) })
      .sign(leaf.privateKey);
  }

  function signTransaction(fields: TransactionFields): Promise<string> {
    const transactionId = String(randomInt(2 ** 47));
    const purchaseDate = fields.purchaseDate ?? clock.getCurrentTime().getTime();
    const periodUnit = findProduct(fields.productId)?.billingPeriod === 'annual' ? 'year' : 'month';
    return signPayload({
      transactionId,
      originalTransactionId: transactionId,
      bundleId: FAKE_BUNDLE_ID,
      environment: 'Sandbox',
      type: 'Auto-Renewable Subscription',
      purchaseDate,
      expiresDate: dayjs(purchaseDate).add(1, periodUnit).valueOf(),
      ...fields,
    });
  }

  async function signNotification({
    notificationType,
    transaction,
    gracePeriodExpiresDate,
  }: Notification): Promise<string> {
    const environment = 'Sandbox';
    const signedParts = transaction && {
      signedTransactionInfo: await signTransaction(transaction),
      signedRenewalInfo: await signPayload({ environment, productId: transaction.productId, gracePeriodExpiresDate }),
    };
    return signPayload({
      notificationType,
      notificationUUID: randomUUID(),
      version: '2.0',
      data: { bundleId: FAKE_BUNDLE_ID, environment, ...signedParts },
    });
  }

  async function refundPurchases(userId: string): Promise<void> {
    const nowMs = clock.getCurrentTime().getTime();
    for (const purchase of devicePurchases.filter(({ appAccountToken }) => appAccountToken === userId)) {
      const signedPayload = await signNotification({
        notificationType: 'REFUND',
        transaction: { ...purchase, revocationDate: nowMs, signedDate: nowMs },
      });
      await fetch(apiUrl + appStoreNotificationRoute.path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ signedPayload }),
      });
    }
  }

  // These routes are not part of Apple's protocol: the app's fake StoreKit and the preview's controls call them.
  function registerRoutes(server: FastifyInstance): void {
    server.post('/app-store/device/transactions', async (request) => {
      const signedTransaction = await signTransaction(transactionFieldsSchema.parse(request.body));
      devicePurchases.push(transactionFieldsSchema.parse(decodeJwt(signedTransaction)));
      return { signedTransaction };
    });

    server.post('/app-store/refunds', async (request) => {
      await refundPurchases(z.object({ userId: z.string() }).parse(request.body).userId);
      return {};
    });
  }

  return {
    verifierOptions: {
      rootCertificates: [root.der],
      shouldCheckRevocation: false,
      bundleId: FAKE_BUNDLE_ID,
      appAppleId: 1,
    },
    signTransaction,
    signNotification,
    refundPurchases,
    registerRoutes,
  };
}
