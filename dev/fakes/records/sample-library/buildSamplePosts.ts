import { platformSchema, type Platform } from '@creator/contracts/platforms';
import type { VideoHookType } from '@creator/contracts/videoHookTypes';
import { buildPostSource, type ExportedVideo } from '../../../../apps/mobile/src/domain/exportedVideo.ts';
import type { Idea } from '../../../../apps/mobile/src/domain/idea.ts';
import type { Post } from '../../../../apps/mobile/src/domain/post.ts';
import { buildScheduledPost } from '../buildPost.ts';
import { simulateMetrics } from './simulateMetrics.ts';

const TYPICAL_VIEW_COUNTS: Record<VideoHookType, number> = {
  contrarian: 26_000,
  mistake: 17_000,
  resultFirst: 14_000,
  howTo: 9000,
  list: 8000,
  question: 7000,
  story: 6000,
  challenge: 5000,
  stat: 4000,
};
const PLATFORM_VIEW_RATIOS: Record<Platform, number> = { tiktok: 1, instagram: 0.55, youtube: 0.7, x: 0.12 };
/** The account grows, so each video gets this share of the views of the one after it. */
const GROWTH_RATIO = 0.985;

function getExportedVideo(idea: Idea): ExportedVideo {
  const [cut] = idea.cuts;
  const cutExport = cut?.exports[0];
  if (!cut || !cutExport) throw new Error(`idea (${idea.id}) has no exported cut`);
  return { idea, cut, cutExport };
}

/** It has no `userId`, so it stays visible to whoever signs in. */
export function buildScheduledSamplePost(idea: Idea, platform: Platform, scheduledAt: string): Post {
  return buildScheduledPost({
    createdAt: idea.createdAt,
    source: buildPostSource(getExportedVideo(idea)),
    platform,
    title: platform === 'youtube' ? idea.title : null,
    caption: idea.summary,
    hashtags: ['lifting'],
    options: null,
    userId: null,
    mediaId: null,
    scheduledAt,
  });
}

/** The video's post on each platform. `videoIndex` is 0 for the newest video. */
export function buildPublishedSamplePosts(idea: Idea, publishedAt: string, videoIndex: number, now: Date): Post[] {
  const { durationMs } = getExportedVideo(idea).cutExport;
  const variation = 1 + 0.25 * Math.sin(videoIndex * 2.6);
  const viewCount = TYPICAL_VIEW_COUNTS[idea.videoHooks[0]?.type ?? 'stat'] * variation * GROWTH_RATIO ** videoIndex;
  return platformSchema.options.map((platform) => {
    const finalViewCount = viewCount * PLATFORM_VIEW_RATIOS[platform];
    return {
      ...buildScheduledSamplePost(idea, platform, publishedAt),
      state: 'published',
      revision: 3,
      publishedAt,
      permalink: `https://example.com/${platform}/${videoIndex}`,
      metrics: simulateMetrics({ platform, publishedAt, durationMs, finalViewCount, videoIndex }, now),
    };
  });
}
