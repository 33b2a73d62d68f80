import type { FilePath } from '../../domain/filePath.ts';

/** Synchronous. A write that fails throws. */
export type KeyValueStorage = {
  listKeys: () => string[];
  readValue: (key: string) => string | undefined;
  writeValue: (key: string, value: string) => void;
  deleteValue: (key: string) => void;
};

/** The Keychain. Its values survive a reinstall, and are not restored to another phone. */
export type SecureStorage = {
  readSecret: (key: string) => Promise<string | null>;
  writeSecret: (key: string, value: string) => Promise<void>;
  deleteSecret: (key: string) => Promise<void>;
};

export type FileEntry = { path: FilePath; byteCount: number };

/** Functions that write create missing parent directories and replace an existing file. */
export type FileStorage = {
  /** Valid for this launch only: the app's container moves on every update. Store the path instead. */
  getUri: (path: FilePath) => string;
  /** Creates the parent directory and deletes any old file, for another service to write to the returned URI. */
  prepareOutputUri: (path: FilePath) => string;
  /** Moves a file, such as a recording in the system's cache, to `path`. */
  moveFile: (sourceUri: string, path: FilePath) => Promise<void>;
  /** Null when the file does not exist. */
  getByteCount: (path: FilePath) => number | null;
  /** Every file below the directory, at any depth. */
  listFiles: (directoryPath: FilePath) => FileEntry[];
  readText: (path: FilePath) => Promise<string>;
  writeText: (path: FilePath, text: string) => Promise<void>;
  /** Resolves to fewer than `byteCount` bytes at the end of the file. */
  readBytes: (path: FilePath, byteOffset: number, byteCount: number) => Promise<Uint8Array>;
  writeBytes: (path: FilePath, bytes: Uint8Array) => Promise<void>;
  appendBytes: (path: FilePath, bytes: Uint8Array) => Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath: (path: FilePath) => void;
  /** In lowercase hexadecimal. */
  calculateSha256: (path: FilePath) => Promise<string>;
  getAvailableByteCount: () => number;
};

export type StorageServices = { keyValueStorage: KeyValueStorage; secureStorage: SecureStorage; files: FileStorage };
