import type { Hash } from 'node:crypto';
import type { FakeTokenIssuer } from '../createFakeTokenIssuer.ts';
import type { RespondToStep } from '../createStepResponder.ts';
import type { FakePlatformContext } from '../FakePlatformContext.ts';

/** Ways in which one Google account differs from the usual. */
export type YouTubeAccountSettings = {
  hasNoChannel?: boolean;
  /** A scope that the user leaves unchecked on the consent page. */
  declinedScope?: string;
  omitsRefreshToken?: boolean;
  /** Replaces the privacy status that an upload requests. */
  forcedPrivacyStatus?: string;
  /** Processing ends with this `rejectionReason`. */
  rejectionReason?: string;
};

export type FakeVideo = {
  id: string;
  username: string;
  title: string;
  privacyStatus: string;
  uploadedAt: Date;
  processedAt: Date;
};

export type FakeUploadSession = {
  username: string;
  snippet: { title: string; description: string };
  status: { privacyStatus: string; selfDeclaredMadeForKids?: boolean };
  byteCount: number;
  receivedByteCount: number;
  /** The bytes themselves are not kept. */
  checksum: Hash;
  videoId: string | null;
};

export type FakeYouTubeState = FakePlatformContext & {
  tokenIssuer: FakeTokenIssuer;
  respondToStep: RespondToStep;
  settingsByUsername: Map<string, YouTubeAccountSettings>;
  uploadSessionsById: Map<string, FakeUploadSession>;
  videosById: Map<string, FakeVideo>;
};
