import { PLATFORM_FEED_NAMES, platformSchema, type Platform } from '@creator/contracts/platforms';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../design-system/layout.ts';
import { OptionCard } from '../design-system/OptionCard.tsx';
import { Row } from '../design-system/Row.tsx';
import { SelectionMark } from '../design-system/SelectionMark.tsx';
import { Text } from '../design-system/Text.tsx';
import { PlatformIcon } from './PlatformIcon.tsx';

const CARD_HEIGHT = 128;
/** On a window shorter than this, the cards are only as tall as their content, so that all four show. */
const MIN_TALL_WINDOW_HEIGHT = 750;

type PlatformGridProps = { selectedPlatforms: readonly Platform[]; onChange: (platforms: Platform[]) => void };

export function PlatformGrid({ selectedPlatforms, onChange }: PlatformGridProps): ReactNode {
  const minHeight = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT ? CARD_HEIGHT : undefined;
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
