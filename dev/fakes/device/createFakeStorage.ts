import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import type { FileStorage, StorageServices } from '../../../apps/mobile/src/device/storage/StorageServices.ts';
import { filePathSchema, type FilePath } from '../../../apps/mobile/src/domain/filePath.ts';

/** The phone's disk. Pass one to a second set of fakes to simulate a restart. */
export type FakeDisk = {
  values: Map<string, string>;
  secrets: Map<string, string>;
  files: Map<FilePath, Uint8Array>;
  /** A write that is larger than this fails. */
  availableByteCount: number;
  /** Every write or deletion outside `cache/` decrements it, and fails once it is negative, as if the app had stopped. */
  remainingWriteCount: number;
  /** The part of a file's URI before `#<path>`. */
  getUriPrefix: (path: FilePath) => string;
};

export function createFakeDisk(): FakeDisk {
  return {
    values: new Map(),
    secrets: new Map(),
    files: new Map(),
    availableByteCount: 64e9,
    remainingWriteCount: Infinity,
    getUriPrefix: () => 'file:///container',
  };
}

/** The inverse of the fake `getUri`, for fakes that read or write a file by its URI. */
export function parseFakeUri(uri: string): FilePath {
  return filePathSchema.parse(uri.slice(uri.indexOf('#') + 1));
}

function assertSpaceAvailable(disk: FakeDisk, byteCount: number): void {
  if (byteCount > disk.availableByteCount)
    throw new Error(`byteCount (${byteCount}) exceeds the available space (${disk.availableByteCount})`);
}

function countWrite(disk: FakeDisk, keyOrPath: string): void {
  if (keyOrPath.startsWith('cache/')) return;
  disk.remainingWriteCount -= 1;
  if (disk.remainingWriteCount < 0) throw new Error(`remainingWriteCount was 0 before the write of "${keyOrPath}"`);
}

function createFakeFileStorage(disk: FakeDisk): FileStorage {
  function readFile(path: FilePath): Uint8Array {
    const bytes = disk.files.get(path);
    if (!bytes) throw new Error(`No file exists at path "${path}"`);
    return bytes;
  }

  async function writeBytes(path: FilePath, bytes: Uint8Array): Promise<void> {
    assertSpaceAvailable(disk, bytes.length);
    countWrite(disk, path);
    disk.files.set(path, bytes.slice());
  }

  const listFiles: FileStorage['listFiles'] = (directoryPath) =>
    [...disk.files]
      .filter(([path]) => path.startsWith(`${directoryPath}/`))
      .map(([path, bytes]) => ({ path, byteCount: bytes.length }));

  const getUri: FileStorage['getUri'] = (path) => `${disk.getUriPrefix(path)}#${path}`;

  return {
    getUri,
    listFiles,
    writeBytes,
    prepareOutputUri: (path) => {
      countWrite(disk, path);
      disk.files.delete(path);
      return getUri(path);
    },
    moveFile: async (sourceUri, path) => {
      const sourcePath = parseFakeUri(sourceUri);
      const bytes = readFile(sourcePath);
      countWrite(disk, path);
      disk.files.delete(sourcePath);
      disk.files.set(path, bytes);
    },
    getByteCount: (path) => disk.files.get(path)?.length ?? null,
    readText: async (path) => new TextDecoder().decode(readFile(path)),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    readBytes: async (path, byteOffset, byteCount) => readFile(path).slice(byteOffset, byteOffset + byteCount),
    appendBytes: (path, bytes) => writeBytes(path, concatBytes(disk.files.get(path) ?? new Uint8Array(), bytes)),
    deletePath: (path) => {
      countWrite(disk, path);
      disk.files.delete(path);
      for (const entry of listFiles(path)) disk.files.delete(entry.path);
    },
    calculateSha256: async (path) => bytesToHex(sha256(readFile(path))),
    getAvailableByteCount: () => disk.availableByteCount,
  };
}

export function createFakeStorage(disk: FakeDisk): StorageServices {
  return {
    keyValueStorage: {
      listKeys: () => [...disk.values.keys()],
      readValue: (key) => disk.values.get(key),
      writeValue: (key, value) => {
        assertSpaceAvailable(disk, value.length);
        countWrite(disk, key);
        disk.values.set(key, value);
      },
      deleteValue: (key) => {
        countWrite(disk, key);
        disk.values.delete(key);
      },
    },
    secureStorage: {
      readSecret: async (key) => disk.secrets.get(key) ?? null,
      writeSecret: async (key, value) => {
        countWrite(disk, key);
        disk.secrets.set(key, value);
      },
      deleteSecret: async (key) => {
        countWrite(disk, key);
        disk.secrets.delete(key);
      },
    },
    files: createFakeFileStorage(disk),
  };
}
