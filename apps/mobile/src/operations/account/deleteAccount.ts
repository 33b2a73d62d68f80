import { deleteAccountRoute } from '@creator/contracts/accountApi';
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
function applyAccountDeletion(runtime: AppRuntime, userId: string): void {
  const { store, services, requestQueue } = runtime;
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
}

/** Deletes the account on the server and signs out. The library stays, with pending posts as cancelled drafts. */
export async function deleteAccount(runtime: AppRuntime): Promise<DeletionOutcome> {
  const result = await sendWithSession(runtime, () => runtime.api.sendRequest(deleteAccountRoute, {}));
  const { account } = runtime.store.getState();
  if (result.status === 'succeeded' && account) {
    applyAccountDeletion(runtime, account.userId);
    await clearAccount(runtime);
  }
  return result.status;
}
