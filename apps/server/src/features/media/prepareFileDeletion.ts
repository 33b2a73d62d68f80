import type { Database } from '../../database/Database.ts';
import { getVideoFileName } from './mediaFileNames.ts';
import { listUserMediaIds } from './mediaRepository.ts';
import type { MediaDependencies } from './mediaService.ts';

/** Reads the user's video ids before their rows are deleted. Call the returned function after the commit. */
export async function prepareFileDeletion(
  { mediaStorage }: MediaDependencies,
  transaction: Database,
  userId: string,
): Promise<() => Promise<void>> {
  const mediaIds = await listUserMediaIds(transaction, userId);
  return async () => {
    for (const mediaId of mediaIds) await mediaStorage.deleteFile(getVideoFileName(mediaId));
  };
}
