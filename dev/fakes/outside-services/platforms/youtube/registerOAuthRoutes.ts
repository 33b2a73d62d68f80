import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { registerConsentPage } from '../consentPage.ts';
import type { Grant } from '../createFakeTokenIssuer.ts';
import type { FakeResponse } from '../createStepResponder.ts';
import { FAKE_CLIENT_CREDENTIALS } from '../FakePlatformContext.ts';
import { createGrantRequestSchema, createNameListSchema, formHeadersSchema } from '../requestSchemas.ts';
import type { FakeYouTubeState } from './FakeYouTubeState.ts';

const CODE_LIFETIME_SECONDS = 600;
const ACCESS_TOKEN_LIFETIME_SECONDS = 3599;
const KNOWN_SCOPES = ['youtube.upload', 'youtube.readonly', 'yt-analytics.readonly'].map(
  (name) => `https://www.googleapis.com/auth/${name}`,
);

const clientSchema = z.object({
  client_id: z.literal(FAKE_CLIENT_CREDENTIALS.clientId),
  client_secret: z.literal(FAKE_CLIENT_CREDENTIALS.clientSecret),
});

export function registerOAuthRoutes(server: FastifyInstance, state: FakeYouTubeState): void {
  const { tokenIssuer, respondToStep, buildGrant, getSettings, redirectUri } = state;
  const grantRequestSchema = createGrantRequestSchema(redirectUri);

  function issueTokens(grant: Grant, isCodeExchange: boolean): FakeResponse {
    const includesRefreshToken = isCodeExchange && !getSettings(grant.username).omitsRefreshToken;
    const body = {
      token_type: 'Bearer',
      access_token: tokenIssuer.issueToken('access', grant, ACCESS_TOKEN_LIFETIME_SECONDS),
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      scope: grant.scope,
      ...(includesRefreshToken && { refresh_token: tokenIssuer.issueToken('refresh', grant, null) }),
    };
    return { statusCode: 200, body };
  }

  registerConsentPage(server, {
    platform: 'youtube',
    path: '/youtube/accounts/o/oauth2/v2/auth',
    querySchema: z.object({
      client_id: clientSchema.shape.client_id,
      response_type: z.literal('code'),
      redirect_uri: z.literal(redirectUri),
      state: z.string(),
      scope: createNameListSchema(' ', KNOWN_SCOPES),
      // Google accepts a request without these two, and then withholds the refresh token.
      access_type: z.literal('offline'),
      prompt: z.literal('consent'),
    }),
    issueCode: (query, username) =>
      tokenIssuer.issueToken('code', buildGrant(username, query.scope), CODE_LIFETIME_SECONDS),
  });

  server.post('/youtube/oauth/token', async (request, reply) => {
    formHeadersSchema.parse(request.headers);
    if (!clientSchema.safeParse(request.body).success) return reply.status(401).send({ error: 'invalid_client' });
    const { tokenKind, token } = grantRequestSchema.parse(request.body);
    const isCodeExchange = tokenKind === 'code';
    return respondToStep(reply, {
      step: 'token',
      grant: isCodeExchange ? tokenIssuer.consumeToken('code', token) : tokenIssuer.verifyToken('refresh', token),
      handleRequest: (grant) => issueTokens(grant, isCodeExchange),
    });
  });

  server.post('/youtube/oauth/revoke', async (request, reply) => {
    formHeadersSchema.parse(request.headers);
    const { token } = z.object({ token: z.string() }).parse(request.body);
    const grant = tokenIssuer.verifyToken('refresh', token) ?? tokenIssuer.verifyToken('access', token);
    if (!grant) return reply.status(400).send({ error: 'invalid_token' });
    tokenIssuer.revokeTokens(grant.username, ['access', 'refresh']);
    return {};
  });
}
