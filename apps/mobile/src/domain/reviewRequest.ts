import { reviewSourceSchema } from '@creator/contracts/reviewApi';
import { z } from 'zod';

/** The queued requests that create and revoke review links. */
export const reviewRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('createReviewLink'), source: reviewSourceSchema }),
  z.object({ type: z.literal('revokeReviewLink'), reviewLinkId: z.uuid() }),
]);
export type ReviewRequest = z.infer<typeof reviewRequestSchema>;
