import type { AccountSettings, FakePlatformState } from '../createFakePlatformState.ts';
import type { VideoReceiver } from '../createVideoReceiver.ts';

/** By default nothing stops a repeated request from posting twice, because X guarantees neither protection. */
export type XAccountSettings = AccountSettings & {
  isIdempotencyEnabled?: boolean;
  refusesDuplicateText?: boolean;
  /** Processing fails with this message. */
  processingErrorMessage?: string;
};

export type FakeMedia = {
  id: string;
  username: string;
  totalByteCount: number;
  segmentCount: number;
  receiver: VideoReceiver;
  expiresAtMs: number;
  /** Null until the upload is finalized. */
  processedAtMs: number | null;
};

export type FakeXState = FakePlatformState<XAccountSettings> & { mediaById: Map<string, FakeMedia> };
