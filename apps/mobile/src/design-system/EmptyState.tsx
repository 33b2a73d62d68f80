import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from './commonStyles.ts';
import type { IconComponent } from './Icon.tsx';
import { IconDisc } from './IconDisc.tsx';
import { spacing } from './layout.ts';
import { Text } from './Text.tsx';

type EmptyStateProps = {
  title: string;
  /** Says what happens next. */
  message: string;
  icon?: IconComponent;
  illustration?: ReactNode;
  /** Actions below the message. */
  children?: ReactNode;
};

/** Fills the free space of an empty, denied or failed screen. */
export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps): ReactNode {
  return (
    <View style={[commonStyles.centered, styles.container]}>
      {illustration}
      {icon && <IconDisc icon={icon} />}
      <View style={styles.labels}>
        <Text role="heading" variant="title1" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.md, paddingVertical: spacing.xl },
  labels: { gap: spacing.sm },
});
