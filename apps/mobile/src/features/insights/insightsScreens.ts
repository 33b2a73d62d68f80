import { edgeSwipeBackOptions, pageSheetOptions } from '../../design-system/screenOptions.ts';
import { WatchTimePostsScreen } from './watch-time/WatchTimePostsScreen.tsx';
import { WatchTimeScreen } from './watch-time/WatchTimeScreen.tsx';

export const insightsScreens = {
  WatchTime: { screen: WatchTimeScreen, options: edgeSwipeBackOptions },
  WatchTimePosts: { screen: WatchTimePostsScreen, options: pageSheetOptions },
};
