import type { ServerPost } from '@creator/contracts/postsApi';
import type { PostRow } from './postsRepository.ts';

export function toServerPost(post: PostRow): ServerPost {
  return {
    id: post.id,
    revision: post.revision,
    brandId: post.brandId,
    platform: post.options.platform,
    linkedAccountId: post.linkedAccountId,
    handle: post.handle ?? 'an unlinked account',
    mediaId: post.mediaId,
    title: post.title,
    caption: post.caption,
    hashtags: post.hashtags,
    options: post.options,
    state: post.state,
    scheduledAt: post.scheduledAt.toISOString(),
    publishedAt: post.publishedAt?.toISOString() ?? null,
    permalink: post.permalink,
    failure: post.failure,
  };
}
