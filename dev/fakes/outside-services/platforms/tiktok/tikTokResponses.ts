import type { ErrorResponses, FakeResponse } from '../createStepResponder.ts';

const LOG_ID = 'fake-log-id';

export function buildApiResponse(data: object): FakeResponse {
  return { statusCode: 200, body: { data, error: { code: 'ok', message: '', log_id: LOG_ID } } };
}

export function buildApiError(statusCode: number, code: string, message: string): FakeResponse {
  return { statusCode, body: { data: {}, error: { code, message, log_id: LOG_ID } } };
}

/** Has status 200, which is the harder of the reported forms to handle. */
export function buildOAuthError(error: string): FakeResponse {
  return { statusCode: 200, body: { error, error_description: 'The request was refused.', log_id: LOG_ID } };
}

export const TIKTOK_ERROR_RESPONSES: ErrorResponses = {
  serverError: buildApiError(500, 'internal_error', 'TikTok is having trouble right now.'),
  rateLimit: buildApiError(429, 'rate_limit_exceeded', 'Too many requests were sent.'),
  invalidAccessToken: buildApiError(401, 'access_token_invalid', 'The access token is invalid.'),
  missingScope: buildApiError(401, 'scope_not_authorized', 'The user has not granted the scope.'),
  invalidGrant: buildOAuthError('invalid_grant'),
  buildRejection: (message) => buildApiError(400, 'invalid_params', message),
};
