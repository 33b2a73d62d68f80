import { PLATFORM_FEED_NAMES } from '@creator/contracts/platforms';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlatformIcon } from '../../components/PlatformIcon.tsx';
import { PostVideoThumbnail } from '../../components/PostVideoThumbnail.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { getPostName, type Post } from '../../domain/post.ts';

type PostSummaryProps = { post: Post; detail: string; maxNameLineCount?: number };

/** A published post's frame, name, platform and date, followed by `detail`. It fills the width of a row. */
export function PostSummary({ post, detail, maxNameLineCount = 2 }: PostSummaryProps): ReactNode {
  const subtitle = `${dayjs(post.publishedAt).format('MMM D')} · ${detail}`;
  return (
    <Row gap={spacing.md} style={commonStyles.fill}>
      <PostVideoThumbnail post={post} width={40} height={52} />
      <View style={styles.labels}>
        <Text variant="headline" numberOfLines={maxNameLineCount}>
          {getPostName(post)}
        </Text>
        <Row gap={6}>
          <PlatformIcon platform={post.platform} size={13} color="textSecondary" />
          <Text
            variant="footnote"
            color="textSecondary"
            aria-label={`${PLATFORM_FEED_NAMES[post.platform]}, ${subtitle}`}
            style={commonStyles.shrink}
          >
            {subtitle}
          </Text>
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1, gap: 2 } });
