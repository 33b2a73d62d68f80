import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createElement } from 'react';
import { ScreenStoreProvider } from '../components/ScreenStoreProvider.tsx';
import { CalendarScreen } from '../features/calendar/CalendarScreen.tsx';
import { IdeasScreen } from '../features/ideas/IdeasScreen.tsx';
import { InsightsScreen } from '../features/insights/InsightsScreen.tsx';
import { SettingsScreen } from '../features/settings/SettingsScreen.tsx';
import { TodayScreen } from '../features/today/TodayScreen.tsx';
import { TabBar } from './TabBar.tsx';

export const TabNavigator = createBottomTabNavigator({
  tabBar: (props) => createElement(TabBar, props),
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => createElement(ScreenStoreProvider, null, children),
  screens: {
    Today: TodayScreen,
    Ideas: IdeasScreen,
    Calendar: CalendarScreen,
    Insights: InsightsScreen,
    Settings: SettingsScreen,
  },
});
