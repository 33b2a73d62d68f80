import type { AccountSettings, FakePlatformState } from '../createFakePlatformState.ts';
import type { VideoReceiver } from '../createVideoReceiver.ts';
import type { ReceivedPost } from '../ReceivedPost.ts';

export type YouTubeAccountSettings = AccountSettings & {
  hasNoChannel?: boolean;
  omitsRefreshToken?: boolean;
  /** Replaces the privacy status that an upload requests. */
  forcedPrivacyStatus?: string;
  /** Processing ends with this `rejectionReason`. */
  rejectionReason?: string;
};

export type FakeVideo = { post: ReceivedPost; privacyStatus: string; processedAtMs: number };

export type FakeUploadSession = {
  username: string;
  snippet: { title: string; description: string };
  status: { privacyStatus: string; selfDeclaredMadeForKids?: boolean };
  byteCount: number;
  receiver: VideoReceiver;
  videoId: string | null;
};

export type FakeYouTubeState = FakePlatformState<YouTubeAccountSettings> & {
  uploadSessionsById: Map<string, FakeUploadSession>;
  videosById: Map<string, FakeVideo>;
};
