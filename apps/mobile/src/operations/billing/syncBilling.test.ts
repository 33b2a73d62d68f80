import { getEntitlementRoute, submitTransactionRoute } from '@creator/contracts/billingApi';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { getCurrentTier } from './requireTier.ts';
import { submitTransaction, syncBilling } from './syncBilling.ts';

const buildEntitlement = (tier) => buildAccount({ tier }).entitlement;
const createProRuntime = () => createTestRuntime({ seed: { account: buildAccount({ tier: 'pro' }) } });

it("stores the server's tier", async () => {
  const { runtime, api } = createProRuntime();
  api.stubResponse(getEntitlementRoute, buildEntitlement('studio'));
  await syncBilling(runtime);
  expect(getCurrentTier(runtime)).toBe('studio');
});

it('keeps an upgrade that was stored while the entitlement was loading', async () => {
  const { runtime, api } = createProRuntime();
  api.stubResponse(submitTransactionRoute, buildEntitlement('studio'));
  api.stubResponse(getEntitlementRoute, async () => {
    await submitTransaction(runtime, { signedTransaction: 'transaction', finishTransaction: async () => undefined });
    return buildEntitlement('pro');
  });
  await syncBilling(runtime);
  expect(getCurrentTier(runtime)).toBe('studio');
});
