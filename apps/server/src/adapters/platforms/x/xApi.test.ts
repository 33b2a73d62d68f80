import { expect, it } from '@jest/globals';
import { buildProblem } from '../../../../../../dev/fakes/outside-services/platforms/x/xResponses.ts';
import { toPlatformError } from './xApi.ts';

const classifyError = (statusCode, problemName, headers) =>
  toPlatformError({ ...buildProblem(statusCode, problemName, 'Refused.'), headers: new Headers(headers) });

it.each([
  [409, 'idempotency-conflict', 'transient'],
  [401, 'unauthorized', 'accessTokenRefused'],
  [403, 'missing-scopes', 'relinkRequired'],
  [422, 'idempotency-key-mismatch', 'rejected'],
  [400, 'invalid-request', 'rejected'],
])('classifies status %i with problem %s as %s', (statusCode, problemName, expectedKind) => {
  expect(classifyError(statusCode, problemName).kind).toBe(expectedKind);
});

it.each([
  [402, 'credits-depleted'],
  [429, 'usage-capped'],
  [403, 'spend-cap-reached'],
  [403, 'client-forbidden'],
])("defers status %i with problem %s, and keeps the operator's billing from the user", (statusCode, problemName) => {
  expect(classifyError(statusCode, problemName)).toMatchObject({
    kind: 'transient',
    retryAfterMs: 1_800_000,
    platformMessage: 'Publishing to X isn’t available right now.',
  });
});

it.each([
  [429, 600_000],
  [503, null],
])('after status %i, derives the delay %s from x-rate-limit-reset', (statusCode, expectedDelayMs) => {
  const headers = {
    Date: 'Fri, 08 Jan 2027 12:00:00 GMT',
    'x-rate-limit-reset': Date.parse('2027-01-08T12:10:00Z') / 1000,
  };
  expect(classifyError(statusCode, 'any-problem', headers).retryAfterMs).toBe(expectedDelayMs);
});
