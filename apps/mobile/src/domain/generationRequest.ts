import { z } from 'zod';

/** The queued requests that generate video hooks and scripts. */
export const generationRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('generateVideoHooks'), ideaId: z.uuid() }),
]);
export type GenerationRequest = z.infer<typeof generationRequestSchema>;
