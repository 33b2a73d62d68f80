import { PLATFORM_FEED_NAMES } from '@creator/contracts/platforms';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { toast } from 'sonner-native';
import { useDiscardPrompt } from '../../../components/useDiscardPrompt.ts';
import { Button } from '../../../design-system/Button.tsx';
import { PageSheet } from '../../../design-system/PageSheet.tsx';
import { Separator } from '../../../design-system/Separator.tsx';
import { StatusBanner } from '../../../design-system/StatusBanner.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { findExportedVideo, type ExportedVideo } from '../../../domain/exportedVideo.ts';
import type { Post } from '../../../domain/post.ts';
import type { PublishMode } from '../../../domain/postForm.ts';
import { requestNotificationPermission } from '../../../operations/notifications/requestNotificationPermission.ts';
import { syncLinkedAccounts } from '../../../operations/publishing/syncPublishing.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { useCloseWhenMissing } from '../useCloseWhenMissing.ts';
import { PostFormSection } from './PostFormSection.tsx';
import { PublishButtons } from './PublishButtons.tsx';
import { usePostForms } from './usePostForms.ts';
import { useSectionScroll } from './useSectionScroll.ts';
import { VideoSummary } from './VideoSummary.tsx';

/** The posts share one export. `isEditing` makes their text editable, for posts that were confirmed before. */
type PublishConfirmParams = { postIds: string[]; isEditing?: boolean };

type PublishConfirmSheetProps = { posts: Post[]; video: ExportedVideo; isEditing: boolean };

function PublishConfirmSheet({ posts, video, isEditing }: PublishConfirmSheetProps): ReactNode {
  const runtime = useRuntime();
  const { errorReporter, playHaptic } = runtime.services;
  const navigation = useNavigation();
  const isOnline = useAppState((state) => state.isOnline);
  const { entries, creatorInfoQuery, hasUnsavedText, findProblem, changeForm, confirmPosts } = usePostForms(
    posts,
    video,
  );
  const markTextSaved = useDiscardPrompt(hasUnsavedText, 'Discard your changes?');
  const { scrollViewRef, contentRef, createSectionRef, scrollToSection } = useSectionScroll();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isConfirmedRef = useRef(false);
  const selectedEntries = entries.filter(({ isSelected }) => isSelected);
  const hasDifferentTimes = new Set(selectedEntries.map(({ form }) => form.scheduledAt)).size > 1;
  const invalidEntry = entries.find((entry) => findProblem(entry) !== null);

  useEffect(() => {
    syncLinkedAccounts(runtime).catch(errorReporter.reportError);
  }, [runtime, errorReporter]);

  function applyTimeToAll(scheduledAt: string): void {
    for (const { post } of entries) changeForm(post.id, { scheduledAt });
    playHaptic('selection');
  }

  function submitPosts(mode: PublishMode): void {
    if (isConfirmedRef.current) return;
    const result = confirmPosts(mode);
    if (result.status === 'invalid') {
      playHaptic('error');
      scrollToSection(result.postId);
      return;
    }
    const { postIds } = result;
    if (postIds.length === 0) {
      playHaptic('error');
      toast.error('This post is already going out, so it can’t be changed.');
      return;
    }
    isConfirmedRef.current = true;
    markTextSaved();
    requestNotificationPermission(runtime);
    if (isEditing) navigation.goBack();
    else navigation.dispatch(StackActions.replace('Published', { postIds }));
  }

  return (
    <PageSheet
      title={isEditing ? 'Edit post' : 'Ready to post?'}
      scrollViewRef={scrollViewRef}
      footer={
        // While typing, the full footer would cover the field and put publishing one stray tap away.
        isKeyboardVisible ? (
          <Button label="Done" size="small" variant="secondary" onPress={() => Keyboard.dismiss()} />
        ) : (
          <>
            {invalidEntry && (
              <StatusBanner
                severity="danger"
                icon={CircleAlert}
                title={`Not sent. Check ${PLATFORM_FEED_NAMES[invalidEntry.post.platform]}.`}
                message={findProblem(invalidEntry) ?? undefined}
                action={{ label: 'Show', onPress: () => scrollToSection(invalidEntry.post.id) }}
              />
            )}
            <PublishButtons selectedEntries={selectedEntries} onSubmit={submitPosts} />
          </>
        )
      }
    >
      <View ref={contentRef} style={styles.content}>
        {!isOnline && (
          <StatusBanner
            severity="warning"
            icon={CloudOff}
            title="You’re offline"
            message={
              posts.some(({ state }) => state === 'scheduled')
                ? 'Until you’re back, the post stays scheduled without your changes.'
                : 'You can confirm now. Nothing is scheduled until you’re back.'
            }
          />
        )}
        <VideoSummary video={video} />
        {entries.map((entry, index) => (
          <View key={entry.post.id} ref={createSectionRef(entry.post.id)} style={styles.section}>
            {index > 0 && <Separator />}
            <PostFormSection
              entry={entry}
              problem={findProblem(entry)}
              cutExport={video.cutExport}
              creatorInfoQuery={creatorInfoQuery}
              isEditing={isEditing}
              onChange={(changes) => changeForm(entry.post.id, changes)}
              onApplyTimeToAll={hasDifferentTimes ? () => applyTimeToAll(entry.form.scheduledAt) : undefined}
            />
          </View>
        ))}
        <Text variant="footnote" color="textTertiary" style={styles.uploadNote}>
          Your video uploads to our server once, and is deleted there after it’s posted.
        </Text>
      </View>
    </PageSheet>
  );
}

export function PublishConfirmScreen({ route: { params } }: StaticScreenProps<PublishConfirmParams>): ReactNode {
  const posts = useAppState((state) => params.postIds.flatMap((postId) => state.posts.get(postId) ?? []));
  const video = useAppState((state) => findExportedVideo(state.ideas, posts[0]?.source ?? null));
  useCloseWhenMissing(!video);
  return video && <PublishConfirmSheet posts={posts} video={video} isEditing={params.isEditing ?? false} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 14 },
  section: { gap: 14 },
  uploadNote: { marginTop: 'auto' },
});
