import type { LinkedAccount } from '@creator/contracts/linkedAccountsApi';
import type { PostFailure } from '@creator/contracts/postsApi';
import type { Post } from '../../../apps/mobile/src/domain/post.ts';
import { buildAccount } from './buildAccount.ts';
import { SAMPLE_BRAND_ID } from './buildBrand.ts';

/** The YouTube account that `buildScheduledPost` goes to. Pass an `id` for any other account. */
export function buildLinkedAccount(overrides: Partial<LinkedAccount> = {}): LinkedAccount {
  return {
    id: '00000000-0000-4000-8000-000000000004',
    brandId: SAMPLE_BRAND_ID,
    platform: 'youtube',
    handle: '@mayalifts',
    status: 'active',
    expiresAt: null,
    ...overrides,
  };
}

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
    userId: null,
    linkedAccountId: null,
    handle: null,
    mediaId: null,
    state: 'draft',
    revision: 0,
    scheduledAt: null,
    publishedAt: null,
    permalink: null,
    failure: null,
    cancelledAt: null,
    metrics: null,
    ...overrides,
  };
}

/** A post that the server holds for the user of `buildAccount`. */
export function buildScheduledPost(overrides: Partial<Post> = {}): Post {
  const linkedAccount = buildLinkedAccount();
  return buildPost({
    options: { platform: 'youtube', privacyStatus: 'public', isMadeForKids: false },
    userId: buildAccount().userId,
    linkedAccountId: linkedAccount.id,
    handle: linkedAccount.handle,
    mediaId: '00000000-0000-4000-8000-000000000005',
    state: 'scheduled',
    revision: 1,
    scheduledAt: '2027-01-22T18:00:00.000Z',
    ...overrides,
  });
}

export function buildFailedPost(failure: PostFailure, overrides: Partial<Post> = {}): Post {
  return buildScheduledPost({ state: 'failed', revision: 3, failure, ...overrides });
}
