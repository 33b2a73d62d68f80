import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from './layout.ts';
import { Separator } from './Separator.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';

type GroupedListProps = { title?: string; footnote?: string; children: ReactNode };

/** Rows on one card, with a separator between each two. */
export function GroupedList({ title, footnote, children }: GroupedListProps): ReactNode {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="calloutStrong" color="textSecondary" style={styles.label}>
          {title}
        </Text>
      )}
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator inset={spacing.lg} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="footnote" color="textTertiary" style={styles.label}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.lg },
  card: { borderRadius: radii.card },
});
