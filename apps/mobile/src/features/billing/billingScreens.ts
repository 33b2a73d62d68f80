import { fullScreenModalOptions, getBottomSheetOptions } from '../../design-system/screenOptions.ts';
import { ManagePlanScreen } from './ManagePlanScreen.tsx';
import { PaywallScreen } from './PaywallScreen.tsx';

export const billingScreens = {
  Paywall: { screen: PaywallScreen, options: fullScreenModalOptions },
  ManagePlan: { screen: ManagePlanScreen, options: getBottomSheetOptions },
};
