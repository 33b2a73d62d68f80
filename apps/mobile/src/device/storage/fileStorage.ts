import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FilePath } from '../../domain/filePath.ts';
import type { FileEntry, FileStorage } from './StorageServices.ts';

function splitPath(path: FilePath): [Directory, ...string[]] {
  const [rootName, ...segments] = path.split('/');
  return [rootName === 'documents' ? Paths.document : Paths.cache, ...segments];
}

function getFile(path: FilePath): File {
  return new File(...splitPath(path));
}

function prepareFile(path: FilePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function listFiles(directoryPath: FilePath): FileEntry[] {
  const directory = new Directory(...splitPath(directoryPath));
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const path: FilePath = `${directoryPath}/${entry.name}`;
    return entry instanceof File ? [{ path, byteCount: entry.size }] : listFiles(path);
  });
}

export const fileStorage: FileStorage = {
  getUri: (path) => getFile(path).uri,
  prepareOutputUri: (path) => {
    const file = prepareFile(path);
    if (file.exists) file.delete();
    return file.uri;
  },
  moveFile: (sourceUri, path) => new File(sourceUri).move(prepareFile(path), { overwrite: true }),
  getByteCount: (path) => {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  listFiles,
  readText: (path) => getFile(path).text(),
  writeText: (path, text) => prepareFile(path).write(text),
  readBytes: async (path, byteOffset, byteCount) => {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = byteOffset;
      return await handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
  writeBytes: (path, bytes) => prepareFile(path).write(bytes),
  // On a full disk, `File.write` with `append` raises an Objective-C exception, which ends the app. A handle rejects.
  appendBytes: async (path, bytes) => {
    const file = prepareFile(path);
    if (!file.exists) file.create();
    const handle = file.open(FileMode.Append);
    try {
      await handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },
  deletePath: (path) => {
    // `exists` is true only for the class that matches what is at the path.
    for (const entry of [getFile(path), new Directory(...splitPath(path))]) {
      if (entry.exists) entry.delete();
    }
  },
  calculateSha256: (path) => getFile(path).digest('SHA-256'),
  getAvailableByteCount: () => Paths.availableDiskSpace,
};
