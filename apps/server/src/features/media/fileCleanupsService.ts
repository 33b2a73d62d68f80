import type { Database } from '../../database/Database.ts';
import { deleteFileCleanup, insertFileCleanup, type FileCleanup } from './fileCleanupsRepository.ts';
import { getVideoFileName } from './mediaFileNames.ts';
import { findMedia, listUserMediaIds } from './mediaRepository.ts';
import type { MediaDependencies } from './mediaService.ts';

/** Call it in the transaction that deletes the user, before the user's `media` rows are deleted. */
export async function scheduleUserFileCleanups(
  transaction: Database,
  userId: string,
  dueAt: Date,
): Promise<FileCleanup[]> {
  const cleanups: FileCleanup[] = [];
  for (const mediaId of await listUserMediaIds(transaction, userId)) {
    cleanups.push(await insertFileCleanup(transaction, { mediaId, dueAt }));
  }
  return cleanups;
}

/** Never rejects: a cleanup that fails keeps its row, and `runDueFileCleanups` runs it again. */
export async function runFileCleanup(
  { database, mediaStorage, logger, errorReporter }: MediaDependencies,
  { id: cleanupId, mediaId, partialFileName }: FileCleanup,
): Promise<void> {
  try {
    // The partial file is deleted first, so that no upload can rename it after the check below.
    if (partialFileName) await mediaStorage.deleteFile(partialFileName);
    if (!(await findMedia(database, mediaId))) await mediaStorage.deleteFile(getVideoFileName(mediaId));
    await deleteFileCleanup(database, cleanupId);
  } catch (error) {
    logger.error({ err: error, mediaId }, 'File cleanup failed');
    errorReporter.reportError(error);
  }
}
