import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createElement } from 'react';
import { edgeSwipeBackOptions } from '../../design-system/screenOptions.ts';
import { BlockedStageScreen } from './BlockedStageScreen.tsx';
import { FirstWeekScreen } from './FirstWeekScreen.tsx';
import { FrequencyScreen } from './FrequencyScreen.tsx';
import { NicheScreen } from './NicheScreen.tsx';
import { OnboardingDraftProvider } from './OnboardingDraft.tsx';
import { TopicsScreen } from './TopicsScreen.tsx';
import { WelcomeScreen } from './WelcomeScreen.tsx';

export const onboardingScreens = {
  Onboarding: createNativeStackNavigator({
    layout: ({ children }) => createElement(OnboardingDraftProvider, null, children),
    screenOptions: { headerShown: false },
    screens: {
      Welcome: WelcomeScreen,
      Niche: NicheScreen,
      Topics: TopicsScreen,
      Frequency: { screen: FrequencyScreen, options: edgeSwipeBackOptions },
      BlockedStage: BlockedStageScreen,
      FirstWeek: FirstWeekScreen,
    },
  }),
};
