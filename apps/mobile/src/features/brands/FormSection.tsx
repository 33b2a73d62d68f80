import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design-system/layout.ts';
import { Text } from '../../design-system/Text.tsx';

type FormSectionProps = { title: string; note?: string; children: ReactNode };

export function FormSection({ title, note, children }: FormSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.labels}>
        <Text role="heading" variant="title2">
          {title}
        </Text>
        {note !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {note}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md }, labels: { gap: 2 } });
