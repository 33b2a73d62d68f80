import { edgeSwipeBackOptions, getBottomSheetOptions, pageSheetOptions } from '../../design-system/screenOptions.ts';
import { EditIdeaScreen } from './EditIdeaScreen.tsx';
import { IdeaDetailScreen } from './IdeaDetailScreen.tsx';
import { IdeaSeriesScreen } from './IdeaSeriesScreen.tsx';

export const ideaScreens = {
  IdeaDetail: { screen: IdeaDetailScreen, options: edgeSwipeBackOptions },
  EditIdea: { screen: EditIdeaScreen, options: pageSheetOptions },
  IdeaSeries: { screen: IdeaSeriesScreen, options: getBottomSheetOptions },
};
