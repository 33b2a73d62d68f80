import { edgeSwipeBackOptions, pageSheetOptions } from '../../design-system/screenOptions.ts';
import { EditVideoHookScreen } from './EditVideoHookScreen.tsx';
import { KeptVideoHooksScreen } from './KeptVideoHooksScreen.tsx';
import { SkippedVideoHooksScreen } from './SkippedVideoHooksScreen.tsx';
import { VideoHookDeckScreen } from './VideoHookDeckScreen.tsx';

export const videoHookScreens = {
  VideoHookDeck: { screen: VideoHookDeckScreen, options: edgeSwipeBackOptions },
  KeptVideoHooks: KeptVideoHooksScreen,
  SkippedVideoHooks: { screen: SkippedVideoHooksScreen, options: pageSheetOptions },
  EditVideoHook: { screen: EditVideoHookScreen, options: pageSheetOptions },
};
