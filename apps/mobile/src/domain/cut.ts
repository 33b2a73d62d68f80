import { instantSchema } from '@creator/contracts/primitives';
import { z } from 'zod';
import { captionSettingsSchema } from './captionSettings.ts';
import { filePathSchema, type FilePath } from './filePath.ts';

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
  /** No pauses were removed, because speech is too close to the level of the background. */
  isTooNoisy: z.boolean().default(false),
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
  /** The parts of the original take that reshoots replace, with their edits. */
  replacedClips: z.array(clipSchema),
  /** Includes reshoots that are no longer in `clips`, since undo can bring them back. */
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

/** The analyses of the takes that play in the cut. */
export function listPlayedAnalyses({ clips, takeAnalyses }: CutEdit): TakeAnalysis[] {
  return takeAnalyses.filter((analysis) => clips.some(({ takeId }) => takeId === analysis.takeId));
}

/** Those of the cut and of its exports. */
export function listAnalysisPaths(cut: Cut): FilePath[] {
  return [cut, ...cut.exports.map(({ edit }) => edit)]
    .flatMap(({ takeAnalyses }) => takeAnalyses)
    .flatMap(({ wordsPath, waveformPath }) => [wordsPath, waveformPath]);
}

export function hasTranscript({ takeAnalyses }: CutEdit): boolean {
  return takeAnalyses.some(({ transcriptStatus }) => transcriptStatus === 'transcribed');
}
