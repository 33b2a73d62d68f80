import { instantSchema } from '@creator/contracts/primitives';
import { z } from 'zod';
import { captionSettingsSchema } from './captionSettings.ts';
import { filePathSchema } from './filePath.ts';

/** In the source time of a take; `endMs` is exclusive. */
const sourceRangeSchema = z.object({ startMs: z.int().nonnegative(), endMs: z.int().nonnegative() });

const clipSchema = z.object({
  takeId: z.uuid(),
  sourceRange: sourceRangeSchema,
  removedRanges: z.array(sourceRangeSchema.extend({ reason: z.enum(['pause', 'filler', 'retake', 'manual']) })),
});

/** Immutable. Posts reference it, so editing the cut never changes what was confirmed. */
const cutExportSchema = z.object({
  id: z.uuid(),
  createdAt: instantSchema,
  videoPath: filePathSchema,
  thumbnailPath: filePathSchema.nullable(),
  durationMs: z.int().nonnegative(),
  byteCount: z.int().nonnegative(),
});
export type CutExport = z.infer<typeof cutExportSchema>;

export const cutSchema = z.object({
  id: z.uuid(),
  scriptId: z.uuid(),
  createdAt: instantSchema,
  clips: z.array(clipSchema).min(1),
  captionSettings: captionSettingsSchema,
  /** Oldest first. */
  exports: z.array(cutExportSchema),
});
export type Cut = z.infer<typeof cutSchema>;
