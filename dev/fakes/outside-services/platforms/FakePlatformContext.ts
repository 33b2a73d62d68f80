import type { Clock } from '../../../../apps/server/src/dependencies.ts';
import type { FakeMetrics } from './createFakeMetrics.ts';
import type { FaultInjector } from './platformFaults.ts';
import type { ReceivedPost } from './ReceivedPost.ts';

/** What every platform's fake is created with. */
export type FakePlatformContext = {
  clock: Clock;
  /** The origin of the server, which is the only one that a fake may send requests to. */
  apiUrl: string;
  /** The only redirect URI that is registered with the platform. */
  redirectUri: string;
  consumeFault: FaultInjector['consumeFault'];
  consumeProcessingMs: FaultInjector['consumeProcessingMs'];
  readMetrics: FakeMetrics['readMetrics'];
  /** The posts of every platform, oldest first. */
  receivedPosts: ReceivedPost[];
};

export const FAKE_CLIENT_CREDENTIALS = { clientId: 'fake-client-id', clientSecret: 'fake-client-secret' };
