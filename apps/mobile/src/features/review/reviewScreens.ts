import { getBottomSheetOptions } from '../../design-system/screenOptions.ts';
import { ReviewCommentsScreen } from './ReviewCommentsScreen.tsx';

export const reviewScreens = {
  // The sheet is dark in both themes, like First Cut behind it.
  ReviewComments: { screen: ReviewCommentsScreen, options: getBottomSheetOptions({ theme: { dark: true } }) },
};
