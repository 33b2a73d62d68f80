import { enterReferralCodeRoute, getReferralRoute } from '@creator/contracts/referralsApi';
import { expect, it } from '@jest/globals';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';

const { callRoute, createUser } = await setUpTestServer();

const getReferral = async (user) => (await callRoute(getReferralRoute, { user })).body;
const enterCode = (user, code) => callRoute(enterReferralCodeRoute, { user, body: { code } });

async function createReferrer() {
  const referrer = await createUser();
  return { referrer, code: (await getReferral(referrer)).code };
}

it.each([
  ['as shown', (code) => code],
  ['in lowercase', (code) => code.toLowerCase()],
  ['with spaces, a hyphen and a line end', (code) => ` ${code.slice(0, 3)} - ${code.slice(3)}\r\n`],
  ['in quotation marks', (code) => `“${code}”`],
])('counts a code entered %s', async (_description, formatCode) => {
  const { referrer, code } = await createReferrer();
  await enterCode(await createUser(), formatCode(code));
  expect((await getReferral(referrer)).referredCount).toBe(1);
});

it("counts one of a user's parallel entries", async () => {
  const { referrer, code } = await createReferrer();
  const user = await createUser();
  await Promise.all(Array.from({ length: 5 }, () => enterCode(user, code)));
  expect((await getReferral(referrer)).referredCount).toBe(1);
});

it("refuses the user's own code", async () => {
  const { referrer, code } = await createReferrer();
  expect((await enterCode(referrer, code)).body.userMessage).toBe('That’s your own code. Enter a friend’s.');
});

it('allows another entry after an unknown code', async () => {
  const user = await createUser();
  await enterCode(user, 'UNKNOWN');
  expect((await enterCode(user, (await createReferrer()).code)).body.hasEnteredCode).toBe(true);
});
