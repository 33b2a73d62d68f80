import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../design-system/Button.tsx';
import { EmptyState } from '../../../design-system/EmptyState.tsx';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { Screen } from '../../../design-system/Screen.tsx';
import { findDefaultWatchTimePost } from '../../../domain/insights/listWatchTimePosts.ts';
import { useHighestTier } from '../../../operations/billing/useTier.ts';
import { usePublishedPosts } from '../../../operations/metrics/usePublishedPosts.ts';
import { LockedWatchTime } from './LockedWatchTime.tsx';
import { PostWatchTime } from './PostWatchTime.tsx';

export function WatchTimeScreen({ route }: StaticScreenProps<{ postId?: string }>): ReactNode {
  const navigation = useNavigation();
  const highestTier = useHighestTier();
  const posts = usePublishedPosts();
  // Chosen once, so that a sync does not replace the post that the user is reading.
  const [defaultPostId] = useState(() => findDefaultWatchTimePost(posts)?.id);
  const postId = route.params.postId ?? defaultPostId;
  const post = postId === undefined ? findDefaultWatchTimePost(posts) : posts.find(({ id }) => id === postId);

  if (highestTier !== 'studio') return <LockedWatchTime />;
  if (post) return <PostWatchTime key={post.id} post={post} />;

  const openIdeas = (): void => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Ideas' }));
  return (
    <Screen header={<NavigationBar title="Watch time" />} footer={<Button label="Pick an idea" onPress={openIdeas} />}>
      <EmptyState
        icon={Timer}
        title="Nothing to measure yet"
        message="Publish a video from the app to see how long people watch."
      />
    </Screen>
  );
}
