import { deleteAccountRoute, exportAccountRoute } from '@creator/contracts/accountApi';
import type { ApiRoute } from '@creator/contracts/apiRoute';
import { emptyResponseSchema } from '@creator/contracts/primitives';
import { z } from 'zod';
import type { RegisterRoute } from '../../http/createRouteRegistrar.ts';
import { readUserData } from './accountRepository.ts';
import { deleteAccount, handleAppleAccountNotification, type AccountDependencies } from './accountService.ts';

export const appleAccountNotificationRoute = {
  method: 'POST',
  path: '/v1/apple/account-notifications',
  access: 'public',
  body: z.object({ payload: z.string() }),
  response: emptyResponseSchema,
} as const satisfies ApiRoute;

export function registerAccountRoutes(registerRoute: RegisterRoute, dependencies: AccountDependencies): void {
  registerRoute(exportAccountRoute, ({ userId }) => readUserData(dependencies.database, userId));

  registerRoute(deleteAccountRoute, async ({ userId }) => {
    await deleteAccount(dependencies, userId);
    return {};
  });

  registerRoute(appleAccountNotificationRoute, async ({ body }) => {
    await handleAppleAccountNotification(dependencies, body.payload);
    return {};
  });
}
