import { nicheSchema } from '@creator/contracts/niches';
import { instantSchema } from '@creator/contracts/primitives';
import { z } from 'zod';
import { captionSettingsSchema, DEFAULT_CAPTION_SETTINGS } from './captionSettings.ts';
import { voiceSignalSchema } from './voiceSignal.ts';
import { weekPlanSchema } from './weekPlan.ts';

const seriesSchema = z.object({ id: z.uuid(), name: z.string() });
export type Series = z.infer<typeof seriesSchema>;

/** A brand with its plans and signals. Its week plans have their own storage key. */
export const brandSchema = z.object({
  id: z.uuid(),
  createdAt: instantSchema,
  name: z.string(),
  niche: nicheSchema,
  /** Free text, as the user typed it. */
  topics: z.string(),
  voiceSamples: z.array(z.string()),
  captionSettings: captionSettingsSchema,
  series: z.array(seriesSchema),
  /** Oldest first. */
  weekPlans: z.array(weekPlanSchema),
  /** Oldest first. */
  voiceSignals: z.array(voiceSignalSchema),
  /** The `dismissalKeys` of the next actions that the user dismissed. */
  dismissedActionKeys: z.array(z.string()),
});
export type Brand = z.infer<typeof brandSchema>;

const DEFAULT_BRAND_NAME = 'My brand';

export function createEmptyBrand(id: string, now: Date): Omit<Brand, 'niche' | 'topics'> {
  return {
    id,
    createdAt: now.toISOString(),
    name: DEFAULT_BRAND_NAME,
    voiceSamples: [],
    captionSettings: DEFAULT_CAPTION_SETTINGS,
    series: [],
    weekPlans: [],
    voiceSignals: [],
    dismissedActionKeys: [],
  };
}
