import { PLATFORM_FEED_NAMES, PLATFORM_NAMES } from '@creator/contracts/platforms';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { POST_STATUS_STYLES } from '../../../components/postStatusStyles.ts';
import { StatusLabel } from '../../../components/StatusLabel.tsx';
import { BottomSheet } from '../../../design-system/BottomSheet.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { GroupedList } from '../../../design-system/GroupedList.tsx';
import { spacing } from '../../../design-system/layout.ts';
import { ListRow } from '../../../design-system/ListRow.tsx';
import { Row } from '../../../design-system/Row.tsx';
import { StatusBanner } from '../../../design-system/StatusBanner.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useCurrentTime } from '../../../device/system/useCurrentTime.ts';
import { findExportedVideo } from '../../../domain/exportedVideo.ts';
import { formatViewCount } from '../../../domain/formatViewCount.ts';
import { getPostEventTime } from '../../../domain/groupPosts.ts';
import { getPostName, isManuallyPublished, type Post, type PostSource } from '../../../domain/post.ts';
import { getLatestViewCount } from '../../../domain/postMetrics.ts';
import { formatPostTime } from '../../../domain/postTime.ts';
import { requestPostCancellation } from '../../../operations/publishing/cancelPost.ts';
import { selectCanConfirm } from '../../../operations/publishing/confirmPost.ts';
import { unmarkPosted } from '../../../operations/publishing/markPosted.ts';
import { startReschedule } from '../../../operations/publishing/reschedulePost.ts';
import { selectPostStatus, type PostStatus } from '../../../operations/publishing/selectPostStatus.ts';
import { startAdapt } from '../../../operations/publishing/startAdapt.ts';
import { startPostEdit } from '../../../operations/publishing/startPostEdit.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { findAudienceLabel } from '../audienceLabels.ts';
import { PostThumbnail } from '../PostThumbnail.tsx';
import { useCloseWhenMissing } from '../useCloseWhenMissing.ts';
import { CollapsiblePostText } from './CollapsiblePostText.tsx';
import { describePostFailure } from './describePostFailure.ts';
import { ROW_THUMBNAIL_SIZE } from './OutboxRow.tsx';

const UNCANCELLABLE_STATUSES: PostStatus[] = [
  'draft',
  'published',
  'cancelled',
  'cancelling',
  'cancelQueued',
  'stillScheduled',
];

const STATUS_EXPLANATIONS: Partial<Record<PostStatus, string>> = {
  queued: 'Not scheduled yet. It sends as soon as the app can reach us.',
  uploading: 'Not scheduled yet. Keep the app open until the upload finishes.',
  scheduled: 'It goes out like this, even if your phone is off.',
  changeQueued: 'Your change hasn’t reached us. Until it does, the post goes out as shown here.',
  relinkNeeded: 'Link this account again before then, or edit the post to send it to another one.',
  publishing: 'It’s on its way, and can’t be edited now.',
  stillScheduled: 'Your cancellation hasn’t reached us. The post goes out unless this iPhone reconnects first.',
  cancelQueued: 'This iPhone won’t send it. We’ll confirm the cancellation when you’re back.',
  cancelled: 'It won’t go out.',
};

function PostDetailsSheet({ post }: { post: Post }): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const status = useAppState((state) => selectPostStatus(state, post));
  const canEdit = useAppState((state) => selectCanConfirm(state, post));
  const { permalink, source } = post;
  const viewCount = getLatestViewCount(post);
  const destinationText = [
    post.handle ?? 'Draft',
    findAudienceLabel(post.options),
    viewCount !== null && formatViewCount(viewCount),
  ]
    .filter(Boolean)
    .join(' · ');

  async function cancelPost(): Promise<void> {
    if (await requestPostCancellation(runtime, post)) navigation.goBack();
  }

  function openOutbox(): void {
    navigation.goBack();
    // A screen that is pushed from the full-screen modal would become a modal too.
    if (runtime.navigation.getCurrentRoute()?.name === 'Published') runtime.navigation.goBack();
    runtime.navigation.navigate('Outbox');
  }

  function undoMarkPosted(): void {
    navigation.goBack();
    unmarkPosted(runtime, post.id);
  }

  async function openDraft({ ideaId, cutId, cutExportId }: PostSource): Promise<void> {
    const newestExport = findExportedVideo(runtime.store.getState().ideas, source)?.cut.exports.at(-1);
    navigation.goBack();
    await startAdapt(runtime, { ideaId, cutId, cutExportId: newestExport?.id ?? cutExportId });
  }

  return (
    <BottomSheet
      title={formatPostTime(getPostEventTime(post), now)}
      subtitle={source ? getPostName(post) : 'From another iPhone'}
    >
      <Row gap={spacing.md}>
        <PostThumbnail post={post} {...ROW_THUMBNAIL_SIZE} />
        <View accessible style={commonStyles.fill}>
          <Text variant="headline">{PLATFORM_FEED_NAMES[post.platform]}</Text>
          <Text variant="footnote" color="textSecondary">
            {isManuallyPublished(post) ? 'You posted this yourself' : destinationText}
          </Text>
        </View>
        <StatusLabel {...POST_STATUS_STYLES[status]} />
      </Row>
      {status === 'failed' && (
        <StatusBanner severity="danger" icon={CircleAlert} title={describePostFailure(post).message} />
      )}
      <CollapsiblePostText post={post} />
      <GroupedList footnote={STATUS_EXPLANATIONS[status]}>
        {status === 'failed' && <ListRow icon={Send} title="Fix it in Going out" onPress={openOutbox} />}
        {permalink !== null && (
          <ListRow
            icon={ArrowUpRight}
            title={`View on ${PLATFORM_NAMES[post.platform]}`}
            onPress={() => runtime.services.openUrl(permalink)}
          />
        )}
        {(status === 'scheduled' || status === 'relinkNeeded') && (
          <ListRow icon={CalendarClock} title="Reschedule" onPress={() => startReschedule(runtime, [post])} />
        )}
        {canEdit && post.state !== 'draft' && (
          <ListRow icon={Pencil} title="Edit post" onPress={() => startPostEdit(runtime, post)} />
        )}
        {canEdit && source && status === 'cancelled' && (
          <ListRow icon={Pencil} title="Open the draft" onPress={() => openDraft(source)} />
        )}
        {!UNCANCELLABLE_STATUSES.includes(status) && (
          <ListRow icon={Ban} title="Cancel post" isDestructive hasChevron={false} onPress={cancelPost} />
        )}
        {isManuallyPublished(post) && (
          <ListRow
            icon={Undo2}
            title="Undo “I posted this”"
            isDestructive
            hasChevron={false}
            onPress={undoMarkPosted}
          />
        )}
      </GroupedList>
    </BottomSheet>
  );
}

export function PostDetailsScreen({ route: { params } }: StaticScreenProps<{ postId: string }>): ReactNode {
  const post = useAppState((state) => state.posts.get(params.postId));
  useCloseWhenMissing(!post);
  return post && <PostDetailsSheet post={post} />;
}
