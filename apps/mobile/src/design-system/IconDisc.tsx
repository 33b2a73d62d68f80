import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from './commonStyles.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { radii, spacing } from './layout.ts';
import { useTheme } from './theme.tsx';

/** An icon in the shape of the record button, as the picture of an empty state. */
export function IconDisc({ icon }: { icon: IconComponent }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.ring, { borderColor: colors.separator }]}>
      <View style={[commonStyles.centered, styles.disc, { backgroundColor: colors.surfaceRaised }]}>
        <Icon icon={icon} size={34} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: spacing.xs, borderWidth: 4, borderRadius: radii.full },
  disc: { width: 88, height: 88, borderRadius: radii.full },
});
