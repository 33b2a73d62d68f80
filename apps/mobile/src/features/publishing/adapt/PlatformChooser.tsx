import { PLATFORM_FEED_NAMES, platformSchema, type Platform } from '@creator/contracts/platforms';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import type { ExportedVideo } from '../../../domain/exportedVideo.ts';
import { hasPostText, type Post } from '../../../domain/post.ts';
import { addPostDraft } from '../../../operations/publishing/postDrafts.ts';
import { deletePost } from '../../../operations/publishing/postRequests.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { PlatformOption } from '../PlatformOption.tsx';

type PlatformChooserProps = { video: ExportedVideo; posts: Post[]; drafts: Post[] };

/** Adds and removes drafts. A platform whose post is still going out is not offered. */
export function PlatformChooser({ video, posts, drafts }: PlatformChooserProps): ReactNode {
  const runtime = useRuntime();
  const { confirmAction } = runtime.services.dialogs;
  const outgoingPosts = posts.filter((post) => post.state !== 'published' && !drafts.includes(post));
  const platforms = platformSchema.options.filter(
    (platform) => !outgoingPosts.some((post) => post.platform === platform),
  );

  async function addDraft(platform: Platform): Promise<void> {
    const isConfirmed =
      !posts.some((post) => post.platform === platform) ||
      (await confirmAction({
        title: `Post to ${PLATFORM_FEED_NAMES[platform]} again?`,
        message: 'You’ve already posted this video there.',
        confirmLabel: 'Draft another',
      }));
    if (isConfirmed) addPostDraft(runtime, video, platform);
  }

  async function removeDraft(draft: Post): Promise<void> {
    const isConfirmed =
      !hasPostText(draft) ||
      (await confirmAction({
        title: `Delete the ${PLATFORM_FEED_NAMES[draft.platform]} draft?`,
        confirmLabel: 'Delete draft',
        isDestructive: true,
      }));
    if (isConfirmed) deletePost(runtime, draft.id);
  }

  if (platforms.length === 0) return null;
  return (
    <View style={styles.section}>
      <Text role="heading" variant="calloutStrong" color="textSecondary">
        Post to
      </Text>
      <Row>
        {platforms.map((platform) => {
          const draft = drafts.find((post) => post.platform === platform);
          return (
            <PlatformOption
              key={platform}
              role="checkbox"
              platform={platform}
              isSelected={draft !== undefined}
              onPress={() => (draft ? removeDraft(draft) : addDraft(platform))}
            />
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.xl } });
