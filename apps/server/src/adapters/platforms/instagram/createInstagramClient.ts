import { z } from 'zod';
import type { ClientCredentials, PlatformClient, PlatformTokens } from '../PlatformClient.ts';
import { PlatformError } from '../PlatformError.ts';
import { buildUrl, parseResponseBody, remoteIdSchema, sendPlatformRequest } from '../platformHttp.ts';
import { requireScopes } from '../requireScopes.ts';
import { fetchInstagramMetrics } from './fetchInstagramMetrics.ts';
import { callInstagram, toPlatformError, type INSTAGRAM_BASE_URLS } from './instagramApi.ts';
import { publishToInstagram } from './publishToInstagram.ts';

type InstagramClientOptions = ClientCredentials & { baseUrls: typeof INSTAGRAM_BASE_URLS };

const PUBLISHING_SCOPES = ['instagram_business_basic', 'instagram_business_content_publish'];
/** Instagram lets the user decline each scope, and publishing works without this one. */
const INSIGHTS_SCOPE = 'instagram_business_manage_insights';

const grantSchema = z.object({
  access_token: z.string().min(1),
  permissions: z.union([z.array(z.string()), z.string().transform((permissions) => permissions.split(/,\s*/))]),
});
/** Meta documents the wrapped form, and also sends the flat one. */
const codeResponseSchema = z.union([
  grantSchema,
  z.object({ data: z.tuple([grantSchema]) }).transform(({ data }) => data[0]),
]);
const codeErrorSchema = z.object({ error_type: z.literal('OAuthException') });
const longLivedTokenSchema = z.object({ access_token: z.string().min(1), expires_in: z.number() });
const profileSchema = z.object({ user_id: remoteIdSchema, username: z.string() });

export function createInstagramClient({ clientId, clientSecret, baseUrls }: InstagramClientOptions): PlatformClient {
  const graphUrl = baseUrls.graph;

  async function requestShortLivedToken(redirectUri: string, code: string): Promise<string> {
    const response = await sendPlatformRequest({
      method: 'POST',
      url: `${baseUrls.oauth}/oauth/access_token`,
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: clientSecret,
        grant_type: 'authorization_code',
        redirect_uri: redirectUri,
        // Instagram appends "#_" to its redirect.
        code: code.replace(/#_$/, ''),
      }),
    });
    if (codeErrorSchema.safeParse(response.body).success) {
      throw new PlatformError('relinkRequired', `Instagram refused the code with status ${response.statusCode}`);
    }
    if (response.statusCode !== 200) throw toPlatformError(response);
    const grant = parseResponseBody(response, codeResponseSchema);
    requireScopes(
      grant.permissions,
      PUBLISHING_SCOPES,
      'Publishing needs permission to post to Instagram. Link again and allow it.',
    );
    return grant.access_token;
  }

  /** Instagram has no refresh token: the long-lived access token is renewed with itself. */
  async function requestLongLivedToken(path: string, query: Record<string, string>): Promise<PlatformTokens> {
    const response = await sendPlatformRequest({ method: 'GET', url: graphUrl + path, query });
    if (response.statusCode !== 200) {
      const { kind, message } = toPlatformError(response);
      // Any other error, such as that of a token under 24 hours old, says nothing about the user's authorization.
      throw new PlatformError(kind === 'accessTokenRefused' ? 'relinkRequired' : 'transient', message);
    }
    const { access_token: token, expires_in: lifetimeSeconds } = parseResponseBody(response, longLivedTokenSchema);
    return {
      accessToken: token,
      accessTokenLifetimeSeconds: lifetimeSeconds,
      refreshToken: token,
      refreshTokenLifetimeSeconds: lifetimeSeconds,
    };
  }

  return {
    buildAuthorizationUrl: ({ redirectUri, state }) =>
      buildUrl(`${baseUrls.accounts}/oauth/authorize`, {
        client_id: clientId,
        response_type: 'code',
        redirect_uri: redirectUri,
        state,
        scope: [...PUBLISHING_SCOPES, INSIGHTS_SCOPE].join(','),
      }),

    exchangeCode: async ({ redirectUri, code }) => {
      const tokens = await requestLongLivedToken('/access_token', {
        grant_type: 'ig_exchange_token',
        client_secret: clientSecret,
        access_token: await requestShortLivedToken(redirectUri, code),
      });
      const profile = await callInstagram(
        { graphUrl, accessToken: tokens.accessToken },
        { method: 'GET', path: '/me', parameters: { fields: 'user_id,username' } },
        profileSchema,
      );
      return { tokens, remoteAccountId: profile.user_id, handle: `@${profile.username}` };
    },

    refreshTokens: (token) =>
      requestLongLivedToken('/refresh_access_token', { grant_type: 'ig_refresh_token', access_token: token }),

    publishPost: (attempt) => publishToInstagram({ graphUrl, accessToken: attempt.account.accessToken }, attempt),

    fetchMetrics: ({ accessToken }, { remotePostId }) => fetchInstagramMetrics({ graphUrl, accessToken }, remotePostId),
  };
}
