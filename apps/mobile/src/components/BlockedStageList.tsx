import PenLine from 'lucide-react-native/icons/pen-line';
import Scissors from 'lucide-react-native/icons/scissors';
import Send from 'lucide-react-native/icons/send';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../design-system/commonStyles.ts';
import { Icon, type IconComponent } from '../design-system/Icon.tsx';
import { radii, spacing } from '../design-system/layout.ts';
import { OptionCard } from '../design-system/OptionCard.tsx';
import { SelectionMark } from '../design-system/SelectionMark.tsx';
import { Text } from '../design-system/Text.tsx';
import { useTheme } from '../design-system/theme.tsx';
import { useIsCompactHeight } from '../design-system/useIsCompactHeight.ts';
import type { BlockedStage } from '../domain/profile.ts';

const STAGE_OPTIONS: { stage: BlockedStage; icon: IconComponent; title: string; subtitle: string }[] = [
  { stage: 'scripting', icon: PenLine, title: 'Before the script', subtitle: 'They sit in my notes' },
  { stage: 'filming', icon: Video, title: 'Before filming', subtitle: 'I never hit record' },
  { stage: 'editing', icon: Scissors, title: 'Before editing', subtitle: 'The clips pile up' },
  { stage: 'posting', icon: Send, title: 'Before posting', subtitle: 'It’s never good enough' },
];

type BlockedStageListProps = { selectedStage: BlockedStage | null; onSelect: (stage: BlockedStage) => void };

export function BlockedStageList({ selectedStage, onSelect }: BlockedStageListProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompactHeight();
  return (
    <View role="radiogroup" style={styles.list}>
      {STAGE_OPTIONS.map(({ stage, icon, title, subtitle }) => (
        <OptionCard
          key={stage}
          role="radio"
          isSelected={stage === selectedStage}
          onPress={() => onSelect(stage)}
          style={[styles.card, { paddingVertical: isCompact ? spacing.md : 18 }]}
        >
          <View style={[commonStyles.centered, styles.disc, { backgroundColor: colors.surfaceRaised }]}>
            <Icon icon={icon} size={24} />
          </View>
          <View style={styles.labels}>
            <Text variant="title2">{title}</Text>
            <Text variant="callout" color="textSecondary">
              {subtitle}
            </Text>
          </View>
          <SelectionMark isSelected={stage === selectedStage} />
        </OptionCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  disc: { width: 56, height: 56, borderRadius: radii.full },
  labels: { flex: 1, gap: 2 },
});
