import { instantSchema } from '@creator/contracts/primitives';
import { scriptLengthSchema, toneSchema } from '@creator/contracts/scripts';
import { z } from 'zod';

const beatSchema = z.object({ id: z.uuid(), cueText: z.string(), spokenText: z.string(), overlayText: z.string() });
export type Beat = z.infer<typeof beatSchema>;

const scriptVersionSchema = z.object({
  id: z.uuid(),
  createdAt: instantSchema,
  origin: z.enum(['generated', 'written', 'edited', 'reshape', 'revoice', 'rebuild', 'restored']),
  tone: toneSchema,
  lengthSeconds: scriptLengthSchema,
  beats: z.array(beatSchema),
});
export type ScriptVersion = z.infer<typeof scriptVersionSchema>;

/** A version that a take references never changes: editing it starts a new version. */
export const scriptSchema = z.object({
  id: z.uuid(),
  /** Null for a script that the creator wrote without a video hook. */
  videoHookId: z.uuid().nullable(),
  selectedTakeId: z.uuid().nullable(),
  currentVersion: scriptVersionSchema,
  /** Oldest first. */
  previousVersions: z.array(scriptVersionSchema),
});
export type Script = z.infer<typeof scriptSchema>;

export function findScriptVersion(script: Script, scriptVersionId: string): ScriptVersion | undefined {
  return [script.currentVersion, ...script.previousVersions].find((version) => version.id === scriptVersionId);
}
