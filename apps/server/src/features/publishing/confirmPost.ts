import type { RouteInput } from '@creator/contracts/apiRoute';
import { MAX_SCHEDULE_DAYS } from '@creator/contracts/limits';
import { findPostProblems } from '@creator/contracts/platformRules';
import { PLATFORM_NAMES } from '@creator/contracts/platforms';
import type { confirmPostRoute, ServerPost } from '@creator/contracts/postsApi';
import dayjs from 'dayjs';
import { ApiError } from '../../http/ApiError.ts';
import { findLinkedAccount } from '../linked-accounts/linkedAccountsService.ts';
import { findStoredVideo, retainVideo } from '../media/mediaService.ts';
import { findPost, hasTombstone, insertPost, updatePost, type PostRow } from './postsRepository.ts';
import {
  failPost,
  INITIAL_PROGRESS,
  mayBePublished,
  moveToScheduled,
  runTransition,
  type PublishingDependencies,
  type TransitionContext,
} from './postTransitions.ts';
import { isPastDeadline } from './publishDeadlines.ts';
import { toServerPost } from './toServerPost.ts';

type Confirmation = RouteInput<typeof confirmPostRoute>['body'] & { userId: string; postId: string };

export function confirmPost(dependencies: PublishingDependencies, confirmation: Confirmation): Promise<ServerPost> {
  const { userId, postId, expectedRevision } = confirmation;
  return runTransition(dependencies, userId, async (context) => {
    const post = await findPost(context.transaction, postId);
    if (await hasTombstone(context.transaction, userId, postId)) {
      throw new ApiError('conflict', `postId (${postId}) was cancelled before its confirmation arrived`);
    }
    if (post && post.userId !== userId) {
      throw new ApiError('invalidRequest', `postId (${postId}) belongs to another user`, {
        userMessage: 'This post was confirmed from another account. Sign in with that account to change it.',
      });
    }
    if (post && (post.revision !== expectedRevision || post.state === 'publishing' || post.state === 'published')) {
      return toServerPost(post);
    }
    if (post && mayBePublished(post)) {
      throw new ApiError('invalidRequest', `postId (${postId}) is unconfirmed`, {
        userMessage: `This post may already be on ${post.handle ?? PLATFORM_NAMES[post.options.platform]}. Check the account first.`,
      });
    }
    return toServerPost(await storeConfirmation(context, confirmation, post));
  });
}

async function storeConfirmation(
  context: TransitionContext,
  confirmation: Confirmation,
  previousPost: PostRow | undefined,
): Promise<PostRow> {
  const { transaction, now } = context;
  const { postId, expectedRevision, ...content } = confirmation;
  const handle = await getDestinationHandle(context, confirmation);
  await assertPublishable(context, confirmation);

  const columns = { ...content, ...INITIAL_PROGRESS, handle, scheduledAt: new Date(content.scheduledAt) };
  const post = previousPost
    ? await updatePost(transaction, postId, columns)
    : await insertPost(transaction, { ...columns, id: postId, state: 'scheduled' });
  await retainVideo(transaction, { ownerId: postId, mediaId: content.mediaId }, now);
  return isPastDeadline('confirmation', post, now)
    ? failPost(context, post, 'missed')
    : moveToScheduled(context, post, post.scheduledAt);
}

/** An expired link is accepted, because it can be renewed before the post is due. */
async function getDestinationHandle(
  { transaction }: TransitionContext,
  { userId, linkedAccountId, brandId, options: { platform } }: Confirmation,
): Promise<string> {
  const account = await findLinkedAccount(transaction, userId, linkedAccountId);
  if (account?.platform === platform && account.brandId === brandId.toLowerCase()) return account.handle;
  throw new ApiError('invalidRequest', `linkedAccountId (${linkedAccountId}) is not the brand's ${platform} account`, {
    userMessage: `That ${PLATFORM_NAMES[platform]} account is no longer linked. Link it, then confirm again.`,
  });
}

async function assertPublishable({ transaction, now }: TransitionContext, confirmation: Confirmation): Promise<void> {
  const { userId, mediaId, options, scheduledAt } = confirmation;
  if (dayjs(scheduledAt).diff(now, 'day') > MAX_SCHEDULE_DAYS) {
    throw new ApiError('invalidRequest', `scheduledAt (${scheduledAt}) is over ${MAX_SCHEDULE_DAYS} days ahead`, {
      userMessage: `You can schedule up to ${MAX_SCHEDULE_DAYS} days ahead.`,
    });
  }
  if (options.platform === 'tiktok' && options.isBrandedContent && options.privacyLevel === 'SELF_ONLY') {
    throw new ApiError('invalidRequest', 'privacyLevel must not be SELF_ONLY when isBrandedContent is true', {
      userMessage: 'Branded content can’t be private on TikTok.',
    });
  }
  const video = await findStoredVideo(transaction, mediaId);
  if (video?.userId !== userId) {
    throw new ApiError('notFound', `mediaId (${mediaId}) is not stored`, {
      userMessage: 'The video needs to be uploaded again. Confirm the post once more.',
    });
  }
  const [problem] = findPostProblems(options.platform, confirmation, video);
  if (problem) {
    throw new ApiError('invalidRequest', `${problem.field} breaks a rule of platform (${options.platform})`, {
      userMessage: problem.message,
    });
  }
}
