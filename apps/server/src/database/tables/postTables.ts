import type { PostOptions } from '@creator/contracts/postOptions';
import type { PostFailure, ServerPost } from '@creator/contracts/postsApi';
import type { Generated } from 'kysely';
import type { Checkpoint } from '../../adapters/platforms/PlatformClient.ts';

export type PostTables = {
  posts: {
    /** Chosen by the app. */
    id: string;
    userId: string;
    revision: Generated<number>;
    /** A bigint that orders one user's changes; the cursor of the change list. */
    changeNumber: Generated<string>;
    brandId: string;
    /** Null, as `handle` is, once the account has been purged. */
    linkedAccountId: string | null;
    handle: string | null;
    /** Null once the video has been deleted. */
    mediaId: string | null;
    title: string | null;
    caption: string;
    hashtags: string[];
    options: PostOptions;
    scheduledAt: Date;
    state: ServerPost['state'];
    publishedAt: Date | null;
    remotePostId: string | null;
    permalink: string | null;
    failure: PostFailure | null;
    /** The only job that may start an attempt. Set, with `nextAttemptAt`, while `scheduled` or `publishing`. */
    jobId: string | null;
    nextAttemptAt: Date | null;
    /** A fencing token: an attempt can write only while this equals the number that it started with. */
    attemptNumber: Generated<number>;
    errorCount: Generated<number>;
    checkpoint: Checkpoint | null;
    /** Set just before the request that publishes. From then on the post may be on the platform. */
    publishRequestedAt: Date | null;
    /** The user has answered that the request of `publishRequestedAt` published nothing. */
    isResendAllowed: Generated<boolean>;
    /** Null when no fetch is left, or the post has no `remotePostId`. */
    metricsDueAt: Date | null;
  };
  /** Posts that were cancelled before their confirmation arrived. */
  postTombstones: { userId: string; postId: string };
};
