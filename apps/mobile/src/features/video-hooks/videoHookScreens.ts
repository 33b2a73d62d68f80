import { pageSheetOptions } from '../../design-system/screenOptions.ts';
import { EditVideoHookScreen } from './EditVideoHookScreen.tsx';
import { KeptVideoHooksScreen } from './KeptVideoHooksScreen.tsx';
import { SkippedVideoHooksScreen } from './SkippedVideoHooksScreen.tsx';
import { VideoHookDeckScreen } from './VideoHookDeckScreen.tsx';

export const videoHookScreens = {
  // iOS 26 swipes back from anywhere by default, which would compete with swiping a card to the right.
  VideoHookDeck: { screen: VideoHookDeckScreen, options: { fullScreenGestureEnabled: false } },
  KeptVideoHooks: KeptVideoHooksScreen,
  SkippedVideoHooks: { screen: SkippedVideoHooksScreen, options: pageSheetOptions },
  EditVideoHook: { screen: EditVideoHookScreen, options: pageSheetOptions },
};
