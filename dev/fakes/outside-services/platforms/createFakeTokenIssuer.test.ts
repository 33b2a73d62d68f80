import { expect, it } from '@jest/globals';
import { createFakeClock } from '../../createFakeClock.ts';
import { createFakeTokenIssuer } from './createFakeTokenIssuer.ts';

const GRANT = { username: 'mayalifts', scope: 'upload' };
const createIssuer = (platform = 'youtube') => createFakeTokenIssuer(platform, createFakeClock());

it('accepts a token from before a restart', () => {
  expect(createIssuer().verifyToken('refresh', createIssuer().issueToken('refresh', GRANT, null))).toEqual(GRANT);
});

it("refuses another platform's token", () => {
  expect(createIssuer('x').verifyToken('access', createIssuer().issueToken('access', GRANT, 60))).toBeNull();
});

it('accepts a single-use token once', () => {
  const issuer = createIssuer();
  const code = issuer.issueToken('code', GRANT, 60);
  expect([issuer.consumeToken('code', code), issuer.consumeToken('code', code)]).toEqual([GRANT, null]);
});
