import { z } from 'zod';
import type { ApiRoute } from './apiRoute.ts';
import { instantSchema } from './primitives.ts';

/** Lifetime counts that the device makes. Deleting a record does not lower them. */
export const lifetimeCountsSchema = z.strictObject({
  ideaCount: z.int32().nonnegative(),
  firstCutCount: z.int32().nonnegative(),
});
export type LifetimeCounts = z.infer<typeof lifetimeCountsSchema>;

export const generationUsageSchema = z.object({
  generationCount: z.int(),
  generationLimit: z.int(),
  /** Null on the free tier, whose count never resets. */
  resetsAt: instantSchema.nullable(),
});
export type GenerationUsage = z.infer<typeof generationUsageSchema>;

/** Device and server both keep the higher of each lifetime count. */
export const syncUsageRoute = {
  method: 'PUT',
  path: '/v1/usage',
  access: 'signedIn',
  body: lifetimeCountsSchema,
  response: z.object({ lifetimeCounts: lifetimeCountsSchema, generationUsage: generationUsageSchema }),
} as const satisfies ApiRoute;
