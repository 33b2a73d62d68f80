import { z } from 'zod';
import { beatSchema, rewriteKindSchema, scriptSettingsSchema } from './script.ts';

const scriptRequestSchema = scriptSettingsSchema.extend({ ideaId: z.uuid(), scriptId: z.uuid() });

/** The queued requests that generate video hooks and scripts. */
export const generationRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('generateVideoHooks'), ideaId: z.uuid() }),
  scriptRequestSchema.extend({ type: z.literal('generateScript'), videoHookId: z.uuid() }),
  scriptRequestSchema.extend({
    type: z.literal('rewriteScript'),
    kind: rewriteKindSchema,
    /** The script's beats when the rewrite was requested. The reply becomes current only while they are unchanged. */
    baseBeats: z.array(beatSchema),
  }),
]);
export type GenerationRequest = z.infer<typeof generationRequestSchema>;
