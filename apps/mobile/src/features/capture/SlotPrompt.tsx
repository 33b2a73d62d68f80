import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { VideoHookGlyph } from '../../components/VideoHookGlyph.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import type { PostSlot } from '../../domain/weekPlan.ts';

/** The question of the week plan slot that the idea will fill. */
export function SlotPrompt({ postSlot, variant }: { postSlot: PostSlot; variant: 'title1' | 'title2' }): ReactNode {
  const { fill } = VIDEO_HOOK_TYPE_STYLES[postSlot.videoHookType];
  return (
    <View style={styles.container}>
      <Row>
        <VideoHookGlyph type={postSlot.videoHookType} size={18} color={fill} />
        <Text variant="calloutStrong" style={[commonStyles.shrink, { color: fill }]}>
          {dayjs(postSlot.scheduledAt).format('dddd')} · {postSlot.contentType}
        </Text>
      </Row>
      <Text role="heading" variant={variant}>
        {postSlot.prompt}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
