import { z } from 'zod';
import type { ApiRoute } from './apiRoute.ts';
import { createTextSchema } from './primitives.ts';

export const referralSchema = z.object({ code: z.string(), referredCount: z.int(), hasEnteredCode: z.boolean() });
export type Referral = z.infer<typeof referralSchema>;

export const getReferralRoute = {
  method: 'GET',
  path: '/v1/referral',
  access: 'signedIn',
  response: referralSchema,
} as const satisfies ApiRoute;

/** `code` may be as typed, in any letter case and with spaces or hyphens. Each refusal has a `userMessage`. */
export const enterReferralCodeRoute = {
  method: 'POST',
  path: '/v1/referral/entered-code',
  access: 'signedIn',
  body: z.strictObject({ code: createTextSchema(200) }),
  response: referralSchema,
} as const satisfies ApiRoute;
