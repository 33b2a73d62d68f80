import { unlinkAccountRoute } from '@creator/contracts/linkedAccountsApi';
import { buildLinkedAccount, buildScheduledPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { createPublishingContext, SOURCE } from '../../../test/createPublishingContext.ts';
import { unlinkAccount } from './unlinkAccount.ts';

it('names the scheduled posts that will not go out', async () => {
  const posts = [buildScheduledPost({ source: SOURCE }), buildScheduledPost({ linkedAccountId: crypto.randomUUID() })];
  const { runtime, device } = createPublishingContext({ posts });
  await unlinkAccount(runtime, buildLinkedAccount());
  expect(device.system.shownDialogs[0].message).toContain(`1 scheduled post won’t go out:\n${SOURCE.ideaTitle}`);
});

it('removes the account once the server has unlinked it', async () => {
  const { runtime, store, api } = createPublishingContext();
  api.stubResponse(unlinkAccountRoute, {});
  await unlinkAccount(runtime, buildLinkedAccount());
  expect(store.getState().account.linkedAccounts).toEqual([]);
});

it('keeps the account when the server is unreachable', async () => {
  const { runtime, store } = createPublishingContext();
  expect(await unlinkAccount(runtime, buildLinkedAccount())).toBe('failed');
  expect(store.getState().account.linkedAccounts).toEqual([buildLinkedAccount()]);
});
