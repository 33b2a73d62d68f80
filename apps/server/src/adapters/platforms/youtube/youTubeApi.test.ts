import { expect, it } from '@jest/globals';
import { buildApiError } from '../../../../../../dev/fakes/outside-services/platforms/youtube/youTubeResponses.ts';
import { toPlatformError } from './youTubeApi.ts';

const classifyError = (statusCode, reason, message = 'Refused.') =>
  toPlatformError({ ...buildApiError(statusCode, reason, message), headers: new Headers() });

it.each([
  [503, 'backendError', 'transient'],
  [403, 'rateLimitExceeded', 'transient'],
  [401, 'authError', 'accessTokenRefused'],
  [401, 'youtubeSignupRequired', 'rejected'],
  [403, 'insufficientPermissions', 'relinkRequired'],
  [400, 'invalidTitle', 'rejected'],
])('classifies status %i with reason %s as %s', (statusCode, reason, expectedKind) => {
  expect(classifyError(statusCode, reason).kind).toBe(expectedKind);
});

it.each([
  [403, 'quotaExceeded', 'Over quota.'],
  [400, 'uploadLimitExceeded', 'Too many uploads.'],
  [429, 'rateLimitExceeded', 'Over defaultVideoInsertPerDayPerProject.'],
])('defers the daily limit of status %i with reason %s by 30 minutes', (statusCode, reason, message) => {
  expect(classifyError(statusCode, reason, message)).toMatchObject({ kind: 'transient', retryAfterMs: 1_800_000 });
});

it('removes links from the message', () => {
  const error = classifyError(403, 'quotaExceeded', 'Over your <a href="/quota">quota</a>.');
  expect(error.platformMessage).toBe('Over your quota.');
});
