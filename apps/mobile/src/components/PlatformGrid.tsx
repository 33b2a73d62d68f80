import { PLATFORM_FEED_NAMES, platformSchema, type Platform } from '@creator/contracts/platforms';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../design-system/layout.ts';
import { OptionCard } from '../design-system/OptionCard.tsx';
import { Row } from '../design-system/Row.tsx';
import { SelectionMark } from '../design-system/SelectionMark.tsx';
import { Text } from '../design-system/Text.tsx';
import { useIsCompactHeight } from '../design-system/useIsCompactHeight.ts';
import { PlatformIcon } from './PlatformIcon.tsx';

const CARD_HEIGHT = 128;

type PlatformGridProps = { selectedPlatforms: readonly Platform[]; onChange: (platforms: Platform[]) => void };

export function PlatformGrid({ selectedPlatforms, onChange }: PlatformGridProps): ReactNode {
  const minHeight = useIsCompactHeight() ? undefined : CARD_HEIGHT;
  const isSelected = (platform: Platform): boolean => selectedPlatforms.includes(platform);

  function togglePlatform(platform: Platform): void {
    onChange(
      platformSchema.options.filter((option) => (option === platform ? !isSelected(option) : isSelected(option))),
    );
  }

  return (
    <Row align="stretch" style={styles.grid}>
      {platformSchema.options.map((platform) => (
        <OptionCard
          key={platform}
          role="checkbox"
          isSelected={isSelected(platform)}
          onPress={() => togglePlatform(platform)}
          style={[styles.card, { minHeight }]}
        >
          <Row align="flex-start" justify="space-between">
            <PlatformIcon platform={platform} size={32} />
            <SelectionMark isSelected={isSelected(platform)} />
          </Row>
          <Text variant="title2">{PLATFORM_FEED_NAMES[platform]}</Text>
        </OptionCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap' },
  card: { flexGrow: 1, flexBasis: '40%', justifyContent: 'space-between', gap: spacing.md },
});
