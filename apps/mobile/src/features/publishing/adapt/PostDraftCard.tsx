import type { PostText } from '@creator/contracts/postsApi';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../design-system/Card.tsx';
import { spacing } from '../../../design-system/layout.ts';
import type { Post } from '../../../domain/post.ts';
import { PostTextEditor } from '../PostTextEditor.tsx';
import { PlatformHeading } from './PlatformHeading.tsx';

type PostDraftCardProps = { post: Post; onChange: (changes: Partial<PostText>) => void };

export function PostDraftCard({ post, onChange }: PostDraftCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <PostTextEditor
        platform={post.platform}
        text={post}
        heading={<PlatformHeading platform={post.platform} />}
        onChange={onChange}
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
