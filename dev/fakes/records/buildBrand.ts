import { createEmptyBrand, type Brand } from '../../../apps/mobile/src/domain/brand.ts';
import type { Profile } from '../../../apps/mobile/src/domain/profile.ts';
import { createSlotTime, type PostSlot } from '../../../apps/mobile/src/domain/weekPlan.ts';

/** The brand that every other builder defaults to. */
export const SAMPLE_BRAND_ID = '00000000-0000-4000-8000-000000000001';

export function buildBrand(overrides: Partial<Brand> = {}): Brand {
  return {
    ...createEmptyBrand(SAMPLE_BRAND_ID, new Date('2026-12-01T09:00:00.000Z')),
    name: 'Maya Lifts',
    niche: 'fitness',
    topics: 'Barbell basics, lifting after 35, gym myths',
    ...overrides,
  };
}

const EXTRA_BRANDS = [
  { name: 'Ironworks Gym', niche: 'fitness', topics: 'Member wins, first classes' },
  { name: 'Big Plate Meals', niche: 'food', topics: 'Meal prep, cheap protein' },
  { name: 'Northside Physio', niche: 'wellness', topics: 'Back pain, desk stretches' },
  { name: 'Chalk Supply', niche: 'business', topics: 'Packing orders, pricing' },
] satisfies Partial<Brand>[];

/** The sample brand, then up to four newer ones. */
export function buildBrands(brandCount: number): Brand[] {
  const extraBrands = EXTRA_BRANDS.map((details, index) =>
    buildBrand({ ...details, id: crypto.randomUUID(), createdAt: `2026-12-0${index + 2}T09:00:00.000Z` }),
  );
  return [buildBrand(), ...extraBrands].slice(0, brandCount);
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    activeBrandId: SAMPLE_BRAND_ID,
    postsPerWeek: 5,
    postingDays: [0, 1, 3, 4, 5],
    platforms: ['tiktok', 'instagram', 'youtube', 'x'],
    blockedStage: 'editing',
    ...overrides,
  };
}

export function buildPostSlot(overrides: Partial<PostSlot> = {}): PostSlot {
  return {
    id: crypto.randomUUID(),
    ...createSlotTime(new Date(overrides.scheduledAt ?? '2027-01-21T18:00:00.000Z')),
    contentType: 'Bust a gym myth',
    videoHookType: 'contrarian',
    lengthSeconds: 30,
    prompt: 'Barbell basics: which locker-room rule do you ignore, and why?',
    ideaId: null,
    isSkipped: false,
    ...overrides,
  };
}
