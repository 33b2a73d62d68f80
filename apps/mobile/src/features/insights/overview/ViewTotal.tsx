import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Icon } from '../../../design-system/Icon.tsx';
import { spacing } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { formatCount } from '../../../domain/formatCount.ts';
import { formatCompactCount } from '../../../domain/formatViewCount.ts';
import type { ViewTrend } from '../../../domain/insights/calculateViewTrend.ts';
import { formatPercentage } from '../formatPercentage.ts';

function PeriodChange({ trend: { viewCount, previousViewCount, days } }: { trend: ViewTrend }): ReactNode {
  const periodText = `previous ${days.length} days`;
  const changeText = previousViewCount === 0 ? null : formatPercentage(Math.abs(viewCount / previousViewCount - 1));
  if (changeText === null || changeText === formatPercentage(0)) {
    return (
      <Text variant="callout" color="textSecondary">
        {changeText === null ? 'Nothing earlier to compare' : `Level with ${periodText}`}
      </Text>
    );
  }

  const isIncrease = viewCount > previousViewCount;
  const color = isIncrease ? 'success' : 'danger';
  return (
    <Row
      accessible
      aria-label={`${isIncrease ? 'Up' : 'Down'} ${changeText} on the ${periodText}`}
      gap={spacing.xs}
      style={commonStyles.shrink}
    >
      <Icon icon={isIncrease ? TrendingUp : TrendingDown} size={16} color={color} />
      <Text variant="callout" color="textSecondary" style={commonStyles.shrink}>
        <Text variant="calloutStrong" color={color}>
          {changeText}
        </Text>{' '}
        vs {periodText}
      </Text>
    </Row>
  );
}

export function ViewTotal({ trend }: { trend: ViewTrend }): ReactNode {
  const navigation = useNavigation();
  const { viewCount, days } = trend;
  return (
    <View>
      <Row accessible aria-label={`${formatCount(viewCount, 'view')} in the last ${days.length} days`} align="baseline">
        <Text variant="numeral">{formatCompactCount(viewCount)}</Text>
        <Text variant="title2">{viewCount === 1 ? 'view' : 'views'}</Text>
      </Row>
      <Row justify="space-between" style={styles.details}>
        <PeriodChange trend={trend} />
        <PressableScale hitSlop={spacing.md} onPress={() => navigation.navigate('WatchTime', {})} style={styles.link}>
          <Text variant="calloutStrong">Watch time</Text>
          <Icon icon={ChevronRight} size={16} />
        </PressableScale>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexWrap: 'wrap' },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
