import { deleteAccountRoute } from '@creator/contracts/accountApi';
import { createSessionRoute, createSignInChallengeRoute, deleteSessionRoute } from '@creator/contracts/authApi';
import { getEntitlementRoute } from '@creator/contracts/billingApi';
import { unlinkAccountRoute } from '@creator/contracts/linkedAccountsApi';
import { prepareUploadRoute } from '@creator/contracts/mediaApi';
import { cancelPostRoute, confirmPostRoute } from '@creator/contracts/postsApi';
import { createReviewLinkRoute, revokeReviewLinkRoute } from '@creator/contracts/reviewApi';
import { waitFor } from '@testing-library/react-native';
import { buildScheduledPost } from '../../../../dev/fakes/records/buildPost.ts';
import { buildReviewLink } from '../../../../dev/fakes/records/buildReviewLink.ts';
import { recoverInterruptedOperations } from '../../src/operations/recoverInterruptedOperations.ts';
import { CURRENT_TIME } from '../createPublishingContext.ts';
import { createTestRuntime } from '../createTestRuntime.ts';
import { stubGeneration } from '../stubGeneration.ts';

export const OTHER_SESSION = { userId: crypto.randomUUID(), sessionToken: 'other-session' };

/** A runtime on `disk`, with a stub server that accepts every change. */
export function launchApp(disk, previousApi) {
  const context = createTestRuntime({ disk, api: previousApi });
  const { runtime, device, api } = context;
  device.system.clock.setCurrentTime(CURRENT_TIME);
  device.composition.videoMetadata.durationMs = 6000;

  stubGeneration(api);
  api.stubResponse(createSignInChallengeRoute, { nonce: 'nonce', aiProviderName: 'Anthropic' });
  api.stubResponse(createSessionRoute, OTHER_SESSION);
  api.stubResponse(prepareUploadRoute, { status: 'stored', mediaId: buildScheduledPost().mediaId });
  api.stubResponse(confirmPostRoute, ({ params, body }) => buildScheduledPost({ ...body, id: params.postId }));
  api.stubResponse(cancelPostRoute, { post: null });
  api.stubResponse(createReviewLinkRoute, ({ body }) => buildReviewLink({ ...body, id: body.idempotencyKey }));
  api.stubResponse(revokeReviewLinkRoute, { reviewLink: null });
  for (const route of [deleteSessionRoute, deleteAccountRoute, unlinkAccountRoute]) api.stubResponse(route, {});
  if (api.listRequests(deleteAccountRoute).length > 0) api.stubError(getEntitlementRoute, 'unauthorized');
  else api.stubResponse(getEntitlementRoute, { tier: 'studio', highestTier: 'studio', expiresAt: null });

  recoverInterruptedOperations(runtime);
  return context;
}

export async function sendQueuedRequests({ store, requestQueue }) {
  const stopSending = requestQueue.startSending();
  await waitFor(() => expect(store.getState().requestProgress.size).toBe(0), { interval: 1 }).finally(stopSending);
}
