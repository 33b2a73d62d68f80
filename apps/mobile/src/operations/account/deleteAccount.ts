import { deleteAccountRoute } from '@creator/contracts/accountApi';
import { getEntitlementRoute } from '@creator/contracts/billingApi';
import type { ApiResult } from '../../api/createApiClient.ts';
import type { AppState } from '../../store/storeSchema.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { applyCancellation } from '../publishing/applyServerPost.ts';
import { sendWithSession } from './sendWithSession.ts';
import {
  selectActiveReviewLinks,
  selectPendingPosts,
  type DeletionOutcome,
  type ServerRecords,
} from './serverRecords.ts';
import { clearAccount } from './signOut.ts';

export function selectAccountServerRecords(state: AppState, now: Date): ServerRecords {
  const isOwnRecord = ({ userId }: { userId: string | null }): boolean => userId === state.account?.userId;
  return {
    posts: selectPendingPosts(state).filter(isOwnRecord),
    reviewLinks: selectActiveReviewLinks(state, now).filter(isOwnRecord),
    linkedAccounts: state.account?.linkedAccounts ?? [],
  };
}

/** No sync can report these changes, because the account is gone. */
async function applyAccountDeletion(runtime: AppRuntime): Promise<void> {
  const { store, services, requestQueue } = runtime;
  const userId = store.getState().account?.userId;
  const now = services.clock.getCurrentTime();
  const { posts, reviewLinks } = selectAccountServerRecords(store.getState(), now);
  requestQueue.removeRequests((request) => request.userId === userId);
  for (const { id } of posts) applyCancellation(runtime, id);
  for (const post of store.getState().posts.values()) {
    if (post.userId === userId && post.state === 'draft') store.saveRecord('posts', { ...post, userId: null });
  }
  for (const { id } of reviewLinks) {
    store.updateRecord('reviewLinks', id, (reviewLink) => {
      reviewLink.revokedAt = now.toISOString();
    });
  }
  await clearAccount(runtime);
}

function setDeletionPending({ store }: AppRuntime, isDeletionPending: boolean): void {
  store.updateValue('account', (account) => {
    account.isDeletionPending = isDeletionPending;
  });
}

function checkSession({ api }: AppRuntime): Promise<ApiResult<unknown>> {
  return api.sendRequest(getEntitlementRoute, {});
}

/**
 * Settles a deletion whose reply was lost, and resolves to whether it had succeeded. The session was valid just before
 * that request, so a server that now refuses the session has deleted the account.
 */
export async function resolvePendingDeletion(runtime: AppRuntime): Promise<boolean> {
  if (!runtime.store.getState().account?.isDeletionPending) return false;
  const result = await checkSession(runtime);
  const wasDeleted = result.status === 'failed' && result.error.code === 'unauthorized';
  if (wasDeleted) await applyAccountDeletion(runtime);
  if (result.status === 'succeeded') setDeletionPending(runtime, false);
  return wasDeleted;
}

/** Deletes the account on the server and signs out. The library stays, with pending posts as cancelled drafts. */
export async function deleteAccount(runtime: AppRuntime): Promise<DeletionOutcome> {
  if (await resolvePendingDeletion(runtime)) return 'succeeded';
  const sessionCheck = await sendWithSession(runtime, () => checkSession(runtime));
  if (sessionCheck.status !== 'succeeded') return sessionCheck.status;

  setDeletionPending(runtime, true);
  const { status } = await runtime.api.sendRequest(deleteAccountRoute, {});
  if (status !== 'succeeded') return (await resolvePendingDeletion(runtime)) ? 'succeeded' : status;
  await applyAccountDeletion(runtime);
  return status;
}
