import type { Generated } from 'kysely';

export type ReferralTables = {
  /** Holds counts only, and not who referred whom. */
  referrals: { userId: string; code: string; referredCount: Generated<number>; hasEnteredCode: Generated<boolean> };
};
