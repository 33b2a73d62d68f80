import type { ReviewComment } from '@creator/contracts/reviewApi';
import type { CutExportIds } from '../../../apps/mobile/src/domain/exportedVideo.ts';
import type { ReviewLink } from '../../../apps/mobile/src/domain/reviewLink.ts';
import { buildAccount } from './buildAccount.ts';

export function buildReviewComment(overrides: Partial<ReviewComment> = {}): ReviewComment {
  return {
    id: crypto.randomUUID(),
    authorName: 'Jordan',
    text: 'Love this. Hold the text a bit longer?',
    outputMs: 5000,
    createdAt: '2027-01-21T10:00:00.000Z',
    ...overrides,
  };
}

export function buildReviewLink(fields: CutExportIds & Partial<ReviewLink>): ReviewLink {
  return {
    id: crypto.randomUUID(),
    userId: buildAccount().userId,
    revision: 1,
    url: 'https://review.example.com/r/0123456789abcdef0123456789abcdef',
    createdAt: '2027-01-21T09:00:00.000Z',
    // An expiry in the far future keeps the link active at any time that a test sets.
    expiresAt: '2100-02-20T09:00:00.000Z',
    revokedAt: null,
    decision: null,
    comments: [],
    readUntil: null,
    ...fields,
  };
}
