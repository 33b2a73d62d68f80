import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { registerConsentPage } from '../consentPage.ts';
import type { Grant } from '../createFakeTokenIssuer.ts';
import type { FakeResponse } from '../createStepResponder.ts';
import { FAKE_CLIENT_CREDENTIALS } from '../FakePlatformContext.ts';
import { createLargeId } from '../largeIds.ts';
import { createNameListSchema, formHeadersSchema } from '../requestSchemas.ts';
import type { FakeInstagramState } from './FakeInstagramState.ts';
import { SCOPES } from './graphRequests.ts';
import { buildGraphError } from './instagramResponses.ts';

const SHORT_LIFETIME_SECONDS = 3600;
const LONG_LIFETIME_SECONDS = 60 * 24 * 3600;
const MIN_RENEWAL_AGE_MS = 24 * 3_600_000;

const clientIdSchema = z.literal(FAKE_CLIENT_CREDENTIALS.clientId);
const clientSecretSchema = z.literal(FAKE_CLIENT_CREDENTIALS.clientSecret);
const exchangeQuerySchema = z.object({
  grant_type: z.literal('ig_exchange_token'),
  client_secret: clientSecretSchema,
  access_token: z.string(),
});
const renewalQuerySchema = z.object({ grant_type: z.literal('ig_refresh_token'), access_token: z.string() });

/** The short-lived token has the kind `access`. The long-lived one renews itself, so it has the kind `refresh`. */
export function registerOAuthRoutes(server: FastifyInstance, state: FakeInstagramState): void {
  const { clock, tokenIssuer, respondToStep, buildGrant, redirectUri } = state;
  const issueTimesMsByToken = new Map<string, number>();
  const codeFormSchema = z.object({
    client_id: clientIdSchema,
    client_secret: clientSecretSchema,
    grant_type: z.literal('authorization_code'),
    redirect_uri: z.literal(redirectUri),
    code: z.string(),
  });

  function issueShortLivedToken(grant: Grant): FakeResponse {
    const permissions = grant.scope.split(' ');
    const fields = {
      access_token: tokenIssuer.issueToken('access', grant, SHORT_LIFETIME_SECONDS),
      // Not the id that publishing takes.
      user_id: BigInt(createLargeId(`app-scoped ${grant.username}`)),
    };
    const body = state.getSettings(grant.username).hasFlatTokenResponse
      ? { ...fields, permissions }
      : { data: [{ ...fields, permissions: permissions.join(',') }] };
    return { statusCode: 200, body };
  }

  function issueLongLivedToken(grant: Grant): FakeResponse {
    const token = tokenIssuer.issueToken('refresh', grant, LONG_LIFETIME_SECONDS);
    issueTimesMsByToken.set(token, clock.getCurrentTime().getTime());
    return { statusCode: 200, body: { access_token: token, token_type: 'bearer', expires_in: LONG_LIFETIME_SECONDS } };
  }

  registerConsentPage(server, {
    platform: 'instagram',
    path: '/instagram/accounts/oauth/authorize',
    querySchema: z.object({
      client_id: clientIdSchema,
      response_type: z.literal('code'),
      redirect_uri: z.literal(redirectUri),
      state: z.string(),
      scope: createNameListSchema(',', Object.values(SCOPES)),
    }),
    issueCode: (query, username) =>
      `${tokenIssuer.issueToken('code', buildGrant(username, query.scope), SHORT_LIFETIME_SECONDS)}#_`,
  });

  server.post('/instagram/oauth/oauth/access_token', async (request, reply) => {
    formHeadersSchema.parse(request.headers);
    const { code } = codeFormSchema.parse(request.body);
    const grant = code.endsWith('#_') ? null : tokenIssuer.consumeToken('code', code);
    if (!grant)
      return reply.status(400).send({ error_type: 'OAuthException', code: 400, error_message: 'The code is invalid.' });
    return respondToStep(reply, { step: 'token', grant, handleRequest: issueShortLivedToken });
  });

  server.get('/instagram/graph/access_token', (request, reply) => {
    const grant = tokenIssuer.verifyToken('access', exchangeQuerySchema.parse(request.query).access_token);
    return respondToStep(reply, { step: 'token', grant, handleRequest: issueLongLivedToken });
  });

  server.get('/instagram/graph/refresh_access_token', (request, reply) => {
    const token = renewalQuerySchema.parse(request.query).access_token;
    const tokenAgeMs = clock.getCurrentTime().getTime() - (issueTimesMsByToken.get(token) ?? 0);
    return respondToStep(reply, {
      step: 'token',
      grant: tokenIssuer.verifyToken('refresh', token),
      handleRequest: (grant) =>
        tokenAgeMs < MIN_RENEWAL_AGE_MS
          ? buildGraphError({ code: 100, message: 'The token is under 24 hours old.' })
          : issueLongLivedToken(grant),
    });
  });
}
