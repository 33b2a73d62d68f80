import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { MediaStorage, StoredFile } from './MediaStorage.ts';

/** Creates `mediaDirectory` if it is missing. */
export async function createDiskMediaStorage(mediaDirectory: string): Promise<MediaStorage> {
  await fs.mkdir(mediaDirectory, { recursive: true, mode: 0o700 });
  const getPath = (fileName: string): string => path.join(mediaDirectory, fileName);

  const fillBuffer: MediaStorage['fillBuffer'] = async (fileName, byteOffset, buffer) => {
    const file = await fs.open(getPath(fileName));
    try {
      const { size } = await file.stat();
      const bytes = buffer.subarray(0, Math.max(0, size - byteOffset));
      const { bytesRead } = await file.read(bytes, 0, bytes.length, byteOffset);
      if (bytesRead < bytes.length) throw new Error(`Read ${bytesRead} of ${bytes.length} bytes from ${fileName}`);
      return bytes;
    } finally {
      await file.close();
    }
  };

  return {
    writeFile: (fileName, chunks) => fs.writeFile(getPath(fileName), chunks, { flush: true }),
    renameFile: (fileName, newFileName) => fs.rename(getPath(fileName), getPath(newFileName)),
    deleteFile: (fileName) => fs.rm(getPath(fileName), { force: true }),

    fillBuffer,
    readBytes: (fileName, byteOffset, byteCount) => fillBuffer(fileName, byteOffset, new Uint8Array(byteCount)),

    createReadStream: (fileName, byteOffset, byteCount) =>
      createReadStream(getPath(fileName), { start: byteOffset, end: byteOffset + byteCount - 1 }),

    listFiles: async () => {
      const files: StoredFile[] = [];
      for (const fileName of await fs.readdir(mediaDirectory)) {
        // Another process can delete a file between the two calls.
        const stats = await fs.stat(getPath(fileName)).catch(() => null);
        if (stats?.isFile()) files.push({ fileName, modifiedAt: stats.mtime });
      }
      return files;
    },
  };
}
