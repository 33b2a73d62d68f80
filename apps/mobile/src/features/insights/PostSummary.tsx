import { PLATFORM_FEED_NAMES } from '@creator/contracts/platforms';
import dayjs from 'dayjs';
import Film from 'lucide-react-native/icons/film';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlatformIcon } from '../../components/PlatformIcon.tsx';
import { Thumbnail } from '../../components/Thumbnail.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { findExportedVideo } from '../../domain/exportedVideo.ts';
import { getPostName, type Post } from '../../domain/post.ts';
import { useAppState } from '../../store/useAppState.ts';

/** A published post's frame, name, platform and date, followed by `detail`. It fills the width of a row. */
export function PostSummary({ post, detail }: { post: Post; detail: string }): ReactNode {
  const thumbnailPath = useAppState(({ ideas }) => findExportedVideo(ideas, post.source)?.cutExport.thumbnailPath);
  const subtitle = `${dayjs(post.publishedAt).format('MMM D')} · ${detail}`;
  return (
    <Row gap={spacing.md} style={commonStyles.fill}>
      <View>
        <Thumbnail path={thumbnailPath ?? null} width={40} height={52} />
        {!thumbnailPath && (
          <View style={[StyleSheet.absoluteFill, commonStyles.centered]}>
            <Icon icon={Film} size={18} color="textTertiary" />
          </View>
        )}
      </View>
      <View style={styles.labels}>
        <Text variant="headline" numberOfLines={2}>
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
