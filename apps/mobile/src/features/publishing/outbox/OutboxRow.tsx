import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StatusStyle } from '../../../components/postStatusStyles.ts';
import { StatusLabel } from '../../../components/StatusLabel.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { spacing } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { ProgressBar } from '../../../design-system/ProgressBar.tsx';
import { Row } from '../../../design-system/Row.tsx';
import { Separator } from '../../../design-system/Separator.tsx';
import { Text } from '../../../design-system/Text.tsx';
import type { Action } from '../../../design-system/useActionRunner.ts';

export const ROW_THUMBNAIL_SIZE = { width: 40, height: 48 };

type OutboxRowProps = {
  thumbnail: ReactNode;
  title: string;
  subtitle: string;
  status: StatusStyle;
  /** From 0 to 1. */
  uploadProgress?: number;
  hasSeparator: boolean;
  onPress: Action;
};

export function OutboxRow({
  thumbnail,
  title,
  subtitle,
  status,
  uploadProgress,
  hasSeparator,
  onPress,
}: OutboxRowProps): ReactNode {
  return (
    <>
      {hasSeparator && <Separator />}
      <PressableScale onPress={onPress} style={styles.row}>
        <Row gap={spacing.md}>
          {thumbnail}
          <View style={[commonStyles.fill, styles.labels]}>
            <Text variant="calloutStrong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="footnote" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          </View>
          <StatusLabel {...status} />
        </Row>
        {uploadProgress !== undefined && <ProgressBar progress={uploadProgress} accessibilityLabel="Upload" />}
      </PressableScale>
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.md, paddingVertical: 14 }, labels: { gap: 2 } });
