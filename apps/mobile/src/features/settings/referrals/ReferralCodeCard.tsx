import type { Referral } from '@creator/contracts/referralsApi';
import Copy from 'lucide-react-native/icons/copy';
import Gift from 'lucide-react-native/icons/gift';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { VIDEO_HOOK_TYPE_STYLES } from '../../../components/videoHookTypeStyles.ts';
import { Button } from '../../../design-system/Button.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Icon } from '../../../design-system/Icon.tsx';
import { radii, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useServices } from '../../../device/useServices.ts';
import { formatCount } from '../../../domain/formatCount.ts';
import { copyReferralCode } from './copyReferralCode.ts';

export function ReferralCodeCard({ referral: { code, referredCount } }: { referral: Referral }): ReactNode {
  const services = useServices();
  const shareCode = (): Promise<void> =>
    services.shareSheet.shareText(
      `I turn voice notes into finished videos with Creator Content Pipeline. If you try it, enter my code in Settings: ${code}`,
    );

  return (
    <View style={styles.card}>
      <Row justify="space-between">
        <Text variant="calloutStrong" color="textOnFill">
          Your code
        </Text>
        <Icon icon={Gift} size={32} color="textOnFill" />
      </Row>
      <View style={styles.labels}>
        <Text variant="display" color="textOnFill" selectable numberOfLines={1} adjustsFontSizeToFit>
          {code}
        </Text>
        <Text variant="callout" color="textOnFill">
          {referredCount === 0
            ? 'Nobody has used it yet'
            : `${formatCount(referredCount, 'friend has', 'friends have')} joined with it`}
        </Text>
      </View>
      <Row>
        <Button label="Share" icon={Share} variant="onFill" onPress={shareCode} style={commonStyles.fill} />
        <Button
          label="Copy"
          icon={Copy}
          variant="onFill"
          onPress={() => copyReferralCode(services, code)}
          style={commonStyles.fill}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    padding: spacing.xxl,
    borderRadius: radii.sheet,
    backgroundColor: VIDEO_HOOK_TYPE_STYLES.stat.fill,
  },
  labels: { gap: spacing.xs, marginBottom: spacing.sm },
});
