import { instantSchema } from '@creator/contracts/primitives';
import { z } from 'zod';
import { filePathSchema } from './filePath.ts';

export const takeSchema = z.object({
  id: z.uuid(),
  scriptId: z.uuid(),
  scriptVersionId: z.uuid(),
  /** Shown as "Take 3". It does not change when another take is deleted. */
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
});
export type Take = z.infer<typeof takeSchema>;

/** `takes` are those of one script. */
export function getNextTakeNumber(takes: Take[]): number {
  return Math.max(0, ...takes.map((take) => take.takeNumber)) + 1;
}
