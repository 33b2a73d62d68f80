import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { Text } from '../../../design-system/Text.tsx';
import type { Post } from '../../../domain/post.ts';
import { PostTextPreview } from '../PostTextPreview.tsx';

/** A longer caption would push the post's actions out of its sheet. */
const MAX_EXPANDED_CAPTION_LENGTH = 200;

export function CollapsiblePostText({ post }: { post: Post }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || post.caption.length <= MAX_EXPANDED_CAPTION_LENGTH)
    return <PostTextPreview platform={post.platform} text={post} />;
  return (
    <PressableScale onPress={() => setIsExpanded(true)} style={styles.excerpt}>
      {post.title ? <Text variant="callout">{post.title}</Text> : null}
      <Text variant="callout" color="textSecondary" numberOfLines={3}>
        {post.caption}
      </Text>
      <Text variant="calloutStrong">Show all</Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({ excerpt: { gap: spacing.xs } });
