import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { registerConsentPage } from '../consentPage.ts';
import type { Grant } from '../createFakeTokenIssuer.ts';
import type { FakeResponse } from '../createStepResponder.ts';
import { FAKE_CLIENT_CREDENTIALS } from '../FakePlatformContext.ts';
import { createGrantRequestSchema, createNameListSchema, formHeadersSchema } from '../requestSchemas.ts';
import type { FakeTikTokState } from './FakeTikTokState.ts';
import { buildOAuthError } from './tikTokResponses.ts';

const CODE_LIFETIME_SECONDS = 300;
const ACCESS_TOKEN_LIFETIME_SECONDS = 2 * 3600;
const REFRESH_TOKEN_LIFETIME_SECONDS = 180 * 24 * 3600;

const clientSchema = z.object({
  client_key: z.literal(FAKE_CLIENT_CREDENTIALS.clientId),
  client_secret: z.literal(FAKE_CLIENT_CREDENTIALS.clientSecret),
});

export function registerOAuthRoutes(server: FastifyInstance, state: FakeTikTokState): void {
  const { tokenIssuer, respondToStep, buildGrant, redirectUri } = state;
  const grantRequestSchema = createGrantRequestSchema(redirectUri);

  function issueTokens(grant: Grant): FakeResponse {
    const body = {
      token_type: 'Bearer',
      open_id: `open-${grant.username}`,
      scope: grant.scope.replaceAll(' ', ','),
      access_token: tokenIssuer.issueToken('access', grant, ACCESS_TOKEN_LIFETIME_SECONDS),
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      refresh_token: tokenIssuer.issueToken('refresh', grant, REFRESH_TOKEN_LIFETIME_SECONDS),
      refresh_expires_in: REFRESH_TOKEN_LIFETIME_SECONDS,
    };
    return { statusCode: 200, body };
  }

  registerConsentPage(server, {
    platform: 'tiktok',
    path: '/tiktok/accounts/v2/auth/authorize/',
    querySchema: z.object({
      client_key: clientSchema.shape.client_key,
      response_type: z.literal('code'),
      redirect_uri: z.literal(redirectUri),
      state: z.string(),
      scope: createNameListSchema(',', ['user.info.basic', 'video.publish', 'video.list']),
    }),
    issueCode: (query, username) =>
      tokenIssuer.issueToken('code', buildGrant(username, query.scope), CODE_LIFETIME_SECONDS),
  });

  server.post('/tiktok/api/v2/oauth/token/', async (request, reply) => {
    formHeadersSchema.parse(request.headers);
    if (!clientSchema.safeParse(request.body).success) return buildOAuthError('invalid_client').body;
    const { tokenKind, token } = grantRequestSchema.parse(request.body);
    return respondToStep(reply, {
      step: 'token',
      grant: tokenIssuer.verifyToken(tokenKind, token),
      handleRequest: (grant) => {
        tokenIssuer.consumeToken(tokenKind, token);
        return issueTokens(grant);
      },
    });
  });

  server.post('/tiktok/api/v2/oauth/revoke/', async (request) => {
    formHeadersSchema.parse(request.headers);
    const { token } = clientSchema.extend({ token: z.string() }).parse(request.body);
    const grant = tokenIssuer.verifyToken('access', token);
    if (!grant) return buildOAuthError('invalid_grant').body;
    tokenIssuer.revokeTokens(grant.username, ['access', 'refresh']);
    return {};
  });
}
