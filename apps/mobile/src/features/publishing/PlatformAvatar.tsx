import type { Platform } from '@creator/contracts/platforms';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlatformIcon } from '../../components/PlatformIcon.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { radii, spacing } from '../../design-system/layout.ts';
import { useTheme } from '../../design-system/theme.tsx';

const AVATAR_SIZE = 36;
/** Aligns text below an avatar with the name beside it. */
export const AVATAR_INDENT = AVATAR_SIZE + spacing.md;

export function PlatformAvatar({ platform }: { platform: Platform }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[commonStyles.centered, styles.avatar, { backgroundColor: colors.surfaceRaised }]}>
      <PlatformIcon platform={platform} />
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: radii.full } });
