import { z } from 'zod';

/** Without `cursor`, the list starts at the user's first change. */
export const changeListQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,18}$/)
    .optional(),
});

/** `cursor` is what the next request sends. */
export const changePageSchema = z.object({ cursor: z.string(), hasMore: z.boolean() });
