import { GENERATION_LIMITS, type Tier } from '@creator/contracts/tiers';
import { createAccount, type Account } from '../../../apps/mobile/src/domain/account.ts';

type AccountOptions = Partial<Account> & { tier?: Tier; highestTier?: Tier };

export function buildAccount({ tier = 'free', highestTier = tier, ...overrides }: AccountOptions = {}): Account {
  return {
    ...createAccount('00000000-0000-4000-8000-000000000002', 'Anthropic'),
    // A sync time in the far future keeps the cached tier valid at any time that a test sets.
    entitlement: { tier, highestTier, expiresAt: null, syncedAt: '2100-01-01T00:00:00.000Z' },
    generationUsage: { generationCount: 0, generationLimit: GENERATION_LIMITS[tier], resetsAt: null },
    ...overrides,
  };
}
