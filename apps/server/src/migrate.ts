import { z } from 'zod';
import { readSettingsOrExit } from './configuration/parseSettings.ts';
import { databaseUrlSchema } from './configuration/settingSchemas.ts';
import { createLogger } from './createLogger.ts';
import { createDatabase } from './database/createDatabase.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';

const { DATABASE_URL } = readSettingsOrExit(z.object({ DATABASE_URL: databaseUrlSchema }));
const logger = createLogger('info');
const database = createDatabase(DATABASE_URL, logger);
try {
  logger.info({ appliedMigrations: await migrateDatabase(database) }, 'The database is up to date');
} finally {
  await database.destroy();
}
