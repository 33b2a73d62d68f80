import { execFileSync } from 'node:child_process';
import { createTemporaryDatabase } from '../../../dev/server/postgres.ts';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  process.env.TEMPLATE_DATABASE_URL = databaseUrl;
  execFileSync(process.execPath, ['apps/server/src/migrate.ts'], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}
