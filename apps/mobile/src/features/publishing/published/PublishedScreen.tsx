import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotificationPermissionBanner } from '../../../components/NotificationPermissionBanner.tsx';
import { WeekStrip } from '../../../components/WeekStrip.tsx';
import { Button } from '../../../design-system/Button.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { spacing } from '../../../design-system/layout.ts';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { ProgressBar } from '../../../design-system/ProgressBar.tsx';
import { Row } from '../../../design-system/Row.tsx';
import { Screen } from '../../../design-system/Screen.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { Title } from '../../../design-system/Title.tsx';
import { useAnnouncement } from '../../../design-system/useAnnouncement.ts';
import { useCurrentTime } from '../../../device/system/useCurrentTime.ts';
import { isManuallyPublished } from '../../../domain/post.ts';
import { useStreak } from '../../../operations/planning/useStreak.ts';
import { unmarkPosted } from '../../../operations/publishing/markPosted.ts';
import { selectUploadProgress } from '../../../operations/publishing/selectPostStatus.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { DeliveryDisc } from './DeliveryDisc.tsx';
import { describeDeliveryPhase } from './describeDeliveryPhase.ts';
import { PostStatusChip } from './PostStatusChip.tsx';
import { selectDeliveryPhase, type DeliveryPhase } from './selectDeliveryPhase.ts';

const PHASE_TITLES: Record<DeliveryPhase, string> = {
  uploading: 'Uploading…',
  queued: 'Queued',
  publishing: 'Posting…',
  failed: 'Needs you',
  scheduled: 'Scheduled',
  published: 'Posted',
};

/** Follows the posts that were just confirmed, from their upload until they are scheduled or published. */
export function PublishedScreen({ route: { params } }: StaticScreenProps<{ postIds: string[] }>): ReactNode {
  const runtime = useRuntime();
  const { keepScreenAwake, playHaptic } = runtime.services;
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { current: streakDayCount } = useStreak();
  const posts = useAppState((state) => params.postIds.flatMap((postId) => state.posts.get(postId) ?? []));
  const phase = useAppState((state) => selectDeliveryPhase(state, posts, now));
  // Once the server has one of the posts, it has their video.
  const uploadProgress = useAppState((state) =>
    Math.max(0, ...posts.map((post) => (post.revision > 0 ? 1 : selectUploadProgress(state, post)))),
  );

  useAnnouncement(phase && PHASE_TITLES[phase]);
  useEffect(() => {
    if (phase === 'published' || phase === 'scheduled') playHaptic('success');
    if (phase === 'failed') playHaptic('error');
    return phase === 'uploading' ? keepScreenAwake() : undefined;
  }, [phase, playHaptic, keepScreenAwake]);

  const openToday = (): void => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));

  function openOutbox(): void {
    openToday();
    runtime.navigation.navigate('Outbox');
  }

  // Cancelling the last post from its details leaves nothing to follow. The outbox shows it as cancelled.
  const leaveEmptyScreen = useEffectEvent(openOutbox);
  useEffect(() => {
    if (!phase) leaveEmptyScreen();
  }, [phase]);
  if (!phase) return null;

  function undoMarkPosted(): void {
    navigation.goBack();
    for (const post of posts) unmarkPosted(runtime, post.id);
  }

  const streakText = phase === 'published' && streakDayCount > 0 ? String(streakDayCount) : null;
  return (
    <Screen
      header={
        <NavigationBar
          isModal
          onBack={openToday}
          trailing={
            posts.every(isManuallyPublished) && (
              <Button label="Undo" size="small" variant="plain" onPress={undoMarkPosted} />
            )
          }
        />
      }
      footer={
        <Row>
          {phase !== 'published' && (
            <Button
              label="Going out"
              variant={phase === 'failed' ? 'primary' : 'secondary'}
              onPress={openOutbox}
              style={commonStyles.fill}
            />
          )}
          <Button label="Done" variant="secondary" onPress={openToday} style={commonStyles.fill} />
        </Row>
      }
      contentStyle={styles.content}
    >
      <View style={commonStyles.centered}>
        <DeliveryDisc
          phase={phase}
          numeralText={phase === 'uploading' ? `${Math.round(uploadProgress * 100)}%` : streakText}
        />
      </View>
      <View style={styles.labels}>
        <Title variant="display" align="center">
          {PHASE_TITLES[phase]}
        </Title>
        <Text color="textSecondary" align="center">
          {describeDeliveryPhase(phase, posts, streakDayCount, now)}
        </Text>
      </View>
      {phase === 'uploading' ? <ProgressBar progress={uploadProgress} accessibilityLabel="Upload" /> : <WeekStrip />}
      <Row justify="center">
        {posts.map((post) => (
          <PostStatusChip key={post.id} post={post} />
        ))}
      </Row>
      {phase === 'scheduled' && <NotificationPermissionBanner />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-evenly', gap: spacing.md, paddingTop: 0 },
  labels: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
