import { randomUUID } from 'node:crypto';
import { buildRouteUrl } from '@creator/contracts/apiRoute';
import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { SESSION_ROUTE_CASES } from '../../test/sessionRouteCases.ts';
import { setUpPopulatedServer } from '../../test/setUpPopulatedServer.ts';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 60 };
const { server, createPopulatedUser, reportedErrors } = await setUpPopulatedServer();
const user = await createPopulatedUser();

const malformedValueArbitrary = fc.oneof(
  fc.constantFrom('\0', 'a\0b', '\uD800', 'a\uDC00b', '', ' ', '\r\n', 'x'.repeat(20_000), 'e30.e30.e30'),
  fc.constantFrom(-1, 0.5, 2 ** 31, 2 ** 53, 1e300, '0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);
/** A NUL character, a lone surrogate, an incomplete escape, an integer above 2^63 and a long value. */
const MALFORMED_URL_VALUES = ['%00', '%ED%A0%80', '%', '9'.repeat(30), 'x'.repeat(5000)];

const buildCase = (name, method, url, body) => ({ name, buildRequest: () => ({ method, url, body }) });
const REQUEST_CASES = [
  ...SESSION_ROUTE_CASES.filter(({ route }) => route.body ?? route.params ?? route.query).map(
    ({ name, route, buildInput }) => ({
      name,
      buildRequest: (input = buildInput(user)) => ({
        method: route.method,
        url: buildRouteUrl(route, input),
        body: input.body,
      }),
    }),
  ),
  buildCase('sign-in', 'POST', '/v1/auth/sessions', { identityToken: 'a.b.c', authorizationCode: 'code' }),
  buildCase('account notification', 'POST', '/v1/apple/account-notifications', { payload: 'a.b.c' }),
  buildCase('App Store notification', 'POST', '/v1/apple/app-store-notifications', { signedPayload: 'a.b.c' }),
  buildCase('OAuth callback', 'GET', '/v1/oauth/callback?state=first&code=second'),
  buildCase('video download', 'GET', `/v1/media/${user.mediaId}/video.mp4?signature=a.b.c`),
  buildCase('video upload', 'PUT', `/v1/media/${user.mediaId}/video.mp4?signature=a.b.c`),
  buildCase('review page', 'GET', user.reviewPath),
  buildCase('review video', 'GET', `${user.reviewPath}/video.mp4`),
  buildCase('review feedback', 'GET', `${user.reviewPath}/feedback?afterRevision=0`),
  buildCase('review decision', 'POST', `${user.reviewPath}/decision`, { status: 'approved', authorName: 'Jordan' }),
  {
    name: 'review comment',
    buildRequest: () => ({
      method: 'POST',
      url: `${user.reviewPath}/comments`,
      body: { idempotencyKey: randomUUID(), authorName: 'Jordan', text: 'Text', outputMs: 0 },
    }),
  },
];

let requestCount = 0;

/** Each request has its own client address, so that no rate limit answers instead of the route. */
async function getStatusCode({ method, url }, payload) {
  requestCount += 1;
  const headers = {
    authorization: `Bearer ${user.sessionToken}`,
    ...(payload !== undefined && { 'content-type': 'application/json' }),
  };
  return (
    await server.inject({ method, url, headers, payload, remoteAddress: `2001:db8:${requestCount.toString(16)}::1` })
  ).statusCode;
}

async function expectNoServerError(request, payload) {
  const statusCode = await getStatusCode(request, payload);
  expect(reportedErrors.splice(0)).toEqual([]);
  expect(statusCode).not.toBe(500);
}

/** The key paths of `value` and of everything in it. */
function listKeyPaths(value) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [[], ...entries.flatMap(([key, child]) => listKeyPaths(child).map((keyPath) => [key, ...keyPath]))];
}

function replaceAtKeyPath(value, [key, ...remainingKeys], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), { [key]: replaceAtKeyPath(value[key], remainingKeys, replacement) });
}

describe.each(REQUEST_CASES.filter(({ buildRequest }) => buildRequest().body))(
  'the body of $name',
  ({ buildRequest }) => {
    it('causes no server error with a malformed value in any field', async () => {
      const keyPathArbitrary = fc.constantFrom(...listKeyPaths(buildRequest().body));
      const property = fc.asyncProperty(keyPathArbitrary, malformedValueArbitrary, (keyPath, value) => {
        const request = buildRequest();
        return expectNoServerError(request, JSON.stringify(replaceAtKeyPath(request.body, keyPath, value)));
      });
      await fc.assert(property, PROPERTY_OPTIONS);
    });

    it.each([
      ['a NUL character', 'a\0b'],
      ['a lone surrogate', 'a\uD800b'],
    ])('causes no server error with %s in each field', async (_description, text) => {
      for (const keyPath of listKeyPaths(buildRequest().body)) {
        const request = buildRequest();
        await expectNoServerError(request, JSON.stringify(replaceAtKeyPath(request.body, keyPath, text)));
      }
    });

    it('is refused when it is not JSON', async () => {
      expect(await getStatusCode(buildRequest(), '{"key":\0')).toBe(400);
    });

    it('is refused above 128 KB', async () => {
      expect(await getStatusCode(buildRequest(), JSON.stringify('x'.repeat(128 * 1024)))).toBe(413);
    });
  },
);

it.each(REQUEST_CASES)(
  'the URL of $name causes no server error with a malformed segment or query value',
  async ({ buildRequest }) => {
    const request = buildRequest();
    for (const [urlValue] of request.url.matchAll(/(?<=[/=])[^/?&]+/g)) {
      for (const malformedValue of MALFORMED_URL_VALUES) {
        await expectNoServerError(
          { ...request, url: request.url.replace(urlValue, malformedValue) },
          JSON.stringify(request.body),
        );
      }
    }
  },
);
