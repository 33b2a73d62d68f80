import { PLATFORM_NAMES } from '@creator/contracts/platforms';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StatusBanner } from '../design-system/StatusBanner.tsx';
import { formatCount } from '../domain/formatCount.ts';
import type { Post } from '../domain/post.ts';
import { selectPostsNeedingRelink } from '../operations/publishing/selectPostsNeedingRelink.ts';
import { useAppState } from '../store/useAppState.ts';
import { useAccountLinking } from './useAccountLinking.ts';

function RelinkBanner({ post, postCount }: { post: Post; postCount: number }): ReactNode {
  const { startLinking } = useAccountLinking(post);
  return (
    <StatusBanner
      severity="warning"
      icon={TriangleAlert}
      title={`${PLATFORM_NAMES[post.platform]} needs relinking`}
      message={`Link ${post.handle ?? 'it'} again, or ${formatCount(postCount, 'scheduled post')} won’t go out.`}
      action={{ label: 'Relink', onPress: startLinking }}
    />
  );
}

/** One banner for each link that is about to fail a scheduled post. */
export function RelinkBanners(): ReactNode {
  const posts = useAppState(selectPostsNeedingRelink);
  const postByLinkedAccountId = new Map(posts.map((post) => [post.linkedAccountId, post]));
  return [...postByLinkedAccountId].map(([linkedAccountId, post]) => (
    <RelinkBanner
      key={post.id}
      post={post}
      postCount={posts.filter((otherPost) => otherPost.linkedAccountId === linkedAccountId).length}
    />
  ));
}
