import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { expect, it } from '@jest/globals';

const runServer = (environment) =>
  spawnSync(process.execPath, [path.join(import.meta.dirname, 'main.ts')], { env: environment, encoding: 'utf8' });

const result = runServer({ PUBLIC_URL: '  ', TOKEN_ENCRYPTION_KEY: 'c2hvcnQgc2VjcmV0' });

it('exits with status 1 when settings are missing', () => {
  expect(result.status).toBe(1);
});

it.each(['DATABASE_URL', 'URL_SIGNING_KEY', 'APPLE_APP_ID', 'APPLE_SIGN_IN_PRIVATE_KEY'])(
  'names the missing %s',
  (name) => {
    expect(result.stderr).toContain(`${name} is missing`);
  },
);

it('treats a blank setting as missing', () => {
  expect(result.stderr).toContain('PUBLIC_URL is missing');
});

it('describes an invalid setting without printing its value', () => {
  expect(result.stderr).toContain('TOKEN_ENCRYPTION_KEY is invalid: expected 32 bytes');
  expect(result.stderr).not.toContain('c2hvcnQgc2VjcmV0');
});
