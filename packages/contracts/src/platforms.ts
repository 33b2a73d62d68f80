import { z } from 'zod';

export const platformSchema = z.enum(['tiktok', 'instagram', 'youtube', 'x']);
export type Platform = z.infer<typeof platformSchema>;

/** The service that an account belongs to. */
export const PLATFORM_NAMES: Record<Platform, string> = {
  tiktok: 'TikTok',
  instagram: 'Instagram',
  youtube: 'YouTube',
  x: 'X',
};

/** The short-video feed that a post goes to. */
export const PLATFORM_FEED_NAMES: Record<Platform, string> = {
  tiktok: 'TikTok',
  instagram: 'Reels',
  youtube: 'Shorts',
  x: 'X',
};
