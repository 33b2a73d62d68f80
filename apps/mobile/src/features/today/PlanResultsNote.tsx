import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeRanking } from '../../components/describeRanking.ts';
import { VideoHookTile } from '../../components/VideoHookTile.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { Card } from '../../design-system/Card.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { spacing } from '../../design-system/layout.ts';
import { Text } from '../../design-system/Text.tsx';
import type { PostSlot } from '../../domain/weekPlan.ts';
import { useVideoHookRanking } from '../../operations/metrics/useVideoHookRanking.ts';

type PlanResultsNoteProps = { isNextWeek: boolean; weekSlots: readonly PostSlot[] };

/** Says how results shape the plan. They never change a week that has begun. */
export function PlanResultsNote({ isNextWeek, weekSlots }: PlanResultsNoteProps): ReactNode {
  const { leadingType } = useVideoHookRanking();
  if (!leadingType) return null;
  if (!isNextWeek) {
    return (
      <Text variant="footnote" color="textTertiary" align="center">
        This week is set. New results shape next week.
      </Text>
    );
  }

  const { label } = VIDEO_HOOK_TYPE_STYLES[leadingType.type];
  const isPlanned = weekSlots.some(({ videoHookType, isSkipped }) => videoHookType === leadingType.type && !isSkipped);
  return (
    <Card accessible style={styles.card}>
      <VideoHookTile type={leadingType.type} width={40} />
      <View style={commonStyles.fill}>
        <Text variant="calloutStrong">{isPlanned ? 'Planned from your results' : 'From your results'}</Text>
        <Text variant="footnote" color="textSecondary">
          {label} hooks rank first. {describeRanking(leadingType)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md } });
