import { fullScreenModalOptions } from '../../design-system/screenOptions.ts';
import { PaywallScreen } from './PaywallScreen.tsx';

export const billingScreens = { Paywall: { screen: PaywallScreen, options: fullScreenModalOptions } };
