import type { ApiRoute } from '@creator/contracts/apiRoute';
import { getEntitlementRoute, submitTransactionRoute } from '@creator/contracts/billingApi';
import { emptyResponseSchema } from '@creator/contracts/primitives';
import { z } from 'zod';
import type { RegisterRoute } from '../../http/createRouteRegistrar.ts';
import {
  getEntitlement,
  handleAppStoreNotification,
  submitTransaction,
  type BillingDependencies,
} from './billingService.ts';

export const appStoreNotificationRoute = {
  method: 'POST',
  path: '/v1/apple/app-store-notifications',
  access: 'public',
  body: z.object({ signedPayload: z.string() }),
  response: emptyResponseSchema,
} as const satisfies ApiRoute;

export function registerBillingRoutes(registerRoute: RegisterRoute, dependencies: BillingDependencies): void {
  registerRoute(getEntitlementRoute, ({ userId }) => getEntitlement(dependencies, userId));

  registerRoute(submitTransactionRoute, ({ userId, body }) =>
    submitTransaction(dependencies, userId, body.signedTransaction),
  );

  registerRoute(appStoreNotificationRoute, async ({ body }) => {
    await handleAppStoreNotification(dependencies, body.signedPayload);
    return {};
  });
}
