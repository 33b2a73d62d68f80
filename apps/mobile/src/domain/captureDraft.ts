import { z } from 'zod';
import { filePathSchema } from './filePath.ts';
import { memoSchema } from './idea.ts';

/** A memo or typed idea that is not saved as an idea yet. */
export const captureDraftSchema = z.object({
  /** The id that the idea will have. The memo is already in that idea's directory. */
  ideaId: z.uuid(),
  /** The week plan slot that the idea will fill. */
  postSlotId: z.uuid().nullable(),
  text: z.string(),
  /** The recorder's file, from the start of the recording until it becomes `memo`. */
  recording: z
    .object({
      audioPath: filePathSchema,
      /** The process ended during the recording, and `recoverMemoRecording` could not read the file. */
      isUnreadable: z.boolean(),
    })
    .nullable()
    .default(null),
  memo: memoSchema.nullable(),
  /** Whether the memo's words have been added to `text`. */
  isTranscribed: z.boolean(),
});
export type CaptureDraft = z.infer<typeof captureDraftSchema>;

export function createCaptureDraft(ideaId: string, postSlotId: string | null): CaptureDraft {
  return { ideaId, postSlotId, text: '', recording: null, memo: null, isTranscribed: false };
}

/** Whether the draft's audio is still being recorded or recovered. */
export function hasPendingRecording({ recording }: CaptureDraft): boolean {
  return recording !== null && !recording.isUnreadable;
}
