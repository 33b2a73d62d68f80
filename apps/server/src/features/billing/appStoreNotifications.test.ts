import { randomUUID } from 'node:crypto';
import { deleteAccountRoute } from '@creator/contracts/accountApi';
import { getEntitlementRoute, submitTransactionRoute } from '@creator/contracts/billingApi';
import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { createFakeAppStore } from '../../../../../dev/fakes/outside-services/fakeAppStore.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { appStoreNotificationRoute } from './billingRoutes.ts';

const { callRoute, createUser, outsideServices, clock } = await setUpTestServer();
const { signNotification, signTransaction } = outsideServices.appStore;

const START_TIME_MS = Date.now();
const toTimeMs = (dayOffset) => START_TIME_MS + dayOffset * 86_400_000;
const buildPeriod = (tier, firstDay, fields) => ({
  productId: `creator_pipeline.${tier}.monthly`,
  purchaseDate: toTimeMs(firstDay),
  expiresDate: toTimeMs(firstDay + 30),
  ...fields,
});
const buildEvent = (notificationType, transaction, graceEndDay) => ({
  notificationType,
  transaction,
  gracePeriodExpiresDate: graceEndDay && toTimeMs(graceEndDay),
});
const REFUNDED = { revocationDate: toTimeMs(-1) };

const deliverNotification = (signedPayload) => callRoute(appStoreNotificationRoute, { body: { signedPayload } });
const submitTransaction = (user, signedTransaction) =>
  callRoute(submitTransactionRoute, { user, body: { signedTransaction } });
const getTier = async (user) => (await callRoute(getEntitlementRoute, { user })).body.tier;

/** Signs the events of one new subscription, each a second after the one before. */
function signHistory(user, events) {
  const originalTransactionId = randomUUID();
  return Promise.all(
    events.map((event, index) =>
      signNotification({
        ...event,
        transaction: {
          ...event.transaction,
          originalTransactionId,
          transactionId: `${originalTransactionId}:${event.transaction.purchaseDate}`,
          appAccountToken: user.userId,
          signedDate: START_TIME_MS + index * 1000,
        },
      }),
    ),
  );
}

const LAST_MONTH = buildPeriod('pro', -35);
const SUBSCRIBED_LAST_MONTH = buildEvent('SUBSCRIBED', LAST_MONTH);
const RENEWED = buildEvent('DID_RENEW', buildPeriod('pro', -5));
const UPGRADED = buildEvent('DID_CHANGE_RENEWAL_PREF', buildPeriod('studio', -2));
const RENEWAL_REFUNDED = buildEvent('REFUND', buildPeriod('pro', -5, REFUNDED));

it.each([
  ['a renewal', 'pro', [RENEWED]],
  ['an expiry', 'free', [buildEvent('EXPIRED', LAST_MONTH)]],
  ['a grace period', 'pro', [buildEvent('DID_FAIL_TO_RENEW', LAST_MONTH, 11)]],
  [
    'an expired grace period',
    'free',
    [buildEvent('DID_FAIL_TO_RENEW', LAST_MONTH, -2), buildEvent('GRACE_PERIOD_EXPIRED', LAST_MONTH)],
  ],
  ['an upgrade', 'studio', [RENEWED, UPGRADED]],
  ['a refunded upgrade', 'free', [RENEWED, UPGRADED, buildEvent('REFUND', buildPeriod('studio', -2, REFUNDED))]],
  [
    'a downgrade that has begun',
    'pro',
    [
      buildEvent('DID_CHANGE_RENEWAL_PREF', buildPeriod('studio', -31)),
      buildEvent('DID_RENEW', buildPeriod('pro', -1)),
    ],
  ],
  [
    'a downgrade charged in advance',
    'studio',
    [
      buildEvent('DID_CHANGE_RENEWAL_PREF', buildPeriod('studio', -29.5)),
      buildEvent('DID_RENEW', buildPeriod('pro', 0.5)),
    ],
  ],
  ['a refund', 'free', [RENEWED, RENEWAL_REFUNDED]],
  ['a refund of an earlier period', 'pro', [RENEWED, buildEvent('REFUND', { ...LAST_MONTH, ...REFUNDED })]],
  ['a reversed refund', 'pro', [RENEWED, RENEWAL_REFUNDED, buildEvent('REFUND_REVERSED', buildPeriod('pro', -5))]],
])(
  'derives from %s the tier %s, in any delivery order and with duplicates',
  async (_description, expectedTier, laterEvents) => {
    const events = [SUBSCRIBED_LAST_MONTH, ...laterEvents];
    const eachIndexTwice = [...events.keys(), ...events.keys()];
    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(eachIndexTwice, { minLength: eachIndexTwice.length }),
        async (deliveryOrder) => {
          const user = await createUser();
          const signedPayloads = await signHistory(user, events);
          for (const index of deliveryOrder)
            expect((await deliverNotification(signedPayloads[index])).statusCode).toBe(200);
          expect(await getTier(user)).toBe(expectedTier);
        },
      ),
      { seed: 20_270_108, numRuns: 8 },
    );
  },
);

it('acknowledges a notification without a transaction', async () => {
  expect((await deliverNotification(await signNotification({ notificationType: 'TEST' }))).statusCode).toBe(200);
});

it('refuses a notification from another certificate chain', async () => {
  const otherStore = await createFakeAppStore(clock);
  expect((await deliverNotification(await otherStore.signNotification(RENEWED))).statusCode).toBe(400);
});

it('gives a purchase to its buyer when another user submits it first', async () => {
  const [buyer, otherUser] = [await createUser(), await createUser()];
  await submitTransaction(otherUser, await signTransaction(buildPeriod('pro', 0, { appAccountToken: buyer.userId })));
  expect([await getTier(buyer), await getTier(otherUser)]).toEqual(['pro', 'free']);
});

it('moves a subscription to the account that bought it last', async () => {
  const [firstUser, secondUser] = [await createUser(), await createUser()];
  const originalTransactionId = randomUUID();
  const buyPeriod = async (user, firstDay) =>
    submitTransaction(
      user,
      await signTransaction(buildPeriod('pro', firstDay, { originalTransactionId, appAccountToken: user.userId })),
    );
  await buyPeriod(firstUser, -40);
  await buyPeriod(secondUser, 0);
  expect([await getTier(firstUser), await getTier(secondUser)]).toEqual(['free', 'pro']);
});

it('lets a new account restore the subscription of a deleted one', async () => {
  const deletedUser = await createUser();
  const signedTransaction = await signTransaction(buildPeriod('pro', 0, { appAccountToken: deletedUser.userId }));
  await submitTransaction(deletedUser, signedTransaction);
  await callRoute(deleteAccountRoute, { user: deletedUser });
  expect((await submitTransaction(await createUser(), signedTransaction)).body.tier).toBe('pro');
});
