import { deleteAccountRoute } from '@creator/contracts/accountApi';
import { getEntitlementRoute } from '@creator/contracts/billingApi';
import { buildScheduledPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { createPublishingContext } from '../../../test/createPublishingContext.ts';
import { deleteAccount } from './deleteAccount.ts';

function setUpAccount() {
  const context = createPublishingContext({ posts: [buildScheduledPost()] });
  context.api.stubResponse(getEntitlementRoute, { tier: 'pro', highestTier: 'pro', expiresAt: null });
  return context;
}

it('cancels the posts on this phone when only the reply is lost', async () => {
  const { runtime, api, listPosts } = setUpAccount();
  api.stubResponse(deleteAccountRoute, () => {
    api.stubError(getEntitlementRoute, 'unauthorized');
    throw new TypeError('Network request failed');
  });
  expect(await deleteAccount(runtime)).toBe('succeeded');
  expect(listPosts()).toMatchObject([{ state: 'draft' }]);
});

it('keeps the posts scheduled when the request is lost', async () => {
  const { runtime, listPosts } = setUpAccount();
  expect(await deleteAccount(runtime)).toBe('unreachable');
  expect(listPosts()).toMatchObject([{ state: 'scheduled' }]);
});
