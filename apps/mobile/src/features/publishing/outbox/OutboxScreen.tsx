import Send from 'lucide-react-native/icons/send';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RelinkBanners } from '../../../components/RelinkBanners.tsx';
import { EmptyState } from '../../../design-system/EmptyState.tsx';
import { SCREEN_MARGIN, spacing } from '../../../design-system/layout.ts';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { Screen } from '../../../design-system/Screen.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { Title } from '../../../design-system/Title.tsx';
import { useCurrentTime } from '../../../device/system/useCurrentTime.ts';
import type { Post } from '../../../domain/post.ts';
import { selectUserRequests } from '../../../operations/request-queue/useRequestStatus.ts';
import { syncServerState } from '../../../operations/syncServerState.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { ConnectionBanner } from './ConnectionBanner.tsx';
import { FailedPostCard } from './FailedPostCard.tsx';
import { GenerationRow } from './GenerationRow.tsx';
import { selectFailedPosts, selectOutgoingPosts, selectRecentPosts } from './outboxSelectors.ts';
import { PostRow } from './PostRow.tsx';
import { RefusedChangeCard } from './RefusedChangeCard.tsx';
import { ReviewRequestRow } from './ReviewRequestRow.tsx';

type PostSection = {
  key: string;
  data: Post[];
  hasLeadingSeparator: boolean;
  header?: ReactElement | null;
  footer?: ReactElement | null;
};

export function OutboxScreen(): ReactNode {
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const now = useCurrentTime();
  const requests = useAppState(selectUserRequests);
  const failedPosts = useAppState(selectFailedPosts);
  const outgoingPosts = useAppState(selectOutgoingPosts);
  const recentPosts = useAppState((state) => selectRecentPosts(state, now));
  const reviewRequests = requests.filter(
    ({ payload }) => payload.type === 'createReviewLink' || payload.type === 'revokeReviewLink',
  );
  const generations = requests.filter((request) => 'ideaId' in request.payload && !reviewRequests.includes(request));
  const refusedChanges = requests.filter(({ payload, failure }) => 'postId' in payload && failure !== null);
  const requestRowCount = generations.length + reviewRequests.length;
  const isEmpty = requestRowCount + outgoingPosts.length + failedPosts.length + refusedChanges.length === 0;

  useEffect(() => {
    void syncServerState(runtime);
  }, [runtime]);

  const sections: PostSection[] = [
    {
      key: 'outgoing',
      data: outgoingPosts,
      hasLeadingSeparator: requestRowCount > 0,
      footer: outgoingPosts.some(({ state }) => state === 'scheduled') ? (
        <Text variant="footnote" color="textTertiary">
          Scheduled posts go out even if your phone is off.
        </Text>
      ) : null,
    },
    {
      key: 'recent',
      data: recentPosts,
      hasLeadingSeparator: false,
      header:
        recentPosts.length > 0 ? (
          <Text role="heading" variant="calloutStrong" color="textSecondary" style={styles.recentHeading}>
            Last 7 days
          </Text>
        ) : null,
    },
  ];

  const listHeader = (
    <View style={styles.header}>
      <Title>Going out</Title>
      {!isEmpty && <ConnectionBanner />}
      <RelinkBanners />
      {refusedChanges.map((request) => (
        <RefusedChangeCard key={request.id} request={request} />
      ))}
      {failedPosts.map((post, index) => (
        <FailedPostCard key={post.id} post={post} variant={index === 0 ? 'primary' : 'inverse'} />
      ))}
      {isEmpty && (
        <EmptyState icon={Send} title="Nothing waiting" message="Posts you schedule show up here until they’re out." />
      )}
      <View>
        {generations.map((request, index) => (
          <GenerationRow key={request.id} request={request} hasSeparator={index > 0} />
        ))}
        {reviewRequests.map((request, index) => (
          <ReviewRequestRow key={request.id} request={request} hasSeparator={generations.length + index > 0} />
        ))}
      </View>
    </View>
  );

  return (
    <Screen header={<NavigationBar />} isScrollable={false} contentStyle={styles.body}>
      <SectionList<Post, PostSection>
        sections={sections}
        alwaysBounceVertical={false}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        ListHeaderComponent={listHeader}
        ListHeaderComponentStyle={isEmpty && styles.emptyHeader}
        renderSectionHeader={({ section }) => section.header ?? null}
        renderSectionFooter={({ section }) => section.footer ?? null}
        renderItem={({ item, index, section }) => (
          <PostRow post={item} now={now} hasSeparator={index > 0 || section.hasLeadingSeparator} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: 0 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  header: { flexGrow: 1, gap: spacing.md },
  emptyHeader: { flexGrow: 1 },
  recentHeading: { marginTop: spacing.xxl },
});
