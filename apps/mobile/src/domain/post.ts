import { platformSchema } from '@creator/contracts/platforms';
import { postOptionsSchema } from '@creator/contracts/postOptions';
import { postFailureSchema, type PostText } from '@creator/contracts/postsApi';
import { instantSchema } from '@creator/contracts/primitives';
import { videoHookTypeSchema } from '@creator/contracts/videoHookTypes';
import { z } from 'zod';
import { postMetricsSchema } from './postMetrics.ts';

/** Where a post came from. The title, type and series are copies, because a published post outlives its idea. */
const postSourceSchema = z.object({
  ideaId: z.uuid(),
  cutId: z.uuid(),
  cutExportId: z.uuid(),
  ideaTitle: z.string(),
  videoHookType: videoHookTypeSchema.nullable(),
  seriesId: z.uuid().nullable(),
});
export type PostSource = z.infer<typeof postSourceSchema>;

export const postSchema = z.object({
  id: z.uuid(),
  brandId: z.uuid(),
  createdAt: instantSchema,
  /** Null for a post that was confirmed on another phone. */
  source: postSourceSchema.nullable(),
  platform: platformSchema,
  title: z.string().nullable(),
  caption: z.string(),
  /** Without the leading "#". */
  hashtags: z.array(z.string()),
  options: postOptionsSchema.nullable(),
  /** The user who confirmed the post. Only their session can change it on the server. */
  userId: z.uuid().nullable(),
  linkedAccountId: z.uuid().nullable(),
  /** The destination that was confirmed. */
  handle: z.string().nullable(),
  /** The server's copy of the video, while it has one. */
  mediaId: z.uuid().nullable(),
  state: z.enum(['draft', 'scheduled', 'publishing', 'published', 'failed']),
  /** The server's revision; 0 while the server has never had the post. */
  revision: z.int().nonnegative(),
  scheduledAt: instantSchema.nullable(),
  publishedAt: instantSchema.nullable(),
  permalink: z.string().nullable(),
  failure: postFailureSchema.nullable(),
  /** Set on the draft that holds the text of a cancelled post. */
  cancelledAt: instantSchema.nullable(),
  /** The id of that cancelled post. */
  cancelledPostId: z.uuid().optional(),
  /** Null until the server has fetched them, and always for a post that the user published themselves. */
  metrics: postMetricsSchema.nullable(),
});
export type Post = z.infer<typeof postSchema>;

type PostIdentity = Pick<Post, 'id' | 'brandId' | 'createdAt' | 'source' | 'platform'>;

export function createPostDraft({ id, brandId, createdAt, source, platform }: PostIdentity): Post {
  return {
    id,
    brandId,
    createdAt,
    source,
    platform,
    title: null,
    caption: '',
    hashtags: [],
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
  };
}

export function getPostText({ title, caption, hashtags }: PostText): PostText {
  return { title, caption, hashtags };
}

export function hasPostText({ title, caption, hashtags }: PostText): boolean {
  return [title ?? '', caption, ...hashtags].some((text) => text.trim() !== '');
}

export function isSamePostText(left: PostText, right: PostText): boolean {
  return JSON.stringify(getPostText(left)) === JSON.stringify(getPostText(right));
}

/** The name of a post in lists: its idea's title, else its own text. */
export function getPostName(post: Post): string {
  return [post.source?.ideaTitle, post.title, post.caption].find((text) => text?.trim()) ?? 'Untitled video';
}

/** Whether the user marked the post with "I posted this". */
export function isManuallyPublished(post: Post): boolean {
  return post.state === 'published' && post.revision === 0;
}

/** Whether the platform could not say if the post went out. */
export function isUnconfirmed(post: Post): boolean {
  return post.failure?.failureKind === 'unconfirmed';
}

/** Whether the server is publishing the post, or should have begun to. */
export function isPostDue({ state, scheduledAt }: Post, now: Date): boolean {
  return state === 'publishing' || (state === 'scheduled' && scheduledAt !== null && scheduledAt <= now.toISOString());
}

export function comparePlatformOrder(left: Pick<Post, 'platform'>, right: Pick<Post, 'platform'>): number {
  return platformSchema.options.indexOf(left.platform) - platformSchema.options.indexOf(right.platform);
}
