import type { RouteResponse } from '@creator/contracts/apiRoute';
import type { listChangedPostsRoute, ServerPost } from '@creator/contracts/postsApi';
import type { Database } from '../../database/Database.ts';
import { ApiError } from '../../http/ApiError.ts';
import { retainVideo } from '../media/mediaService.ts';
import {
  findPost,
  insertTombstone,
  readChangedPosts,
  revisePost,
  updatePost,
  type PostRow,
} from './postsRepository.ts';
import {
  FAILED_VIDEO_RETENTION_DAYS,
  INITIAL_PROGRESS,
  mayBePublished,
  moveToCancelled,
  moveToScheduled,
  runTransition,
  storeResult,
  type PublishingDependencies,
} from './postTransitions.ts';
import { toServerPost } from './toServerPost.ts';

type PostKey = { userId: string; postId: string };
/** A command with an outdated `expectedRevision` changes nothing, and returns the current post. */
type PostCommand = PostKey & { expectedRevision: number };

async function getUserPost(database: Database, { userId, postId }: PostKey): Promise<PostRow> {
  const post = await findPost(database, postId);
  if (post?.userId !== userId) throw new ApiError('notFound', `postId (${postId}) does not exist`);
  return post;
}

/** Cancelling wins until the request that publishes has begun, even while the video is being sent to the platform. */
function isCancellable(post: PostRow, isUnconfirmedAcknowledged: boolean): boolean {
  if (post.state === 'published') return false;
  // This includes a retry, which can find that the earlier request did publish.
  if (post.state === 'publishing') return post.publishRequestedAt === null;
  return !mayBePublished(post) || isUnconfirmedAcknowledged;
}

export function cancelPost(
  dependencies: PublishingDependencies,
  { userId, postId, isUnconfirmedAcknowledged = false }: PostKey & { isUnconfirmedAcknowledged?: boolean },
): Promise<ServerPost | null> {
  return runTransition(dependencies, userId, async (context) => {
    const post = await findPost(context.transaction, postId);
    if (post?.userId !== userId) {
      await insertTombstone(context.transaction, userId, postId);
      return null;
    }
    if (!isCancellable(post, isUnconfirmedAcknowledged)) return toServerPost(post);
    // Cancelling a cancelled post raises its revision, which refuses a new confirmation that is still in transit.
    return toServerPost(await moveToCancelled(context, post));
  });
}

export function retryPost(dependencies: PublishingDependencies, command: PostCommand): Promise<ServerPost> {
  return runTransition(dependencies, command.userId, async (context) => {
    const { transaction, now } = context;
    const post = await getUserPost(transaction, command);
    if (post.revision !== command.expectedRevision || post.state !== 'failed') return toServerPost(post);
    if (!post.linkedAccountId) {
      throw new ApiError('conflict', `The account of postId (${post.id}) has been purged`, {
        userMessage: 'This post’s account was unlinked. Cancel this post, then publish it again.',
      });
    }
    if (!post.mediaId) {
      throw new ApiError('conflict', `The video of postId (${post.id}) has been deleted`, {
        userMessage: `We keep a failed post’s video for ${FAILED_VIDEO_RETENTION_DAYS} days. Cancel this post, then publish it again.`,
      });
    }
    await retainVideo(transaction, { ownerId: post.id, mediaId: post.mediaId }, now);
    // The user can be mistaken, so the checkpoint of an unknown outcome stays, and is reconciled once more.
    await updatePost(transaction, post.id, post.publishRequestedAt ? { isResendAllowed: true } : INITIAL_PROGRESS);
    return toServerPost(await moveToScheduled(context, post, now));
  });
}

export function markPostPublished(dependencies: PublishingDependencies, command: PostCommand): Promise<ServerPost> {
  return runTransition(dependencies, command.userId, async (context) => {
    const post = await getUserPost(context.transaction, command);
    const isUnconfirmed = post.failure?.failureKind === 'unconfirmed';
    if (post.revision !== command.expectedRevision || !isUnconfirmed) return toServerPost(post);
    return toServerPost(await storeResult(context, post, { state: 'published', remotePostId: null, permalink: null }));
  });
}

/**
 * Stores the id and permalink that a platform supplies only some time after publishing. Call it in the user's
 * transaction. It stores nothing, and returns false, when the post's account has been purged.
 */
export async function updateRemoteIdentity(
  transaction: Database,
  postId: string,
  { remotePostId, permalink }: { remotePostId?: string; permalink?: string },
): Promise<boolean> {
  const post = await findPost(transaction, postId);
  if (!post?.linkedAccountId) return false;
  if (remotePostId && remotePostId !== post.remotePostId) await updatePost(transaction, postId, { remotePostId });
  if (permalink && permalink !== post.permalink) await revisePost(transaction, postId, { permalink });
  return true;
}

export async function listChangedPosts(
  { database }: PublishingDependencies,
  userId: string,
  cursor: string | undefined,
): Promise<RouteResponse<typeof listChangedPostsRoute>> {
  const { rows, ...page } = await readChangedPosts(database, userId, cursor);
  return { posts: rows.map(toServerPost), ...page };
}
