import { getEntitlementRoute } from '@creator/contracts/billingApi';
import { createApiClient } from './createApiClient.ts';

const ENTITLEMENT = { tier: 'free', highestTier: 'free', expiresAt: null };

function requestEntitlement({
  isOk = true,
  bodyText,
  readSessionToken = async () => 'token',
  onSessionExpired = jest.fn(),
}) {
  const fetch = async () => ({ ok: isOk, json: async () => JSON.parse(bodyText) });
  return createApiClient({ apiUrl: 'http://api.test', fetch, readSessionToken, onSessionExpired }).sendRequest(
    getEntitlementRoute,
    {},
  );
}

it('returns the validated response', async () => {
  expect(await requestEntitlement({ bodyText: JSON.stringify(ENTITLEMENT) })).toEqual({
    status: 'succeeded',
    data: ENTITLEMENT,
  });
});

it("treats a captive portal's page as an unreachable server", async () => {
  expect(await requestEntitlement({ bodyText: '<html>' })).toEqual({ status: 'unreachable' });
});

it("treats a proxy's JSON error as an unreachable server", async () => {
  expect(await requestEntitlement({ isOk: false, bodyText: '{"error":"Bad gateway"}' })).toEqual({
    status: 'unreachable',
  });
});

it('reports an expired session', async () => {
  const onSessionExpired = jest.fn();
  await requestEntitlement({ isOk: false, bodyText: '{"code":"unauthorized","message":"expired"}', onSessionExpired });
  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

it('drops a reply that arrives after the session changed', async () => {
  const readSessionToken = jest.fn().mockResolvedValueOnce('first').mockResolvedValue('second');
  expect(await requestEntitlement({ bodyText: JSON.stringify(ENTITLEMENT), readSessionToken })).toEqual({
    status: 'unreachable',
  });
});
