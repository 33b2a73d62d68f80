import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { edgeSwipeBackOptions } from '../../design-system/screenOptions.ts';
import { BeatReshootScreen } from './reshoot/BeatReshootScreen.tsx';
import { TakeBeatsScreen } from './reshoot/TakeBeatsScreen.tsx';
import { TakesScreen } from './TakesScreen.tsx';
import { TeleprompterScreen } from './TeleprompterScreen.tsx';

/** It looks like a modal but is pushed, so that the screens after it are pushed too. A swipe must not end a recording. */
const teleprompterOptions: NativeStackNavigationOptions = { animation: 'slide_from_bottom', gestureEnabled: false };

export const teleprompterScreens = {
  Teleprompter: { screen: TeleprompterScreen, options: teleprompterOptions },
  Takes: { screen: TakesScreen, options: edgeSwipeBackOptions },
  TakeBeats: TakeBeatsScreen,
  BeatReshoot: { screen: BeatReshootScreen, options: teleprompterOptions },
};
