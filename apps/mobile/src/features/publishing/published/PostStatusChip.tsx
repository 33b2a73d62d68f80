import { PLATFORM_FEED_NAMES } from '@creator/contracts/platforms';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PlatformIcon } from '../../../components/PlatformIcon.tsx';
import { POST_STATUS_STYLES } from '../../../components/postStatusStyles.ts';
import { Icon } from '../../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import type { Post } from '../../../domain/post.ts';
import { selectPostStatus } from '../../../operations/publishing/selectPostStatus.ts';
import { useAppState } from '../../../store/useAppState.ts';

export function PostStatusChip({ post }: { post: Post }): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { label, icon, color } = POST_STATUS_STYLES[useAppState((state) => selectPostStatus(state, post))];
  return (
    <PressableScale
      aria-label={`${PLATFORM_FEED_NAMES[post.platform]}: ${label}`}
      onPress={() => navigation.navigate('PostDetails', { postId: post.id })}
      style={[styles.chip, { backgroundColor: colors.surface }]}
    >
      <PlatformIcon platform={post.platform} />
      <Icon icon={icon} size={18} color={color} strokeWidth={2.25} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radii.full,
  },
});
