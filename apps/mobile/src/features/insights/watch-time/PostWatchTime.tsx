import { PLATFORM_NAMES } from '@creator/contracts/platforms';
import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Button } from '../../../design-system/Button.tsx';
import { EmptyState } from '../../../design-system/EmptyState.tsx';
import { radii } from '../../../design-system/layout.ts';
import { Skeleton } from '../../../design-system/Skeleton.tsx';
import { getWatchDataKind } from '../../../domain/insights/listWatchTimePosts.ts';
import type { Post } from '../../../domain/post.ts';
import { AverageReport } from './AverageReport.tsx';
import { RetentionReport } from './RetentionReport.tsx';
import { usePublishedVideo } from './usePublishedVideo.ts';
import { WatchTimeLayout } from './WatchTimeLayout.tsx';

function MissingWatchData({ post }: { post: Post }): ReactNode {
  const navigation = useNavigation();
  const content =
    post.platform === 'tiktok'
      ? {
          icon: EyeOff,
          title: 'TikTok doesn’t share\nwatch time',
          message: 'It gives apps only views. Post to Shorts too, to see where viewers leave.',
        }
      : {
          icon: Hourglass,
          title: 'No watch time yet',
          message: `${PLATFORM_NAMES[post.platform]} hasn’t reported any for this post. It can take a few days.`,
        };
  return (
    <WatchTimeLayout post={post}>
      <EmptyState {...content}>
        <Button
          label="See other posts"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('WatchTimePosts', { selectedPostId: post.id })}
        />
      </EmptyState>
    </WatchTimeLayout>
  );
}

/** Shows as much as the post's platform reported: a curve, an average or nothing. */
export function PostWatchTime({ post }: { post: Post }): ReactNode {
  const video = usePublishedVideo(post);
  const watchDataKind = getWatchDataKind(post);
  const { metrics } = post;
  if (!metrics || watchDataKind === 'none') return <MissingWatchData post={post} />;
  if (video === 'loading') {
    return (
      <WatchTimeLayout post={post}>
        <Skeleton width="45%" height={64} />
        <Skeleton height={262} />
        <Skeleton height={160} borderRadius={radii.card} />
      </WatchTimeLayout>
    );
  }
  if (watchDataKind === 'average' && metrics.averageWatchMs !== null)
    return <AverageReport post={post} video={video} averageWatchMs={metrics.averageWatchMs} />;
  return <RetentionReport post={post} metrics={metrics} video={video} />;
}
