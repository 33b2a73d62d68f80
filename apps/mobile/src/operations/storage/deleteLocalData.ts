import { MEDIA_DIRECTORIES } from '../../domain/filePath.ts';
import type { AppState } from '../../store/storeSchema.ts';
import {
  cancelServerRecords,
  selectActiveReviewLinks,
  selectPendingPosts,
  type DeletionOutcome,
  type ServerRecords,
} from '../account/serverRecords.ts';
import { signOut } from '../account/signOut.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { DATA_EXPORT_DIRECTORY } from './exportData.ts';

/** Linked accounts belong to the user's account, so they stay. The links of deleted ideas exist only as requests. */
export function selectLibraryServerRecords(state: AppState, now: Date): ServerRecords {
  const deletedLinks = [...state.queuedRequests.values()].flatMap(({ payload, userId }) =>
    payload.type === 'revokeReviewLink' && !state.reviewLinks.has(payload.reviewLinkId)
      ? [{ id: payload.reviewLinkId, userId }]
      : [],
  );
  return {
    posts: selectPendingPosts(state),
    reviewLinks: [...selectActiveReviewLinks(state, now), ...deletedLinks],
    linkedAccounts: [],
  };
}

/** Cancels schedules and review links, and only then signs out and erases the library. The free counts stay. */
export async function deleteLocalData(runtime: AppRuntime): Promise<DeletionOutcome> {
  const { store, services, requestQueue } = runtime;
  const outcome = await cancelServerRecords(
    runtime,
    selectLibraryServerRecords(store.getState(), services.clock.getCurrentTime()),
  );
  if (outcome !== 'succeeded') return outcome;

  requestQueue.removeRequests(() => true);
  if (store.getState().account) await signOut(runtime);
  store.deleteAllExcept(['lifetimeCounts']);
  for (const directory of [...MEDIA_DIRECTORIES, DATA_EXPORT_DIRECTORY] as const) services.files.deletePath(directory);
  return 'succeeded';
}
