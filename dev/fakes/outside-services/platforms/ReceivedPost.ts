import type { Platform } from '@creator/contracts/platforms';
import type { ReceivedVideo } from './createVideoReceiver.ts';

export type ReceivedPost = ReceivedVideo & {
  platform: Platform;
  remotePostId: string;
  /** Without "@". */
  username: string;
  title: string | null;
  caption: string;
  /** The remaining fields of the request, under the platform's own names. */
  settings: Record<string, unknown>;
  receivedAt: string;
};
