import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import type { Database } from './Database.ts';

/** Applies the pending migrations and returns their names. Concurrent runs apply each one once. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const migrationFolder = path.join(import.meta.dirname, 'migrations');
  const migrator = new Migrator({ db: database, provider: new FileMigrationProvider({ fs, path, migrationFolder }) });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
  return results.map((result) => result.migrationName);
}
