import cors from '@fastify/cors';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import type { Clock } from '../../../apps/server/src/dependencies.ts';
import { createFakeAppleIdentity, type FakeAppleIdentity } from './fakeAppleIdentity.ts';
import { createFakeAppStore, type FakeAppStore } from './fakeAppStore.ts';
import { createFakeNotifications, type FakeNotifications } from './notifications/createFakeNotifications.ts';
import { createFakePlatforms, type FakePlatforms } from './platforms/createFakePlatforms.ts';

/** The origins of the browser preview. */
export const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export type OutsideServices = {
  url: string;
  appleIdentity: FakeAppleIdentity;
  appStore: FakeAppStore;
  platforms: FakePlatforms;
  notifications: FakeNotifications;
  stop: () => Promise<void>;
};

/** `apiUrl` is the origin of the server that calls the fakes. */
type OutsideServicesOptions = { host: string; port: number; clock: Clock; apiUrl: string };

/** Serves every protocol fake from one HTTP server, each under its own path prefix. */
export async function startOutsideServices({
  host,
  port,
  clock,
  apiUrl,
}: OutsideServicesOptions): Promise<OutsideServices> {
  const fakes = {
    appleIdentity: createFakeAppleIdentity(),
    appStore: await createFakeAppStore(clock, apiUrl),
    notifications: createFakeNotifications(),
    platforms: createFakePlatforms(clock, apiUrl),
  };
  const server = Fastify({ forceCloseConnections: true });
  await server.register(cors, { origin: LOOPBACK_ORIGIN_PATTERN, methods: '*' });
  await server.register(formBody);
  for (const fake of Object.values(fakes)) fake.registerRoutes(server);
  const url = await server.listen({ host, port });
  return { ...fakes, url, stop: () => server.close() };
}
