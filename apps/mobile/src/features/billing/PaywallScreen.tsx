import type { BillingPeriod } from '@creator/contracts/products';
import type { PaidTier } from '@creator/contracts/tiers';
import type { StaticScreenProps } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TIER_NAMES } from '../../components/tierNames.ts';
import { UnconfirmedPlanBanner } from '../../components/UnconfirmedPlanBanner.tsx';
import { Button } from '../../design-system/Button.tsx';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../design-system/layout.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { SegmentedControl } from '../../design-system/SegmentedControl.tsx';
import { Skeleton } from '../../design-system/Skeleton.tsx';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { Text } from '../../design-system/Text.tsx';
import { Title } from '../../design-system/Title.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import { useIsCompactHeight } from '../../design-system/useIsCompactHeight.ts';
import { useIsLargeText } from '../../design-system/useIsLargeText.ts';
import { getLastKnownTier } from '../../domain/account.ts';
import type { PaywallReason } from '../../operations/billing/requireTier.ts';
import { useTier } from '../../operations/billing/useTier.ts';
import { useAppState } from '../../store/useAppState.ts';
import { LegalLinks } from './LegalLinks.tsx';
import { REASON_TEXTS } from './paywallContent.ts';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption.tsx';
import { formatPlanPrice, listPlans } from './planPrices.ts';
import { PurchaseOutcomeBanner } from './PurchaseOutcomeBanner.tsx';
import { TierFeatureList } from './TierFeatureList.tsx';
import { usePurchase } from './usePurchase.ts';
import { useStoreProducts } from './useStoreProducts.ts';
import { VideoHookFan } from './VideoHookFan.tsx';

const TIER_SEGMENTS = (['pro', 'studio'] as const).map((tier) => ({ value: tier, label: TIER_NAMES[tier] }));

export function PaywallScreen({ route }: StaticScreenProps<{ tier: PaidTier; reason: PaywallReason }>): ReactNode {
  const isCompact = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const currentTier = useTier();
  const lastKnownTier = useAppState(({ account }) => getLastKnownTier(account));
  const [selectedTier, setSelectedTier] = useState(route.params.tier);
  const [billingPeriod, setBillingPeriod] = useState<BillingPeriod>('annual');
  const { outcome, isBusy, startPurchase, startRestore, startVerification } = usePurchase();
  const { storeProducts, reloadProducts } = useStoreProducts();
  const plans = listPlans(storeProducts ?? [], selectedTier);
  const selectedPlan = plans.find((plan) => plan.billingPeriod === billingPeriod) ?? plans[0];
  const hasBanner = outcome !== null || lastKnownTier !== currentTier;

  function renderPrimaryButton(): ReactNode {
    if (outcome?.status === 'unverified')
      return <Button label="Check again" isLoading={isBusy} onPress={startVerification} />;
    if (!selectedPlan)
      return (
        <Button
          label={storeProducts ? 'Try again' : 'Loading prices'}
          isLoading={storeProducts === null}
          onPress={reloadProducts}
        />
      );
    const isCurrentTier = selectedTier === currentTier;
    const verb = currentTier === 'free' ? 'Get' : 'Switch to';
    // The button names the price, because the selected option can be scrolled out of view.
    const label = `${verb} ${TIER_NAMES[selectedTier]} for ${formatPlanPrice(selectedPlan)}`;
    return (
      <Button
        label={isCurrentTier ? 'Your current plan' : label}
        isDisabled={isCurrentTier}
        isLoading={isBusy}
        onPress={() => startPurchase(selectedPlan)}
      />
    );
  }

  const restoreButton = (
    <PressableScale disabled={isBusy} onPress={startRestore} style={styles.restoreButton}>
      <Text variant="calloutStrong" color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        Restore purchases
      </Text>
    </PressableScale>
  );

  return (
    <Screen
      header={<NavigationBar isModal trailing={restoreButton} />}
      contentStyle={[styles.content, isCompact && styles.compactContent]}
      footer={
        <>
          {outcome ? <PurchaseOutcomeBanner outcome={outcome} /> : <UnconfirmedPlanBanner />}
          <LegalLinks />
          {renderPrimaryButton()}
        </>
      }
    >
      {/* The illustration and the heading are omitted where they would push an option out of view. */}
      {!isCompact && !hasBanner && <VideoHookFan />}
      {!(isCompact && hasBanner) && (
        <View style={styles.group}>
          <Title variant={isCompact ? 'title1' : 'largeTitle'} align="center">
            Keep them coming
          </Title>
          <Text variant="callout" color="textSecondary" align="center">
            {REASON_TEXTS[route.params.reason]}
          </Text>
        </View>
      )}
      <SegmentedControl segments={TIER_SEGMENTS} selectedValue={selectedTier} onSelect={setSelectedTier} />
      {!isLargeText && <TierFeatureList tier={selectedTier} />}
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
      {isLargeText && <TierFeatureList tier={selectedTier} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: spacing.sm },
  compactContent: { gap: spacing.md, paddingBottom: 0 },
  restoreButton: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  group: { gap: spacing.sm },
});
