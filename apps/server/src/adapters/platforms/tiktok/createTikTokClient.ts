import { z } from 'zod';
import type { ClientCredentials, PlatformClient, PlatformTokens } from '../PlatformClient.ts';
import { PlatformError } from '../PlatformError.ts';
import { buildUrl, parseResponseBody, sendPlatformRequest, type PlatformResponse } from '../platformHttp.ts';
import { requireScopes } from '../requireScopes.ts';
import { fetchHandle, getCreatorInfo } from './creatorInfo.ts';
import { fetchTikTokMetrics } from './fetchTikTokMetrics.ts';
import { publishToTikTok } from './publishToTikTok.ts';
import type { TIKTOK_BASE_URLS } from './tikTokApi.ts';

type TikTokClientOptions = ClientCredentials & { baseUrls: typeof TIKTOK_BASE_URLS };

const PUBLISHING_SCOPES = ['user.info.basic', 'video.publish'];
/** TikTok lets the user decline each scope, and publishing works without this one. */
const METRICS_SCOPE = 'video.list';

const tokenResponseSchema = z.object({
  open_id: z.string(),
  scope: z.string(),
  access_token: z.string().min(1),
  expires_in: z.number(),
  refresh_token: z.string().optional(),
  refresh_expires_in: z.number().optional(),
});
const oauthErrorSchema = z.object({ error: z.string().min(1) });

export function createTikTokClient({ clientId, clientSecret, baseUrls }: TikTokClientOptions): PlatformClient {
  const apiUrl = baseUrls.api;

  async function callOAuthEndpoint(
    name: 'token' | 'revoke',
    fields: Record<string, string>,
  ): Promise<PlatformResponse> {
    const response = await sendPlatformRequest({
      method: 'POST',
      url: `${apiUrl}/v2/oauth/${name}/`,
      body: new URLSearchParams({ client_key: clientId, client_secret: clientSecret, ...fields }),
    });
    // An error can arrive with status 200.
    const errorCode = oauthErrorSchema.safeParse(response.body).data?.error;
    if (response.statusCode === 200 && !errorCode) return response;
    const message = `TikTok's ${name} endpoint responded with status ${response.statusCode} and error ${errorCode ?? 'unknown'}`;
    throw new PlatformError(errorCode === 'invalid_grant' ? 'relinkRequired' : 'transient', message);
  }

  async function requestTokens(
    grantFields: Record<string, string>,
  ): Promise<{ openId: string; tokens: PlatformTokens }> {
    const body = parseResponseBody(await callOAuthEndpoint('token', grantFields), tokenResponseSchema);
    requireScopes(
      body.scope.split(','),
      PUBLISHING_SCOPES,
      'Publishing needs permission to post to TikTok. Link again and allow it.',
    );
    const tokens = {
      accessToken: body.access_token,
      accessTokenLifetimeSeconds: body.expires_in,
      refreshToken: body.refresh_token ?? null,
      refreshTokenLifetimeSeconds: body.refresh_expires_in ?? null,
    };
    return { openId: body.open_id, tokens };
  }

  return {
    buildAuthorizationUrl: ({ redirectUri, state }) =>
      buildUrl(`${baseUrls.accounts}/v2/auth/authorize/`, {
        client_key: clientId,
        response_type: 'code',
        redirect_uri: redirectUri,
        state,
        scope: [...PUBLISHING_SCOPES, METRICS_SCOPE].join(','),
      }),

    exchangeCode: async ({ redirectUri, code }) => {
      const { openId, tokens } = await requestTokens({
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
      });
      const handle = await fetchHandle({ apiUrl, accessToken: tokens.accessToken });
      return { tokens, remoteAccountId: openId, handle };
    },

    refreshTokens: async (refreshToken) => {
      const { tokens } = await requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken });
      return tokens;
    },

    revokeTokens: async ({ accessToken, refreshToken }) => {
      try {
        await callOAuthEndpoint('revoke', { token: accessToken });
      } catch (error) {
        if (!refreshToken) throw error;
        // The endpoint takes only an access token, and that of an idle account has expired.
        const { tokens } = await requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken });
        await callOAuthEndpoint('revoke', { token: tokens.accessToken });
      }
    },

    publishPost: (attempt) => publishToTikTok({ apiUrl, accessToken: attempt.account.accessToken }, attempt),

    fetchMetrics: ({ accessToken }, { remotePostId }) => fetchTikTokMetrics({ apiUrl, accessToken }, remotePostId),

    getCreatorInfo: ({ accessToken }) => getCreatorInfo({ apiUrl, accessToken }),
  };
}
