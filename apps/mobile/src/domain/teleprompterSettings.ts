import { z } from 'zod';

export const WORDS_PER_MINUTE_RANGE = { minimumValue: 80, maximumValue: 220, step: 5 };
/** In points. */
export const FONT_SIZE_RANGE = { minimumValue: 22, maximumValue: 48, step: 2 };

export const teleprompterSettingsSchema = z.object({
  mode: z.enum(['script', 'cueNotes']),
  isSpeechTrackingEnabled: z.boolean(),
  /** Null uses the brand's measured speaking rate. */
  wordsPerMinute: z.int().min(WORDS_PER_MINUTE_RANGE.minimumValue).max(WORDS_PER_MINUTE_RANGE.maximumValue).nullable(),
  fontSize: z.int().min(FONT_SIZE_RANGE.minimumValue).max(FONT_SIZE_RANGE.maximumValue),
});
export type TeleprompterSettings = z.infer<typeof teleprompterSettingsSchema>;

export const DEFAULT_TELEPROMPTER_SETTINGS: TeleprompterSettings = {
  mode: 'script',
  isSpeechTrackingEnabled: false,
  wordsPerMinute: null,
  fontSize: 32,
};
