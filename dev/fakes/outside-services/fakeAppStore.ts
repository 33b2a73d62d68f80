import { randomInt } from 'node:crypto';
import { findProduct } from '@creator/contracts/products';
import dayjs from 'dayjs';
import type { FastifyInstance } from 'fastify';
import { SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';
import type { AppStoreVerifierOptions } from '../../../apps/server/src/adapters/app-store/createAppStoreVerifier.ts';
import type { Clock } from '../../../apps/server/src/dependencies.ts';
import { createCertificateChain } from './createCertificateChain.ts';
import { FAKE_BUNDLE_ID } from './fakeAppleIdentity.ts';

/** Fields of Apple's JWSTransactionDecodedPayload. Omitted ones describe a new subscription bought now. */
const transactionFieldsSchema = z.looseObject({ productId: z.string(), purchaseDate: z.number().optional() });
type TransactionFields = z.infer<typeof transactionFieldsSchema>;

export type FakeAppStore = {
  verifierOptions: AppStoreVerifierOptions;
  signTransaction: (fields: TransactionFields) => Promise<string>;
  registerRoutes: (server: FastifyInstance) => void;
};

/** Signs payloads as the App Store does, with its own root certificate. */
export async function createFakeAppStore(clock: Clock): Promise<FakeAppStore> {
  const { root, intermediate, leaf } = await createCertificateChain();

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

  function registerRoutes(server: FastifyInstance): void {
    // Not part of Apple's protocol: the fake StoreKit of the app calls it.
    server.post('/app-store/device/transactions', async (request) => ({
      signedTransaction: await signTransaction(transactionFieldsSchema.parse(request.body)),
    }));
  }

  return {
    verifierOptions: {
      rootCertificates: [root.der],
      shouldCheckRevocation: false,
      bundleId: FAKE_BUNDLE_ID,
      appAppleId: 1,
    },
    signTransaction,
    registerRoutes,
  };
}
