import type { Brand } from '../../../apps/mobile/src/domain/brand.ts';
import { DEFAULT_CAPTION_SETTINGS } from '../../../apps/mobile/src/domain/captionSettings.ts';
import type { Profile } from '../../../apps/mobile/src/domain/profile.ts';

/** The brand that every other builder defaults to. */
export const SAMPLE_BRAND_ID = '00000000-0000-4000-8000-000000000001';

export function buildBrand(overrides: Partial<Brand> = {}): Brand {
  return {
    id: SAMPLE_BRAND_ID,
    createdAt: '2026-12-01T09:00:00.000Z',
    name: 'Maya Lifts',
    niche: 'fitness',
    topics: 'Barbell basics, lifting after 35, gym myths',
    voiceSamples: [],
    captionSettings: DEFAULT_CAPTION_SETTINGS,
    series: [],
    weekPlans: [],
    voiceSignals: [],
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    activeBrandId: SAMPLE_BRAND_ID,
    postsPerWeek: 5,
    platforms: ['tiktok', 'instagram', 'youtube', 'x'],
    blockedStage: 'editing',
    ...overrides,
  };
}
