import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';
import { compareGroups, MIN_GROUP_POST_COUNT, type ViewGroup } from '../../../domain/insights/groupViewCounts.ts';
import { MedianRow, type GroupAppearance } from './MedianRow.tsx';

const UNDECIDED_TITLES = { tied: 'Too close to call', insufficientData: 'Too early to call' };

type MedianComparisonProps<Key> = {
  groups: readonly ViewGroup<Key>[];
  getAppearance: (key: Key) => GroupAppearance;
  /** What the groups are, such as "hook types". */
  pluralNoun: string;
  dayCount: number;
};

/** Each group's median views, under a title that names a winner only when the data supports one. */
export function MedianComparison<Key>({
  groups,
  getAppearance,
  pluralNoun,
  dayCount,
}: MedianComparisonProps<Key>): ReactNode {
  const comparison = compareGroups(groups);
  const maxViewCount = Math.max(...groups.map(({ medianViewCount }) => medianViewCount));
  return (
    <View style={styles.list}>
      <Row align="baseline" justify="space-between">
        <Text role="heading" variant="title2" style={commonStyles.fill}>
          {comparison.status === 'decided'
            ? `${getAppearance(comparison.winner.key).label} is winning`
            : UNDECIDED_TITLES[comparison.status]}
        </Text>
        {groups.length > 0 && (
          <Text variant="footnote" color="textTertiary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            Median views
          </Text>
        )}
      </Row>
      {comparison.status === 'insufficientData' && (
        <Text variant="callout" color="textSecondary">
          It takes two {pluralNoun} with {MIN_GROUP_POST_COUNT} posts each in these {dayCount} days.
        </Text>
      )}
      {groups.map((group, index) => (
        <MedianRow key={index} {...getAppearance(group.key)} group={group} maxViewCount={maxViewCount} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 10 } });
