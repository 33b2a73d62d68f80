import type { RegisterRoute } from '../../http/createRouteRegistrar.ts';

export function registerNotificationsRoutes(_registerRoute: RegisterRoute, _dependencies: object): void {}
