import { getBottomSheetOptions, pageSheetOptions } from '../../design-system/screenOptions.ts';
import { AttachIdeaScreen } from './AttachIdeaScreen.tsx';
import { MovePostSlotScreen } from './MovePostSlotScreen.tsx';
import { PostingDaysScreen } from './PostingDaysScreen.tsx';
import { PostSlotScreen } from './PostSlotScreen.tsx';
import { ScheduleFilmingScreen } from './ScheduleFilmingScreen.tsx';
import { WeekPlanScreen } from './WeekPlanScreen.tsx';

export const todayScreens = {
  WeekPlan: WeekPlanScreen,
  PostSlot: { screen: PostSlotScreen, options: getBottomSheetOptions },
  MovePostSlot: { screen: MovePostSlotScreen, options: getBottomSheetOptions },
  AttachIdea: { screen: AttachIdeaScreen, options: pageSheetOptions },
  PostingDays: { screen: PostingDaysScreen, options: getBottomSheetOptions },
  ScheduleFilming: { screen: ScheduleFilmingScreen, options: getBottomSheetOptions },
};
