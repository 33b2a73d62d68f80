import type { PostText } from '@creator/contracts/postsApi';
import { includesTier } from '@creator/contracts/tiers';
import type { StaticScreenProps } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DeletedRecordNotice } from '../../../components/DeletedRecordNotice.tsx';
import { ReadOnlyBanner } from '../../../components/ReadOnlyBanner.tsx';
import { Button } from '../../../design-system/Button.tsx';
import { IconButton } from '../../../design-system/IconButton.tsx';
import { spacing } from '../../../design-system/layout.ts';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { Screen } from '../../../design-system/Screen.tsx';
import { Separator } from '../../../design-system/Separator.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { findExportedVideo, type CutExportIds } from '../../../domain/exportedVideo.ts';
import { formatCount } from '../../../domain/formatCount.ts';
import { hasPostText, type Post } from '../../../domain/post.ts';
import { requireSession } from '../../../operations/account/requireSession.ts';
import { requireTier } from '../../../operations/billing/requireTier.ts';
import { useTier } from '../../../operations/billing/useTier.ts';
import { useGenerationStatus } from '../../../operations/generation/useGenerationStatus.ts';
import { generatePostDrafts, isDraftGenerationForCut } from '../../../operations/publishing/generatePostDrafts.ts';
import {
  editPostDraft,
  moveDraftsToExport,
  selectCutPosts,
  selectEditableDrafts,
} from '../../../operations/publishing/postDrafts.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { AdaptHeading } from './AdaptHeading.tsx';
import { DraftActions } from './DraftActions.tsx';
import { PlatformChooser } from './PlatformChooser.tsx';
import { PostDraftCard } from './PostDraftCard.tsx';
import { PostSummaryRow } from './PostSummaryRow.tsx';

export function AdaptScreen({ route: { params } }: StaticScreenProps<CutExportIds>): ReactNode {
  const runtime = useRuntime();
  const { navigation, services } = runtime;
  const isLocked = !includesTier(useTier(), 'pro');
  const video = useAppState((state) => findExportedVideo(state.ideas, params));
  const posts = useAppState((state) => selectCutPosts(state, params.cutId));
  const drafts = useAppState((state) => selectEditableDrafts(state, params.cutId));
  const generationStatus = useGenerationStatus((payload) => isDraftGenerationForCut(payload, params.cutId));
  const [selectedPostId, setSelectedPostId] = useState<string | null>(null);
  if (!video) return <DeletedRecordNotice noun="cut" />;

  const isGenerating = generationStatus?.state === 'sending';
  const defaultDraft = generationStatus && !drafts.some(hasPostText) ? undefined : drafts[0];
  const openDraft = isLocked ? undefined : (drafts.find(({ id }) => id === selectedPostId) ?? defaultDraft);
  const requirePro = (): Promise<boolean> => requireTier(runtime, 'pro', 'publishing');

  async function openPost(post: Post): Promise<void> {
    if (!drafts.includes(post)) navigation.navigate('PostDetails', { postId: post.id });
    else if (await requirePro()) setSelectedPostId(post.id);
  }

  /** Selecting the draft keeps its editor open when the user deletes all of its text. */
  function editDraft(postId: string, changes: Partial<PostText>): void {
    setSelectedPostId(postId);
    editPostDraft(runtime, postId, changes);
  }

  async function generateDrafts(): Promise<void> {
    if (!(await requirePro())) return;
    const isConfirmed =
      !drafts.some(hasPostText) ||
      (await services.dialogs.confirmAction({
        title: `Rewrite ${formatCount(drafts.length, 'draft')}?`,
        message: 'This replaces the text that’s there and uses 1 generation.',
        confirmLabel: 'Rewrite',
      }));
    if (isConfirmed) await generatePostDrafts(runtime, params);
  }

  const reviewDrafts = async (): Promise<void> => {
    if (!(await requirePro()) || !(await requireSession(runtime))) return;
    // A post that was cancelled from this screen becomes a draft of the export that it was confirmed with.
    moveDraftsToExport(runtime, video);
    navigation.navigate('PublishConfirm', { postIds: drafts.map(({ id }) => id) });
  };

  const isAllConfirmed = drafts.length === 0 && posts.length > 0;
  return (
    <Screen
      contentStyle={styles.content}
      header={
        <NavigationBar
          title="Adapt"
          trailing={
            <IconButton
              icon={RefreshCw}
              accessibilityLabel="Rewrite drafts"
              isDisabled={drafts.length === 0 || (generationStatus !== null && generationStatus.state !== 'failed')}
              onPress={generateDrafts}
            />
          }
        />
      }
      footer={
        isAllConfirmed ? (
          <Button label="See what’s going out" variant="secondary" onPress={() => navigation.navigate('Outbox')} />
        ) : (
          <DraftActions
            drafts={drafts}
            generationStatus={generationStatus}
            onGenerate={generateDrafts}
            onReview={reviewDrafts}
          />
        )
      }
    >
      <AdaptHeading posts={posts} />
      {posts.length === 0 && (
        <Text color="textSecondary">Pick where it goes. We draft a post for each platform, or you write your own.</Text>
      )}
      {isLocked && <ReadOnlyBanner requiredTier="pro" reason="publishing" />}
      {posts.map((post, index) => (
        <Fragment key={post.id}>
          {index > 0 && post !== openDraft && posts[index - 1] !== openDraft && <Separator />}
          {post === openDraft ? (
            <PostDraftCard post={post} onChange={(changes) => editDraft(post.id, changes)} />
          ) : (
            <PostSummaryRow
              post={post}
              cutExportId={params.cutExportId}
              isGenerating={isGenerating}
              onPress={() => openPost(post)}
            />
          )}
        </Fragment>
      ))}
      {!isLocked && <PlatformChooser video={video} posts={posts} drafts={drafts} />}
      <Button
        label="I posted this myself"
        size="small"
        variant="plain"
        onPress={() => navigation.navigate('MarkPosted', params)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingTop: spacing.xs } });
