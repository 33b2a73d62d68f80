import { randomUUID } from 'node:crypto';
import { MAX_JSON_BODY_BYTES } from '@creator/contracts/limits';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { CoreDependencies } from './dependencies.ts';
import { registerAuthRoutes } from './features/auth/authRoutes.ts';
import { findSession, type AuthDependencies } from './features/auth/authService.ts';
import { registerBillingRoutes } from './features/billing/billingRoutes.ts';
import { getEntitlement, type BillingDependencies } from './features/billing/billingService.ts';
import { registerGenerationRoutes } from './features/generation/generationRoutes.ts';
import type { GenerationDependencies } from './features/generation/generationService.ts';
import {
  registerLinkedAccountsRoutes,
  registerOAuthCallbackRoute,
} from './features/linked-accounts/linkedAccountsRoutes.ts';
import { registerMediaFileRoutes, registerMediaRoutes } from './features/media/mediaRoutes.ts';
import { registerPostsRoutes } from './features/publishing/postsRoutes.ts';
import type { PublishingDependencies } from './features/publishing/postTransitions.ts';
import { createPublishQueue } from './features/publishing/publishQueue.ts';
import { registerUsageRoutes } from './features/usage/usageRoutes.ts';
import { createRouteRegistrar } from './http/createRouteRegistrar.ts';
import { registerErrorHandler } from './http/registerErrorHandler.ts';

export type ServerDependencies = CoreDependencies &
  AuthDependencies &
  BillingDependencies &
  GenerationDependencies &
  PublishingDependencies;

/** Builds the HTTP API. The caller starts listening, and `startWorkers` runs the jobs. */
export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const server = Fastify({ loggerInstance, bodyLimit: MAX_JSON_BODY_BYTES, genReqId: () => randomUUID() });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  registerErrorHandler(server, dependencies.errorReporter);
  await server.register(helmet);
  await createPublishQueue(dependencies.jobQueue);

  const registerRoute = createRouteRegistrar(server, {
    findSession: (sessionToken) => findSession(dependencies, sessionToken),
    getTier: async (userId) => (await getEntitlement(dependencies, userId)).tier,
  });
  registerAuthRoutes(registerRoute, dependencies);
  registerBillingRoutes(registerRoute, dependencies);
  registerUsageRoutes(registerRoute, dependencies);
  registerGenerationRoutes(registerRoute, dependencies);
  registerLinkedAccountsRoutes(registerRoute, dependencies);
  registerMediaRoutes(registerRoute, dependencies);
  registerPostsRoutes(registerRoute, dependencies);

  registerOAuthCallbackRoute(server);
  registerMediaFileRoutes(server, dependencies);
  return server;
}
