import { listLinkedAccountsRoute } from '@creator/contracts/linkedAccountsApi';
import { listChangedPostsRoute } from '@creator/contracts/postsApi';
import type { AppRuntime } from '../AppRuntime.ts';
import { applyServerPosts } from './applyServerPost.ts';

export async function syncLinkedAccounts({ api, store }: AppRuntime): Promise<void> {
  const accountsBeforeRequest = store.getState().account?.linkedAccounts;
  const result = await api.sendRequest(listLinkedAccountsRoute, {});
  // A link or unlink that was stored meanwhile can be newer than this reply.
  if (result.status !== 'succeeded' || store.getState().account?.linkedAccounts !== accountsBeforeRequest) return;
  store.updateValue('account', (account) => {
    Object.assign(account, result.data);
  });
}

/** Resolves to whether every change that the server has is now stored. */
export async function syncPosts(runtime: AppRuntime): Promise<boolean> {
  const { api, store } = runtime;
  const { account: requestAccount, posts: postsBeforeRequest } = store.getState();
  const query = { cursor: requestAccount?.syncCursors.posts };
  const result = await api.sendRequest(listChangedPostsRoute, { query });
  // Another user can have signed in while the request was pending.
  if (result.status !== 'succeeded' || store.getState().account?.userId !== requestAccount?.userId) return false;
  const { posts, cursor, hasMore } = result.data;
  // A cancellation deletes the post with its revision, so this older reply would store it as scheduled again.
  const wasDeleted = (postId: string): boolean => postsBeforeRequest.has(postId) && !store.getState().posts.has(postId);
  const remainingPosts = posts.filter(({ id }) => !wasDeleted(id));
  applyServerPosts(runtime, remainingPosts);
  // The cursor is stored last, so a page that fails to store is requested again.
  store.updateValue('account', (account) => {
    account.syncCursors.posts = cursor;
  });
  return hasMore ? syncPosts(runtime) : true;
}

export async function syncPublishing(runtime: AppRuntime): Promise<void> {
  await Promise.all([syncLinkedAccounts(runtime), syncPosts(runtime)]);
}
