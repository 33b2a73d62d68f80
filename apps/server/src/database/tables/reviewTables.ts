import type { ReviewDecision } from '@creator/contracts/reviewApi';
import type { Generated } from 'kysely';

export type ReviewTables = {
  reviewLinks: {
    id: Generated<string>;
    userId: string;
    idempotencyKey: string;
    revision: Generated<number>;
    /** The sync cursor, a bigint. */
    changeNumber: Generated<string>;
    /** The token is the secret part of the URL. The hash finds a link, and the ciphertext rebuilds its URL. */
    tokenHash: string;
    encryptedToken: string;
    ideaId: string;
    cutId: string;
    cutExportId: string;
    /** Null once the video has been deleted. */
    mediaId: string | null;
    durationMs: number;
    title: string;
    brandName: string;
    createdAt: Date;
    expiresAt: Date;
    revokedAt: Date | null;
    decision: ReviewDecision | null;
  };
  reviewComments: {
    id: Generated<string>;
    reviewLinkId: string;
    /** Known only to the browser that sent the comment. */
    idempotencyKey: string;
    authorName: string;
    text: string;
    outputMs: number;
    createdAt: Date;
  };
};
