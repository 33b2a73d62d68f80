import dayjs from 'dayjs';
import { runUserTransactionUnlessDeleted } from '../../database/runUserTransaction.ts';
import { getVideoFileName, isMediaFileName } from './mediaFileNames.ts';
import { deleteMediaIfUnused, listMediaIds, listUnusedMedia } from './mediaRepository.ts';
import type { MediaDependencies } from './mediaService.ts';

/** A file that was written to more recently can belong to an upload in progress. */
const MIN_ORPHAN_AGE_HOURS = 1;

/** Deletes the videos that have neither a reference nor a reservation. */
export async function deleteUnusedMedia({ database, clock, mediaStorage }: MediaDependencies): Promise<void> {
  const now = clock.getCurrentTime();
  for (const { id, userId } of await listUnusedMedia(database, now)) {
    const isDeleted = await runUserTransactionUnlessDeleted(database, userId, (transaction) =>
      deleteMediaIfUnused(transaction, id, now),
    );
    if (isDeleted) await mediaStorage.deleteFile(getVideoFileName(id));
  }
}

/** Deletes the files without a row, which a killed process leaves behind. */
export async function deleteOrphanedFiles({ database, clock, mediaStorage }: MediaDependencies): Promise<void> {
  const cutoffTime = dayjs(clock.getCurrentTime()).subtract(MIN_ORPHAN_AGE_HOURS, 'hour');
  const files = await mediaStorage.listFiles();
  const knownFileNames = new Set((await listMediaIds(database)).map(getVideoFileName));
  for (const { fileName, modifiedAt } of files) {
    const isOrphaned = isMediaFileName(fileName) && !knownFileNames.has(fileName) && cutoffTime.isAfter(modifiedAt);
    if (isOrphaned) await mediaStorage.deleteFile(fileName);
  }
}
