import { getEntitlementRoute } from '@creator/contracts/billingApi';
import { describe, expect, it } from '@jest/globals';
import { setUpTestServer } from '../test/setUpTestServer.ts';
import { buildServer } from './buildServer.ts';
import { createDatabase } from './database/createDatabase.ts';

const { server, dependencies, databaseUrl, logLines, createUser, callRoute } = await setUpTestServer();

describe('the rate limit', () => {
  // Documentation addresses. `inject` opens no connection.
  const PROXY_ADDRESS = '192.0.2.1';

  async function listStatusCodes(remoteAddress, forwardedAddresses) {
    const limitedServer = await buildServer({
      ...dependencies,
      trustedProxies: [PROXY_ADDRESS],
      maxRequestsPerMinute: 1,
    });
    const statusCodes = [];
    for (const forwardedAddress of forwardedAddresses) {
      const headers = { 'x-forwarded-for': forwardedAddress };
      statusCodes.push(
        (await limitedServer.inject({ url: getEntitlementRoute.path, remoteAddress, headers })).statusCode,
      );
    }
    return statusCodes;
  }

  it('counts each client of a trusted proxy separately, refused requests included', async () => {
    expect(await listStatusCodes(PROXY_ADDRESS, ['198.51.100.1', '198.51.100.2', '198.51.100.1'])).toEqual([
      401, 401, 429,
    ]);
  });

  it('ignores the forwarded address of an untrusted peer', async () => {
    expect(await listStatusCodes('203.0.113.1', ['198.51.100.1', '198.51.100.2'])).toEqual([401, 429]);
  });

  it('ignores addresses that a client puts before its own', async () => {
    expect(await listStatusCodes(PROXY_ADDRESS, ['198.51.100.1, 203.0.113.1', '198.51.100.2, 203.0.113.1'])).toEqual([
      401, 429,
    ]);
  });
});

describe('logs', () => {
  it('have one line per request, with its id, route and status', async () => {
    await callRoute(getEntitlementRoute);
    expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
      {
        reqId: expect.stringMatching(/^[0-9a-f-]{36}$/),
        req: { route: getEntitlementRoute.path },
        res: { statusCode: 401 },
      },
    ]);
  });

  it.each([
    `/v1/media/${crypto.randomUUID()}/video.mp4?signature=secret-value`,
    '/v1/oauth/callback?state=state&code=secret-value',
    '/unknown/secret-value',
  ])('omit the secret in %s', async (url) => {
    await server.inject({ url });
    expect(logLines).not.toEqual([]);
    expect(logLines.join()).not.toContain('secret-value');
  });

  it('omit the session token', async () => {
    const user = await createUser();
    await callRoute(getEntitlementRoute, { user });
    expect(logLines.join()).not.toContain(user.sessionToken);
  });
});

it('sends security headers', async () => {
  const { headers } = await server.inject({ url: '/health' });
  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'strict-transport-security': expect.stringContaining('max-age='),
  });
});

it('is ready while the database answers', async () => {
  expect((await server.inject({ url: '/ready' })).statusCode).toBe(200);
});

it('is running but not ready without its database', async () => {
  const database = createDatabase(databaseUrl.replace('creator_pipeline_test', 'missing'), dependencies.logger);
  const isolatedServer = await buildServer({ ...dependencies, database });
  const statusCodes = [
    (await isolatedServer.inject({ url: '/health' })).statusCode,
    (await isolatedServer.inject({ url: '/ready' })).statusCode,
  ];
  await database.destroy();
  expect(statusCodes).toEqual([200, 503]);
});
