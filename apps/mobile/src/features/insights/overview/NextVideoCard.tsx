import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeRanking } from '../../../components/describeRanking.ts';
import { VideoHookTile } from '../../../components/VideoHookTile.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../../components/videoHookTypeStyles.ts';
import { Button } from '../../../design-system/Button.tsx';
import { Card } from '../../../design-system/Card.tsx';
import { radii, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { MIN_RANKED_POST_COUNT } from '../../../domain/rankVideoHookTypes.ts';
import { useVideoHookRanking } from '../../../operations/metrics/useVideoHookRanking.ts';

/** What the results change: the order of the next deck and next week's plan. */
export function NextVideoCard(): ReactNode {
  const navigation = useNavigation();
  const { rankedTypes, leadingType } = useVideoHookRanking();
  if (!leadingType) {
    return (
      <Card style={[styles.card, styles.labels]}>
        <Text role="heading" variant="title2">
          Your next hooks
        </Text>
        <Text variant="callout" color="textSecondary">
          Once {MIN_RANKED_POST_COUNT} posts have views, across two hook types or more, your results sort your hooks and
          shape your week plan.
        </Text>
      </Card>
    );
  }

  const orderText = rankedTypes.map(({ type }) => VIDEO_HOOK_TYPE_STYLES[type].label).join(', ');
  return (
    <Card style={styles.card}>
      <Row accessible aria-label={`Your hook order: ${orderText}`} gap={0} align="flex-end" justify="space-between">
        {rankedTypes.map(({ type }) =>
          type === leadingType.type ? (
            <VideoHookTile key={type} type={type} width={44} height={58} />
          ) : (
            <VideoHookTile key={type} type={type} width={28} height={38} style={styles.smallTile} />
          ),
        )}
      </Row>
      <View style={styles.labels}>
        <Text role="heading" variant="title2">
          {VIDEO_HOOK_TYPE_STYLES[leadingType.type].label} hooks come first
        </Text>
        <Text variant="callout" color="textSecondary">
          {describeRanking(leadingType)}
        </Text>
        <Text variant="footnote" color="textTertiary">
          Your next hooks come in this order, and next week’s plan favors it. All-time views and what you keep count
          equally.
        </Text>
      </View>
      <Button
        label="See next week"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('WeekPlan', { isNextWeek: true })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.sm },
  labels: { gap: spacing.xs },
  smallTile: { borderRadius: radii.tag },
});
