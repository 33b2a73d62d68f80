import { hash } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { registerConsentPage } from '../consentPage.ts';
import type { Grant } from '../createFakeTokenIssuer.ts';
import type { FakeResponse } from '../createStepResponder.ts';
import { FAKE_CLIENT_CREDENTIALS } from '../FakePlatformContext.ts';
import { createGrantRequestSchema, createNameListSchema, formHeadersSchema } from '../requestSchemas.ts';
import type { FakeXState } from './FakeXState.ts';

const CODE_LIFETIME_SECONDS = 30;
const ACCESS_TOKEN_LIFETIME_SECONDS = 7200;
const REFRESH_TOKEN_LIFETIME_SECONDS = 180 * 24 * 3600;
const CLIENT_AUTHORIZATION = `Basic ${btoa(`${FAKE_CLIENT_CREDENTIALS.clientId}:${FAKE_CLIENT_CREDENTIALS.clientSecret}`)}`;

const verifierFormSchema = z.object({ code_verifier: z.string().regex(/^[\w.~-]{43,128}$/) });

function matchesChallenge(form: unknown, { codeChallenge }: Grant): boolean {
  return hash('sha256', verifierFormSchema.parse(form).code_verifier, 'base64url') === codeChallenge;
}

export function registerOAuthRoutes(server: FastifyInstance, state: FakeXState): void {
  const { tokenIssuer, respondToStep, buildGrant, redirectUri } = state;
  const grantRequestSchema = createGrantRequestSchema(redirectUri);

  function issueTokens(grant: Grant): FakeResponse {
    const isOffline = grant.scope.split(' ').includes('offline.access');
    const body = {
      token_type: 'bearer',
      scope: grant.scope,
      access_token: tokenIssuer.issueToken('access', grant, ACCESS_TOKEN_LIFETIME_SECONDS),
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      ...(isOffline && { refresh_token: tokenIssuer.issueToken('refresh', grant, REFRESH_TOKEN_LIFETIME_SECONDS) }),
    };
    return { statusCode: 200, body };
  }

  registerConsentPage(server, {
    platform: 'x',
    path: '/x/accounts/i/oauth2/authorize',
    querySchema: z.object({
      client_id: z.literal(FAKE_CLIENT_CREDENTIALS.clientId),
      response_type: z.literal('code'),
      redirect_uri: z.literal(redirectUri),
      state: z.string(),
      scope: createNameListSchema(' ', ['tweet.read', 'tweet.write', 'users.read', 'media', 'offline.access']),
      code_challenge: z.base64url().length(43),
      code_challenge_method: z.literal('S256'),
    }),
    issueCode: (query, username) => {
      const grant = { ...buildGrant(username, query.scope), codeChallenge: query.code_challenge };
      return tokenIssuer.issueToken('code', grant, CODE_LIFETIME_SECONDS);
    },
  });

  server.post('/x/api/2/oauth2/token', async (request, reply) => {
    formHeadersSchema.parse(request.headers);
    if (request.headers.authorization !== CLIENT_AUTHORIZATION)
      return reply.status(401).send({ error: 'unauthorized_client' });
    const { tokenKind, token } = grantRequestSchema.parse(request.body);
    const grant = tokenIssuer.verifyToken(tokenKind, token);
    const isAuthorized = grant !== null && (tokenKind === 'refresh' || matchesChallenge(request.body, grant));
    return respondToStep(reply, {
      step: 'token',
      grant: isAuthorized ? grant : null,
      handleRequest: (validGrant) => {
        tokenIssuer.consumeToken(tokenKind, token);
        return issueTokens(validGrant);
      },
    });
  });

  // Only the given token is revoked, and an invalid one is no error.
  server.post('/x/api/2/oauth2/revoke', async (request) => {
    formHeadersSchema.extend({ authorization: z.literal(CLIENT_AUTHORIZATION) }).parse(request.headers);
    const { token } = z.object({ token: z.string() }).parse(request.body);
    tokenIssuer.consumeToken('access', token);
    tokenIssuer.consumeToken('refresh', token);
    return { revoked: true };
  });
}
