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
};
