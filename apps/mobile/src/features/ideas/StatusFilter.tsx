import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../design-system/Chip.tsx';
import { SCREEN_MARGIN, spacing } from '../../design-system/layout.ts';
import { IDEA_STATUS_LABELS, IDEA_STATUSES, type IdeaStatus } from '../../domain/ideaStatus.ts';
import type { IdeaListItem } from './ideaList.ts';

type StatusFilterProps = {
  items: readonly IdeaListItem[];
  /** Null selects every status. */
  selectedStatus: IdeaStatus | null;
  onSelect: (status: IdeaStatus | null) => void;
  /** Shown before the status chips. */
  leading?: ReactNode;
};

/** A chip with a count for each status that `items` have. */
export function StatusFilter({ items, selectedStatus, onSelect, leading }: StatusFilterProps): ReactNode {
  const options = [
    { status: null, label: 'All', count: items.length },
    ...IDEA_STATUSES.map((status) => ({
      status,
      label: IDEA_STATUS_LABELS[status],
      count: items.filter((item) => item.status === status).length,
    })).filter(({ status, count }) => count > 0 || status === selectedStatus),
  ];
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {leading}
      {options.map(({ status, label, count }) => (
        <Chip
          key={label}
          label={label}
          detail={count.toLocaleString('en-US')}
          accessibilityLabel={`${label}, ${count}`}
          isSelected={status === selectedStatus}
          onPress={() => onSelect(status)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.md, paddingBottom: 10 },
});
