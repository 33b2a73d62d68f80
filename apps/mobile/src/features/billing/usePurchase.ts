import type { Product } from '@creator/contracts/products';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { toast } from 'sonner-native';
import { TIER_NAMES } from '../../components/tierNames.ts';
import {
  purchasePlan,
  restorePurchases,
  verifyPurchases,
  type PurchaseOutcome,
} from '../../operations/billing/purchasePlan.ts';
import { useTier } from '../../operations/billing/useTier.ts';
import { useRuntime } from '../../operations/useRuntime.ts';

type PurchaseController = {
  /** Of the last App Store operation. */
  outcome: PurchaseOutcome | null;
  isBusy: boolean;
  startPurchase: (product: Product) => Promise<void>;
  startRestore: () => Promise<void>;
  startVerification: () => Promise<void>;
};

/** The paywall's App Store operations. It closes the screen once the user has a new plan. */
export function usePurchase(): PurchaseController {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const currentTier = useTier();
  const [initialTier] = useState(currentTier);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const [isBusy, setIsBusy] = useState(false);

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
    const newOutcome = await operation.finally(() => setIsBusy(false));
    const { status } = newOutcome;
    if (status === 'storeUnavailable' || status === 'refused' || status === 'unverified')
      runtime.services.playHaptic('error');
    // An attempt that did not finish says nothing about an earlier payment, which stays unverified.
    const isUnfinished = status === 'cancelled' || status === 'storeUnavailable';
    if (outcome?.status !== 'unverified' || !isUnfinished) setOutcome(newOutcome);
  }

  return {
    outcome,
    isBusy,
    startPurchase: (product) => runOperation(purchasePlan(runtime, product)),
    startRestore: () => runOperation(restorePurchases(runtime)),
    startVerification: () => runOperation(verifyPurchases(runtime)),
  };
}
