import { z } from 'zod';
import { httpUrlSchema } from '../../configuration/settingSchemas.ts';

export const generationSettingsSchema = z.object({
  AI_PROTOCOL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['anthropic', 'openai-compatible'])),
  /** With the version segment, as in `https://api.anthropic.com/v1`. */
  AI_BASE_URL: httpUrlSchema,
  AI_API_KEY: z.string(),
  AI_MODEL: z.string(),
  /** The company that the app's consent text names. */
  AI_PROVIDER_NAME: z.string(),
});
export type GenerationSettings = z.infer<typeof generationSettingsSchema>;
