import { useNavigation } from '@react-navigation/native';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ReadOnlyBanner } from '../../../components/ReadOnlyBanner.tsx';
import { IconButton } from '../../../design-system/IconButton.tsx';
import { spacing } from '../../../design-system/layout.ts';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { Row } from '../../../design-system/Row.tsx';
import { Screen } from '../../../design-system/Screen.tsx';
import { formatViewCount } from '../../../domain/formatViewCount.ts';
import type { Post } from '../../../domain/post.ts';
import { getLatestViewCount } from '../../../domain/postMetrics.ts';
import { useTier } from '../../../operations/billing/useTier.ts';
import { PostSummary } from '../PostSummary.tsx';

type WatchTimeLayoutProps = { post: Post; footer?: ReactNode; children: ReactNode };

/** The screen around a post's watch time, with the way to another post. */
export function WatchTimeLayout({ post, footer, children }: WatchTimeLayoutProps): ReactNode {
  const navigation = useNavigation();
  const tier = useTier();
  const viewCount = getLatestViewCount(post);
  return (
    <Screen header={<NavigationBar title="Watch time" />} footer={footer} contentStyle={styles.content}>
      {tier !== 'studio' && <ReadOnlyBanner requiredTier="studio" reason="watchTime" />}
      <Row gap={spacing.md}>
        <PostSummary
          post={post}
          maxNameLineCount={1}
          detail={viewCount === null ? 'No view count yet' : formatViewCount(viewCount)}
        />
        <IconButton
          icon={ChevronsUpDown}
          accessibilityLabel="Pick another post"
          onPress={() => navigation.navigate('WatchTimePosts', { selectedPostId: post.id })}
        />
      </Row>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingTop: spacing.xs } });
