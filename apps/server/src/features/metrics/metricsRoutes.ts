import { listChangedMetricsRoute } from '@creator/contracts/metricsApi';
import type { CoreDependencies } from '../../dependencies.ts';
import type { RegisterRoute } from '../../http/createRouteRegistrar.ts';
import { listChangedMetrics } from './metricsService.ts';

export function registerMetricsRoutes(
  registerRoute: RegisterRoute,
  { database }: Pick<CoreDependencies, 'database'>,
): void {
  registerRoute(listChangedMetricsRoute, ({ userId, query }) => listChangedMetrics(database, userId, query.cursor));
}
