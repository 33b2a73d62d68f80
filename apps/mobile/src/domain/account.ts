import { entitlementSchema } from '@creator/contracts/billingApi';
import { linkedAccountSchema } from '@creator/contracts/linkedAccountsApi';
import { platformSchema } from '@creator/contracts/platforms';
import { instantSchema } from '@creator/contracts/primitives';
import { referralSchema } from '@creator/contracts/referralsApi';
import type { Tier } from '@creator/contracts/tiers';
import { generationUsageSchema } from '@creator/contracts/usageApi';
import { z } from 'zod';

const TIER_CACHE_LIFETIME_MS = 72 * 3_600_000;

/** The signed-in user and the server's last known state for them. Signing out deletes it. */
export const accountSchema = z.object({
  userId: z.uuid(),
  /** The AI provider that the user consented to when signing in. */
  aiProviderName: z.string(),
  isSessionExpired: z.boolean(),
  /** True while the outcome of a request to delete the account is unknown. */
  isDeletionPending: z.boolean().optional(),
  entitlement: entitlementSchema.extend({ syncedAt: instantSchema }).nullable(),
  generationUsage: generationUsageSchema.nullable(),
  referral: referralSchema.nullable(),
  linkedAccounts: z.array(linkedAccountSchema),
  /** Null until the first sync. */
  availablePlatforms: z.array(platformSchema).nullable(),
  /** The server's cursor for each incrementally synced resource, such as `posts`. */
  syncCursors: z.record(z.string(), z.string()),
});
export type Account = z.infer<typeof accountSchema>;

export function createAccount(userId: string, aiProviderName: string): Account {
  return {
    userId,
    aiProviderName,
    isSessionExpired: false,
    entitlement: null,
    generationUsage: null,
    referral: null,
    linkedAccounts: [],
    availablePlatforms: null,
    syncCursors: {},
  };
}

export function hasActiveSession(account: Account | null): boolean {
  return account !== null && !account.isSessionExpired;
}

/** The tier that the server last reported, however long ago. */
export function getLastKnownTier(account: Account | null): Tier {
  return account?.entitlement?.tier ?? 'free';
}

/** The tier that the server last reported, for up to 72 hours. A subscription can renew while the phone is offline. */
export function getTier(account: Account | null, now: Date): Tier {
  const entitlement = account?.entitlement;
  if (!entitlement) return 'free';
  return now.getTime() - Date.parse(entitlement.syncedAt) <= TIER_CACHE_LIFETIME_MS ? entitlement.tier : 'free';
}
