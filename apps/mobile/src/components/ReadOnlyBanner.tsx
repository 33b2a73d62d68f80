import type { PaidTier } from '@creator/contracts/tiers';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StatusBanner } from '../design-system/StatusBanner.tsx';
import { requireTier, type PaywallReason } from '../operations/billing/requireTier.ts';
import { useTier } from '../operations/billing/useTier.ts';
import { useRuntime } from '../operations/useRuntime.ts';
import { TIER_NAMES } from './tierNames.ts';

type ReadOnlyBannerProps = { requiredTier: PaidTier; reason: PaywallReason };

/** Sits above data that remains from a tier that the user no longer has. */
export function ReadOnlyBanner({ requiredTier, reason }: ReadOnlyBannerProps): ReactNode {
  const runtime = useRuntime();
  const tier = useTier();
  return (
    <StatusBanner
      severity="neutral"
      icon={Lock}
      title={`Read-only on ${tier === 'free' ? 'the free plan' : TIER_NAMES[tier]}`}
      action={{ label: 'See plans', onPress: () => requireTier(runtime, requiredTier, reason) }}
    />
  );
}
