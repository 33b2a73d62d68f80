import { instantSchema } from '@creator/contracts/primitives';
import { z } from 'zod';
import { filePathSchema, getIdeaDirectory, type FilePath } from './filePath.ts';

/** The beat that a reshoot replaces. */
const reshootTargetSchema = z.object({ originalTakeId: z.uuid(), beatIndex: z.int().nonnegative() });
export type ReshootTarget = z.infer<typeof reshootTargetSchema>;

const beatCoverageSchema = z.object({
  beatStatuses: z.array(z.enum(['spoken', 'reworded', 'partial', 'missing', 'wordless'])),
  numberMismatches: z.array(z.object({ beatIndex: z.int(), scriptText: z.string(), spokenText: z.string() })),
  similarity: z.number(),
});

const transcriptSchema = z.object({
  /** A JSON array of `TimedWord`, as the recognizer returned them. */
  wordsPath: filePathSchema,
  /** Null when no words were heard. */
  coverage: beatCoverageSchema.nullable(),
  /** Null when too few words were heard. */
  wordsPerMinute: z.int().nullable(),
});

export const takeSchema = z.object({
  id: z.uuid(),
  scriptId: z.uuid(),
  scriptVersionId: z.uuid(),
  /** Null for a take of the whole script. */
  reshootTarget: reshootTargetSchema.nullable(),
  /** Shown as "Take 3", or as "Reshoot 3" among those of one beat. It does not change when another take is deleted. */
  takeNumber: z.int().positive(),
  createdAt: instantSchema,
  source: z.enum(['frontCamera', 'backCamera', 'photoLibrary']),
  videoPath: filePathSchema,
  thumbnailPath: filePathSchema.nullable(),
  durationMs: z.int().nonnegative(),
  /** Of the upright picture. */
  width: z.int().positive(),
  height: z.int().positive(),
  /** False for a video without an audio track, and for one whose track holds only silence. */
  hasAudio: z.boolean(),
  /** A phone call or leaving the app ended the recording. */
  wasInterrupted: z.boolean(),
  /** Null until the take has been transcribed. */
  transcript: transcriptSchema.nullable(),
});
export type Take = z.infer<typeof takeSchema>;
export type Reshoot = Take & { reshootTarget: ReshootTarget };

export function getTakeFilePath(ideaId: string, takeId: string, extension: string): FilePath {
  return `${getIdeaDirectory(ideaId)}/takes/${takeId}.${extension}`;
}

/** Leaves out reshoots. */
export function listScriptTakes(takes: readonly Take[], scriptId: string): Take[] {
  return takes.filter((take) => take.scriptId === scriptId && !take.reshootTarget);
}

export function listReshoots(takes: readonly Take[], originalTakeId: string): Reshoot[] {
  return takes.filter((take): take is Reshoot => take.reshootTarget?.originalTakeId === originalTakeId);
}

export function listBeatReshoots(takes: readonly Take[], { originalTakeId, beatIndex }: ReshootTarget): Reshoot[] {
  return listReshoots(takes, originalTakeId).filter(({ reshootTarget }) => reshootTarget.beatIndex === beatIndex);
}

/** `takes` are those of one script, or the reshoots of one beat. */
export function getNextTakeNumber(takes: Take[]): number {
  return Math.max(0, ...takes.map((take) => take.takeNumber)) + 1;
}
