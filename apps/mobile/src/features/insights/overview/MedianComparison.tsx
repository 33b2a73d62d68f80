import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../design-system/Text.tsx';
import {
  compareGroups,
  MIN_GROUP_POST_COUNT,
  MIN_GROUP_VIDEO_COUNT,
  type ViewGroup,
} from '../../../domain/insights/groupViewCounts.ts';
import { SectionHeading } from '../SectionHeading.tsx';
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
  const title =
    comparison.status === 'decided'
      ? `${getAppearance(comparison.winner.key).label} is winning`
      : UNDECIDED_TITLES[comparison.status];
  return (
    <View style={styles.list}>
      <SectionHeading title={title} caption={groups.length > 0 ? 'Median views' : undefined} />
      {comparison.status === 'insufficientData' && (
        <Text variant="callout" color="textSecondary">
          To name a winner, two {pluralNoun} each need {MIN_GROUP_POST_COUNT} posts, from {MIN_GROUP_VIDEO_COUNT} or
          more videos, in these {dayCount} days.
        </Text>
      )}
      {groups.map((group, index) => (
        <MedianRow key={index} {...getAppearance(group.key)} group={group} maxViewCount={maxViewCount} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 10 } });
