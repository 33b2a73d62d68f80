import { buildPublishedText } from '@creator/contracts/platformRules';
import type { Checkpoint, PublishResult } from '../../adapters/platforms/PlatformClient.ts';
import type { Database } from '../../database/Database.ts';
import { callPlatform } from '../linked-accounts/accountTokensService.ts';
import { openVideo } from '../media/mediaService.ts';
import {
  findAttemptProgress,
  updateAttemptProgress,
  type AttemptProgress,
  type PostChanges,
  type PostRow,
} from './postsRepository.ts';
import { runTransition, type PublishingDependencies } from './postTransitions.ts';
import { isPastDeadline } from './publishDeadlines.ts';

/** Thrown through an adapter to stop it before its next request. */
export class AttemptAbortedError extends Error {
  override name = 'AttemptAbortedError';
}

function createSupersededError({ attemptNumber }: PostRow): AttemptAbortedError {
  return new AttemptAbortedError(`attemptNumber (${attemptNumber}) has been superseded`);
}

async function readProgressOrAbort(database: Database, claimedPost: PostRow): Promise<AttemptProgress> {
  const progress = await findAttemptProgress(database, claimedPost);
  if (!progress) throw createSupersededError(claimedPost);
  return progress;
}

async function saveProgressOrAbort(database: Database, claimedPost: PostRow, changes: PostChanges): Promise<void> {
  if (!(await updateAttemptProgress(database, claimedPost, changes))) throw createSupersededError(claimedPost);
}

/** Runs the platform's adapter for the attempt that `claimedPost.attemptNumber` identifies. */
export async function sendPostToPlatform(
  dependencies: PublishingDependencies,
  claimedPost: PostRow,
): Promise<PublishResult> {
  const { database, clock } = dependencies;
  const { id: postId, userId, linkedAccountId, mediaId, options } = claimedPost;
  if (!linkedAccountId || !mediaId) throw new Error(`postId (${postId}) has no linkedAccountId or no mediaId`);
  const video = await openVideo(dependencies, mediaId);

  async function readBytes(byteOffset: number, byteCount: number): Promise<Uint8Array<ArrayBuffer>> {
    await readProgressOrAbort(database, claimedPost);
    return video.readBytes(byteOffset, byteCount);
  }

  function beginPublishRequest(checkpoint: Checkpoint): Promise<void> {
    return runTransition(dependencies, userId, async ({ transaction, now }) => {
      if (isPastDeadline('completion', claimedPost, now)) {
        throw new AttemptAbortedError('The completion deadline has passed');
      }
      await saveProgressOrAbort(transaction, claimedPost, {
        checkpoint,
        publishRequestedAt: now,
        isResendAllowed: false,
      });
    });
  }

  return callPlatform(dependencies, linkedAccountId, async (client, account) => {
    // After a token refresh this function runs again, and must continue from the progress of its first run.
    const { checkpoint, publishRequestedAt } = await readProgressOrAbort(database, claimedPost);
    return client.publishPost({
      account,
      options,
      text: buildPublishedText(options.platform, claimedPost),
      video: { ...video, readBytes },
      startedAt: clock.getCurrentTime(),
      checkpoint,
      publishRequestedAt,
      // No transition reads the checkpoint, so saving one alone needs no lock.
      saveCheckpoint: (newCheckpoint) => saveProgressOrAbort(database, claimedPost, { checkpoint: newCheckpoint }),
      beginPublishRequest,
    });
  });
}
