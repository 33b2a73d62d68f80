import { runUserTransactionUnlessDeleted } from '../../database/runUserTransaction.ts';
import { insertFileCleanup, listDueFileCleanups } from './fileCleanupsRepository.ts';
import { runFileCleanup } from './fileCleanupsService.ts';
import { deleteMediaIfUnused, listUnusedMedia } from './mediaRepository.ts';
import type { MediaDependencies } from './mediaService.ts';

/** Deletes the videos that have neither a reference nor a reservation. */
export async function deleteUnusedMedia(dependencies: MediaDependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.getCurrentTime();
  for (const { id: mediaId, userId } of await listUnusedMedia(database, now)) {
    const cleanup = await runUserTransactionUnlessDeleted(database, userId, async (transaction) => {
      const isDeleted = await deleteMediaIfUnused(transaction, mediaId, now);
      return isDeleted ? insertFileCleanup(transaction, { mediaId, dueAt: now }) : undefined;
    });
    if (cleanup) await runFileCleanup(dependencies, cleanup);
  }
}

/** Runs the cleanups that failed, or whose process was killed. */
export async function runDueFileCleanups(dependencies: MediaDependencies): Promise<void> {
  const { database, clock } = dependencies;
  for (const cleanup of await listDueFileCleanups(database, clock.getCurrentTime())) {
    await runFileCleanup(dependencies, cleanup);
  }
}
