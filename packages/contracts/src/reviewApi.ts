import { z } from 'zod';
import type { ApiRoute } from './apiRoute.ts';
import { changeListQuerySchema, changePageSchema } from './changeList.ts';
import { createTextSchema, instantSchema } from './primitives.ts';

export const REVIEW_LINK_LIFETIME_DAYS = 30;

const reviewCommentSchema = z.object({
  id: z.uuid(),
  authorName: z.string(),
  text: z.string(),
  /** In the output time of the shared video. */
  outputMs: z.int().nonnegative(),
  createdAt: instantSchema,
});
export type ReviewComment = z.infer<typeof reviewCommentSchema>;

export const reviewDecisionSchema = z.object({
  status: z.enum(['approved', 'changesRequested']),
  authorName: z.string(),
  createdAt: instantSchema,
});
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

/** The app's own ids of the shared video. The server only stores them. */
export const reviewSourceSchema = z.object({ ideaId: z.uuid(), cutId: z.uuid(), cutExportId: z.uuid() });

export const serverReviewLinkSchema = reviewSourceSchema.extend({
  id: z.uuid(),
  /** Increases with every comment, decision and revocation. */
  revision: z.int(),
  url: z.url(),
  createdAt: instantSchema,
  expiresAt: instantSchema,
  revokedAt: instantSchema.nullable(),
  /** The latest decision of any reviewer. */
  decision: reviewDecisionSchema.nullable(),
  /** Ordered by `outputMs`. */
  comments: z.array(reviewCommentSchema),
});
export type ServerReviewLink = z.infer<typeof serverReviewLinkSchema>;

/** Creates a link to a video that `prepareUploadRoute` reports as stored. A repeated key returns the same link. */
export const createReviewLinkRoute = {
  method: 'POST',
  path: '/v1/review-links',
  access: 'studio',
  body: z.strictObject({
    ...reviewSourceSchema.shape,
    idempotencyKey: z.uuid(),
    mediaId: z.uuid(),
    title: createTextSchema(500),
    brandName: createTextSchema(500),
  }),
  response: serverReviewLinkSchema,
} as const satisfies ApiRoute;

/** The reply is null when the server has no such link of the user. */
export const revokeReviewLinkRoute = {
  method: 'POST',
  path: '/v1/review-links/:reviewLinkId/revocation',
  access: 'signedIn',
  params: z.object({ reviewLinkId: z.uuid() }),
  response: z.object({ reviewLink: serverReviewLinkSchema.nullable() }),
} as const satisfies ApiRoute;

/** The links that changed after `cursor`, or all of them without one. */
export const listChangedReviewLinksRoute = {
  method: 'GET',
  path: '/v1/review-links',
  access: 'signedIn',
  query: changeListQuerySchema,
  response: changePageSchema.extend({ reviewLinks: z.array(serverReviewLinkSchema) }),
} as const satisfies ApiRoute;
