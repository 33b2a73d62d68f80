import type { Readable } from 'node:stream';

/** The files that every server process shares. Callers choose each `fileName`; it never comes from a request. */
export type MediaStorage = {
  /** Writes `chunks` as they arrive, and resolves once they are durable. */
  writeFile: (fileName: string, chunks: AsyncIterable<Uint8Array>) => Promise<void>;
  /** Replaces `newFileName` atomically, and resolves once the new name is durable. */
  renameFile: (fileName: string, newFileName: string) => Promise<void>;
  /** Does nothing for a missing file. */
  deleteFile: (fileName: string) => Promise<void>;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes: (fileName: string, byteOffset: number, byteCount: number) => Promise<Uint8Array<ArrayBuffer>>;
  /** Like `readBytes`, without an allocation. Returns the part of `buffer` that was filled. */
  fillBuffer: (
    fileName: string,
    byteOffset: number,
    buffer: Uint8Array<ArrayBuffer>,
  ) => Promise<Uint8Array<ArrayBuffer>>;
  createReadStream: (fileName: string, byteOffset: number, byteCount: number) => Readable;
};
