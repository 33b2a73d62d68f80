import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import {
  buildCalendarDays,
  type CalendarDay,
  type CalendarSources,
  type DateRange,
} from '../../domain/buildCalendarDays.ts';
import type { Post } from '../../domain/post.ts';
import { selectPendingPostIds } from '../../operations/publishing/postRequests.ts';
import { selectUserPosts } from '../../operations/publishing/selectUserPosts.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { selectActiveBrand } from '../../store/selectors.ts';
import type { AppState } from '../../store/storeSchema.ts';

/** A draft counts from its confirmation on, while it is still queued or uploading. */
function selectCalendarSources(state: AppState, today: string): CalendarSources {
  const { id: brandId, weekPlans } = selectActiveBrand(state);
  const queuedPostIds = selectPendingPostIds(state, 'confirmPost');
  // After a reinstall, pending posts name a brand that this phone lacks. Hiding them would invite a second post.
  const isShown = (post: Post): boolean =>
    post.brandId === brandId || (!state.brands.has(post.brandId) && post.state !== 'published');
  const posts = selectUserPosts(state).filter(
    (post) => isShown(post) && (post.state !== 'draft' || queuedPostIds.has(post.id)),
  );
  return { brandId, weekPlans, posts, ideas: state.ideas, today };
}

/** The active brand's days. The tab stays mounted, so it follows the store only while it is focused. */
export function useCalendarDays({ startDate, dayCount }: DateRange, today: string): CalendarDay[] {
  const { store } = useRuntime();
  const [state, setState] = useState(store.getState);
  useFocusEffect(
    useCallback(() => {
      setState(store.getState());
      return store.subscribe((newState) => setState(newState));
    }, [store]),
  );
  return useMemo(
    () => buildCalendarDays(selectCalendarSources(state, today), { startDate, dayCount }),
    [state, today, startDate, dayCount],
  );
}
