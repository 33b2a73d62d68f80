import { getEntitlementRoute, submitTransactionRoute } from '@creator/contracts/billingApi';
import { expect, it } from '@jest/globals';
import { createFakeAppStore } from '../../../../../dev/fakes/outside-services/fakeAppStore.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';

const PRO_MONTHLY = { productId: 'creator_pipeline.pro.monthly' };
const { callRoute, createUser, outsideServices, clock } = await setUpTestServer();
const { signTransaction } = outsideServices.appStore;

const submitTransaction = (user, signedTransaction) =>
  callRoute(submitTransactionRoute, { user, body: { signedTransaction } });
const getTier = async (user) => (await callRoute(getEntitlementRoute, { user })).body.tier;

it.each(['Sandbox', 'Production'])('grants the tier of a %s transaction', async (environment) => {
  const user = await createUser();
  await submitTransaction(user, await signTransaction({ ...PRO_MONTHLY, environment }));
  expect(await getTier(user)).toBe('pro');
});

it.each([
  ['another bundle id', { bundleId: 'com.example.other' }],
  ['the Xcode environment', { environment: 'Xcode' }],
  ['an unknown product', { productId: 'other' }],
])('refuses a transaction with %s', async (_description, fields) => {
  const response = await submitTransaction(await createUser(), await signTransaction({ ...PRO_MONTHLY, ...fields }));
  expect(response.statusCode).toBe(400);
});

it('refuses a transaction from another certificate chain', async () => {
  const otherStore = await createFakeAppStore(clock);
  expect((await submitTransaction(await createUser(), await otherStore.signTransaction(PRO_MONTHLY))).statusCode).toBe(
    400,
  );
});

it('refuses text that is not a signed transaction', async () => {
  expect((await submitTransaction(await createUser(), 'text')).statusCode).toBe(400);
});

it('returns to the free tier when the subscription expires', async () => {
  const user = await createUser({ tier: 'pro' });
  clock.advanceTime(32 * 86_400_000);
  expect(await getTier(user)).toBe('free');
});

it('still reports the highest tier after the subscription expires', async () => {
  const user = await createUser({ tier: 'studio' });
  clock.advanceTime(32 * 86_400_000);
  expect((await callRoute(getEntitlementRoute, { user })).body.highestTier).toBe('studio');
});

it('does not entitle a second account with the same subscription', async () => {
  const signedTransaction = await signTransaction(PRO_MONTHLY);
  await submitTransaction(await createUser(), signedTransaction);
  const secondUser = await createUser();
  await submitTransaction(secondUser, signedTransaction);
  expect(await getTier(secondUser)).toBe('free');
});

it('does not let an older copy of a transaction undo its refund', async () => {
  const user = await createUser();
  const fields = { ...PRO_MONTHLY, transactionId: 'refunded', originalTransactionId: 'refunded' };
  await submitTransaction(user, await signTransaction({ ...fields, revocationDate: Date.now() }));
  await submitTransaction(user, await signTransaction({ ...fields, signedDate: Date.now() - 60_000 }));
  expect(await getTier(user)).toBe('free');
});
