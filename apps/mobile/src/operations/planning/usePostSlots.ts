import { useMemo } from 'react';
import { resolvePostSlots, type ResolvedPostSlot } from '../../domain/resolvePostSlots.ts';
import { useAppState } from '../../store/useAppState.ts';
import { usePublishingHistory } from './usePublishingHistory.ts';

/** The active brand's post slots, earliest first. */
export function usePostSlots(): ResolvedPostSlot[] {
  const history = usePublishingHistory();
  const ideas = useAppState((state) => state.ideas);
  return useMemo(() => resolvePostSlots(history, ideas), [history, ideas]);
}
