import { expect, it } from '@jest/globals';
import { parseSettings } from '../../configuration/parseSettings.ts';
import { serverSettingsSchema } from '../../configuration/serverSettings.ts';
import { createPlatformClients } from './createPlatformClients.ts';

it.each([
  ['YOUTUBE_CLIENT_SECRET', 'YOUTUBE_CLIENT_ID'],
  ['YOUTUBE_CLIENT_ID', 'YOUTUBE_CLIENT_SECRET'],
])('names %s as missing when only %s is set', (missingName, givenName) => {
  expect(parseSettings(serverSettingsSchema, { [givenName]: 'value' }).message).toContain(`${missingName} is missing`);
});

it('requires no credentials of a platform that has none', () => {
  expect(parseSettings(serverSettingsSchema, {}).message).not.toContain('YOUTUBE');
});

it('creates no client for a platform without credentials', () => {
  expect(createPlatformClients({}).youtube).toBeUndefined();
});

it("authorizes YouTube at Google's own address", () => {
  const { youtube } = createPlatformClients({ YOUTUBE_CLIENT_ID: 'id', YOUTUBE_CLIENT_SECRET: 'secret' });
  const authorizationUrl = youtube.buildAuthorizationUrl({
    redirectUri: 'https://api.example/callback',
    state: 'state',
  });
  expect(authorizationUrl).toContain('https://accounts.google.com/o/oauth2/v2/auth?client_id=id&');
});
