import type { BillingPeriod } from '@creator/contracts/products';
import type { PaidTier } from '@creator/contracts/tiers';
import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { toast } from 'sonner-native';
import { TIER_NAMES } from '../../components/tierNames.ts';
import { UnconfirmedPlanBanner } from '../../components/UnconfirmedPlanBanner.tsx';
import { Button } from '../../design-system/Button.tsx';
import { radii, spacing } from '../../design-system/layout.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { SegmentedControl } from '../../design-system/SegmentedControl.tsx';
import { Skeleton } from '../../design-system/Skeleton.tsx';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { Text } from '../../design-system/Text.tsx';
import { Title } from '../../design-system/Title.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import {
  purchasePlan,
  restorePurchases,
  verifyPurchases,
  type PurchaseOutcome,
} from '../../operations/billing/purchasePlan.ts';
import type { PaywallReason } from '../../operations/billing/requireTier.ts';
import { useTier } from '../../operations/billing/useTier.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { LegalLinks } from './LegalLinks.tsx';
import { REASON_TEXTS } from './paywallContent.ts';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption.tsx';
import { listPlans } from './planPrices.ts';
import { PurchaseOutcomeBanner } from './PurchaseOutcomeBanner.tsx';
import { TierFeatureList } from './TierFeatureList.tsx';
import { useStoreProducts } from './useStoreProducts.ts';
import { VideoHookFan } from './VideoHookFan.tsx';

const TIER_SEGMENTS = (['pro', 'studio'] as const).map((tier) => ({ value: tier, label: TIER_NAMES[tier] }));
/** On a shorter display, the illustration would push the prices out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 800;

export function PaywallScreen({ route }: StaticScreenProps<{ tier: PaidTier; reason: PaywallReason }>): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  const currentTier = useTier();
  const [initialTier] = useState(currentTier);
  const [selectedTier, setSelectedTier] = useState(route.params.tier);
  const [billingPeriod, setBillingPeriod] = useState<BillingPeriod>('annual');
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const { storeProducts, reloadProducts } = useStoreProducts();
  const plans = listPlans(storeProducts ?? [], selectedTier);
  const selectedPlan = plans.find((plan) => plan.billingPeriod === billingPeriod) ?? plans[0];

  // The tier can also change without a button here: after an approval, or when a sync verifies the purchase.
  const isEntitled = currentTier !== 'free' && (currentTier !== initialTier || outcome?.status === 'entitled');
  const shouldClose = isEntitled && isFocused && !isBusy;
  useEffect(() => {
    if (!shouldClose) return;
    runtime.services.playHaptic('success');
    toast.success(`You’re on ${TIER_NAMES[currentTier]}`);
    navigation.goBack();
  }, [shouldClose, currentTier, navigation, runtime]);

  async function runOperation(operation: Promise<PurchaseOutcome>): Promise<void> {
    setIsBusy(true);
    setOutcome(await operation.finally(() => setIsBusy(false)));
  }

  function renderPrimaryButton(): ReactNode {
    if (outcome?.status === 'unverified')
      return <Button label="Check again" isLoading={isBusy} onPress={() => runOperation(verifyPurchases(runtime))} />;
    if (!selectedPlan) return <Button label="Try again" isLoading={storeProducts === null} onPress={reloadProducts} />;
    const verb = currentTier === 'free' ? 'Get' : 'Switch to';
    const label = `${verb} ${TIER_NAMES[selectedTier]} ${selectedPlan.billingPeriod === 'annual' ? 'yearly' : 'monthly'}`;
    return (
      <Button label={label} isLoading={isBusy} onPress={() => runOperation(purchasePlan(runtime, selectedPlan))} />
    );
  }

  const restoreButton = (
    <PressableScale disabled={isBusy} hitSlop={spacing.md} onPress={() => runOperation(restorePurchases(runtime))}>
      <Text variant="calloutStrong" color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        Restore purchases
      </Text>
    </PressableScale>
  );

  return (
    <Screen
      header={<NavigationBar isModal trailing={restoreButton} />}
      contentStyle={styles.content}
      footer={
        <>
          {outcome ? <PurchaseOutcomeBanner outcome={outcome} /> : <UnconfirmedPlanBanner />}
          <LegalLinks />
          {renderPrimaryButton()}
        </>
      }
    >
      {height >= MIN_HEIGHT_FOR_ILLUSTRATION && outcome === null && <VideoHookFan />}
      <View style={styles.group}>
        <Title align="center">Keep them coming</Title>
        <Text variant="callout" color="textSecondary" align="center">
          {REASON_TEXTS[route.params.reason]}
        </Text>
      </View>
      <SegmentedControl segments={TIER_SEGMENTS} selectedValue={selectedTier} onSelect={setSelectedTier} />
      <TierFeatureList tier={selectedTier} />
      <View role="radiogroup" style={styles.group}>
        {storeProducts === null &&
          [0, 1].map((index) => <Skeleton key={index} height={PLAN_OPTION_HEIGHT} borderRadius={radii.card} />)}
        {storeProducts !== null && plans.length === 0 && (
          <StatusBanner
            severity="warning"
            icon={CloudOff}
            title="Can’t reach the App Store"
            message="Check your connection to see prices."
          />
        )}
        {plans.map((plan) => (
          <PlanOption
            key={plan.productId}
            plan={plan}
            monthlyPlan={plans.find((otherPlan) => otherPlan.billingPeriod === 'monthly')}
            isSelected={plan === selectedPlan}
            onSelect={() => setBillingPeriod(plan.billingPeriod)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: spacing.sm },
  group: { gap: spacing.sm },
});
