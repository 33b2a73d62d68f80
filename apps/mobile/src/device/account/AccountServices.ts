import type { ComponentType } from 'react';
import type { Unsubscribe } from '../Unsubscribe.ts';

export type AppleCredential = { identityToken: string; authorizationCode: string };
export type AppleSignInButtonProps = { colorScheme: 'light' | 'dark'; height: number; onPress: () => void };

export type AppleSignIn = {
  /** The system's own button. */
  Button: ComponentType<AppleSignInButtonProps>;
  /** Resolves to null on Cancel. */
  requestCredential: (nonce: string) => Promise<AppleCredential | null>;
};

export type StoreProduct = {
  productId: string;
  /** Formatted by the App Store. */
  displayPrice: string;
  price: number;
  /** ISO 4217. */
  currencyCode: string;
};

export type StoreTransaction = {
  signedTransaction: string;
  /** Call only after the server has stored the transaction; StoreKit delivers it again until then. */
  finishTransaction: () => Promise<void>;
};

export type PurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  /** Ask to Buy: an approved purchase arrives later through `subscribeToTransactions`. */
  | { status: 'pending' }
  | { status: 'cancelled' };

/** StoreKit. Each function rejects when the App Store is unavailable. */
export type Purchases = {
  loadProducts: (productIds: string[]) => Promise<StoreProduct[]>;
  purchaseProduct: (productId: string, appAccountToken: string) => Promise<PurchaseResult>;
  /** The subscriptions that the phone knows to be active. It shows no prompt. */
  listActiveTransactions: () => Promise<StoreTransaction[]>;
  /** Asks the App Store for the account's subscriptions, which can show a password prompt. */
  restorePurchases: () => Promise<void>;
  /** Renewals, approved purchases and unfinished transactions. */
  subscribeToTransactions: (listener: (transaction: StoreTransaction) => void) => Unsubscribe;
  openSubscriptionManagement: () => Promise<void>;
};

export type OAuthBrowser = {
  /** Resolves to the full URL when the page redirects to `redirectUrl`, or to null on Cancel. */
  openAuthorization: (authorizationUrl: string, redirectUrl: string) => Promise<string | null>;
};

export type AccountServices = { appleSignIn: AppleSignIn; purchases: Purchases; oauthBrowser: OAuthBrowser };
