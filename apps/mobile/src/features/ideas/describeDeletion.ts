import { formatCount } from '../../domain/formatCount.ts';
import type { Idea } from '../../domain/idea.ts';
import type { Post } from '../../domain/post.ts';

type IdeaDeletion = {
  idea: Idea;
  /** The idea's own posts. */
  posts: readonly Pick<Post, 'state'>[];
  activeReviewLinkCount: number;
  canReachServer: boolean;
};

/** What deleting the idea loses, cancels and keeps, in the user's words. */
export function describeDeletion({ idea, posts, activeReviewLinkCount, canReachServer }: IdeaDeletion): string {
  const recordCounts = {
    hook: idea.videoHooks.length,
    script: idea.scripts.length,
    take: idea.takes.length,
    cut: idea.cuts.length,
  };
  const losses = [
    idea.memo ? 'memo' : 'text',
    ...Object.entries(recordCounts).flatMap(([noun, count]) => (count > 0 ? [formatCount(count, noun)] : [])),
  ];
  const sentences = [`Its ${losses.join(', ').replace(/, (?!.*,)/, ' and ')} will be gone for good.`];

  const scheduledCount = posts.filter(({ state }) => state === 'scheduled').length;
  if (scheduledCount > 0) {
    const consequence = canReachServer
      ? 'will be cancelled'
      : 'will still go out unless you’re back online and signed in first';
    sentences.push(`${formatCount(scheduledCount, 'scheduled post')} ${consequence}.`);
  }
  if (activeReviewLinkCount > 0) {
    const condition = canReachServer ? '' : ' once you’re back online and signed in';
    sentences.push(`${formatCount(activeReviewLinkCount, 'review link')} will be turned off${condition}.`);
  }
  if (posts.some(({ state }) => state === 'published' || state === 'publishing'))
    sentences.push('Published posts stay up and still count toward your streak.');
  return sentences.join('\n\n');
}
