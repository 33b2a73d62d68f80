import type { Platform } from '@creator/contracts/platforms';
import type { Clock } from '../../../../apps/server/src/dependencies.ts';
import type { FaultInjector } from './platformFaults.ts';

export type ReceivedPost = {
  platform: Platform;
  remotePostId: string;
  /** Without "@". */
  username: string;
  title: string | null;
  caption: string;
  /** The remaining fields of the request, under the platform's own names. */
  settings: Record<string, unknown>;
  byteCount: number;
  /** Of the video, in lowercase hexadecimal. */
  sha256: string;
  receivedAt: string;
};

/** What every platform's fake is created with. */
export type FakePlatformContext = {
  clock: Clock;
  /** The only redirect URI that is registered with the platform. */
  redirectUri: string;
  consumeFault: FaultInjector['consumeFault'];
  recordPost: (post: ReceivedPost) => void;
};

export const FAKE_CLIENT_CREDENTIALS = { clientId: 'fake-client-id', clientSecret: 'fake-client-secret' };
