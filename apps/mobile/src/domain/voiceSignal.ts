import { instantSchema } from '@creator/contracts/primitives';
import { toneSchema } from '@creator/contracts/scripts';
import { videoHookTypeSchema } from '@creator/contracts/videoHookTypes';
import { z } from 'zod';

export const voiceSignalSchema = z.object({
  /** A keep or skip has the id of its video hook, and an edit that of its edit session, so each counts once. */
  id: z.uuid(),
  kind: z.enum(['keep', 'skip', 'edit']),
  createdAt: instantSchema,
  ideaId: z.uuid(),
  /** The video hook or beat that was kept, skipped or edited. Its text stays in the idea. */
  targetId: z.uuid(),
  videoHookType: videoHookTypeSchema.nullable(),
  tone: toneSchema.nullable(),
});
export type VoiceSignal = z.infer<typeof voiceSignalSchema>;
