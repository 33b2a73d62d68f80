import { z } from 'zod';
import { memoSchema } from './idea.ts';

/** A memo or typed idea that is not saved as an idea yet. */
export const captureDraftSchema = z.object({ ideaId: z.uuid(), text: z.string(), memo: memoSchema.nullable() });
export type CaptureDraft = z.infer<typeof captureDraftSchema>;
