import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/Button.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Icon } from '../../../design-system/Icon.tsx';
import { spacing } from '../../../design-system/layout.ts';
import { ListRow } from '../../../design-system/ListRow.tsx';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useServices } from '../../../device/useServices.ts';
import { copyReferralCode } from './copyReferralCode.ts';
import { useReferral } from './useReferral.ts';

export function ReferralRow(): ReactNode {
  const navigation = useNavigation();
  const services = useServices();
  const { referral } = useReferral();
  const openReferrals = (): void => navigation.navigate('Referrals');
  if (!referral) return <ListRow icon={Gift} title="Invite friends" onPress={openReferrals} />;

  const { code, referredCount } = referral;
  // The two buttons are siblings, because VoiceOver cannot reach a button inside another.
  return (
    <Row style={styles.row}>
      <PressableScale onPress={openReferrals} style={styles.link}>
        <Icon icon={Gift} />
        <View style={commonStyles.fill}>
          <Text>Invite friends</Text>
          <Text variant="footnote" color="textSecondary">
            {referredCount === 0
              ? 'Share or enter a code'
              : `${referredCount} ${referredCount === 1 ? 'has' : 'have'} joined`}
          </Text>
        </View>
      </PressableScale>
      <Button
        label={code}
        accessibilityLabel={`Copy your code, ${code}`}
        trailingIcon={Copy}
        variant="secondary"
        size="small"
        onPress={() => copyReferralCode(services, code)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.md },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
});
