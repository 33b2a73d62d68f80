import { StackActions, useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TIER_NAMES } from '../../components/tierNames.ts';
import { BottomSheet } from '../../design-system/BottomSheet.tsx';
import { Button } from '../../design-system/Button.tsx';
import { Card } from '../../design-system/Card.tsx';
import { spacing } from '../../design-system/layout.ts';
import { Text } from '../../design-system/Text.tsx';
import { useTier } from '../../operations/billing/useTier.ts';
import { syncServerState } from '../../operations/syncServerState.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';
import { TierFeatureList } from './TierFeatureList.tsx';

export function ManagePlanScreen(): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const tier = useTier();
  const expiresAt = useAppState(({ account }) => account?.entitlement?.expiresAt);
  const hasStudio = tier === 'studio';

  async function openAppStore(): Promise<void> {
    await runtime.services.purchases.openSubscriptionManagement();
    await syncServerState(runtime);
  }

  return (
    <BottomSheet
      title={`You’re on ${TIER_NAMES[tier]}`}
      subtitle={expiresAt ? `Active through ${dayjs(expiresAt).format('MMMM D, YYYY')}` : undefined}
    >
      <Card>
        <Text role="heading" variant="title2">
          {hasStudio ? 'In your plan' : 'Get more with Studio'}
        </Text>
        <TierFeatureList tier="studio" />
      </Card>
      <View style={styles.buttons}>
        {!hasStudio && (
          <Button
            label="Upgrade to Studio"
            onPress={() => navigation.dispatch(StackActions.replace('Paywall', { tier: 'studio', reason: 'browsing' }))}
          />
        )}
        <Button label="Change or cancel" trailingIcon={ArrowUpRight} variant="secondary" onPress={openAppStore} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
