import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { LinkedAccountList } from '../../../components/LinkedAccountList.tsx';
import { Button } from '../../../design-system/Button.tsx';
import { EmptyState } from '../../../design-system/EmptyState.tsx';
import { listWatchTimePosts } from '../../../domain/insights/listWatchTimePosts.ts';
import type { Post } from '../../../domain/post.ts';
import { InsightsIllustration } from './InsightsIllustration.tsx';
import { PostResultList } from './PostResultList.tsx';

const MAX_PENDING_ROW_COUNT = 4;

/** For a brand without any view count: it has no posts, only manual ones, or posts that await their first fetch. */
export function EmptyInsights({ publishedPosts }: { publishedPosts: readonly Post[] }): ReactNode {
  const navigation = useNavigation();
  const pendingPosts = listWatchTimePosts(publishedPosts);

  if (publishedPosts.length === 0) {
    return (
      <EmptyState
        illustration={<InsightsIllustration />}
        title={'Your first results\ngo here'}
        message="Publish a video from the app to see which hooks get the views."
      >
        <Button label="Pick an idea" onPress={() => navigation.navigate('Tabs', { screen: 'Ideas' })} />
      </EmptyState>
    );
  }
  if (pendingPosts.length === 0) {
    return (
      <>
        <EmptyState
          icon={Link}
          title={'Publish from here\nto see your views'}
          message="We can’t read the views of posts you share yourself. Send the next one through a linked account."
        />
        <LinkedAccountList />
      </>
    );
  }
  return (
    <>
      <EmptyState
        icon={Hourglass}
        title="Views are on their way"
        message="We check every 6 hours. A platform’s first numbers can take two days."
      />
      <PostResultList
        title="Posted"
        rows={pendingPosts.slice(0, MAX_PENDING_ROW_COUNT).map((post) => ({ post, detail: 'Waiting for views' }))}
      />
    </>
  );
}
