import type { CreatorInfo } from '@creator/contracts/linkedAccountsApi';
import type { WatchData } from '@creator/contracts/metricsApi';
import type { PublishedText } from '@creator/contracts/platformRules';
import type { Platform } from '@creator/contracts/platforms';
import type { PostOptions } from '@creator/contracts/postOptions';

export type ClientCredentials = { clientId: string; clientSecret: string };

export type PlatformTokens = {
  accessToken: string;
  accessTokenLifetimeSeconds: number;
  /** What `refreshTokens` takes; the access token itself where that is what gets renewed. Null keeps the stored one. */
  refreshToken: string | null;
  /** Null when the platform names none. */
  refreshTokenLifetimeSeconds: number | null;
};

export type RemoteAccount = { remoteAccountId: string; handle: string };
export type AuthorizedAccount = RemoteAccount & { accessToken: string };

/** An adapter's progress, as JSON. Only the adapter that wrote it reads it. */
export type Checkpoint = Record<string, unknown>;

export type PublishVideo = {
  byteCount: number;
  durationMs: number;
  /** A signed URL that is valid for 24 hours, for a platform that fetches the video. */
  downloadUrl: string;
  /** Returns fewer than `byteCount` bytes only at the end of the file. The next call overwrites them. */
  readBytes: (byteOffset: number, byteCount: number) => Promise<Uint8Array<ArrayBuffer>>;
};

/**
 * `saveCheckpoint`, `beginPublishRequest` and `video.readBytes` reject once the post has been cancelled or
 * another attempt has taken over. The adapter must let that error propagate.
 */
export type PublishAttempt = {
  account: AuthorizedAccount;
  text: PublishedText;
  options: PostOptions;
  video: PublishVideo;
  startedAt: Date;
  /** What earlier attempts stored last; null on the first attempt and after a restart. */
  checkpoint: Checkpoint | null;
  /** When an earlier attempt last called `beginPublishRequest`. If it is set, reconcile before sending anything. */
  publishRequestedAt: Date | null;
  saveCheckpoint: (checkpoint: Checkpoint) => Promise<void>;
  /** Must resolve immediately before every request that can publish. The post cannot be cancelled afterwards. */
  beginPublishRequest: (checkpoint: Checkpoint) => Promise<void>;
};

export type PublishResult =
  /** `remotePostId` and `permalink` are null when the platform confirms the post without identifying it. */
  | { status: 'published'; remotePostId: string | null; permalink: string | null }
  /** The platform is still working. The next attempt starts from the checkpoint after `delayMs`. */
  | { status: 'waiting'; delayMs: number }
  /** The platform has stated that nothing was published, and that it refuses the post. */
  | { status: 'rejected'; platformMessage: string | null }
  /** Nothing was published, and nothing can be from this checkpoint. The next attempt starts without it. */
  | { status: 'restartRequired' }
  /** The post may have been published, and a resend could duplicate it. */
  | { status: 'unconfirmed'; platformMessage: string | null };

export type MetricsRequest = { remotePostId: string; publishedAt: Date; now: Date };

/** A metric that the platform does not report is null, as are all those of a deleted post. */
export type PostMetrics = WatchData & {
  viewCount: number | null;
  /** Replaces the stored id. TikTok identifies a post only after moderation, and has a provisional id until then. */
  remotePostId?: string;
  /** Replaces the stored permalink. */
  permalink?: string;
};

/** One platform's API. Every function rejects with a `PlatformError` when a request fails. */
export type PlatformClient = {
  /** A platform that needs PKCE derives its challenge from `codeVerifier`; the others ignore it. */
  buildAuthorizationUrl: (request: { redirectUri: string; state: string; codeVerifier: string }) => string;
  /** Also checks the granted scopes. */
  exchangeCode: (request: {
    redirectUri: string;
    code: string;
    codeVerifier: string;
  }) => Promise<RemoteAccount & { tokens: PlatformTokens }>;
  refreshTokens: (refreshToken: string) => Promise<PlatformTokens>;
  /** Absent where the platform has no revocation endpoint. */
  revokeTokens?: (tokens: { accessToken: string; refreshToken: string | null }) => Promise<void>;
  /** Advances the post from `attempt.checkpoint` as far as it can without sleeping. */
  publishPost: (attempt: PublishAttempt) => Promise<PublishResult>;
  fetchMetrics: (account: AuthorizedAccount, request: MetricsRequest) => Promise<PostMetrics>;
  getCreatorInfo?: (account: AuthorizedAccount) => Promise<CreatorInfo>;
};

/** A platform without credentials has no entry. */
export type PlatformClients = Partial<Record<Platform, PlatformClient>>;
