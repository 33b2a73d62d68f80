import { useMemo } from 'react';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { selectNextAction, type NextAction } from '../../domain/selectNextAction.ts';
import { selectUserRequests } from '../../operations/request-queue/useRequestStatus.ts';
import { selectActiveBrand, selectBrandIdeas, selectBrandPosts, selectProfile } from '../../store/selectors.ts';
import type { AppState } from '../../store/storeSchema.ts';
import { useAppState } from '../../store/useAppState.ts';

export function useNextAction(): NextAction {
  const now = useCurrentTime();
  const ideas = useAppState(selectBrandIdeas);
  const storedPosts = useAppState(selectBrandPosts);
  const queuedPostIds = useAppState(selectQueuedPostIds);
  const blockedStage = useAppState((state) => selectProfile(state).blockedStage);
  const dismissedActionKeys = useAppState((state) => selectActiveBrand(state).dismissedActionKeys);

  return useMemo(() => {
    // A post whose confirmation is still queued needs nothing more from the user, like a scheduled one.
    const queuedIds = new Set(queuedPostIds);
    const posts = storedPosts.map(({ id, source, state }) => ({
      source,
      state: queuedIds.has(id) ? 'scheduled' : state,
    }));
    return selectNextAction({ ideas, posts, blockedStage, dismissedActionKeys, now });
  }, [ideas, storedPosts, queuedPostIds, blockedStage, dismissedActionKeys, now]);
}

function selectQueuedPostIds(state: AppState): string[] {
  return selectUserRequests(state).flatMap(({ payload, failure }) =>
    payload.type === 'confirmPost' && failure === null ? [payload.postId] : [],
  );
}
