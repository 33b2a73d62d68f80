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
import { Text } from '../../../design-system/Text.tsx';
import { useIsLargeText } from '../../../design-system/useIsLargeText.ts';
import { useServices } from '../../../device/useServices.ts';
import { copyReferralCode } from './copyReferralCode.ts';
import { useReferral } from './useReferral.ts';

export function ReferralRow(): ReactNode {
  const navigation = useNavigation();
  const services = useServices();
  const { referral } = useReferral();
  const isLargeText = useIsLargeText();
  const openReferrals = (): void => navigation.navigate('Referrals');
  if (!referral) return <ListRow icon={Gift} title="Invite friends" onPress={openReferrals} />;

  const { code, referredCount } = referral;
  // The two buttons are siblings, because VoiceOver cannot reach a button inside another.
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <PressableScale onPress={openReferrals} style={[styles.link, !isLargeText && commonStyles.fill]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  column: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
