import type { FileStorage } from '../../device/storage/StorageServices.ts';
import type { FilePath } from '../../domain/filePath.ts';

/** Storage cleanup deletes the files of takes and exports, and keeps their records. */
export function isVideoMissing(files: FileStorage, { videoPath }: { videoPath: FilePath }): boolean {
  return files.getByteCount(videoPath) === null;
}
