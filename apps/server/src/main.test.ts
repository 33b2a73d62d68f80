import { spawn, spawnSync } from 'node:child_process';
import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from '@jest/globals';
import { createTemporaryDatabase, dropTemporaryDatabase } from '../../../dev/server/postgres.ts';
import { waitUntil } from '../test/waitUntil.ts';

const MAIN_PATH = path.join(import.meta.dirname, 'main.ts');

const runServer = (environment) => spawnSync(process.execPath, [MAIN_PATH], { env: environment, encoding: 'utf8' });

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

describe('with valid settings, after a request and SIGTERM', () => {
  const LISTENING_PATTERN = /listening at (http:[^"]+)/;
  /** No adapter connects before it is used. */
  const UNUSED_ADDRESS = '127.0.0.1:1';
  let databaseUrl;
  let mediaDirectory;
  let child;
  let output = '';

  function buildEnvironment() {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const privateKeyPem = privateKey.export({ type: 'pkcs8', format: 'pem' });
    return {
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: '0',
      PUBLIC_URL: `http://${UNUSED_ADDRESS}`,
      TRUSTED_PROXIES: 'none',
      TOKEN_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
      URL_SIGNING_KEY: randomBytes(32).toString('base64'),
      APPLE_BUNDLE_ID: 'com.example.creator',
      APPLE_TEAM_ID: 'TEAM',
      APPLE_APP_ID: '1',
      APPLE_SIGN_IN_KEY_ID: 'KEY',
      APPLE_SIGN_IN_PRIVATE_KEY: privateKeyPem,
      APNS_KEY_ID: 'KEY',
      APNS_PRIVATE_KEY: privateKeyPem,
      SMTP_URL: `smtp://${UNUSED_ADDRESS}`,
      EMAIL_SENDER_ADDRESS: 'sender@example.com',
      AI_PROTOCOL: 'anthropic',
      AI_BASE_URL: `http://${UNUSED_ADDRESS}/v1`,
      AI_API_KEY: 'key',
      AI_MODEL: 'model',
      AI_PROVIDER_NAME: 'Anthropic',
    };
  }

  beforeAll(async () => {
    databaseUrl = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
    mediaDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'creator-media-'));
    child = spawn(process.execPath, [MAIN_PATH], { env: buildEnvironment(), stdio: ['ignore', 'pipe', 'inherit'] });
    child.stdout.on('data', (chunk) => (output += chunk));
    await waitUntil(() => LISTENING_PATTERN.test(output));
    await fetch(`${LISTENING_PATTERN.exec(output)[1]}/v1/referral`);
    child.kill('SIGTERM');
    await once(child, 'close');
  });

  afterAll(async () => {
    child.kill('SIGKILL');
    await fs.rm(mediaDirectory, { recursive: true });
    await dropTemporaryDatabase(databaseUrl);
  });

  it('exits with status 0', () => {
    expect(child.exitCode).toBe(0);
  });

  it("has written the request's buffered log line", () => {
    expect(output).toContain('"route":"/v1/referral"');
  });
});
