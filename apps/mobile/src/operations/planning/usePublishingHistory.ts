import { useMemo } from 'react';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import type { PublishingHistory } from '../../domain/calculateStreak.ts';
import { getLocalDate } from '../../domain/localDate.ts';
import { selectActiveBrand, selectBrandPosts } from '../../store/selectors.ts';
import { useAppState } from '../../store/useAppState.ts';

/** The active brand's posts and plans. Its identity changes only when they or the local date do. */
export function usePublishingHistory(): PublishingHistory {
  const today = getLocalDate(useCurrentTime());
  const posts = useAppState(selectBrandPosts);
  const weekPlans = useAppState((state) => selectActiveBrand(state).weekPlans);
  return useMemo(() => ({ posts, weekPlans, today }), [posts, weekPlans, today]);
}
