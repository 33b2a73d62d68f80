import { randomUUID } from 'node:crypto';

const MEDIA_FILE_NAME_PATTERN = /^[0-9a-f-]{36}\.(mp4|partial)$/;

export function getVideoFileName(mediaId: string): string {
  return `${mediaId}.mp4`;
}

/** Unique, so that concurrent uploads of one video never write to the same file. */
export function generatePartialFileName(): string {
  return `${randomUUID()}.partial`;
}

/** False for a file that something other than this server put in the media directory. */
export function isMediaFileName(fileName: string): boolean {
  return MEDIA_FILE_NAME_PATTERN.test(fileName);
}
