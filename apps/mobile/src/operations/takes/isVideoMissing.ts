import type { FileStorage } from '../../device/storage/StorageServices.ts';
import type { FilePath } from '../../domain/filePath.ts';

/** Storage cleanup deletes the file of an export and keeps its record. */
export function isVideoMissing(files: FileStorage, { videoPath }: { videoPath: FilePath }): boolean {
  return files.getByteCount(videoPath) === null;
}
