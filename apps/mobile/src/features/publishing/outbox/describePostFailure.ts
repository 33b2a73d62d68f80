import { PLATFORM_FEED_NAMES, PLATFORM_NAMES } from '@creator/contracts/platforms';
import { isUnconfirmed, type Post } from '../../../domain/post.ts';

function describeCause({ platform, failure, handle, revision }: Post): string {
  const platformName = PLATFORM_NAMES[platform];
  const accountName = handle ?? 'your account';
  const hasReachedServer = revision > 0;
  switch (failure?.failureKind) {
    case 'unconfirmed':
      return `${platformName} never confirmed it. Look at ${accountName} first, so it doesn’t post twice.`;
    case 'relinkRequired':
      return `The link to ${accountName} stopped working, so nothing was posted.`;
    case 'missed':
      return hasReachedServer
        ? 'We couldn’t send it on time, and held it rather than post hours late.'
        : 'This iPhone couldn’t reach us in time, so we held it rather than post late.';
    default:
      if (!hasReachedServer) return failure?.platformMessage ?? 'We couldn’t schedule it. Review it and try again.';
      return failure?.platformMessage
        ? `${platformName} said: “${failure.platformMessage}”`
        : `${platformName} didn’t take it, and gave no reason.`;
  }
}

export function describePostFailure(post: Post): { heading: string; message: string } {
  const feedName = PLATFORM_FEED_NAMES[post.platform];
  return {
    heading: isUnconfirmed(post) ? `Did it post to ${feedName}?` : `Didn’t post to ${feedName}`,
    message: describeCause(post),
  };
}
