import { instantSchema } from '@creator/contracts/primitives';
import { z } from 'zod';
import { captionSettingsSchema } from './captionSettings.ts';
import { filePathSchema } from './filePath.ts';

/** In the source time of a take; `endMs` is exclusive. */
const sourceRangeSchema = z.object({ startMs: z.int().nonnegative(), endMs: z.int().nonnegative() });

const clipSchema = z.object({
  takeId: z.uuid(),
  sourceRange: sourceRangeSchema,
  removedRanges: z.array(
    sourceRangeSchema.extend({ reason: z.enum(['pause', 'filler', 'retake', 'manual']), isRestored: z.boolean() }),
  ),
});

const takeAnalysisSchema = z.object({
  takeId: z.uuid(),
  transcriptStatus: z.enum([
    'transcribed',
    'noWords',
    'modelNotInstalled',
    'unsupportedLocale',
    'permissionDenied',
    'failed',
  ]),
  /** A JSON array of `AlignedWord`. */
  wordsPath: filePathSchema,
  /** A JSON array of levels from 0 to 1, evenly spaced over the take. */
  waveformPath: filePathSchema,
});
export type TakeAnalysis = z.infer<typeof takeAnalysisSchema>;
export type TranscriptStatus = TakeAnalysis['transcriptStatus'];

/** Everything that determines the video: equal edits of a cut give the same export. */
const cutEditSchema = z.object({
  clips: z.array(clipSchema).min(1),
  takeAnalyses: z.array(takeAnalysisSchema),
  /** Replaces the caption of one of a take's words. An empty `text` hides it. */
  captionEdits: z.array(z.object({ takeId: z.uuid(), wordIndex: z.int().nonnegative(), text: z.string() })),
  captionSettings: captionSettingsSchema,
  isZoomEnabled: z.boolean(),
  isOverlayTextEnabled: z.boolean(),
});
export type CutEdit = z.infer<typeof cutEditSchema>;

/** Immutable. Posts reference it, so editing the cut never changes what was confirmed. */
const cutExportSchema = z.object({
  id: z.uuid(),
  createdAt: instantSchema,
  videoPath: filePathSchema,
  thumbnailPath: filePathSchema.nullable(),
  durationMs: z.int().nonnegative(),
  byteCount: z.int().nonnegative(),
  /** The cut as it was exported. Its clips and analyses map a time in the video to words and beats. */
  edit: cutEditSchema,
});
export type CutExport = z.infer<typeof cutExportSchema>;

export const cutSchema = cutEditSchema.extend({
  id: z.uuid(),
  scriptId: z.uuid(),
  createdAt: instantSchema,
  /** Oldest first. */
  exports: z.array(cutExportSchema),
});
export type Cut = z.infer<typeof cutSchema>;

export type CutReference = { ideaId: string; cutId: string };

/** Copies only the fields of `CutEdit`, in the schema's key order. */
export function copyCutEdit(edit: CutEdit): CutEdit {
  return cutEditSchema.parse(edit);
}

export function areCutEditsEqual(left: CutEdit, right: CutEdit): boolean {
  return JSON.stringify(copyCutEdit(left)) === JSON.stringify(copyCutEdit(right));
}

export function hasTranscript({ takeAnalyses }: CutEdit): boolean {
  return takeAnalyses.some(({ transcriptStatus }) => transcriptStatus === 'transcribed');
}
