import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StatusBanner } from '../design-system/StatusBanner.tsx';
import { getLastKnownTier } from '../domain/account.ts';
import { useTier } from '../operations/billing/useTier.ts';
import { useAppState } from '../store/useAppState.ts';
import { TIER_NAMES } from './tierNames.ts';

/** Tells a subscriber why the app acts as free after their cached tier has expired. */
export function UnconfirmedPlanBanner(): ReactNode {
  const tier = useTier();
  const lastKnownTier = useAppState(({ account }) => getLastKnownTier(account));
  if (tier === lastKnownTier) return null;
  return (
    <StatusBanner
      severity="warning"
      icon={CloudOff}
      title={`We can’t confirm your ${TIER_NAMES[lastKnownTier]} plan`}
      message="It’s back once you’re online and signed in. There’s no need to buy it again."
    />
  );
}
