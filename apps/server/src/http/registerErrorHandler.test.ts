import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { createSessionRoute, createSignInChallengeRoute } from '@creator/contracts/authApi';
import { expect, it } from '@jest/globals';
import { sql } from 'kysely';
import { setUpTestServer } from '../../test/setUpTestServer.ts';
import { waitUntil } from '../../test/waitUntil.ts';

const { url, server, database, callRoute, reportedErrors } = await setUpTestServer();

it.each([
  ['a range past the end', '/review-assets/styles/base.css', { range: 'bytes=9999999-' }],
  ['a failed precondition', '/review-assets/styles/base.css', { 'if-match': '"other"' }],
  ['a NUL character in the path', '/review-assets/styles/%00', {}],
  ['a directory', '/review-assets/styles/', {}],
])('refuses a static file request with %s', async (_description, path, headers) => {
  const { statusCode } = await server.inject({ url: path, headers });
  expect(Math.floor(statusCode / 100)).toBe(4);
});

it('reports no error when a client disconnects before the end of its body', async () => {
  const headers = { 'Content-Type': 'application/json', 'Content-Length': 100 };
  const request = sendHttpRequest(url + createSessionRoute.path, { method: 'POST', headers });
  request.on('error', () => undefined);
  request.write('{');
  await once(server.server, 'request');
  request.destroy();
  await waitUntil(
    () => new Promise((resolve) => server.server.getConnections((_error, count) => resolve(count === 0))),
  );
  await callRoute(createSignInChallengeRoute);
  expect(reportedErrors).toEqual([]);
});

it('reports an invalid statement as an internal error', async () => {
  await sql`alter table sign_in_nonces rename to renamed_nonces`.execute(database);
  const { body } = await callRoute(createSignInChallengeRoute);
  await sql`alter table renamed_nonces rename to sign_in_nonces`.execute(database);
  expect([body.code, reportedErrors.length]).toEqual(['internal', 1]);
});
