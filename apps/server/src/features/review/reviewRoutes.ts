import type { FastifyInstance } from 'fastify';
import type { RegisterRoute } from '../../http/createRouteRegistrar.ts';

export function registerReviewRoutes(_registerRoute: RegisterRoute, _dependencies: object): void {}

export async function registerReviewPageRoutes(_server: FastifyInstance, _dependencies: object): Promise<void> {}
