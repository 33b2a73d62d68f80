import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../design-system/Card.tsx';
import { spacing } from '../../../design-system/layout.ts';
import type { Post } from '../../../domain/post.ts';
import { editPostDraft } from '../../../operations/publishing/postDrafts.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { PostTextEditor } from '../PostTextEditor.tsx';
import { PlatformHeading } from './PlatformHeading.tsx';

/** The draft being edited. Every keystroke is saved. */
export function PostDraftCard({ post }: { post: Post }): ReactNode {
  const runtime = useRuntime();
  return (
    <Card style={styles.card}>
      <PostTextEditor
        platform={post.platform}
        text={post}
        heading={<PlatformHeading platform={post.platform} />}
        onChange={(changes) => editPostDraft(runtime, post.id, changes)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: -spacing.md,
    marginVertical: spacing.xs,
    padding: spacing.md,
    paddingBottom: spacing.lg,
  },
});
