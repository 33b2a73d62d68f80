import type { Tier } from '@creator/contracts/tiers';

export const TIER_NAMES: Record<Tier, string> = { free: 'Free', pro: 'Pro', studio: 'Studio' };
