import type { ReactNode } from 'react';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { getLocalDate } from '../../domain/localDate.ts';
import { useHighestTier, useTier } from '../../operations/billing/useTier.ts';
import { useIsBrandReadOnly } from '../../operations/brands/useIsBrandReadOnly.ts';
import { selectProfile } from '../../store/selectors.ts';
import type { AppState } from '../../store/storeSchema.ts';
import { useAppState } from '../../store/useAppState.ts';
import { CalendarView } from './CalendarView.tsx';
import { LockedCalendar } from './LockedCalendar.tsx';

/** Only a paid tier can confirm a post, so this shows a former subscription after signing out. */
function selectHasConfirmedPost({ posts }: AppState): boolean {
  return [...posts.values()].some(({ revision }) => revision > 0);
}

export function CalendarScreen(): ReactNode {
  const today = getLocalDate(useCurrentTime());
  const tier = useTier();
  const highestTier = useHighestTier();
  const isLocked = useAppState((state) => highestTier === 'free' && !selectHasConfirmedPost(state));
  const isBrandReadOnly = useIsBrandReadOnly(useAppState((state) => selectProfile(state).activeBrandId));
  if (isLocked) return <LockedCalendar today={today} />;
  if (isBrandReadOnly) return <CalendarView today={today} missingTier="studio" />;
  return <CalendarView today={today} missingTier={tier === 'free' ? 'pro' : null} />;
}
