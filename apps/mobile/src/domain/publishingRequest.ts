import { z } from 'zod';

/** The queued requests that draft, confirm and change posts. */
export const publishingRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('cancelPost'), postId: z.uuid() }),
]);
export type PublishingRequest = z.infer<typeof publishingRequestSchema>;
