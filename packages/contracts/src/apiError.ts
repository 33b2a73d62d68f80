import { z } from 'zod';

export const apiErrorCodeSchema = z.enum([
  'invalidRequest',
  'unauthorized',
  'quotaExceeded',
  'tierRequired',
  'notFound',
  'conflict',
  'limitExceeded',
  'rateLimited',
  'internal',
  'generationFailed',
  'unavailable',
]);
export type ApiErrorCode = z.infer<typeof apiErrorCodeSchema>;

/** The body of every error response. */
export const apiErrorBodySchema = z.object({
  code: apiErrorCodeSchema,
  /** For developers. It never contains user text. */
  message: z.string(),
  /** Shown to the user as it is, when the server knows a cause that they can act on. */
  userMessage: z.string().optional(),
  /** Generations left in the period; present with `quotaExceeded`. */
  remainingCount: z.int().optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorBodySchema>;
