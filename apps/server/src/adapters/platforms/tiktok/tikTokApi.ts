import { z } from 'zod';
import { PlatformError } from '../PlatformError.ts';
import {
  isTransientStatusCode,
  parseResponseBody,
  QUOTA_RETRY_DELAY_MS,
  readRetryAfterMs,
  remoteIdSchema,
  sendPlatformRequest,
  type PlatformResponse,
} from '../platformHttp.ts';

export const TIKTOK_BASE_URLS = { accounts: 'https://www.tiktok.com', api: 'https://open.tiktokapis.com' };

/** Marks a `remotePostId` that holds a `publish_id`, because moderation has not yet given the post its own id. */
export const PROVISIONAL_ID_PREFIX = 'publish:';

export type TikTokConnection = { apiUrl: string; accessToken: string };

/** The errors that stop a creator from posting anything. TikTok's own messages address developers. */
export const POSTING_BLOCK_MESSAGES: Record<string, string> = {
  spam_risk_too_many_posts: 'You’ve reached TikTok’s daily posting limit. Try again later.',
  reached_active_user_cap: 'TikTok isn’t taking more posts from this app today. Try again later.',
  spam_risk_user_banned_from_posting: 'TikTok has blocked this account from posting.',
};
const ERROR_MESSAGES: Record<string, string> = {
  ...POSTING_BLOCK_MESSAGES,
  privacy_level_option_mismatch: 'Your TikTok account no longer offers the audience that you chose.',
  unaudited_client_can_only_post_to_private_accounts: 'For now, TikTok lets this app post only to private accounts.',
};
const QUOTA_CODES = ['spam_risk_too_many_posts', 'reached_active_user_cap'];
const TRANSIENT_CODES = ['rate_limit_exceeded', 'internal_error'];
const RELINK_CODES = ['scope_not_authorized', 'scope_permission_missed', 'auth_removed'];

const errorBodySchema = z.object({
  error: z.object({ code: z.string(), message: z.string().min(1).optional().catch(undefined) }),
});

export function toPlatformError(response: PlatformResponse): PlatformError {
  const error = errorBodySchema.safeParse(response.body).data?.error;
  const platformCode = error?.code ?? 'unknown';
  const message = `TikTok responded with status ${response.statusCode} and code ${platformCode}`;
  const details = { platformCode, platformMessage: ERROR_MESSAGES[platformCode] ?? error?.message };

  if (QUOTA_CODES.includes(platformCode)) {
    return new PlatformError('transient', message, { ...details, retryAfterMs: QUOTA_RETRY_DELAY_MS });
  }
  if (!error || TRANSIENT_CODES.includes(platformCode) || isTransientStatusCode(response.statusCode)) {
    return new PlatformError('transient', message, { ...details, retryAfterMs: readRetryAfterMs(response) });
  }
  if (platformCode === 'access_token_invalid') return new PlatformError('accessTokenRefused', message);
  if (RELINK_CODES.includes(platformCode)) return new PlatformError('relinkRequired', message);
  return new PlatformError('rejected', message, details);
}

/** Resolves to the response's `data`. TikTok reports some errors with status 200, so only `error.code` decides. */
export async function callTikTok<Data>(
  { apiUrl, accessToken }: TikTokConnection,
  { path, ...request }: { path: string; query?: Record<string, string>; json?: object },
  dataSchema: z.ZodType<Data>,
): Promise<Data> {
  const headers = { 'Content-Type': 'application/json; charset=UTF-8' };
  const response = await sendPlatformRequest({ method: 'POST', url: apiUrl + path, accessToken, headers, ...request });
  if (errorBodySchema.safeParse(response.body).data?.error.code !== 'ok') throw toPlatformError(response);
  return parseResponseBody(response, z.object({ data: dataSchema })).data;
}

const publishStatusSchema = z.object({
  status: z.enum(['PROCESSING_UPLOAD', 'PROCESSING_DOWNLOAD', 'SEND_TO_USER_INBOX', 'PUBLISH_COMPLETE', 'FAILED']),
  fail_reason: z.string().optional(),
  uploaded_bytes: z.int().optional(),
  // The spelling is TikTok's.
  publicaly_available_post_id: z.array(remoteIdSchema).default([]),
});
export type PublishStatus = z.infer<typeof publishStatusSchema>;

export function fetchPublishStatus(connection: TikTokConnection, publishId: string): Promise<PublishStatus> {
  const request = { path: '/v2/post/publish/status/fetch/', json: { publish_id: publishId } };
  return callTikTok(connection, request, publishStatusSchema);
}
