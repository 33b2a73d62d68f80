import { z } from 'zod';
import { PlatformError } from '../PlatformError.ts';
import {
  isTransientStatusCode,
  parseResponseBody,
  QUOTA_RETRY_DELAY_MS,
  readRetryAfterMs,
  sendPlatformRequest,
  type PlatformResponse,
} from '../platformHttp.ts';

export const INSTAGRAM_BASE_URLS = {
  accounts: 'https://www.instagram.com',
  oauth: 'https://api.instagram.com',
  graph: 'https://graph.instagram.com',
};
const API_VERSION = 'v27.0';

export type InstagramConnection = { graphUrl: string; accessToken: string };

export const DAILY_LIMIT_MESSAGE = 'You’ve reached Instagram’s daily posting limit. Try again later.';
/** `media_publish` can fail with this subcode and publish anyway, without changing the container's status. */
export const ACTION_BLOCKED_SUBCODE = '2207051';
/** The container is unusable, and another one can succeed. */
export const NEW_CONTAINER_SUBCODES = ['2207003', '2207052', '2207008', '2207020', '2207032', '2207053'];
/** By subcode. A container's status has the subcode, but no message for the user. */
export const REJECTION_MESSAGES: Record<string, string> = {
  '2207026': 'Instagram doesn’t support the video’s format.',
  '2207010': 'The caption is too long for Instagram.',
  '2207050': 'Instagram has restricted this account. Open Instagram to see why.',
};
const DAILY_LIMIT_SUBCODE = '2207042';
const NOT_READY_SUBCODE = '2207027';
const TRANSIENT_SUBCODES = [NOT_READY_SUBCODE, ...NEW_CONTAINER_SUBCODES];
const TRANSIENT_CODES = [1, 2, 4, 17, 32, 613, 80002];
const INVALID_TOKEN_CODE = 190;

const errorBodySchema = z.object({
  error: z.object({
    message: z.string(),
    code: z.int(),
    error_subcode: z.int().transform(String).optional(),
    error_user_msg: z.string().optional(),
  }),
});

function isPermissionCode(code: number): boolean {
  return code === 10 || (code >= 200 && code <= 299);
}

/** Throttling can arrive with status 400, so the codes decide. The subcode becomes the error's `platformCode`. */
export function toPlatformError(response: PlatformResponse): PlatformError {
  const { statusCode } = response;
  const error = errorBodySchema.safeParse(response.body).data?.error;
  if (!error) return new PlatformError('transient', `Instagram responded with status ${statusCode} and no error code`);
  const { code, error_subcode: subcode = 'none' } = error;
  const message = `Instagram responded with status ${statusCode}, code ${code} and subcode ${subcode}`;
  const details = {
    platformCode: subcode,
    platformMessage: error.error_user_msg ?? REJECTION_MESSAGES[subcode] ?? error.message,
  };

  if (subcode in REJECTION_MESSAGES) return new PlatformError('rejected', message, details);
  if (subcode === DAILY_LIMIT_SUBCODE) {
    return new PlatformError('transient', message, {
      platformMessage: DAILY_LIMIT_MESSAGE,
      retryAfterMs: QUOTA_RETRY_DELAY_MS,
    });
  }
  if (TRANSIENT_CODES.includes(code) || TRANSIENT_SUBCODES.includes(subcode) || isTransientStatusCode(statusCode)) {
    return new PlatformError('transient', message, { ...details, retryAfterMs: readRetryAfterMs(response) });
  }
  if (code === INVALID_TOKEN_CODE) return new PlatformError('accessTokenRefused', message);
  if (isPermissionCode(code)) return new PlatformError('relinkRequired', message);
  return new PlatformError('rejected', message, details);
}

type GraphRequest = { method: 'GET' | 'POST'; path: string; parameters: Record<string, string> };

export async function callInstagram<Body>(
  { graphUrl, accessToken }: InstagramConnection,
  { method, path, parameters }: GraphRequest,
  bodySchema: z.ZodType<Body>,
): Promise<Body> {
  const response = await sendPlatformRequest({
    method,
    url: `${graphUrl}/${API_VERSION}${path}`,
    accessToken,
    ...(method === 'GET' ? { query: parameters } : { body: new URLSearchParams(parameters) }),
  });
  if (response.statusCode !== 200) throw toPlatformError(response);
  return parseResponseBody(response, bodySchema);
}
