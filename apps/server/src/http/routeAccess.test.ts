import diagnosticsChannel from 'node:diagnostics_channel';
import { describe, expect, it } from '@jest/globals';
import { SESSION_ROUTE_CASES } from '../../test/sessionRouteCases.ts';
import { setUpPopulatedServer } from '../../test/setUpPopulatedServer.ts';

/** Each has its own credential, or reveals nothing. Their features' tests cover the credentials. */
const ROUTES_WITHOUT_SESSION = [
  'GET /health',
  'GET /ready',
  'POST /v1/auth/challenges',
  'POST /v1/auth/sessions',
  'POST /v1/apple/account-notifications',
  'POST /v1/apple/app-store-notifications',
  'GET /v1/oauth/callback',
  'GET /v1/media/:mediaId/video.mp4',
  'PUT /v1/media/:mediaId/video.mp4',
  'GET /r/*',
  'GET /r/:token',
  'GET /r/:token/feedback',
  'GET /r/:token/video.mp4',
  'POST /r/:token/comments',
  'POST /r/:token/decision',
];
/** Fastify derives HEAD from GET, OPTIONS is the dev server's CORS route, and the assets are static files. */
const IGNORED_ROUTE_PATTERN = /^(HEAD|OPTIONS) | \/review-assets\//;
const TIERS = ['free', 'pro', 'studio'];

const routeNamesByServer = new Map();
diagnosticsChannel.subscribe('fastify.initialization', recordRouteNames);
const { server, callRoute, createUser, createPopulatedUser, readUserRows } = await setUpPopulatedServer();
diagnosticsChannel.unsubscribe('fastify.initialization', recordRouteNames);
const owner = await createPopulatedUser();

function recordRouteNames({ fastify }) {
  const routeNames = [];
  routeNamesByServer.set(fastify, routeNames);
  fastify.addHook('onRoute', ({ method, url }) => routeNames.push(...[method].flat().map((name) => `${name} ${url}`)));
}

it('lists every registered route', () => {
  const registeredNames = routeNamesByServer.get(server).filter((name) => !IGNORED_ROUTE_PATTERN.test(name));
  expect(new Set(registeredNames)).toEqual(
    new Set([...ROUTES_WITHOUT_SESSION, ...SESSION_ROUTE_CASES.map(({ name }) => name)]),
  );
});

describe.each(SESSION_ROUTE_CASES)('$name', ({ route, lowestTier, buildInput }) => {
  const callAs = (user) => callRoute(route, { user, ...buildInput(owner) });

  it.each([
    ['no', undefined],
    ['an unknown', { sessionToken: 'unknown' }],
  ])('returns 401 with %s session', async (_description, user) => {
    expect((await callAs(user)).statusCode).toBe(401);
  });

  it(`refuses exactly the tiers below ${lowestTier}`, async () => {
    const refusedTiers = [];
    for (const tier of TIERS) {
      if ((await callAs(await createUser({ tier }))).statusCode === 403) refusedTiers.push(tier);
    }
    expect(refusedTiers).toEqual(TIERS.slice(0, TIERS.indexOf(lowestTier)));
  });

  it("neither changes nor copies another user's rows", async () => {
    const rowsBefore = await readUserRows(owner);
    await callAs(await createUser({ tier: 'studio' }));
    expect(await readUserRows(owner)).toEqual(rowsBefore);
  });

  it("returns none of another user's data", async () => {
    // An error message may repeat an id that the request named.
    const { message, ...body } = (await callAs(await createUser({ tier: 'studio' }))).body;
    const { userId, privateText, mediaId, linkedAccountId } = owner;
    expect(JSON.stringify(body)).not.toMatch(
      new RegExp([userId, privateText, mediaId, linkedAccountId, 'viewSnapshots'].join('|')),
    );
  });
});
