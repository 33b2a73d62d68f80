import type { ErrorResponses, FakeResponse } from '../createStepResponder.ts';

export function buildApiError(statusCode: number, reason: string, message: string): FakeResponse {
  return {
    statusCode,
    body: { error: { code: statusCode, message, errors: [{ domain: 'youtube', reason, message }] } },
  };
}

export const YOUTUBE_ERROR_RESPONSES: ErrorResponses = {
  serverError: buildApiError(503, 'backendError', 'The service is currently unavailable.'),
  rateLimit: buildApiError(429, 'rateLimitExceeded', 'Too many requests were sent.'),
  invalidAccessToken: buildApiError(401, 'authError', 'The access token is invalid.'),
  missingScope: buildApiError(403, 'insufficientPermissions', 'The user has not granted the scope.'),
  invalidGrant: { statusCode: 400, body: { error: 'invalid_grant' } },
  buildRejection: (message) => buildApiError(403, 'forbidden', message),
};
