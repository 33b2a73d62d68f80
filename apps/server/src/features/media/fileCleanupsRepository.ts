import type { Insertable, Selectable } from 'kysely';
import type { Database, Tables } from '../../database/Database.ts';

export type FileCleanup = Selectable<Tables['fileCleanups']>;

export function insertFileCleanup(
  database: Database,
  cleanup: Insertable<Tables['fileCleanups']>,
): Promise<FileCleanup> {
  return database.insertInto('fileCleanups').values(cleanup).returningAll().executeTakeFirstOrThrow();
}

export function listDueFileCleanups(database: Database, now: Date): Promise<FileCleanup[]> {
  return database.selectFrom('fileCleanups').selectAll().where('dueAt', '<=', now).orderBy('dueAt').execute();
}

export async function deleteFileCleanup(database: Database, cleanupId: string): Promise<void> {
  await database.deleteFrom('fileCleanups').where('id', '=', cleanupId).execute();
}
