import { getEntitlementRoute, submitTransactionRoute } from '@creator/contracts/billingApi';
import type { RegisterRoute } from '../../http/createRouteRegistrar.ts';
import { getEntitlement, submitTransaction, type BillingDependencies } from './billingService.ts';

export function registerBillingRoutes(registerRoute: RegisterRoute, dependencies: BillingDependencies): void {
  registerRoute(getEntitlementRoute, ({ userId }) => getEntitlement(dependencies, userId));

  registerRoute(submitTransactionRoute, ({ userId, body }) =>
    submitTransaction(dependencies, userId, body.signedTransaction),
  );
}
