import type { PaidTier } from '@creator/contracts/tiers';
import { signIn } from '../../../apps/mobile/src/operations/account/signIn.ts';
import type { AppRuntime } from '../../../apps/mobile/src/operations/AppRuntime.ts';
import { submitTransaction } from '../../../apps/mobile/src/operations/billing/syncBilling.ts';
import { syncServerState } from '../../../apps/mobile/src/operations/syncServerState.ts';

/** Signs in to a running server without the sheet, and buys `tier` when it is given. */
export async function signInWithTier(runtime: AppRuntime, tier?: PaidTier): Promise<void> {
  const outcome = await signIn(runtime);
  const { account } = runtime.store.getState();
  if (!account) throw new Error(`signIn resolved to "${outcome}"`);
  if (!tier) return;
  const purchase = await runtime.services.purchases.purchaseProduct(`creator_pipeline.${tier}.monthly`, account.userId);
  if (purchase.status !== 'purchased') throw new Error(`purchaseProduct resolved to "${purchase.status}"`);
  await submitTransaction(runtime, purchase.transaction);
  await syncServerState(runtime);
}
