import type { Niche } from '@creator/contracts/niches';
import { ENTERTAINMENT_GUIDES } from './entertainmentGuides.ts';
import { LIFESTYLE_GUIDES } from './lifestyleGuides.ts';
import type { NicheGuide } from './NicheGuide.ts';
import { PROFESSIONAL_GUIDES } from './professionalGuides.ts';

/** The pattern library. It is original writing, and was not measured from published videos. */
export const NICHE_GUIDES: Record<Niche, NicheGuide> = {
  ...LIFESTYLE_GUIDES,
  ...PROFESSIONAL_GUIDES,
  ...ENTERTAINMENT_GUIDES,
};
