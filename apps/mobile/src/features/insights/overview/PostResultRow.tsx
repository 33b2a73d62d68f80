import { PLATFORM_NAMES } from '@creator/contracts/platforms';
import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../design-system/IconButton.tsx';
import { spacing } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { Row } from '../../../design-system/Row.tsx';
import { useServices } from '../../../device/useServices.ts';
import { getPostName, type Post } from '../../../domain/post.ts';
import { useTier } from '../../../operations/billing/useTier.ts';
import { PostSummary } from '../PostSummary.tsx';

/** Opens the post's watch time with Studio, and its details otherwise. The button opens it on its platform. */
export function PostResultRow({ post, detail }: { post: Post; detail: string }): ReactNode {
  const navigation = useNavigation();
  const { openUrl } = useServices();
  const tier = useTier();
  const { id: postId, permalink } = post;

  function openPost(): void {
    if (tier === 'studio' && post.metrics) navigation.navigate('WatchTime', { postId });
    else navigation.navigate('PostDetails', { postId });
  }

  return (
    <Row gap={spacing.md}>
      <PressableScale onPress={openPost} style={styles.summary}>
        <PostSummary post={post} detail={detail} />
      </PressableScale>
      {permalink !== null && (
        <IconButton
          icon={ArrowUpRight}
          accessibilityLabel={`View “${getPostName(post)}” on ${PLATFORM_NAMES[post.platform]}`}
          onPress={() => openUrl(permalink)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, flexDirection: 'row', paddingVertical: 10 } });
