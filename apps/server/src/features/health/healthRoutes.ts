import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { CoreDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';

const PROBE_OPTIONS = { logLevel: 'warn', config: { rateLimit: false } } as const;

export function registerHealthRoutes(server: FastifyInstance, { database }: Pick<CoreDependencies, 'database'>): void {
  server.get('/health', PROBE_OPTIONS, () => ({ status: 'running' }));

  server.get('/ready', PROBE_OPTIONS, async () => {
    await sql`select 1`.execute(database).catch(() => {
      throw new ApiError('unavailable', 'The database is unreachable');
    });
    return { status: 'ready' };
  });
}
