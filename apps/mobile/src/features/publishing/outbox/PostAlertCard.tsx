import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../design-system/Card.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Icon } from '../../../design-system/Icon.tsx';
import { spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { getPostName, type Post } from '../../../domain/post.ts';
import { PostThumbnail } from '../PostThumbnail.tsx';

type PostAlertCardProps = {
  post: Post;
  severity: 'danger' | 'warning';
  heading: string;
  message: string;
  trailing?: ReactNode;
  /** Shown on its own line above the other buttons. */
  leadingButton?: ReactNode;
  /** The card's buttons. */
  children: ReactNode;
};

export function PostAlertCard({
  post,
  severity,
  heading,
  message,
  trailing,
  leadingButton,
  children,
}: PostAlertCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row gap={spacing.md}>
        <PostThumbnail post={post} width={52} height={66} />
        <View accessible style={styles.labels}>
          <Row gap={6}>
            <Icon icon={CircleAlert} size={17} color={severity} />
            <Text variant="calloutStrong" color={severity} style={commonStyles.shrink}>
              {heading}
            </Text>
          </Row>
          <Text variant="title2" numberOfLines={2}>
            {getPostName(post)}
          </Text>
        </View>
        {trailing}
      </Row>
      <Text variant="callout" color="textSecondary">
        {message}
      </Text>
      {leadingButton}
      <Row>{children}</Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, marginTop: spacing.md, padding: spacing.xl, borderRadius: 28 },
  labels: { flex: 1, gap: spacing.xs },
});
