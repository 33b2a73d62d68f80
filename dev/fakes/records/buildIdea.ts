import type { Idea } from '../../../apps/mobile/src/domain/idea.ts';
import { SAMPLE_BRAND_ID } from './buildBrand.ts';

export function buildIdea(overrides: Partial<Idea> = {}): Idea {
  return {
    id: crypto.randomUUID(),
    brandId: SAMPLE_BRAND_ID,
    seriesId: null,
    createdAt: '2027-01-20T07:42:00.000Z',
    locale: 'en-US',
    title: 'Ramp-up sets beat stretching before a heavy lift',
    isTitleEdited: false,
    transcript:
      'Everyone at my gym stretches for ten minutes, then wonders why the first set feels so heavy. I just do three ramp-up sets and I’m ready. Dana switched last month and put twenty pounds on her squat.',
    summary: 'I just do three ramp-up sets and I’m ready. Dana switched last month and put twenty pounds on her squat.',
    isSummaryEdited: false,
    memo: null,
    videoHooks: [],
    scripts: [],
    takes: [],
    cuts: [],
    filmSlots: [],
    ...overrides,
  };
}
