import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { spacing } from '../../../design-system/layout.ts';
import { PageSheet } from '../../../design-system/PageSheet.tsx';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { ScreenList } from '../../../design-system/ScreenList.tsx';
import { SelectionMark } from '../../../design-system/SelectionMark.tsx';
import { Separator } from '../../../design-system/Separator.tsx';
import {
  getWatchDataKind,
  listWatchTimePosts,
  type WatchDataKind,
} from '../../../domain/insights/listWatchTimePosts.ts';
import { usePublishedPosts } from '../../../operations/metrics/usePublishedPosts.ts';
import { PostSummary } from '../PostSummary.tsx';

const WATCH_DATA_LABELS: Record<WatchDataKind, string> = {
  curve: 'Full curve',
  quartiles: 'By quarter',
  average: 'Average only',
  none: 'No watch time',
};

export function WatchTimePostsScreen({ route }: StaticScreenProps<{ selectedPostId: string }>): ReactNode {
  const { selectedPostId } = route.params;
  const navigation = useNavigation();
  const publishedPosts = usePublishedPosts();
  const posts = useMemo(() => listWatchTimePosts(publishedPosts), [publishedPosts]);
  return (
    <PageSheet title="Pick a post" subtitle="Shorts shares the most detail." isScrollable={false}>
      <ScreenList
        data={posts}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Separator}
        contentContainerStyle={commonStyles.screenMargins}
        renderItem={({ item: post }) => (
          <PressableScale
            role="radio"
            aria-checked={post.id === selectedPostId}
            haptic="selection"
            onPress={() => navigation.dispatch(StackActions.popTo('WatchTime', { postId: post.id }))}
            style={styles.row}
          >
            <PostSummary post={post} detail={WATCH_DATA_LABELS[getWatchDataKind(post)]} />
            <SelectionMark isSelected={post.id === selectedPostId} />
          </PressableScale>
        )}
      />
    </PageSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
});
