import { z } from 'zod';
import type { ClientCredentials, PlatformClient, PlatformTokens } from '../PlatformClient.ts';
import { PlatformError } from '../PlatformError.ts';
import { buildUrl, parseResponseBody, sendPlatformRequest } from '../platformHttp.ts';
import { requireScopes } from '../requireScopes.ts';
import { fetchYouTubeMetrics } from './fetchYouTubeMetrics.ts';
import { publishToYouTube } from './publishToYouTube.ts';
import { findOwnChannel, type YOUTUBE_BASE_URLS } from './youTubeApi.ts';

export type YouTubeClientOptions = ClientCredentials & { baseUrls: typeof YOUTUBE_BASE_URLS };

const PUBLISHING_SCOPES = [
  'https://www.googleapis.com/auth/youtube.upload',
  'https://www.googleapis.com/auth/youtube.readonly',
];
/** Google lets the user decline each scope, and publishing works without this one. */
const ANALYTICS_SCOPE = 'https://www.googleapis.com/auth/yt-analytics.readonly';

const tokenResponseSchema = z.object({
  access_token: z.string().min(1),
  expires_in: z.number(),
  scope: z.string(),
  refresh_token: z.string().optional(),
  refresh_token_expires_in: z.number().optional(),
});
const tokenErrorSchema = z.object({ error: z.string() });

export function createYouTubeClient({ clientId, clientSecret, baseUrls }: YouTubeClientOptions): PlatformClient {
  async function requestTokens(grantFields: Record<string, string>): Promise<PlatformTokens> {
    const response = await sendPlatformRequest({
      method: 'POST',
      url: `${baseUrls.oauth}/token`,
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...grantFields }),
    });
    if (response.statusCode !== 200) {
      const errorCode = tokenErrorSchema.safeParse(response.body).data?.error ?? 'unknown';
      const message = `Google's token endpoint responded with status ${response.statusCode} and error ${errorCode}`;
      // Any other error, such as `invalid_client`, says nothing about the user's authorization.
      throw new PlatformError(errorCode === 'invalid_grant' ? 'relinkRequired' : 'transient', message);
    }
    const body = parseResponseBody(response, tokenResponseSchema);
    requireScopes(
      body.scope.split(' '),
      PUBLISHING_SCOPES,
      'Publishing needs permission to view your channel and upload videos. Link again and allow both.',
    );
    return {
      accessToken: body.access_token,
      accessTokenLifetimeSeconds: body.expires_in,
      refreshToken: body.refresh_token ?? null,
      refreshTokenLifetimeSeconds: body.refresh_token_expires_in ?? null,
    };
  }

  return {
    buildAuthorizationUrl: ({ redirectUri, state }) =>
      buildUrl(`${baseUrls.accounts}/o/oauth2/v2/auth`, {
        client_id: clientId,
        response_type: 'code',
        redirect_uri: redirectUri,
        state,
        scope: [...PUBLISHING_SCOPES, ANALYTICS_SCOPE].join(' '),
        access_type: 'offline',
        // Without it, Google omits the refresh token when an account is linked again.
        prompt: 'consent',
      }),

    exchangeCode: async ({ redirectUri, code }) => {
      const tokens = await requestTokens({ grant_type: 'authorization_code', code, redirect_uri: redirectUri });
      const channel = await findOwnChannel({ apiUrl: baseUrls.api, accessToken: tokens.accessToken });
      if (!channel) {
        throw new PlatformError('rejected', 'The Google account has no channel', {
          platformMessage: 'This Google account has no YouTube channel. Create one, or choose another account.',
        });
      }
      return { tokens, remoteAccountId: channel.id, handle: channel.snippet.customUrl ?? channel.snippet.title };
    },

    refreshTokens: (refreshToken) => requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }),

    revokeTokens: async ({ accessToken, refreshToken }) => {
      const { statusCode } = await sendPlatformRequest({
        method: 'POST',
        url: `${baseUrls.oauth}/revoke`,
        body: new URLSearchParams({ token: refreshToken ?? accessToken }),
      });
      // Status 400 means that the token is already invalid.
      if (statusCode !== 200 && statusCode !== 400) {
        throw new PlatformError('transient', `Google's revocation endpoint responded with status ${statusCode}`);
      }
    },

    publishPost: (attempt) =>
      publishToYouTube({ apiUrl: baseUrls.api, accessToken: attempt.account.accessToken }, attempt),

    fetchMetrics: ({ accessToken }, request) =>
      fetchYouTubeMetrics({ apiUrl: baseUrls.api, analyticsUrl: baseUrls.analytics, accessToken }, request),
  };
}
