import { compareInstants } from './compareInstants.ts';
import { formatCount } from './formatCount.ts';
import { getPostName, type Post } from './post.ts';
import { formatPostTime } from './postTime.ts';

const MAX_LISTED_POST_COUNT = 3;

/** A dialog's message, such as "2 scheduled posts won’t go out:" and a line for each, earliest first. */
export function describeScheduledPosts(posts: readonly Post[], outcomeText: string, now: Date): string {
  const lines = posts
    .map((post) => ({ name: getPostName(post), time: post.scheduledAt ?? post.createdAt }))
    .sort((left, right) => compareInstants(left.time, right.time))
    .slice(0, MAX_LISTED_POST_COUNT)
    .map(({ name, time }) => `${name} (${formatPostTime(time, now)})`);
  if (posts.length > lines.length) lines.push(`and ${posts.length - lines.length} more`);
  return [`${formatCount(posts.length, 'scheduled post')} ${outcomeText}:`, ...lines].join('\n');
}
