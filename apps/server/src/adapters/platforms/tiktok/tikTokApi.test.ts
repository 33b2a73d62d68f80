import { expect, it } from '@jest/globals';
import { buildApiError } from '../../../../../../dev/fakes/outside-services/platforms/tiktok/tikTokResponses.ts';
import { toPlatformError } from './tikTokApi.ts';

const classifyError = (statusCode, code) =>
  toPlatformError({ ...buildApiError(statusCode, code, ''), headers: new Headers() });

it.each([
  [200, 'internal_error', 'transient'],
  [429, 'rate_limit_exceeded', 'transient'],
  [401, 'access_token_invalid', 'accessTokenRefused'],
  [401, 'scope_not_authorized', 'relinkRequired'],
  [400, 'scope_permission_missed', 'relinkRequired'],
  [400, 'invalid_param', 'rejected'],
  [403, 'unaudited_client_can_only_post_to_private_accounts', 'rejected'],
])('classifies status %i with code %s as %s', (statusCode, code, expectedKind) => {
  expect(classifyError(statusCode, code).kind).toBe(expectedKind);
});

it.each(['spam_risk_too_many_posts', 'reached_active_user_cap'])('defers %s by 30 minutes', (code) => {
  expect(classifyError(403, code)).toMatchObject({ kind: 'transient', retryAfterMs: 1_800_000 });
});

it("treats a response without TikTok's envelope as transient", () => {
  expect(toPlatformError({ statusCode: 403, headers: new Headers(), body: null }).kind).toBe('transient');
});
