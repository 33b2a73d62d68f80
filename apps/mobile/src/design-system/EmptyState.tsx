import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from './commonStyles.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { radii, spacing } from './layout.ts';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';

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
  const { colors } = useTheme();
  return (
    <View style={[commonStyles.centered, styles.container]}>
      {illustration}
      {icon && (
        <View style={[styles.ring, { borderColor: colors.separator }]}>
          <View style={[commonStyles.centered, styles.disc, { backgroundColor: colors.surfaceRaised }]}>
            <Icon icon={icon} size={34} />
          </View>
        </View>
      )}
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
  ring: { padding: spacing.xs, borderWidth: 4, borderRadius: radii.full },
  disc: { width: 88, height: 88, borderRadius: radii.full },
  labels: { gap: spacing.sm },
});
