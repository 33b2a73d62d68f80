import type { AccountSettings, FakePlatformState } from '../createFakePlatformState.ts';
import type { ReceivedVideo } from '../createVideoReceiver.ts';

export type InstagramAccountSettings = AccountSettings & {
  /** The code exchange responds without the `data` array, and with `permissions` as an array. */
  hasFlatTokenResponse?: boolean;
  hasReachedDailyLimit?: boolean;
  /** `media_publish` fails with subcode 2207051, and publishes nothing. */
  isActionBlocked?: boolean;
};

export type DownloadResult = { status: 'downloaded'; video: ReceivedVideo } | { status: 'failed'; subcode: number };

export type FakeContainer = {
  username: string;
  caption: string;
  settings: Record<string, unknown>;
  download: Promise<DownloadResult>;
  processedAtMs: number;
  expiresAtMs: number;
  isReportedPublished: boolean;
};

export type FakeInstagramState = FakePlatformState<InstagramAccountSettings> & {
  containersById: Map<string, FakeContainer>;
};
