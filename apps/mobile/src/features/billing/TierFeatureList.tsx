import type { PaidTier } from '@creator/contracts/tiers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { TIER_FEATURES } from './paywallContent.ts';

export function TierFeatureList({ tier }: { tier: PaidTier }): ReactNode {
  return (
    <View style={styles.list}>
      {TIER_FEATURES[tier].map(({ icon, label }) => (
        <Row key={label} gap={spacing.md}>
          <Icon icon={icon} size={22} color="textSecondary" />
          <Text style={commonStyles.fill}>{label}</Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 10, padding: spacing.xs } });
