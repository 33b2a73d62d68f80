import type { FastifyInstance } from 'fastify';
import type { NotificationAdapters } from '../../../../apps/server/src/adapters/notifications/createNotificationAdapters.ts';

export type FakeNotifications = { adapters: NotificationAdapters; registerRoutes: (server: FastifyInstance) => void };

export function createFakeNotifications(): FakeNotifications {
  return { adapters: {}, registerRoutes: () => undefined };
}
