import { PRODUCTS, type BillingPeriod } from '@creator/contracts/products';
import type { PaidTier } from '@creator/contracts/tiers';
import { z } from 'zod';
import type {
  AccountServices,
  PurchaseResult,
  StoreTransaction,
} from '../../../apps/mobile/src/device/account/AccountServices.ts';
import type { SystemServices } from '../../../apps/mobile/src/device/system/SystemServices.ts';
import { FakeAppleSignInButton } from './FakeAppleSignInButton.tsx';

const PRICES: Record<PaidTier, Record<BillingPeriod, number>> = {
  pro: { monthly: 17.99, annual: 143.88 },
  studio: { monthly: 39.99, annual: 323.88 },
};

const credentialSchema = z.object({ identityToken: z.string(), authorizationCode: z.string() });
const signedTransactionSchema = z.object({ signedTransaction: z.string() });
const authorizationSchema = z.object({ finalUrl: z.string() });

export type FakeAccountControls = {
  /** The Apple account on the phone. Null cancels the sign-in dialog. */
  appleUserId: string | null;
  isStoreAvailable: boolean;
  purchaseStatus: PurchaseResult['status'];
  activeTransactions: StoreTransaction[];
  finishedTransactionCount: number;
  /** Completes a purchase outside the app, as Ask to Buy does. */
  deliverPurchase: (productId: string, appAccountToken: string) => Promise<void>;
  /** What the user does on a platform's consent page. */
  authorizationAnswer: 'allow' | 'deny' | 'close';
  /** The account that the user picks on that page, without "@". */
  platformUsername: string;
};

/** Apple's dialogs and the OAuth browser, answered by the protocol fakes at `outsideServicesUrl`. */
export function createFakeAccount(
  outsideServicesUrl: string,
  { fetch, openUrl }: Pick<SystemServices, 'fetch' | 'openUrl'>,
): { services: AccountServices; controls: FakeAccountControls } {
  const transactionListeners = new Set<(transaction: StoreTransaction) => void>();

  async function postJson(path: string, body: object): Promise<unknown> {
    const response = await fetch(outsideServicesUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    return response.json();
  }

  async function createTransaction(productId: string, appAccountToken: string): Promise<StoreTransaction> {
    const transaction = {
      ...signedTransactionSchema.parse(
        await postJson('/app-store/device/transactions', { productId, appAccountToken }),
      ),
      finishTransaction: async (): Promise<void> => {
        controls.finishedTransactionCount += 1;
      },
    };
    controls.activeTransactions = [transaction];
    return transaction;
  }

  function assertStoreAvailable(): void {
    if (!controls.isStoreAvailable) throw new Error('The App Store is unavailable');
  }

  const controls: FakeAccountControls = {
    appleUserId: 'maya',
    isStoreAvailable: true,
    purchaseStatus: 'purchased',
    activeTransactions: [],
    finishedTransactionCount: 0,
    deliverPurchase: async (productId, appAccountToken) => {
      const transaction = await createTransaction(productId, appAccountToken);
      for (const listener of transactionListeners) listener(transaction);
    },
    authorizationAnswer: 'allow',
    platformUsername: 'mayalifts',
  };

  const services: AccountServices = {
    appleSignIn: {
      Button: FakeAppleSignInButton,
      requestCredential: async (nonce) => {
        const { appleUserId } = controls;
        return appleUserId === null
          ? null
          : credentialSchema.parse(await postJson('/apple/device/credentials', { appleUserId, nonce }));
      },
    },
    purchases: {
      loadProducts: async (productIds) => {
        assertStoreAvailable();
        return PRODUCTS.filter(({ productId }) => productIds.includes(productId)).map(
          ({ productId, tier, billingPeriod }) => {
            const price = PRICES[tier][billingPeriod];
            return { productId, price, displayPrice: `$${price}`, currencyCode: 'USD' };
          },
        );
      },
      purchaseProduct: async (productId, appAccountToken) => {
        assertStoreAvailable();
        const status = controls.purchaseStatus;
        return status === 'purchased'
          ? { status, transaction: await createTransaction(productId, appAccountToken) }
          : { status };
      },
      listActiveTransactions: async () => controls.activeTransactions,
      restorePurchases: async () => {
        assertStoreAvailable();
      },
      subscribeToTransactions: (listener) => {
        transactionListeners.add(listener);
        return () => transactionListeners.delete(listener);
      },
      openSubscriptionManagement: () => openUrl('https://apps.apple.com/account/subscriptions'),
    },
    oauthBrowser: {
      openAuthorization: async (authorizationUrl, redirectUrl) => {
        const { authorizationAnswer: answer, platformUsername: username } = controls;
        if (answer === 'close') return null;
        return authorizationSchema.parse(
          await postJson('/device/authorizations', { authorizationUrl, redirectUrl, answer, username }),
        ).finalUrl;
      },
    },
  };
  return { services, controls };
}
