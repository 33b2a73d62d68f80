import {
  completeAccountLinkRoute,
  getCreatorInfoRoute,
  listLinkedAccountsRoute,
  OAUTH_APP_REDIRECT_URL,
  startAccountLinkRoute,
  unlinkAccountRoute,
} from '@creator/contracts/linkedAccountsApi';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { RegisterRoute } from '../../http/createRouteRegistrar.ts';
import type { LinkedAccountsDependencies } from './accountTokensService.ts';
import {
  completeAccountLink,
  getCreatorInfo,
  listAvailablePlatforms,
  listLinkedAccounts,
  OAUTH_CALLBACK_PATH,
  startAccountLink,
  unlinkAccount,
} from './linkedAccountsService.ts';

export function registerLinkedAccountsRoutes(
  registerRoute: RegisterRoute,
  dependencies: LinkedAccountsDependencies,
): void {
  registerRoute(listLinkedAccountsRoute, async ({ userId }) => ({
    linkedAccounts: await listLinkedAccounts(dependencies, userId),
    availablePlatforms: listAvailablePlatforms(dependencies),
  }));

  registerRoute(startAccountLinkRoute, async ({ userId, body }) => ({
    authorizationUrl: await startAccountLink(dependencies, userId, body),
  }));

  registerRoute(completeAccountLinkRoute, ({ userId, body }) => completeAccountLink(dependencies, userId, body));

  registerRoute(unlinkAccountRoute, async ({ userId, params }) => {
    await unlinkAccount(dependencies, userId, params.linkedAccountId);
    return {};
  });

  registerRoute(getCreatorInfoRoute, ({ userId, params }) =>
    getCreatorInfo(dependencies, userId, params.linkedAccountId),
  );
}

const callbackQuerySchema = z.object({
  state: z.string().default(''),
  code: z.string().optional(),
  error: z.string().default('invalid_request'),
});

/** The browser has no session, so the callback stores nothing: it passes the platform's answer on to the app. */
export function registerOAuthCallbackRoute(server: FastifyInstance): void {
  server
    .withTypeProvider<ZodTypeProvider>()
    .get(OAUTH_CALLBACK_PATH, { schema: { querystring: callbackQuerySchema } }, (request, reply) => {
      const { state, code, error } = request.query;
      const query = new URLSearchParams(code ? { state, code } : { state, error });
      return reply.header('Cache-Control', 'no-store').redirect(`${OAUTH_APP_REDIRECT_URL}?${query.toString()}`);
    });
}
