import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { spacing } from './layout.ts';
import { PressableScale } from './PressableScale.tsx';
import { SelectionMark } from './SelectionMark.tsx';
import { Text } from './Text.tsx';
import type { Action } from './useActionRunner.ts';
import { useIsLargeText } from './useIsLargeText.ts';

type ListRowProps = {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Pass false for a pressable row that acts at once, and opens nothing. */
  hasChevron?: boolean;
  /** Makes a pressable row a radio option: it shows a selection mark instead of a chevron. */
  isSelected?: boolean;
  onPress?: Action;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  hasChevron = true,
  isSelected,
  onPress,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const color = isDestructive ? 'danger' : 'textPrimary';
  const details = (
    <>
      {value !== undefined && (
        <Text
          variant="callout"
          color="textSecondary"
          numberOfLines={isLargeText ? 2 : 1}
          style={!isLargeText && styles.value}
        >
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <View style={styles.labels}>
        <Text color={color}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {isLargeText && <View style={styles.stackedDetails}>{details}</View>}
      </View>
      {!isLargeText && details}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  if (isSelected === undefined) {
    return (
      <PressableScale onPress={onPress} style={styles.row}>
        {content}
        {hasChevron && (
          <View style={styles.chevron}>
            <Icon icon={ChevronRight} size={18} color="textTertiary" />
          </View>
        )}
      </PressableScale>
    );
  }
  return (
    <PressableScale role="radio" aria-checked={isSelected} haptic="selection" onPress={onPress} style={styles.row}>
      {content}
      <SelectionMark isSelected={isSelected} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
  stackedDetails: { alignItems: 'flex-start' },
  value: { maxWidth: '50%' },
  chevron: { marginHorizontal: -spacing.xs },
});
