import { instantSchema } from '@creator/contracts/primitives';
import { scriptLengthSchema, toneSchema } from '@creator/contracts/scripts';
import { z } from 'zod';

export const beatSchema = z.object({
  id: z.uuid(),
  cueText: z.string(),
  spokenText: z.string(),
  overlayText: z.string(),
});
export type Beat = z.infer<typeof beatSchema>;

export const scriptSettingsSchema = z.object({ tone: toneSchema, lengthSeconds: scriptLengthSchema });
export type ScriptSettings = z.infer<typeof scriptSettingsSchema>;

export const rewriteKindSchema = z.enum(['reshape', 'revoice', 'rebuild']);
export type RewriteKind = z.infer<typeof rewriteKindSchema>;

const scriptVersionSchema = scriptSettingsSchema.extend({
  /** A generated version has the id of the request that made it. */
  id: z.uuid(),
  createdAt: instantSchema,
  origin: z.enum(['generated', 'written', 'edited', ...rewriteKindSchema.options]),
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
  /** Every other version, oldest first. */
  previousVersions: z.array(scriptVersionSchema),
  /** A rewrite in `previousVersions` that arrived after an edit or during filming, until it is used or declined. */
  offeredVersionId: z.uuid().nullable(),
});
export type Script = z.infer<typeof scriptSchema>;

export type ScriptReference = { ideaId: string; scriptId: string };

export function createScript(id: string, videoHookId: string | null, currentVersion: ScriptVersion): Script {
  return { id, videoHookId, selectedTakeId: null, currentVersion, previousVersions: [], offeredVersionId: null };
}

export function findScriptVersion(script: Script, scriptVersionId: string): ScriptVersion | undefined {
  return [script.currentVersion, ...script.previousVersions].find((version) => version.id === scriptVersionId);
}
