import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Database, Tables } from './Database.ts';

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    // A suspended process cannot hold its locks for longer.
    idle_in_transaction_session_timeout: 20_000,
  });
  // An unhandled `error` event ends the process. The pool emits it for an idle connection and the
  // client for one in use; in both cases the pool replaces the connection.
  const logConnectionError = (error: Error): void => {
    logger.warn(`Database connection lost: ${error.message}`);
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
