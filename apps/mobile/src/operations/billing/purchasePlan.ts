import type { Product } from '@creator/contracts/products';
import { includesTier } from '@creator/contracts/tiers';
import type { StoreTransaction } from '../../device/account/AccountServices.ts';
import { requireSession } from '../account/requireSession.ts';
import { sendWithSession } from '../account/sendWithSession.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { getCurrentTier } from './requireTier.ts';
import { submitTransaction } from './syncBilling.ts';

export type PurchaseOutcome =
  | { status: 'entitled' | 'cancelled' | 'pendingApproval' | 'nothingToRestore' | 'storeUnavailable' }
  /** Apple has charged, but our server has not stored the transaction yet. The next sync sends it again. */
  | { status: 'unverified' }
  | { status: 'refused'; userMessage: string };

async function verifyTransactions(runtime: AppRuntime, transactions: StoreTransaction[]): Promise<PurchaseOutcome> {
  for (const transaction of transactions) {
    const result = await sendWithSession(runtime, () => submitTransaction(runtime, transaction));
    const userMessage = result.status === 'failed' ? result.error.userMessage : undefined;
    if (userMessage) return { status: 'refused', userMessage };
    if (result.status !== 'succeeded') return { status: 'unverified' };
  }
  return { status: getCurrentTier(runtime) === 'free' ? 'nothingToRestore' : 'entitled' };
}

/** Signs in first, because a subscription belongs to an account. */
async function runStoreOperation(
  runtime: AppRuntime,
  operation: (userId: string) => Promise<PurchaseOutcome>,
): Promise<PurchaseOutcome> {
  const userId = (await requireSession(runtime, 'purchase')) && runtime.store.getState().account?.userId;
  if (!userId) return { status: 'cancelled' };
  try {
    return await operation(userId);
  } catch (error) {
    runtime.services.errorReporter.reportError(error);
    return { status: 'storeUnavailable' };
  }
}

export function purchasePlan(runtime: AppRuntime, product: Product): Promise<PurchaseOutcome> {
  const hasTier = (): boolean => includesTier(getCurrentTier(runtime), product.tier);
  const hadTier = hasTier();
  return runStoreOperation(runtime, async (userId) => {
    // Signing in can reveal that the account already has the plan.
    if (!hadTier && hasTier()) return { status: 'entitled' };
    const result = await runtime.services.purchases.purchaseProduct(product.productId, userId);
    if (result.status === 'purchased') return verifyTransactions(runtime, [result.transaction]);
    return { status: result.status === 'pending' ? 'pendingApproval' : 'cancelled' };
  });
}

/** Sends the phone's active subscriptions to the server, without any App Store prompt. */
export function verifyPurchases(runtime: AppRuntime): Promise<PurchaseOutcome> {
  return runStoreOperation(runtime, async () =>
    verifyTransactions(runtime, await runtime.services.purchases.listActiveTransactions()),
  );
}

export function restorePurchases(runtime: AppRuntime): Promise<PurchaseOutcome> {
  return runStoreOperation(runtime, async () => {
    await runtime.services.purchases.restorePurchases();
    return verifyPurchases(runtime);
  });
}
