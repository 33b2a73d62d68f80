import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { MediaStorage } from './MediaStorage.ts';

/** Creates `mediaDirectory` if it is missing. */
export async function createDiskMediaStorage(mediaDirectory: string): Promise<MediaStorage> {
  await fs.mkdir(mediaDirectory, { recursive: true, mode: 0o700 });
  const getPath = (fileName: string): string => path.join(mediaDirectory, fileName);

  const fillBuffer: MediaStorage['fillBuffer'] = async (fileName, byteOffset, buffer) => {
    await using file = await fs.open(getPath(fileName));
    const { size } = await file.stat();
    const bytes = buffer.subarray(0, Math.max(0, size - byteOffset));
    const { bytesRead } = await file.read(bytes, 0, bytes.length, byteOffset);
    if (bytesRead < bytes.length) throw new Error(`Read ${bytesRead} of ${bytes.length} bytes from ${fileName}`);
    return bytes;
  };

  return {
    writeFile: (fileName, chunks) => fs.writeFile(getPath(fileName), chunks, { flush: true }),
    renameFile: async (fileName, newFileName) => {
      await fs.rename(getPath(fileName), getPath(newFileName));
      await using directory = await fs.open(mediaDirectory);
      await directory.sync();
    },
    deleteFile: (fileName) => fs.rm(getPath(fileName), { force: true }),

    fillBuffer,
    readBytes: (fileName, byteOffset, byteCount) => fillBuffer(fileName, byteOffset, new Uint8Array(byteCount)),

    createReadStream: (fileName, byteOffset, byteCount) =>
      createReadStream(getPath(fileName), { start: byteOffset, end: byteOffset + byteCount - 1 }),
  };
}
