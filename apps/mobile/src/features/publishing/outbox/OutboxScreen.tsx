import Send from 'lucide-react-native/icons/send';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RelinkBanners } from '../../../components/RelinkBanners.tsx';
import { EmptyState } from '../../../design-system/EmptyState.tsx';
import { spacing } from '../../../design-system/layout.ts';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { Screen } from '../../../design-system/Screen.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { Title } from '../../../design-system/Title.tsx';
import { useCurrentTime } from '../../../device/system/useCurrentTime.ts';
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

export function OutboxScreen(): ReactNode {
  const runtime = useRuntime();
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
  const hasWaitingItems = requestRowCount + outgoingPosts.length > 0;
  const isEmpty = !hasWaitingItems && failedPosts.length + refusedChanges.length === 0;

  useEffect(() => {
    void syncServerState(runtime);
  }, [runtime]);

  return (
    <Screen header={<NavigationBar />} contentStyle={styles.content}>
      <Title>Going out</Title>
      {!isEmpty && <ConnectionBanner />}
      <RelinkBanners />
      {refusedChanges.map((request) => (
        <RefusedChangeCard key={request.id} request={request} />
      ))}
      {failedPosts.map((post, index) => (
        <FailedPostCard key={post.id} post={post} variant={index === 0 ? 'primary' : 'inverse'} />
      ))}
      {hasWaitingItems && (
        <View>
          {generations.map((request, index) => (
            <GenerationRow key={request.id} request={request} hasSeparator={index > 0} />
          ))}
          {reviewRequests.map((request, index) => (
            <ReviewRequestRow key={request.id} request={request} hasSeparator={generations.length + index > 0} />
          ))}
          {outgoingPosts.map((post, index) => (
            <PostRow key={post.id} post={post} now={now} hasSeparator={requestRowCount + index > 0} />
          ))}
          {outgoingPosts.some(({ state }) => state === 'scheduled') && (
            <Text variant="footnote" color="textTertiary">
              Scheduled posts go out even if your phone is off.
            </Text>
          )}
        </View>
      )}
      {isEmpty && (
        <EmptyState icon={Send} title="Nothing waiting" message="Posts you schedule show up here until they’re out." />
      )}
      {recentPosts.length > 0 && (
        <View style={styles.recentSection}>
          <Text role="heading" variant="calloutStrong" color="textSecondary">
            Last 7 days
          </Text>
          {recentPosts.map((post, index) => (
            <PostRow key={post.id} post={post} now={now} hasSeparator={index > 0} />
          ))}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 0 },
  recentSection: { marginTop: spacing.lg },
});
