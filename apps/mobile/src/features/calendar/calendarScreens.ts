import { getBottomSheetOptions, pageSheetOptions } from '../../design-system/screenOptions.ts';
import { AddCalendarItemScreen } from './AddCalendarItemScreen.tsx';
import { AddPostSlotScreen } from './AddPostSlotScreen.tsx';
import { NotificationSettingsScreen } from './NotificationSettingsScreen.tsx';

export const calendarScreens = {
  AddCalendarItem: { screen: AddCalendarItemScreen, options: pageSheetOptions },
  AddPostSlot: { screen: AddPostSlotScreen, options: getBottomSheetOptions },
  NotificationSettings: NotificationSettingsScreen,
};
