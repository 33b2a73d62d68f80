import { expect, it } from '@jest/globals';
import { parseSettings } from '../../configuration/parseSettings.ts';
import { serverSettingsSchema } from '../../configuration/serverSettings.ts';
import { createPlatformClients } from './createPlatformClients.ts';

it.each([
  ['YOUTUBE_CLIENT_SECRET', 'YOUTUBE_CLIENT_ID'],
  ['YOUTUBE_CLIENT_ID', 'YOUTUBE_CLIENT_SECRET'],
  ['TIKTOK_CLIENT_SECRET', 'TIKTOK_CLIENT_KEY'],
  ['INSTAGRAM_APP_SECRET', 'INSTAGRAM_APP_ID'],
  ['X_CLIENT_SECRET', 'X_CLIENT_ID'],
])('names %s as missing when only %s is set', (missingName, givenName) => {
  expect(parseSettings(serverSettingsSchema, { [givenName]: 'value' }).message).toContain(`${missingName} is missing`);
});

it('requires no credentials of a platform that has none', () => {
  expect(parseSettings(serverSettingsSchema, {}).message).not.toContain('YOUTUBE');
});

it('creates no client for a platform without credentials', () => {
  expect(createPlatformClients({})).toEqual({});
});

it.each([
  ['tiktok', 'TIKTOK_CLIENT_KEY', 'TIKTOK_CLIENT_SECRET', 'https://www.tiktok.com/v2/auth/authorize/?client_key=id&'],
  ['instagram', 'INSTAGRAM_APP_ID', 'INSTAGRAM_APP_SECRET', 'https://www.instagram.com/oauth/authorize?client_id=id&'],
  [
    'youtube',
    'YOUTUBE_CLIENT_ID',
    'YOUTUBE_CLIENT_SECRET',
    'https://accounts.google.com/o/oauth2/v2/auth?client_id=id&',
  ],
  ['x', 'X_CLIENT_ID', 'X_CLIENT_SECRET', 'https://x.com/i/oauth2/authorize?client_id=id&'],
])("authorizes %s at the platform's own address", (platform, idName, secretName, expectedUrl) => {
  const client = createPlatformClients({ [idName]: 'id', [secretName]: 'secret' })[platform];
  const request = { redirectUri: 'https://api.example/callback', state: 'state', codeVerifier: 'verifier' };
  expect(client.buildAuthorizationUrl(request)).toContain(expectedUrl);
});
