import { pageSheetOptions } from '../../design-system/screenOptions.ts';
import { WatchTimePostsScreen } from './watch-time/WatchTimePostsScreen.tsx';
import { WatchTimeScreen } from './watch-time/WatchTimeScreen.tsx';

export const insightsScreens = {
  // From iOS 26 a swipe anywhere goes back, which would compete with scrubbing. The edge swipe remains.
  WatchTime: { screen: WatchTimeScreen, options: { fullScreenGestureEnabled: false } },
  WatchTimePosts: { screen: WatchTimePostsScreen, options: pageSheetOptions },
};
