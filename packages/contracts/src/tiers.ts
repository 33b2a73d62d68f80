import { z } from 'zod';

/** In ascending order: each tier includes the features of the previous one. */
export const tierSchema = z.enum(['free', 'pro', 'studio']);
export type Tier = z.infer<typeof tierSchema>;
export type PaidTier = Exclude<Tier, 'free'>;

/** The free limit is a lifetime count; paid limits apply per billing month. */
export const GENERATION_LIMITS: Record<Tier, number> = { free: 10, pro: 500, studio: 1000 };
export const FREE_IDEA_LIMIT = 5;
export const FREE_FIRST_CUT_LIMIT = 1;

export function includesTier(tier: Tier, requiredTier: Tier): boolean {
  return tierSchema.options.indexOf(tier) >= tierSchema.options.indexOf(requiredTier);
}
