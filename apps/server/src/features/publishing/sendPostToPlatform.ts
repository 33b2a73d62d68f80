import { buildPublishedText } from '@creator/contracts/platformRules';
import type { Checkpoint, PublishResult } from '../../adapters/platforms/PlatformClient.ts';
import type { Database } from '../../database/Database.ts';
import { callPlatform } from '../linked-accounts/accountTokensService.ts';
import { openVideo } from '../media/mediaService.ts';
import { findPost, updatePost, type PostRow } from './postsRepository.ts';
import { runTransition, type PublishingDependencies } from './postTransitions.ts';
import { isPastDeadline } from './publishDeadlines.ts';

/** Thrown through an adapter to stop it before its next request. */
export class AttemptAbortedError extends Error {
  override name = 'AttemptAbortedError';
}

/** Runs the platform's adapter for the attempt that `claimedPost.attemptNumber` identifies. */
export async function sendPostToPlatform(
  dependencies: PublishingDependencies,
  claimedPost: PostRow,
): Promise<PublishResult> {
  const { id: postId, userId, attemptNumber, linkedAccountId, mediaId, options } = claimedPost;
  if (!linkedAccountId || !mediaId) throw new Error(`postId (${postId}) has no linkedAccountId or no mediaId`);
  const video = await openVideo(dependencies, mediaId);

  async function getPostOrAbort(database: Database): Promise<PostRow> {
    const post = await findPost(database, postId);
    if (post?.attemptNumber === attemptNumber) return post;
    throw new AttemptAbortedError(`attemptNumber (${attemptNumber}) has been superseded`);
  }

  async function readBytes(byteOffset: number, byteCount: number): Promise<Uint8Array<ArrayBuffer>> {
    await getPostOrAbort(dependencies.database);
    return video.readBytes(byteOffset, byteCount);
  }

  function saveCheckpoint(checkpoint: Checkpoint): Promise<void> {
    return runTransition(dependencies, userId, async ({ transaction }) => {
      await getPostOrAbort(transaction);
      await updatePost(transaction, postId, { checkpoint });
    });
  }

  function beginPublishRequest(checkpoint: Checkpoint): Promise<void> {
    return runTransition(dependencies, userId, async ({ transaction, now }) => {
      const post = await getPostOrAbort(transaction);
      if (isPastDeadline('completion', post, now)) throw new AttemptAbortedError('The completion deadline has passed');
      await updatePost(transaction, postId, { checkpoint, publishRequestedAt: now, isResendAllowed: false });
    });
  }

  return callPlatform(dependencies, linkedAccountId, async (client, account) => {
    // After a token refresh this function runs again, and must continue from the progress of its first run.
    const { checkpoint, publishRequestedAt } = await getPostOrAbort(dependencies.database);
    return client.publishPost({
      account,
      options,
      text: buildPublishedText(options.platform, claimedPost),
      video: { ...video, readBytes },
      startedAt: dependencies.clock.getCurrentTime(),
      checkpoint,
      publishRequestedAt,
      saveCheckpoint,
      beginPublishRequest,
    });
  });
}
