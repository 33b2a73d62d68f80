import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ScreenLayout } from '../components/ScreenLayout.tsx';
import { billingScreens } from '../features/billing/billingScreens.ts';
import { brandScreens } from '../features/brands/brandScreens.ts';
import { calendarScreens } from '../features/calendar/calendarScreens.ts';
import { captureScreens } from '../features/capture/captureScreens.ts';
import { firstCutScreens } from '../features/first-cut/firstCutScreens.ts';
import { ideaScreens } from '../features/ideas/ideaScreens.ts';
import { insightsScreens } from '../features/insights/insightsScreens.ts';
import { onboardingScreens } from '../features/onboarding/onboardingScreens.ts';
import { publishingScreens } from '../features/publishing/publishingScreens.ts';
import { reviewScreens } from '../features/review/reviewScreens.ts';
import { scriptScreens } from '../features/scripts/scriptScreens.ts';
import { settingsScreens } from '../features/settings/settingsScreens.ts';
import { signInScreens } from '../features/sign-in/signInScreens.ts';
import { teleprompterScreens } from '../features/teleprompter/teleprompterScreens.ts';
import { todayScreens } from '../features/today/todayScreens.ts';
import { videoHookScreens } from '../features/video-hooks/videoHookScreens.ts';
import { selectIsOnboarded } from '../store/selectors.ts';
import { useAppState } from '../store/useAppState.ts';
import { TabNavigator } from './TabNavigator.ts';

const useIsOnboarded = (): boolean => useAppState(selectIsOnboarded);
const useNeedsOnboarding = (): boolean => !useIsOnboarded();

/** Each feature lists its own screens. Their `StaticScreenProps` type every `navigate` call. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ScreenLayout,
  groups: {
    Onboarding: { if: useNeedsOnboarding, screens: onboardingScreens },
    Main: {
      if: useIsOnboarded,
      screens: {
        Tabs: TabNavigator,
        ...todayScreens,
        ...captureScreens,
        ...ideaScreens,
        ...videoHookScreens,
        ...scriptScreens,
        ...teleprompterScreens,
        ...firstCutScreens,
        ...publishingScreens,
        ...calendarScreens,
        ...insightsScreens,
        ...reviewScreens,
        ...brandScreens,
        ...signInScreens,
        ...billingScreens,
        ...settingsScreens,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type, @typescript-eslint/consistent-type-definitions -- Declaration merging needs an interface.
  interface RootNavigator extends RootStackType {}
}
