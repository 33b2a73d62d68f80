import type { PaidTier } from '@creator/contracts/tiers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../design-system/Button.tsx';
import { commonStyles } from '../design-system/commonStyles.ts';
import { Icon, type IconComponent } from '../design-system/Icon.tsx';
import { spacing } from '../design-system/layout.ts';
import { Row } from '../design-system/Row.tsx';
import { Screen } from '../design-system/Screen.tsx';
import { Text } from '../design-system/Text.tsx';
import { requireTier, type PaywallReason } from '../operations/billing/requireTier.ts';
import { useRuntime } from '../operations/useRuntime.ts';
import { TIER_NAMES } from './tierNames.ts';

type LockedFeatureProps = {
  /** The header of the screen that this one replaces. */
  header: ReactNode;
  requiredTier: PaidTier;
  reason: PaywallReason;
  /** A picture of the feature, about 200 points high. It is hidden from VoiceOver and takes no touches. */
  illustration: ReactNode;
  title: string;
  benefits: readonly { icon: IconComponent; label: string }[];
};

/** A whole screen that shows what a higher tier would give, and leads to the paywall. */
export function LockedFeature({
  header,
  requiredTier,
  reason,
  illustration,
  title,
  benefits,
}: LockedFeatureProps): ReactNode {
  const runtime = useRuntime();
  return (
    <Screen
      header={header}
      contentStyle={styles.content}
      footer={
        <Button
          label={`Unlock with ${TIER_NAMES[requiredTier]}`}
          onPress={() => requireTier(runtime, requiredTier, reason)}
          style={styles.button}
        />
      }
    >
      <View aria-hidden style={styles.illustration}>
        {illustration}
      </View>
      <View style={styles.description}>
        <Text role="heading" variant="title1">
          {title}
        </Text>
        {benefits.map(({ icon, label }) => (
          <Row key={label} gap={spacing.md}>
            <Icon icon={icon} />
            <Text color="textSecondary" style={commonStyles.fill}>
              {label}
            </Text>
          </Row>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xxl },
  illustration: { pointerEvents: 'none' },
  description: { gap: spacing.md },
  button: { marginBottom: spacing.sm },
});
