import { PLATFORM_FEED_NAMES, type Platform } from '@creator/contracts/platforms';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PlatformIcon } from '../../components/PlatformIcon.tsx';
import { spacing } from '../../design-system/layout.ts';
import { OptionCard } from '../../design-system/OptionCard.tsx';
import { Text } from '../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import type { Action } from '../../design-system/useActionRunner.ts';

type PlatformOptionProps = { platform: Platform; role: 'radio' | 'checkbox'; isSelected: boolean; onPress: Action };

/** One of a row of four. */
export function PlatformOption({ platform, ...cardProps }: PlatformOptionProps): ReactNode {
  const color = cardProps.isSelected ? 'textPrimary' : 'textTertiary';
  return (
    <OptionCard {...cardProps} style={styles.option}>
      <PlatformIcon platform={platform} size={22} color={color} />
      <Text variant="footnoteStrong" color={color} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {PLATFORM_FEED_NAMES[platform]}
      </Text>
    </OptionCard>
  );
}

const styles = StyleSheet.create({ option: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: 0 } });
