import type { RegisterRoute } from '../../http/createRouteRegistrar.ts';

export function registerMetricsRoutes(_registerRoute: RegisterRoute, _dependencies: object): void {}
