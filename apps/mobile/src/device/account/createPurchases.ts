import * as StoreKit from 'expo-iap';
import { hasErrorCode } from '../hasErrorCode.ts';
import { toUnsubscribe } from '../Unsubscribe.ts';
import type { Purchases, StoreTransaction } from './AccountServices.ts';

/** A purchase without a signed transaction is still pending, and is left out. */
function toTransactions(purchases: StoreKit.Purchase[]): StoreTransaction[] {
  return purchases.flatMap((purchase) =>
    purchase.purchaseToken
      ? [
          {
            signedTransaction: purchase.purchaseToken,
            finishTransaction: () => StoreKit.finishTransaction({ purchase, isConsumable: false }),
          },
        ]
      : [],
  );
}

export function createPurchases(): Purchases {
  let isConnected = false;

  async function connectToStore(): Promise<void> {
    isConnected ||= await StoreKit.initConnection();
  }

  return {
    loadProducts: async (productIds) => {
      await connectToStore();
      const products = await StoreKit.fetchProducts({ skus: productIds, type: 'subs' });
      return (products ?? []).flatMap(({ id, displayPrice, price, currency }) =>
        typeof price === 'number' ? [{ productId: id, displayPrice, price, currencyCode: currency }] : [],
      );
    },

    purchaseProduct: async (productId, appAccountToken) => {
      await connectToStore();
      try {
        const purchases = await StoreKit.requestPurchase({
          type: 'subs',
          request: { apple: { sku: productId, appAccountToken } },
        });
        const [transaction] = toTransactions([purchases ?? []].flat());
        return transaction ? { status: 'purchased', transaction } : { status: 'pending' };
      } catch (error) {
        if (hasErrorCode(error, StoreKit.ErrorCode.UserCancelled)) return { status: 'cancelled' };
        if (hasErrorCode(error, StoreKit.ErrorCode.DeferredPayment)) return { status: 'pending' };
        throw error;
      }
    },

    listActiveTransactions: async () => {
      await connectToStore();
      return toTransactions(await StoreKit.getAvailablePurchases({ onlyIncludeActiveItemsIOS: true }));
    },

    restorePurchases: async () => {
      await connectToStore();
      await StoreKit.restorePurchases();
    },

    subscribeToTransactions: (listener) => {
      const subscription = StoreKit.purchaseUpdatedListener((purchase) => {
        for (const transaction of toTransactions([purchase])) listener(transaction);
      });
      // Connecting delivers the unfinished transactions. After a failure, the next call connects again.
      connectToStore().catch(() => undefined);
      return toUnsubscribe(subscription);
    },

    openSubscriptionManagement: async () => {
      await connectToStore();
      await StoreKit.deepLinkToSubscriptions();
    },
  };
}
