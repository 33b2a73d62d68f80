import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Text } from '../../../design-system/Text.tsx';
import { formatClockTime } from '../../../domain/clockTime.ts';
import { formatCount } from '../../../domain/formatCount.ts';
import { findLatestFetchTime, type MeasuredPost } from '../../../domain/insights/measuredPost.ts';
import { isManuallyPublished, type Post } from '../../../domain/post.ts';

type CoverageNoteProps = { publishedPosts: readonly Post[]; measuredPosts: readonly MeasuredPost[] };

/** Says how recent the figures are, and which posts they leave out. */
export function CoverageNote({ publishedPosts, measuredPosts }: CoverageNoteProps): ReactNode {
  const manualCount = publishedPosts.filter(isManuallyPublished).length;
  const pendingCount = publishedPosts.length - manualCount - measuredPosts.length;
  const fetchedAt = findLatestFetchTime(measuredPosts);
  const sentences = [
    `Updated ${dayjs(fetchedAt).format('MMM D')} at ${formatClockTime(fetchedAt)}.`,
    'Views between two updates are spread evenly over the time between them.',
    pendingCount > 0 && `${formatCount(pendingCount, 'post has', 'posts have')} no view count yet.`,
    manualCount > 0 && `${formatCount(manualCount, 'post')} you shared yourself can’t be counted.`,
  ];
  return (
    <Text variant="footnote" color="textTertiary">
      {sentences.filter(Boolean).join(' ')}
    </Text>
  );
}
