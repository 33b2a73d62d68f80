import { hash } from 'node:crypto';
import { z } from 'zod';
import type { ClientCredentials, PlatformClient, PlatformTokens } from '../PlatformClient.ts';
import { PlatformError } from '../PlatformError.ts';
import {
  buildUrl,
  parseResponseBody,
  remoteIdSchema,
  sendPlatformRequest,
  type PlatformResponse,
} from '../platformHttp.ts';
import { requireScopes } from '../requireScopes.ts';
import { fetchXMetrics } from './fetchXMetrics.ts';
import { publishToX } from './publishToX.ts';
import { callX, type X_BASE_URLS } from './xApi.ts';

type XClientOptions = ClientCredentials & { baseUrls: typeof X_BASE_URLS };

const SCOPES = ['tweet.read', 'tweet.write', 'users.read', 'media', 'offline.access'];
/** X documents about six months, and returns no lifetime. Naming one gets an idle link renewed. */
const REFRESH_TOKEN_LIFETIME_SECONDS = 180 * 24 * 3600;

const tokenResponseSchema = z.object({
  access_token: z.string().min(1),
  expires_in: z.number(),
  scope: z.string(),
  refresh_token: z.string().optional(),
});
const userResponseSchema = z.object({ data: z.object({ id: remoteIdSchema, username: z.string() }) });

export function createXClient({ clientId, clientSecret, baseUrls }: XClientOptions): PlatformClient {
  const apiUrl = baseUrls.api;
  const basicCredentials = Buffer.from(`${clientId}:${clientSecret}`).toString('base64');

  async function callOAuthEndpoint(
    name: 'token' | 'revoke',
    fields: Record<string, string>,
  ): Promise<PlatformResponse> {
    const response = await sendPlatformRequest({
      method: 'POST',
      url: `${apiUrl}/2/oauth2/${name}`,
      headers: { Authorization: `Basic ${basicCredentials}` },
      body: new URLSearchParams(fields),
    });
    if (response.statusCode === 200) return response;
    // Status 401 concerns the client's credentials, and says nothing about the user's authorization.
    const kind = response.statusCode === 400 ? 'relinkRequired' : 'transient';
    throw new PlatformError(kind, `X's ${name} endpoint responded with status ${response.statusCode}`);
  }

  async function requestTokens(grantFields: Record<string, string>): Promise<PlatformTokens> {
    const body = parseResponseBody(await callOAuthEndpoint('token', grantFields), tokenResponseSchema);
    requireScopes(body.scope.split(' '), SCOPES, 'Publishing needs permission to post to X. Link again and allow it.');
    return {
      accessToken: body.access_token,
      accessTokenLifetimeSeconds: body.expires_in,
      refreshToken: body.refresh_token ?? null,
      refreshTokenLifetimeSeconds: REFRESH_TOKEN_LIFETIME_SECONDS,
    };
  }

  return {
    buildAuthorizationUrl: ({ redirectUri, state, codeVerifier }) =>
      buildUrl(`${baseUrls.accounts}/i/oauth2/authorize`, {
        client_id: clientId,
        response_type: 'code',
        redirect_uri: redirectUri,
        state,
        scope: SCOPES.join(' '),
        code_challenge: hash('sha256', codeVerifier, 'base64url'),
        code_challenge_method: 'S256',
      }),

    exchangeCode: async ({ redirectUri, code, codeVerifier }) => {
      const tokens = await requestTokens({
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
        code_verifier: codeVerifier,
      });
      const connection = { apiUrl, accessToken: tokens.accessToken };
      const { data: user } = await callX(connection, { method: 'GET', path: '/2/users/me' }, userResponseSchema);
      return { tokens, remoteAccountId: user.id, handle: `@${user.username}` };
    },

    refreshTokens: (refreshToken) => requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }),

    revokeTokens: async ({ accessToken, refreshToken }) => {
      if (refreshToken) await callOAuthEndpoint('revoke', { token: refreshToken });
      await callOAuthEndpoint('revoke', { token: accessToken });
    },

    publishPost: (attempt) => publishToX({ apiUrl, accessToken: attempt.account.accessToken }, attempt),

    fetchMetrics: ({ accessToken }, request) => fetchXMetrics({ apiUrl, accessToken }, request),
  };
}
