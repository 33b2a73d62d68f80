import { z } from 'zod';
import { PlatformError } from './PlatformError.ts';

/** Shorter than the idle timeout of a database transaction, because a token refresh runs inside one. */
const DEFAULT_TIMEOUT_MS = 15_000;
export const UPLOAD_TIMEOUT_MS = 120_000;
/** The delay after a daily limit. */
export const QUOTA_RETRY_DELAY_MS = 30 * 60_000;

/** An id that arrives as a string or as a JSON number. */
export const remoteIdSchema = z.union([z.string().min(1), z.int().transform(String)]);

export type PlatformRequest = {
  method: 'GET' | 'POST' | 'PUT';
  url: string;
  query?: Record<string, string>;
  /** Sent as a bearer token. */
  accessToken?: string;
  headers?: Record<string, string>;
  /** Sent as JSON, in place of `body`. */
  json?: object;
  /** An array is sent as the concatenation of its parts. */
  body?: URLSearchParams | Uint8Array | Uint8Array[];
  timeoutMs?: number;
};

/** `body` is null unless the response is JSON. An integer that a number cannot hold exactly is a string in it. */
export type PlatformResponse = { statusCode: number; headers: Headers; body: unknown };

export function buildUrl(baseUrl: string, query: Record<string, string> = {}): string {
  const url = new URL(baseUrl);
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  return url.href;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text, (_key, value: unknown, context?: { source?: string }) =>
      Number.isInteger(value) && !Number.isSafeInteger(value) ? context?.source : value,
    );
  } catch {
    return null;
  }
}

/** `fetch` would copy a byte array twice, so bytes are sent as a stream. */
function encodeBody({ json, body }: PlatformRequest): { headers?: Record<string, string>; body?: BodyInit } {
  if (json) return { headers: { 'Content-Type': 'application/json; charset=UTF-8' }, body: JSON.stringify(json) };
  if (body === undefined || body instanceof URLSearchParams) return { body };
  const parts = Array.isArray(body) ? body : [body];
  const byteCount = parts.reduce((sum, part) => sum + part.length, 0);
  const stream = new ReadableStream({
    start: (controller) => {
      for (const part of parts) controller.enqueue(part);
      controller.close();
    },
  });
  return { headers: { 'Content-Length': String(byteCount) }, body: stream };
}

/** Resolves for every status code and follows no redirect. A timeout or a lost connection is a `transient` error. */
export async function sendPlatformRequest(request: PlatformRequest): Promise<PlatformResponse> {
  const { method, url, query, accessToken, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const { headers: bodyHeaders, body } = encodeBody(request);
  const headers = new Headers({ ...request.headers, ...bodyHeaders });
  if (accessToken) headers.set('Authorization', `Bearer ${accessToken}`);
  const signal = AbortSignal.timeout(timeoutMs);
  const options = { method, headers, body, signal, duplex: 'half', redirect: 'manual' } as const;
  try {
    const response = await fetch(buildUrl(url, query), options);
    return { statusCode: response.status, headers: response.headers, body: parseJson(await response.text()) };
  } catch (error) {
    // The path and query of an upload URL are secrets.
    throw new PlatformError('transient', `${method} to ${new URL(url).host} got no response`, { cause: error });
  }
}

/** A body of another shape is a `transient` error, because it leaves the outcome of the request unknown. */
export function parseResponseBody<Body>(response: PlatformResponse, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(response.body);
  if (result.success) return result.data;
  const paths = result.error.issues.map((issue) => ['body', ...issue.path].join('.')).join(', ');
  throw new PlatformError('transient', `The response with status ${response.statusCode} has an invalid ${paths}`);
}

export function isTransientStatusCode(statusCode: number): boolean {
  return statusCode >= 500 || statusCode === 408 || statusCode === 429;
}

/** Reads a `Retry-After` header that is given in seconds. */
export function readRetryAfterMs(response: PlatformResponse): number | null {
  const seconds = Number(response.headers.get('Retry-After'));
  return seconds > 0 ? seconds * 1000 : null;
}
