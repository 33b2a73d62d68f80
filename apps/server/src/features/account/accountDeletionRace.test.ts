import { deleteAccountRoute } from '@creator/contracts/accountApi';
import { submitTransactionRoute } from '@creator/contracts/billingApi';
import { generateVideoHooksRoute } from '@creator/contracts/generationApi';
import { getReferralRoute } from '@creator/contracts/referralsApi';
import { expect, it } from '@jest/globals';
import { buildVideoHooksRequest } from '../../../test/generationRequests.ts';
import { isAnyQueryBlocked } from '../../../test/isAnyQueryBlocked.ts';
import { SESSION_ROUTE_CASES } from '../../../test/sessionRouteCases.ts';
import { setUpPopulatedServer } from '../../../test/setUpPopulatedServer.ts';
import { waitUntil } from '../../../test/waitUntil.ts';
import { deleteUser } from './accountRepository.ts';

const { callRoute, createUser, createPopulatedUser, readUserRows, database, outsideServices } =
  await setUpPopulatedServer();

/** Sends the request after a deletion has locked the user's row and before it cascades, so the session is still valid. */
async function callDuringDeletion(route, user, input) {
  let pendingResponse;
  await database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('users').select('id').where('id', '=', user.userId).forUpdate().execute();
    let isAnswered = false;
    pendingResponse = callRoute(route, { user, ...input }).finally(() => (isAnswered = true));
    await waitUntil(() => isAnswered || isAnyQueryBlocked(database));
    await deleteUser(transaction, user.userId);
  });
  return pendingResponse;
}

it.each(SESSION_ROUTE_CASES)('$name neither fails nor leaves a row', async ({ route, buildInput }) => {
  const user = await createPopulatedUser();
  const { statusCode } = await callDuringDeletion(route, user, buildInput(user));
  expect(statusCode).toBeLessThan(500);
  expect((await readUserRows(user)).filter(({ tableName }) => tableName !== 'pgboss.job')).toEqual([]);
});

it.each([
  ['a first generation', generateVideoHooksRoute, { body: buildVideoHooksRequest() }],
  ['a first request for the referral code', getReferralRoute, {}],
  ['a second deletion', deleteAccountRoute, {}],
])('returns 401 for %s', async (_description, route, input) => {
  expect((await callDuringDeletion(route, await createUser(), input)).statusCode).toBe(401);
});

it('returns 401 for a later free generation, without a deadlock on its quota', async () => {
  const user = await createUser();
  await callRoute(generateVideoHooksRoute, { user, body: buildVideoHooksRequest() });
  const response = await callDuringDeletion(generateVideoHooksRoute, user, { body: buildVideoHooksRequest() });
  expect(response.statusCode).toBe(401);
});

it('returns 401 for a renewal, without a deadlock on its subscription', async () => {
  const user = await createUser();
  const buildPurchase = async () => ({
    signedTransaction: await outsideServices.appStore.signTransaction({
      productId: 'creator_pipeline.pro.monthly',
      originalTransactionId: user.userId,
      appAccountToken: user.userId,
    }),
  });
  await callRoute(submitTransactionRoute, { user, body: await buildPurchase() });
  const response = await callDuringDeletion(submitTransactionRoute, user, { body: await buildPurchase() });
  expect(response.statusCode).toBe(401);
});
