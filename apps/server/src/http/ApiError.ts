import type { ApiErrorBody, ApiErrorCode } from '@creator/contracts/apiError';

const STATUS_CODES: Record<ApiErrorCode, number> = {
  invalidRequest: 400,
  unauthorized: 401,
  quotaExceeded: 402,
  tierRequired: 403,
  notFound: 404,
  conflict: 409,
  limitExceeded: 413,
  rateLimited: 429,
  internal: 500,
  generationFailed: 502,
  unavailable: 503,
};

/** An expected refusal. `body` is sent to the client as it is. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly body: ApiErrorBody;

  constructor(code: ApiErrorCode, message: string, details: Omit<ApiErrorBody, 'code' | 'message'> = {}) {
    super(message);
    this.name = 'ApiError';
    this.statusCode = STATUS_CODES[code];
    this.body = { code, message, ...details };
  }
}
