import { syncUsageRoute } from '@creator/contracts/usageApi';
import type { RegisterRoute } from '../../http/createRouteRegistrar.ts';
import { mergeLifetimeCounts } from './usageRepository.ts';
import { getGenerationUsage, type UsageDependencies } from './usageService.ts';

export function registerUsageRoutes(registerRoute: RegisterRoute, dependencies: UsageDependencies): void {
  registerRoute(syncUsageRoute, async ({ userId, body }) => ({
    lifetimeCounts: await mergeLifetimeCounts(dependencies.database, userId, body),
    generationUsage: await getGenerationUsage(dependencies, userId),
  }));
}
