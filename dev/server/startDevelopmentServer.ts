import path from 'node:path';
import { createGenerationProvider } from '../../apps/server/src/adapters/generation/createGenerationProvider.ts';
import { generationSettingsSchema } from '../../apps/server/src/adapters/generation/generationSettings.ts';
import type { ServerDependencies } from '../../apps/server/src/buildServer.ts';
import { readSettingsOrExit } from '../../apps/server/src/configuration/parseSettings.ts';
import { DEVELOPMENT_PORTS } from './developmentPorts.ts';
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl, PostgresSetupError } from './postgres.ts';
import { startServerWithFakes, type ServerWithFakes } from './startServerWithFakes.ts';

const MEDIA_DIRECTORY = path.join(import.meta.dirname, '../../.data/media');

/** With `AI_API_KEY`, the real model provider replaces the fake, and its other settings are required. */
function readGenerationOverrides(): Partial<ServerDependencies> {
  if (!process.env.AI_API_KEY?.trim()) return {};
  const settings = readSettingsOrExit(generationSettingsSchema);
  return { generationProvider: createGenerationProvider(settings), aiProviderName: settings.AI_PROVIDER_NAME };
}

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
    mediaDirectory: MEDIA_DIRECTORY,
    overrides: readGenerationOverrides(),
  });
}
