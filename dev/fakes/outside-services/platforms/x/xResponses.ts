import type { ErrorResponses, FakeResponse } from '../createStepResponder.ts';

const RATE_LIMIT_WINDOW_SECONDS = 2;

export function buildProblem(statusCode: number, problemName: string, detail: string): FakeResponse {
  const body = { type: `https://api.x.com/2/problems/${problemName}`, title: problemName, detail, status: statusCode };
  return { statusCode, body };
}

export function buildInvalidRequest(detail: string): FakeResponse {
  return buildProblem(400, 'invalid-request', detail);
}

export const X_ERROR_RESPONSES: ErrorResponses = {
  serverError: buildProblem(503, 'service-unavailable', 'X is having trouble right now.'),
  get rateLimit() {
    // In system time, like the `Date` header that Node adds.
    const resetSeconds = Math.floor(Date.now() / 1000) + RATE_LIMIT_WINDOW_SECONDS;
    const headers = { 'x-rate-limit-reset': String(resetSeconds) };
    return { ...buildProblem(429, 'rate-limit-exceeded', 'Too many requests were sent.'), headers };
  },
  invalidAccessToken: buildProblem(401, 'unauthorized', 'The access token is invalid.'),
  missingScope: buildProblem(403, 'missing-scopes', 'The user has not granted the scope.'),
  invalidGrant: { statusCode: 400, body: { error: 'invalid_request', error_description: 'The token is invalid.' } },
  buildRejection: (message) => buildProblem(403, 'forbidden', message),
};
