import { DEVELOPMENT_PORTS } from './developmentPorts.ts';
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl, PostgresSetupError } from './postgres.ts';
import { startServerWithFakes, type ServerWithFakes } from './startServerWithFakes.ts';

/** Starts the server and the fakes on the development database. A PostgreSQL setup error prints its fix and exits. */
export async function startDevelopmentServer(host: string): Promise<ServerWithFakes> {
  const databaseUrl = getDevelopmentDatabaseUrl();
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    if (!(error instanceof PostgresSetupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
  return startServerWithFakes({
    databaseUrl,
    host,
    port: DEVELOPMENT_PORTS.api,
    outsideServicesPort: DEVELOPMENT_PORTS.outsideServices,
  });
}
