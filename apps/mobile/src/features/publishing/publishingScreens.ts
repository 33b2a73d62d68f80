import { fullScreenModalOptions, getBottomSheetOptions, pageSheetOptions } from '../../design-system/screenOptions.ts';
import { AdaptScreen } from './adapt/AdaptScreen.tsx';
import { PublishConfirmScreen } from './confirm/PublishConfirmScreen.tsx';
import { MarkPostedScreen } from './MarkPostedScreen.tsx';
import { OutboxScreen } from './outbox/OutboxScreen.tsx';
import { PostDetailsScreen } from './outbox/PostDetailsScreen.tsx';
import { PostGroupScreen } from './outbox/PostGroupScreen.tsx';
import { PublishedScreen } from './published/PublishedScreen.tsx';
import { ReschedulePostScreen } from './ReschedulePostScreen.tsx';

export const publishingScreens = {
  Adapt: AdaptScreen,
  PublishConfirm: { screen: PublishConfirmScreen, options: pageSheetOptions },
  Published: { screen: PublishedScreen, options: fullScreenModalOptions },
  Outbox: OutboxScreen,
  PostDetails: { screen: PostDetailsScreen, options: getBottomSheetOptions },
  PostGroup: { screen: PostGroupScreen, options: getBottomSheetOptions },
  ReschedulePost: { screen: ReschedulePostScreen, options: getBottomSheetOptions },
  MarkPosted: { screen: MarkPostedScreen, options: getBottomSheetOptions },
};
