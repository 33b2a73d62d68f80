import { DEFAULT_WORDS_PER_MINUTE } from '@creator/contracts/scripts';
import { z } from 'zod';

export const teleprompterSettingsSchema = z.object({
  mode: z.enum(['script', 'cueNotes']),
  wordsPerMinute: z.int().min(80).max(220),
  fontSize: z.int().positive(),
});
export type TeleprompterSettings = z.infer<typeof teleprompterSettingsSchema>;

export const DEFAULT_TELEPROMPTER_SETTINGS: TeleprompterSettings = {
  mode: 'script',
  wordsPerMinute: DEFAULT_WORDS_PER_MINUTE,
  fontSize: 32,
};
