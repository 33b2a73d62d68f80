import type { Generated } from 'kysely';

export type MediaTables = {
  media: {
    id: Generated<string>;
    userId: string;
    sha256: string;
    byteCount: number;
    /** Null until the file has been received and verified. */
    durationMs: number | null;
    /** Until then the row is kept without any reference, because the app is about to create one. */
    reservedUntil: Date;
    /** The latest `expiresAt` of its references: infinity while one has none, and null without any reference. */
    referencedUntil: Generated<Date | number | null>;
  };
  /** Keeps a video stored for the record `ownerId`, such as a post, until `expiresAt` if that is set. */
  mediaReferences: { ownerId: string; mediaId: string; expiresAt: Date | null };
  /** Committed before a file can become orphaned, and deleted after that file, so a killed process leaks none. */
  fileCleanups: {
    id: Generated<string>;
    /** Not a foreign key: the video's file is deleted only if its `media` row no longer exists. */
    mediaId: string;
    /** Set for an upload. */
    partialFileName: string | null;
    /** From then on, a periodic job runs the cleanup in place of the process that inserted it. */
    dueAt: Date;
  };
};
