import { z } from 'zod';
import type { ApiRoute } from './apiRoute.ts';
import { platformSchema } from './platforms.ts';
import { tiktokPrivacyLevelSchema } from './postOptions.ts';
import { createTextSchema, emptyResponseSchema, instantSchema } from './primitives.ts';

/**
 * The server's OAuth callback redirects here, with the platform's `state` and either `code` or `error`.
 * The app then completes the link with its session, so only the user who started a link can finish it.
 */
export const OAUTH_APP_REDIRECT_URL = 'creatorpipeline://oauth';

export const linkedAccountSchema = z.object({
  id: z.uuid(),
  brandId: z.uuid(),
  platform: platformSchema,
  /** As the platform shows it, such as "@mayalifts". */
  handle: z.string(),
  status: z.enum(['active', 'expired']),
  /** When the link stops working unless it is renewed; null when the platform names no date. */
  expiresAt: instantSchema.nullable(),
});
export type LinkedAccount = z.infer<typeof linkedAccountSchema>;

export const listLinkedAccountsRoute = {
  method: 'GET',
  path: '/v1/linked-accounts',
  access: 'signedIn',
  response: z.object({
    linkedAccounts: z.array(linkedAccountSchema),
    /** The platforms that the server has credentials for. */
    availablePlatforms: z.array(platformSchema),
  }),
} as const satisfies ApiRoute;

export const startAccountLinkRoute = {
  method: 'POST',
  path: '/v1/linked-accounts/authorizations',
  access: 'pro',
  body: z.strictObject({ brandId: z.uuid(), platform: platformSchema }),
  response: z.object({ authorizationUrl: z.url() }),
} as const satisfies ApiRoute;

export const completeAccountLinkRoute = {
  method: 'POST',
  path: '/v1/linked-accounts',
  access: 'pro',
  body: z.strictObject({ state: createTextSchema(256), code: createTextSchema(4096) }),
  response: linkedAccountSchema,
} as const satisfies ApiRoute;

export const unlinkAccountRoute = {
  method: 'DELETE',
  path: '/v1/linked-accounts/:linkedAccountId',
  access: 'signedIn',
  params: z.object({ linkedAccountId: z.uuid() }),
  response: emptyResponseSchema,
} as const satisfies ApiRoute;

/** What TikTok currently allows a creator. Its guidelines require a fresh copy on the confirm screen. */
export const creatorInfoSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('allowed'),
    nickname: z.string(),
    privacyLevelOptions: z.array(tiktokPrivacyLevelSchema),
    isCommentDisabled: z.boolean(),
    isDuetDisabled: z.boolean(),
    isStitchDisabled: z.boolean(),
    maxDurationMs: z.int(),
  }),
  /** The creator has reached a posting cap, or is banned from posting. */
  z.object({ status: z.literal('blocked'), platformMessage: z.string() }),
]);
export type CreatorInfo = z.infer<typeof creatorInfoSchema>;

/** `notFound` for a platform without creator info; `conflict` when the account must be relinked. */
export const getCreatorInfoRoute = {
  method: 'GET',
  path: '/v1/linked-accounts/:linkedAccountId/creator-info',
  access: 'pro',
  params: z.object({ linkedAccountId: z.uuid() }),
  response: creatorInfoSchema,
} as const satisfies ApiRoute;
