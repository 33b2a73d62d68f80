import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { spacing } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { SelectionMark } from '../../../design-system/SelectionMark.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { formatByteCount } from '../../../domain/formatByteCount.ts';
import { formatCount } from '../../../domain/formatCount.ts';
import type { CleanupCategory } from '../../../domain/planCleanup.ts';

export const CLEANUP_LABELS: Record<CleanupCategory, { noun: string; explanation: string }> = {
  unusedTakes: { noun: 'unused take', explanation: 'Not selected, and in no cut' },
  supersededExports: { noun: 'older export', explanation: 'Replaced by a newer version' },
  publishedExports: { noun: 'posted video', explanation: 'You can export them again' },
  unreferencedFiles: { noun: 'leftover file', explanation: 'Previews and unfinished saves' },
};

type CleanupOptionProps = {
  category: CleanupCategory;
  fileCount: number;
  byteCount: number;
  isSelected: boolean;
  onToggle: () => void;
};

export function CleanupOption({ category, fileCount, byteCount, isSelected, onToggle }: CleanupOptionProps): ReactNode {
  const { noun, explanation } = CLEANUP_LABELS[category];
  return (
    <PressableScale role="checkbox" aria-checked={isSelected} haptic="selection" onPress={onToggle} style={styles.row}>
      <SelectionMark isSelected={isSelected} />
      <View style={commonStyles.fill}>
        <Text>{formatCount(fileCount, noun)}</Text>
        <Text variant="footnote" color="textSecondary">
          {explanation}
        </Text>
      </View>
      <Text variant="callout" color="textSecondary">
        {formatByteCount(byteCount)}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
