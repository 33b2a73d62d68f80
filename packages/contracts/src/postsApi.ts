import { z } from 'zod';
import type { ApiRoute } from './apiRoute.ts';
import { changeListQuerySchema, changePageSchema } from './changeList.ts';
import { platformSchema } from './platforms.ts';
import { postOptionsSchema } from './postOptions.ts';
import { createTextSchema, instantSchema } from './primitives.ts';

export const postTextSchema = z.object({
  /** Only YouTube takes a title. */
  title: createTextSchema(1000).nullable(),
  caption: createTextSchema(10_000),
  /** Without the leading "#". */
  hashtags: z.array(createTextSchema(100)).max(100),
});
export type PostText = z.infer<typeof postTextSchema>;

export const postFailureSchema = z.object({
  failureKind: z.enum(['rejected', 'relinkRequired', 'missed', 'unconfirmed']),
  platformMessage: z.string().nullable(),
});
export type PostFailure = z.infer<typeof postFailureSchema>;

/** A confirmed post, as the server holds it. */
export const serverPostSchema = postTextSchema.extend({
  id: z.uuid(),
  /** Increases with every change of `state` or of what was confirmed. */
  revision: z.int(),
  brandId: z.uuid(),
  platform: platformSchema,
  linkedAccountId: z.uuid().nullable(),
  handle: z.string(),
  /** Null once the server has deleted the video. */
  mediaId: z.uuid().nullable(),
  options: postOptionsSchema,
  state: z.enum(['scheduled', 'publishing', 'published', 'failed', 'cancelled']),
  scheduledAt: instantSchema,
  publishedAt: instantSchema.nullable(),
  permalink: z.string().nullable(),
  failure: postFailureSchema.nullable(),
});
export type ServerPost = z.infer<typeof serverPostSchema>;

const postParamsSchema = z.object({ postId: z.uuid() });
const expectedRevisionSchema = z.int32().nonnegative();

/**
 * Confirms a post, or confirms it again with new text, video or time. The post id is a permanent
 * idempotency key. When `expectedRevision` (0 for a new post) is outdated, nothing changes and the
 * reply is the current post. A post that was cancelled before it arrived is a `conflict`; every other
 * refusal has a `userMessage`. A post that arrives over an hour after `scheduledAt` is stored as `missed`.
 */
export const confirmPostRoute = {
  method: 'PUT',
  path: '/v1/posts/:postId',
  access: 'pro',
  params: postParamsSchema,
  body: z.strictObject({
    ...postTextSchema.shape,
    expectedRevision: expectedRevisionSchema,
    brandId: z.uuid(),
    linkedAccountId: z.uuid(),
    mediaId: z.uuid(),
    options: postOptionsSchema,
    scheduledAt: instantSchema,
  }),
  response: serverPostSchema,
} as const satisfies ApiRoute;

/**
 * The reply shows whether cancelling or publishing won. It is null when the server never had the post.
 * An `unconfirmed` post is returned unchanged, unless the user has acknowledged that it may be live.
 */
export const cancelPostRoute = {
  method: 'POST',
  path: '/v1/posts/:postId/cancellation',
  access: 'signedIn',
  params: postParamsSchema,
  body: z.strictObject({ isUnconfirmedAcknowledged: z.boolean() }).nullish(),
  response: z.object({ post: serverPostSchema.nullable() }),
} as const satisfies ApiRoute;

/** Retries a failed post now. For an `unconfirmed` post, it is the user's answer that nothing went out. */
export const retryPostRoute = {
  method: 'POST',
  path: '/v1/posts/:postId/retry',
  access: 'signedIn',
  params: postParamsSchema,
  body: z.strictObject({ expectedRevision: expectedRevisionSchema }),
  response: serverPostSchema,
} as const satisfies ApiRoute;

/** The user's answer that an `unconfirmed` post did go out. */
export const markPostPublishedRoute = {
  method: 'POST',
  path: '/v1/posts/:postId/publication',
  access: 'signedIn',
  params: postParamsSchema,
  body: z.strictObject({ expectedRevision: expectedRevisionSchema }),
  response: serverPostSchema,
} as const satisfies ApiRoute;

/** The posts that changed after `cursor`, or all of them without one. */
export const listChangedPostsRoute = {
  method: 'GET',
  path: '/v1/posts',
  access: 'signedIn',
  query: changeListQuerySchema,
  response: changePageSchema.extend({ posts: z.array(serverPostSchema) }),
} as const satisfies ApiRoute;
