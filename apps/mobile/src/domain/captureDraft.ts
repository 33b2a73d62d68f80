import { z } from 'zod';
import { memoSchema } from './idea.ts';

/** A memo or typed idea that is not saved as an idea yet. */
export const captureDraftSchema = z.object({
  /** The id that the idea will have. The memo is already in that idea's directory. */
  ideaId: z.uuid(),
  /** The week plan slot that the idea will fill. */
  postSlotId: z.uuid().nullable(),
  text: z.string(),
  memo: memoSchema.nullable(),
  /** Whether the memo's words have been added to `text`. */
  isTranscribed: z.boolean(),
});
export type CaptureDraft = z.infer<typeof captureDraftSchema>;

export function createCaptureDraft(ideaId: string, postSlotId: string | null): CaptureDraft {
  return { ideaId, postSlotId, text: '', memo: null, isTranscribed: false };
}
