import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Text } from '../../design-system/Text.tsx';

export function OutboxLink({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <PressableScale accessibilityHint="Opens Going out" onPress={onPress} style={styles.link}>
      <Icon icon={Send} size={16} color="textSecondary" />
      <Text variant="callout" color="textSecondary" style={commonStyles.shrink}>
        {label}
      </Text>
      <Icon icon={ChevronRight} size={16} color="textTertiary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -spacing.xs,
  },
});
