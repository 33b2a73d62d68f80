import { randomUUID } from 'node:crypto';

export function getVideoFileName(mediaId: string): string {
  return `${mediaId}.mp4`;
}

/** Unique, so that concurrent uploads of one video never write to the same file. */
export function generatePartialFileName(): string {
  return `${randomUUID()}.partial`;
}
