import { instantSchema } from '@creator/contracts/primitives';
import { z } from 'zod';
import { cutSchema } from './cut.ts';
import { filePathSchema } from './filePath.ts';
import { filmSlotSchema } from './filmSlot.ts';
import { scriptSchema } from './script.ts';
import { takeSchema } from './take.ts';
import { videoHookSchema } from './videoHook.ts';

export const memoSchema = z.object({
  audioPath: filePathSchema,
  /** A JSON array of levels from 0 to 1. */
  waveformPath: filePathSchema,
  durationMs: z.int().nonnegative(),
  wasInterrupted: z.boolean(),
});
export type Memo = z.infer<typeof memoSchema>;

/** An idea with everything made from it, oldest first. It is stored under one key. */
export const ideaSchema = z.object({
  id: z.uuid(),
  brandId: z.uuid(),
  seriesId: z.uuid().nullable(),
  createdAt: instantSchema,
  /** The BCP 47 tag of the language that it was spoken or typed in. */
  locale: z.string(),
  title: z.string(),
  /** While this is false, the first deck of video hooks replaces the title. */
  isTitleEdited: z.boolean(),
  transcript: z.string(),
  /** The distilled idea: the only part of the transcript that generation receives. */
  summary: z.string(),
  /** While this is false, editing the transcript replaces the summary. */
  isSummaryEdited: z.boolean(),
  memo: memoSchema.nullable(),
  videoHooks: z.array(videoHookSchema),
  scripts: z.array(scriptSchema),
  takes: z.array(takeSchema),
  cuts: z.array(cutSchema),
  filmSlots: z.array(filmSlotSchema),
});
export type Idea = z.infer<typeof ideaSchema>;
