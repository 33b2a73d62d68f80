import { PLATFORM_NAMES } from '@creator/contracts/platforms';
import { truncateText } from '../../adapters/notifications/truncateText.ts';
import type { UserNotification } from '../notifications/notificationQueue.ts';
import type { PostRow } from './postsRepository.ts';

const MAX_EXCERPT_CODE_POINT_COUNT = 60;

function describePost({ title, caption }: PostRow): string {
  const text = [title ?? '', caption].map((part) => part.replace(/\s+/g, ' ').trim()).find((part) => part !== '');
  return text ? `“${truncateText(text, MAX_EXCERPT_CODE_POINT_COUNT)}”` : 'Your video';
}

function describeResult(post: PostRow): { title: string; body: string } {
  const platformName = PLATFORM_NAMES[post.options.platform];
  const postName = describePost(post);
  const accountName = post.handle ?? 'your account';
  switch (post.failure?.failureKind) {
    case undefined:
      return { title: `Posted to ${platformName}`, body: `${postName} is live on ${accountName}.` };
    case 'rejected':
      return {
        title: `Couldn’t post to ${platformName}`,
        body: `${postName} didn’t go out. ${post.failure.platformMessage ?? `${platformName} gave no reason.`}`,
      };
    case 'relinkRequired':
      return {
        title: `Couldn’t post to ${platformName}`,
        body: `${postName} can’t go out until you link ${accountName} again.`,
      };
    case 'missed':
      return {
        title: `Your ${platformName} post missed its time`,
        body: `${postName} couldn’t go out on time, so we held it rather than post late.`,
      };
    case 'unconfirmed':
      return {
        title: `Check your ${platformName} post`,
        body: `${postName} may be live, but ${platformName} didn’t confirm it. Check ${accountName} before you retry.`,
      };
  }
}

/** `post` is `published` or `failed`. */
export function buildResultNotification(post: PostRow): UserNotification {
  return {
    ...describeResult(post),
    data: { type: 'postResult', postId: post.id },
    shouldFallBackToEmail: post.state === 'failed',
  };
}
