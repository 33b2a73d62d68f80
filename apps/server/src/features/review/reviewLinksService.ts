import { hash, randomBytes } from 'node:crypto';
import type { RouteInput, RouteResponse } from '@creator/contracts/apiRoute';
import {
  REVIEW_LINK_LIFETIME_DAYS,
  type createReviewLinkRoute,
  type listChangedReviewLinksRoute,
  type ReviewComment,
  type ServerReviewLink,
} from '@creator/contracts/reviewApi';
import dayjs from 'dayjs';
import type { Database } from '../../database/Database.ts';
import { runUserTransaction } from '../../database/runUserTransaction.ts';
import { withCamelCaseJson } from '../../database/withCamelCaseJson.ts';
import type { CoreDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { findStoredVideo, releaseVideo, retainVideo, type MediaDependencies } from '../media/mediaService.ts';
import {
  findReviewLink,
  insertReviewLink,
  listCommentRows,
  readChangedLinks,
  reviseReviewLink,
  type ReviewLinkRow,
  type ReviewLinkWithComments,
  type VisibleComment,
} from './reviewRepository.ts';

export const REVIEW_PAGE_PREFIX = '/r';
const TOKEN_BYTE_COUNT = 16;

export type ReviewDependencies = MediaDependencies & Pick<CoreDependencies, 'jobQueue' | 'secretCipher'>;

export function hashReviewToken(token: string): string {
  return hash('sha256', token.toLowerCase());
}

function toReviewComment(comment: VisibleComment): ReviewComment {
  return { ...comment, createdAt: new Date(comment.createdAt).toISOString() };
}

export async function listComments(database: Database, reviewLinkId: string): Promise<ReviewComment[]> {
  return (await listCommentRows(database, { reviewLinkId })).map(toReviewComment);
}

function toServerReviewLink(
  { secretCipher, publicUrl }: ReviewDependencies,
  link: ReviewLinkWithComments,
): ServerReviewLink {
  const { id, revision, ideaId, cutId, cutExportId, decision } = link;
  return {
    id,
    revision,
    ideaId,
    cutId,
    cutExportId,
    decision,
    url: `${publicUrl}${REVIEW_PAGE_PREFIX}/${secretCipher.decryptSecret(link.encryptedToken)}`,
    createdAt: link.createdAt.toISOString(),
    expiresAt: link.expiresAt.toISOString(),
    revokedAt: link.revokedAt?.toISOString() ?? null,
    comments: link.comments.map(toReviewComment),
  };
}

async function readServerReviewLink(dependencies: ReviewDependencies, link: ReviewLinkRow): Promise<ServerReviewLink> {
  const comments = await listCommentRows(dependencies.database, { reviewLinkId: link.id });
  return toServerReviewLink(dependencies, { ...link, comments });
}

export async function createReviewLink(
  dependencies: ReviewDependencies,
  userId: string,
  fields: RouteInput<typeof createReviewLinkRoute>['body'],
): Promise<ServerReviewLink> {
  const { database, clock, secretCipher } = dependencies;
  const { idempotencyKey, mediaId } = fields;
  const link = await runUserTransaction(database, userId, async (transaction) => {
    const existingLink = await findReviewLink(transaction, { userId, idempotencyKey });
    if (existingLink) return existingLink;
    const video = await findStoredVideo(transaction, mediaId);
    if (video?.userId !== userId) {
      throw new ApiError('notFound', `mediaId (${mediaId}) is not stored`, {
        userMessage: 'The video didn’t finish uploading. Try again.',
      });
    }

    const now = clock.getCurrentTime();
    // Hexadecimal, because chat apps drop a trailing "-" or "_" when they detect a link.
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
    const newLink = await insertReviewLink(transaction, {
      ...fields,
      userId,
      tokenHash: hashReviewToken(token),
      encryptedToken: secretCipher.encryptSecret(token),
      durationMs: video.durationMs,
      createdAt: now,
      expiresAt: dayjs(now)
        .add(REVIEW_LINK_LIFETIME_DAYS * 24, 'hour')
        .toDate(),
    });
    await retainVideo(transaction, { ownerId: newLink.id, mediaId }, now);
    await releaseVideo(transaction, newLink.id, newLink.expiresAt);
    return newLink;
  });
  return readServerReviewLink(dependencies, link);
}

export async function revokeReviewLink(
  dependencies: ReviewDependencies,
  userId: string,
  reviewLinkId: string,
): Promise<ServerReviewLink | null> {
  const revokedLink = await runUserTransaction(dependencies.database, userId, async (transaction) => {
    const link = await findReviewLink(transaction, { userId, id: reviewLinkId });
    if (!link || link.revokedAt) return link;
    const revokedAt = dependencies.clock.getCurrentTime();
    await releaseVideo(transaction, link.id, revokedAt);
    return reviseReviewLink(transaction, link.id, { revokedAt });
  });
  return revokedLink ? readServerReviewLink(dependencies, revokedLink) : null;
}

export async function listChangedReviewLinks(
  dependencies: ReviewDependencies,
  userId: string,
  cursor: string | undefined,
): Promise<RouteResponse<typeof listChangedReviewLinksRoute>> {
  const { rows, ...page } = await readChangedLinks(withCamelCaseJson(dependencies.database), userId, cursor);
  return { reviewLinks: rows.map((link) => toServerReviewLink(dependencies, link)), ...page };
}
