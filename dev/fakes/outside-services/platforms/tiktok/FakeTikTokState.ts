import type { AccountSettings, FakePlatformState } from '../createFakePlatformState.ts';
import type { VideoReceiver } from '../createVideoReceiver.ts';

export type TikTokAccountSettings = AccountSettings & {
  isPrivate?: boolean;
  isCommentDisabled?: boolean;
  maxDurationSeconds?: number;
  /** The error code of a posting cap or a ban. */
  postingBlockCode?: string;
  /** Processing ends with this `fail_reason`. */
  failReason?: string;
};

export type FakeUpload = {
  username: string;
  postInfo: { title: string; privacy_level: string };
  sourceInfo: { video_size: number; chunk_size: number; total_chunk_count: number };
  receiver: VideoReceiver;
  expiresAtMs: number;
  /** Null until the final chunk arrives. */
  result: { processedAtMs: number; postId?: string; failReason?: string } | null;
};

export type FakeTikTokState = FakePlatformState<TikTokAccountSettings> & {
  uploadsByPublishId: Map<string, FakeUpload>;
};
