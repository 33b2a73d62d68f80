import type { ErrorResponses, FakeResponse } from '../createStepResponder.ts';

type GraphError = { code: number; subcode?: number; message: string; statusCode?: number };

export function buildGraphError({ code, subcode, message, statusCode = 400 }: GraphError): FakeResponse {
  const userFields = subcode === undefined ? {} : { error_subcode: subcode, error_user_msg: message };
  return { statusCode, body: { error: { message, type: 'OAuthException', code, fbtrace_id: 'fake', ...userFields } } };
}

export const ACTION_BLOCKED_RESPONSE = buildGraphError({
  statusCode: 403,
  code: 4,
  subcode: 2207051,
  message: 'Instagram has limited this activity on your account.',
});
export const UNKNOWN_OBJECT_RESPONSE = buildGraphError({
  code: 100,
  subcode: 33,
  message: 'The object does not exist.',
});

export const INSTAGRAM_ERROR_RESPONSES: ErrorResponses = {
  serverError: buildGraphError({ statusCode: 500, code: 2, message: 'Instagram is having trouble right now.' }),
  errorAfterEffect: ACTION_BLOCKED_RESPONSE,
  rateLimit: buildGraphError({ code: 4, message: 'Too many requests were sent.' }),
  invalidAccessToken: buildGraphError({ code: 190, message: 'The access token is invalid.' }),
  missingScope: buildGraphError({ statusCode: 403, code: 10, message: 'The user has not granted the permission.' }),
  invalidGrant: buildGraphError({ code: 190, message: 'The session has ended.' }),
  buildRejection: (message) => buildGraphError({ code: 25, subcode: 2207050, message }),
};
