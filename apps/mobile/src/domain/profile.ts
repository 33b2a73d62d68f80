import { platformSchema } from '@creator/contracts/platforms';
import { z } from 'zod';

export const MAX_POSTS_PER_WEEK = 14;

/** The onboarding answers that apply to every brand. The niche and topics belong to the brand. */
export const profileSchema = z.object({
  activeBrandId: z.uuid(),
  postsPerWeek: z.int().min(1).max(MAX_POSTS_PER_WEEK),
  /** Weekday indexes in ascending order; 0 is Monday. */
  postingDays: z.array(z.int().min(0).max(6)).min(1),
  platforms: z.array(platformSchema).min(1),
  blockedStage: z.enum(['scripting', 'filming', 'editing', 'posting']),
});
export type Profile = z.infer<typeof profileSchema>;
export type BlockedStage = Profile['blockedStage'];
