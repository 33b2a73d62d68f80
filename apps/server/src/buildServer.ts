import { randomUUID } from 'node:crypto';
import { MAX_JSON_BODY_BYTES } from '@creator/contracts/limits';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { NotificationAdapters } from './adapters/notifications/createNotificationAdapters.ts';
import { createQueues } from './createQueues.ts';
import type { CoreDependencies } from './dependencies.ts';
import { registerAccountRoutes } from './features/account/accountRoutes.ts';
import { registerAuthRoutes } from './features/auth/authRoutes.ts';
import type { AuthDependencies } from './features/auth/authService.ts';
import { createSessionFinder } from './features/auth/sessionsService.ts';
import { registerBillingRoutes } from './features/billing/billingRoutes.ts';
import { getEntitlement, type BillingDependencies } from './features/billing/billingService.ts';
import { registerGenerationRoutes } from './features/generation/generationRoutes.ts';
import type { GenerationDependencies } from './features/generation/generationService.ts';
import { registerHealthRoutes } from './features/health/healthRoutes.ts';
import {
  registerLinkedAccountsRoutes,
  registerOAuthCallbackRoute,
} from './features/linked-accounts/linkedAccountsRoutes.ts';
import { registerMediaFileRoutes, registerMediaRoutes } from './features/media/mediaRoutes.ts';
import { registerMetricsRoutes } from './features/metrics/metricsRoutes.ts';
import { registerNotificationsRoutes } from './features/notifications/notificationsRoutes.ts';
import { registerPostsRoutes } from './features/publishing/postsRoutes.ts';
import type { PublishingDependencies } from './features/publishing/postTransitions.ts';
import { registerReferralsRoutes } from './features/referrals/referralsRoutes.ts';
import { registerReviewPageRoutes, registerReviewRoutes } from './features/review/reviewRoutes.ts';
import { registerUsageRoutes } from './features/usage/usageRoutes.ts';
import { ApiError } from './http/ApiError.ts';
import { compileResponseSerializer } from './http/compileResponseSerializer.ts';
import { createRouteRegistrar } from './http/createRouteRegistrar.ts';
import { registerErrorHandler } from './http/registerErrorHandler.ts';
import { registerSecurityHeaders } from './http/registerSecurityHeaders.ts';
import { SingleLineLogController } from './http/SingleLineLogController.ts';

type HttpOptions = {
  /** The addresses or CIDR ranges whose `X-Forwarded-For` header names the client. */
  trustedProxies: string[];
  /** Per client address, in each process. */
  maxRequestsPerMinute: number;
};

export type ServerDependencies = CoreDependencies &
  AuthDependencies &
  BillingDependencies &
  GenerationDependencies &
  PublishingDependencies &
  NotificationAdapters &
  HttpOptions;

/** Builds the HTTP API. The caller starts listening, and `startWorkers` runs the jobs. */
export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const server = Fastify({
    loggerInstance,
    logController: new SingleLineLogController(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    genReqId: () => randomUUID(),
    trustProxy: dependencies.trustedProxies,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(compileResponseSerializer);
  registerErrorHandler(server, dependencies.errorReporter);
  registerSecurityHeaders(server);
  await server.register(rateLimit, {
    max: dependencies.maxRequestsPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { after }) => new ApiError('rateLimited', `Too many requests; retry in ${after}`),
  });
  await createQueues(dependencies.jobQueue);

  const registerRoute = createRouteRegistrar(server, {
    findSession: createSessionFinder(dependencies),
    getTier: async (userId) => (await getEntitlement(dependencies, userId)).tier,
  });
  registerAuthRoutes(registerRoute, dependencies);
  registerBillingRoutes(registerRoute, dependencies);
  registerUsageRoutes(registerRoute, dependencies);
  registerGenerationRoutes(registerRoute, dependencies);
  registerLinkedAccountsRoutes(registerRoute, dependencies);
  registerMediaRoutes(registerRoute, dependencies);
  registerPostsRoutes(registerRoute, dependencies);
  registerNotificationsRoutes(registerRoute, dependencies);
  registerMetricsRoutes(registerRoute, dependencies);
  registerReviewRoutes(registerRoute, dependencies);
  registerReferralsRoutes(registerRoute, dependencies);
  registerAccountRoutes(registerRoute, dependencies);

  registerOAuthCallbackRoute(server);
  registerMediaFileRoutes(server, dependencies);
  await registerReviewPageRoutes(server, dependencies);
  registerHealthRoutes(server, dependencies);
  return server;
}
