import type { VideoHookType } from '@creator/contracts/videoHookTypes';
import type { Brand } from '../brand.ts';
import { NICHE_LIBRARY } from '../niches/nicheLibrary.ts';
import type { Post } from '../post.ts';
import { MIN_RANKED_POST_COUNT, rankVideoHookTypes, type PostViewCount } from '../rankVideoHookTypes.ts';
import { summarizeVoice } from '../summarizeVoice.ts';
import type { VideoHookTypeResults } from '../videoHook.ts';
import { groupViewCounts, type SampleSize } from './groupViewCounts.ts';
import { listMeasuredPosts } from './measuredPost.ts';

/** `keepRate` is null for a type that was neither kept nor skipped recently. */
export type RankedVideoHookType = VideoHookTypeResults & SampleSize & { type: VideoHookType; keepRate: number | null };

export type VideoHookRanking = {
  /** All nine types, best first. */
  rankedTypes: RankedVideoHookType[];
  /** The first of them. Null while views cannot affect the order: with too few posts, or posts of one type only. */
  leadingType: RankedVideoHookType | null;
};

function listPostViewCounts(brandId: string, posts: Iterable<Post>): PostViewCount[] {
  const postViewCounts: PostViewCount[] = [];
  for (const { post, viewCount, videoId } of listMeasuredPosts(posts)) {
    const videoHookType = post.source?.videoHookType;
    if (post.brandId === brandId && videoHookType) postViewCounts.push({ videoHookType, viewCount, videoId });
  }
  return postViewCounts;
}

/** The order that decks and week plans follow, with the figures behind it. Posts of other brands are ignored. */
export function rankBrandVideoHookTypes(brand: Brand, posts: Iterable<Post>): VideoHookRanking {
  const postViewCounts = listPostViewCounts(brand.id, posts);
  const groups = groupViewCounts(postViewCounts, ({ videoHookType }) => videoHookType);
  const { keepRates } = summarizeVoice(brand, []);
  const defaultOrder = NICHE_LIBRARY[brand.niche].defaultVideoHookTypeOrder;

  const rankedTypes = rankVideoHookTypes({ defaultOrder, keepRates, postViewCounts }).map((type) => {
    const { medianViewCount = null, postCount = 0, videoCount = 0 } = groups.find(({ key }) => key === type) ?? {};
    return { type, medianViewCount, postCount, videoCount, keepRate: keepRates[type] ?? null };
  });
  const isRankedByViews = postViewCounts.length >= MIN_RANKED_POST_COUNT && groups.length > 1;
  return { rankedTypes, leadingType: isRankedByViews ? (rankedTypes[0] ?? null) : null };
}
