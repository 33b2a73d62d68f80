import type { ReactNode } from 'react';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { getLocalDate } from '../../domain/localDate.ts';
import { useTier } from '../../operations/billing/useTier.ts';
import { useIsBrandReadOnly } from '../../operations/brands/useIsBrandReadOnly.ts';
import { selectProfile } from '../../store/selectors.ts';
import type { AppState } from '../../store/storeSchema.ts';
import { useAppState } from '../../store/useAppState.ts';
import { CalendarView } from './CalendarView.tsx';
import { LockedCalendar } from './LockedCalendar.tsx';

/** Whether the store holds something that only a paid tier can create, or a paid tier whose cache has lapsed. */
function selectHasPaidHistory({ account, brands, posts }: AppState): boolean {
  return (
    brands.size > 1 ||
    (account?.entitlement?.tier ?? 'free') !== 'free' ||
    (account?.linkedAccounts.length ?? 0) > 0 ||
    [...posts.values()].some(({ revision }) => revision > 0)
  );
}

export function CalendarScreen(): ReactNode {
  const today = getLocalDate(useCurrentTime());
  const tier = useTier();
  const isLocked = useAppState((state) => tier === 'free' && !selectHasPaidHistory(state));
  const isBrandReadOnly = useIsBrandReadOnly(useAppState((state) => selectProfile(state).activeBrandId));
  if (isLocked) return <LockedCalendar today={today} />;
  if (isBrandReadOnly) return <CalendarView today={today} missingTier="studio" />;
  return <CalendarView today={today} missingTier={tier === 'free' ? 'pro' : null} />;
}
