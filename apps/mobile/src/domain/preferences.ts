import { z } from 'zod';

export const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  /** A BCP 47 tag; null follows the phone's language. */
  speechLocale: z.string().nullable(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = { appearance: 'system', speechLocale: null };
