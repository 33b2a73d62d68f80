import { getEntitlementRoute, submitTransactionRoute, type Entitlement } from '@creator/contracts/billingApi';
import type { ApiResult } from '../../api/createApiClient.ts';
import type { StoreTransaction } from '../../device/account/AccountServices.ts';
import { getLastKnownTier } from '../../domain/account.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { syncUsage } from './syncUsage.ts';

function saveEntitlement({ store, services }: AppRuntime, entitlement: Entitlement): void {
  store.updateValue('account', (account) => {
    account.entitlement = { ...entitlement, syncedAt: services.clock.getCurrentTime().toISOString() };
  });
}

/** Finishes the transaction only after the server has stored it. */
export async function submitTransaction(
  runtime: AppRuntime,
  transaction: StoreTransaction,
): Promise<ApiResult<Entitlement>> {
  const result = await runtime.api.sendRequest(submitTransactionRoute, {
    body: { signedTransaction: transaction.signedTransaction },
  });
  if (result.status === 'succeeded') {
    saveEntitlement(runtime, result.data);
    await transaction.finishTransaction().catch(runtime.services.errorReporter.reportError);
    // The usage meter's limit and period follow the tier.
    if (result.data.tier !== 'free') await syncUsage(runtime);
  }
  return result;
}

/** While the server says "free", also submits any purchase that has not reached it. */
export async function syncBilling(runtime: AppRuntime): Promise<void> {
  const { api, store } = runtime;
  const tierBeforeRequest = getLastKnownTier(store.getState().account);
  const result = await api.sendRequest(getEntitlementRoute, {});
  // Closing the App Store's sheet starts a sync, whose reply can be older than the purchase that was stored meanwhile.
  if (result.status !== 'succeeded' || getLastKnownTier(store.getState().account) !== tierBeforeRequest) return;
  saveEntitlement(runtime, result.data);
  if (result.data.tier !== 'free') return;
  for (const transaction of await runtime.services.purchases.listActiveTransactions()) {
    await submitTransaction(runtime, transaction);
  }
}
