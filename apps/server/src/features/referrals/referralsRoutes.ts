import { enterReferralCodeRoute, getReferralRoute } from '@creator/contracts/referralsApi';
import type { CoreDependencies } from '../../dependencies.ts';
import type { RegisterRoute } from '../../http/createRouteRegistrar.ts';
import { enterReferralCode, getReferral } from './referralsService.ts';

export function registerReferralsRoutes(
  registerRoute: RegisterRoute,
  { database }: Pick<CoreDependencies, 'database'>,
): void {
  registerRoute(getReferralRoute, ({ userId }) => getReferral(database, userId));

  registerRoute(enterReferralCodeRoute, ({ userId, body }) => enterReferralCode(database, userId, body.code));
}
