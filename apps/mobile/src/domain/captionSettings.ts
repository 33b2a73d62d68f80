import { z } from 'zod';

export const captionSettingsSchema = z.object({
  style: z.enum(['highlight', 'singleWord', 'underline', 'boxed']),
  /** From the bottom of the 1080×1920 frame to the bottom of the captions, in pixels. */
  bottomOffset: z.int().nonnegative(),
});
export type CaptionSettings = z.infer<typeof captionSettingsSchema>;

export const DEFAULT_CAPTION_SETTINGS: CaptionSettings = { style: 'highlight', bottomOffset: 500 };

export type CaptionStyle = CaptionSettings['style'];

/** Keeps captions above the platforms' own controls and below the on-screen text. */
export const CAPTION_OFFSET_LIMITS = { min: 400, max: 1000 };
