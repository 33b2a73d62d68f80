import type { PostOptions } from '@creator/contracts/postOptions';

/** TikTok's privacy levels and YouTube's privacy statuses. */
export const AUDIENCE_LABELS = {
  PUBLIC_TO_EVERYONE: 'Everyone',
  MUTUAL_FOLLOW_FRIENDS: 'Friends',
  FOLLOWER_OF_CREATOR: 'Followers',
  SELF_ONLY: 'Only me',
  public: 'Public',
  unlisted: 'Unlisted',
  private: 'Private',
};

/** Null for a platform that has no choice of audience. */
export function findAudienceLabel(options: PostOptions | null): string | null {
  if (options?.platform === 'tiktok') return AUDIENCE_LABELS[options.privacyLevel];
  return options?.platform === 'youtube' ? AUDIENCE_LABELS[options.privacyStatus] : null;
}
