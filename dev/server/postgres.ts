import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, escapeLiteral } from 'pg';

const DUPLICATE_DATABASE_CODE = '42P04';
const TERMINATION_TIMEOUT_MS = 10_000;

/** A connection, authentication or privilege error. Its message is one line that gives the fix. */
export class PostgresSetupError extends Error {}

/** `DATABASE_URL`, or else PostgreSQL's Unix socket as the current user. */
export function getDevelopmentDatabaseUrl(): string {
  const configuredUrl = process.env.DATABASE_URL?.trim();
  if (configuredUrl) return configuredUrl;
  const socketDirectory = process.env.PGHOST ?? (process.platform === 'darwin' ? '/tmp' : '/var/run/postgresql');
  return `postgresql:///creator_pipeline_dev?${new URLSearchParams({ host: socketDirectory, user: userInfo().username }).toString()}`;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

function describeFix(error: unknown): string {
  const { username } = userInfo();
  switch (getErrorCode(error)) {
    case 'ENOENT':
    case 'ECONNREFUSED':
    case 'ENOTFOUND':
      return 'Start PostgreSQL (`sudo service postgresql start` or `brew services start postgresql`), or set DATABASE_URL to its address.';
    case '28000':
      return `Run \`sudo -u postgres createuser --createdb ${username}\`, or set DATABASE_URL.`;
    case '42501':
      return `Run \`sudo -u postgres psql -c 'alter role "${username}" createdb'\`, or the same for the role in DATABASE_URL.`;
    default:
      return 'Check the address, user and password in DATABASE_URL.';
  }
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: replaceDatabaseName(databaseUrl, 'postgres') });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    if (getErrorCode(error) === DUPLICATE_DATABASE_CODE) return;
    throw new PostgresSetupError(`PostgreSQL is not usable (${String(error)}). ${describeFix(error)}`);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl });
  try {
    await client.connect();
  } catch {
    await runMaintenanceStatement(databaseUrl, `create database ${escapeIdentifier(getDatabaseName(databaseUrl))}`);
  } finally {
    await client.end();
  }
}

/** Creates a database with a unique name, empty or as a copy of `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseName = `creator_pipeline_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), databaseName);
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await runMaintenanceStatement(
    databaseUrl,
    `create database ${databaseName} template ${escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
  return databaseUrl;
}

/** `databaseUrl` comes from `createTemporaryDatabase`. */
export function dropTemporaryDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(databaseUrl, `drop database ${escapeIdentifier(getDatabaseName(databaseUrl))}`);
}

/** Ends every connection to a temporary database, as a shutdown does, and waits until they have exited. */
export function terminateConnections(databaseUrl: string): Promise<void> {
  const connections = `pg_stat_activity
    where datname = ${escapeLiteral(getDatabaseName(databaseUrl))} and backend_type = 'client backend'`;
  // The first statement signals all of them at once, and the second waits for each.
  return runMaintenanceStatement(
    databaseUrl,
    `select pg_terminate_backend(pid) from ${connections};
     select pg_terminate_backend(pid, ${TERMINATION_TIMEOUT_MS}) from ${connections}`,
  );
}

/** `databaseUrl` comes from `createTemporaryDatabase`. Open connections are not affected. */
export function setConnectionsAllowed(databaseUrl: string, isAllowed: boolean): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `alter database ${escapeIdentifier(getDatabaseName(databaseUrl))} allow_connections ${isAllowed}`,
  );
}
