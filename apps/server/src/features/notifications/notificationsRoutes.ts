import { setPushTokenRoute } from '@creator/contracts/notificationsApi';
import type { CoreDependencies } from '../../dependencies.ts';
import type { RegisterRoute } from '../../http/createRouteRegistrar.ts';
import { setPushToken } from './notificationsService.ts';

export function registerNotificationsRoutes(
  registerRoute: RegisterRoute,
  { database }: Pick<CoreDependencies, 'database'>,
): void {
  registerRoute(setPushTokenRoute, async ({ userId, sessionId, body }) => {
    await setPushToken(database, { userId, sessionId }, body.pushToken);
    return {};
  });
}
