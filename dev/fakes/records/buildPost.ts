import type { Post } from '../../../apps/mobile/src/domain/post.ts';
import { SAMPLE_BRAND_ID } from './buildBrand.ts';

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: crypto.randomUUID(),
    brandId: SAMPLE_BRAND_ID,
    createdAt: '2027-01-20T11:00:00.000Z',
    source: null,
    platform: 'youtube',
    title: 'The 4-minute warm-up for heavy squats',
    caption: 'Three ramp-up sets, no mat.',
    hashtags: ['shorts'],
    options: null,
    linkedAccountId: null,
    state: 'draft',
    revision: 0,
    scheduledAt: null,
    publishedAt: null,
    permalink: null,
    failure: null,
    ...overrides,
  };
}
