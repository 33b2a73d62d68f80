import { z } from 'zod';
import { PlatformError } from '../PlatformError.ts';
import {
  isTransientStatusCode,
  parseResponseBody,
  QUOTA_RETRY_DELAY_MS,
  readRetryAfterMs,
  sendPlatformRequest,
  type PlatformRequest,
  type PlatformResponse,
} from '../platformHttp.ts';

export const X_BASE_URLS = { accounts: 'https://x.com', api: 'https://api.x.com' };
const API_MINOR_VERSION = '175';

export type XConnection = { apiUrl: string; accessToken: string };

/** Problems with the developer account, which only the operator can solve. */
const OPERATOR_PROBLEMS = ['credits-depleted', 'usage-capped', 'spend-cap-reached', 'client-forbidden'];
/** X has already received a request with the same `Idempotency-Key`. */
export const IDEMPOTENCY_PROBLEMS = ['idempotency-conflict', 'idempotency-response-unavailable'];

const problemSchema = z.object({ type: z.string().optional(), detail: z.string().optional() });

/** The reset time is on X's clock, so it is compared with the response's own date. */
function readRateLimitDelayMs({ statusCode, headers }: PlatformResponse): number | null {
  const delayMs = Number(headers.get('x-rate-limit-reset')) * 1000 - Date.parse(headers.get('Date') ?? '');
  return statusCode === 429 && delayMs > 0 ? delayMs : null;
}

/** The last segment of the problem's `type` becomes the error's `platformCode`. */
export function toPlatformError(response: PlatformResponse): PlatformError {
  const { statusCode } = response;
  const problem = problemSchema.safeParse(response.body).data;
  const platformCode = problem?.type?.split('/').at(-1) ?? 'unknown';
  const message = `X responded with status ${statusCode} and problem ${platformCode}`;
  const details = { platformCode, platformMessage: problem?.detail };

  if (statusCode === 402 || OPERATOR_PROBLEMS.includes(platformCode)) {
    return new PlatformError('transient', `${message}; check the developer account's credits and limits`, {
      platformMessage: 'Publishing to X isn’t available right now.',
      retryAfterMs: QUOTA_RETRY_DELAY_MS,
    });
  }
  if (isTransientStatusCode(statusCode) || IDEMPOTENCY_PROBLEMS.includes(platformCode)) {
    const retryAfterMs = readRateLimitDelayMs(response) ?? readRetryAfterMs(response);
    return new PlatformError('transient', message, { ...details, retryAfterMs });
  }
  if (statusCode === 401) return new PlatformError('accessTokenRefused', message);
  if (platformCode === 'missing-scopes') return new PlatformError('relinkRequired', message);
  return new PlatformError('rejected', message, details);
}

export async function callX<Body>(
  { apiUrl, accessToken }: XConnection,
  { path, headers, ...request }: Omit<PlatformRequest, 'url' | 'accessToken'> & { path: string },
  bodySchema: z.ZodType<Body>,
): Promise<Body> {
  const response = await sendPlatformRequest({
    ...request,
    url: apiUrl + path,
    accessToken,
    headers: { ...headers, 'x-api-minor-version': API_MINOR_VERSION },
  });
  if (response.statusCode >= 300) throw toPlatformError(response);
  return parseResponseBody(response, bodySchema);
}
