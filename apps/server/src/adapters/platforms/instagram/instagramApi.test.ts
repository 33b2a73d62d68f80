import { expect, it } from '@jest/globals';
import { buildGraphError } from '../../../../../../dev/fakes/outside-services/platforms/instagram/instagramResponses.ts';
import { toPlatformError } from './instagramApi.ts';

const classifyError = (code, subcode) =>
  toPlatformError({ ...buildGraphError({ code, subcode, message: 'Refused.' }), headers: new Headers() });

it.each([
  [17, undefined, 'transient'],
  [80002, undefined, 'transient'],
  [9007, 2207027, 'transient'],
  [190, 463, 'accessTokenRefused'],
  [10, undefined, 'relinkRequired'],
  [200, undefined, 'relinkRequired'],
  [299, undefined, 'relinkRequired'],
  [352, 2207026, 'rejected'],
  [100, undefined, 'rejected'],
])('classifies status 400 with code %i and subcode %s as %s', (code, subcode, expectedKind) => {
  expect(classifyError(code, subcode).kind).toBe(expectedKind);
});

it('defers the daily limit by 30 minutes', () => {
  expect(classifyError(9, 2207042)).toMatchObject({ kind: 'transient', retryAfterMs: 1_800_000 });
});
