import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { radii, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { Title } from '../../../design-system/Title.tsx';
import type { Post } from '../../../domain/post.ts';
import { PostThumbnail } from '../PostThumbnail.tsx';

const POST_COUNT_TEXTS = ['every feed', 'one post', 'two posts', 'three posts', 'four posts'];
const MAX_THUMBNAIL_COUNT = 4;
const ROTATION_STEP_DEGREES = 5;
const BORDER_WIDTH = 2;

export function AdaptHeading({ posts }: { posts: Post[] }): ReactNode {
  const { colors } = useTheme();
  const shownPosts = posts.slice(0, MAX_THUMBNAIL_COUNT);
  const centerIndex = (shownPosts.length - 1) / 2;
  return (
    <Row justify="space-between" style={styles.heading}>
      <Title
        style={commonStyles.shrink}
      >{`One video,\n${POST_COUNT_TEXTS[posts.length] ?? `${posts.length} posts`}`}</Title>
      <Row aria-hidden gap={0}>
        {shownPosts.map((post, index) => (
          <View
            key={post.id}
            style={[
              styles.card,
              index > 0 && styles.overlap,
              {
                backgroundColor: colors.background,
                transform: [{ rotate: `${(index - centerIndex) * ROTATION_STEP_DEGREES}deg` }],
              },
            ]}
          >
            <PostThumbnail post={post} width={48} height={74} />
          </View>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.sm },
  card: { padding: BORDER_WIDTH, borderRadius: radii.thumbnail + BORDER_WIDTH },
  overlap: { marginLeft: -24 },
});
